/**
 * A SensorSource that repeats each kind's current value at the requested rate on the fake clock. A kind stays silent
 * until the test calls `setValue`. Tests change `availability` before they open a tool.
 */
export function createFakeSensorSource() {
  const availability = { accelerometer: true, magnetometer: true, barometer: true, light: false };
  const subscriptionCounts = { accelerometer: 0, magnetometer: 0, barometer: 0, light: 0 };
  const values = { accelerometer: null, magnetometer: null, barometer: null, light: null };

  return {
    availability,
    isAvailable: async (kind) => availability[kind],
    isSubscribed: (kind) => subscriptionCounts[kind] > 0,

    /** Sets the value of the following samples of `kind`. A null `value` silences the stream. */
    setValue(kind, value) {
      values[kind] = value;
    },

    subscribe(kind, sampleRateHz, listener) {
      const timer = setInterval(() => {
        if (values[kind] !== null) listener({ t: performance.now(), v: values[kind] });
      }, 1000 / sampleRateHz);
      subscriptionCounts[kind] += 1;
      return () => {
        clearInterval(timer);
        subscriptionCounts[kind] -= 1;
      };
    },
  };
}
