const VISITED = 255;

function fillBorder(plane, width, value) {
  plane.fill(value, 0, width);
  plane.fill(value, plane.length - width);
  for (let index = width; index < plane.length; index += width) plane.fill(value, index - 1, index + 1);
}

/**
 * Returns the 4-connected components of the pixels of `mask` that equal `value`, each as an Int32Array of pixel
 * indices. The outermost pixels belong to no component, so every returned pixel has eight neighbors.
 */
export function findComponents(mask, width, value) {
  const pending = mask.slice();
  fillBorder(pending, width, VISITED);
  const queue = new Int32Array(mask.length);
  const components = [];
  let tail = 0;
  for (let seed = 0, end = pending.length; seed < end; seed++) {
    if (pending[seed] !== value) continue;
    const start = tail;
    pending[seed] = VISITED;
    queue[tail++] = seed;
    for (let head = start; head < tail; head++) {
      // The four neighbors are written out because a loop or a call doubles the cost on Hermes.
      const index = queue[head];
      if (pending[index - 1] === value) {
        pending[index - 1] = VISITED;
        queue[tail++] = index - 1;
      }
      if (pending[index + 1] === value) {
        pending[index + 1] = VISITED;
        queue[tail++] = index + 1;
      }
      if (pending[index - width] === value) {
        pending[index - width] = VISITED;
        queue[tail++] = index - width;
      }
      if (pending[index + width] === value) {
        pending[index + width] = VISITED;
        queue[tail++] = index + width;
      }
    }
    components.push(queue.subarray(start, tail));
  }
  return components;
}
