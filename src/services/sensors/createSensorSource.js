import { Platform } from "react-native";

/**
 * @typedef {"accelerometer" | "magnetometer" | "barometer" | "light"} SensorKind
 *
 * @typedef {object} SensorSample
 * @property {number} t Milliseconds on the sensor's monotonic clock. Only differences are meaningful.
 * @property {number | {x: number, y: number, z: number}} v By kind:
 *   - accelerometer: the direction of gravity in g, so z is -1 while the phone lies face up.
 *   - magnetometer: the calibrated field in µT.
 *   - barometer: the pressure in hPa.
 *   - light: the illuminance in lx. Android only; it is reported once, and then only when it changes.
 *   The x axis points to the right of the screen, y to its top, and z out of it.
 */

// Android reports the reaction to gravity, and iOS reports gravity itself.
const GRAVITY_SIGN = Platform.OS === "android" ? -1 : 1;

/** `readValue` returns the sample value of a library event, or null for an event that holds no reading. */
const SENSORS = {
  accelerometer: {
    exportName: "Accelerometer",
    readValue: ({ x, y, z }) => ({ x: GRAVITY_SIGN * x, y: GRAVITY_SIGN * y, z: GRAVITY_SIGN * z }),
  },
  magnetometer: {
    exportName: "Magnetometer",
    // iOS reports a zero vector until it has calibrated the magnetometer.
    readValue: ({ x, y, z }) => (x === 0 && y === 0 && z === 0 ? null : { x, y, z }),
  },
  barometer: { exportName: "Barometer", readValue: ({ pressure }) => (pressure > 0 ? pressure : null) },
  light: { exportName: "LightSensor", readValue: ({ illuminance }) => illuminance },
};

const loadSensor = (kind) => require("expo-sensors")[SENSORS[kind].exportName];

function getUpdateIntervalMs(kind, sampleRateHz) {
  // Android applies the interval by dropping events, which would lose the light sensor's last change.
  return kind === "light" ? 0 : Math.floor(1000 / sampleRateHz);
}

/** Returns the SensorSource for iOS and Android. */
export function createSensorSource() {
  return {
    /** Resolves to whether the device has a sensor of `kind`. */
    isAvailable: async (kind) => loadSensor(kind).isAvailableAsync(),

    /**
     * Calls `listener` with each SensorSample of `kind`, and returns the function that unsubscribes.
     * `sampleRateHz` is a request: the iOS barometer always reports about once a second.
     */
    subscribe(kind, sampleRateHz, listener) {
      const sensor = loadSensor(kind);
      sensor.setUpdateInterval(getUpdateIntervalMs(kind, sampleRateHz));
      const subscription = sensor.addListener((event) => {
        const value = SENSORS[kind].readValue(event);
        if (value !== null) listener({ t: event.timestamp * 1000, v: value });
      });
      return () => subscription.remove();
    },
  };
}
