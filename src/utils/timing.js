/** Resolves after `delayMs`. A delay of 0 yields to the event loop, so that input and rendering can run. */
export function waitForDelay(delayMs) {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}

/** Settles like `promise`, or resolves to `fallbackValue` if it is still pending after `timeoutMs`. */
export function resolveWithTimeout(promise, timeoutMs, fallbackValue) {
  let timer;
  const timeout = new Promise((resolve) => {
    timer = setTimeout(() => resolve(fallbackValue), timeoutMs);
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timer));
}
