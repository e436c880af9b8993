import { Accelerometer, Barometer, LightSensor, Magnetometer } from "expo-sensors";
import { Platform } from "react-native";
import { createSensorSource } from "./createSensorSource";

jest.mock("expo-sensors", () => {
  const { createEmitter } = require("../../utils/createEmitter");

  function createMockSensor(isAvailable) {
    const emitter = createEmitter();
    return {
      emit: emitter.emit,
      addListener: (listener) => ({ remove: emitter.subscribe(listener) }),
      isAvailableAsync: async () => isAvailable,
      setUpdateInterval: jest.fn(),
    };
  }

  return {
    Accelerometer: createMockSensor(true),
    Barometer: createMockSensor(true),
    Magnetometer: createMockSensor(true),
    LightSensor: createMockSensor(require("react-native").Platform.OS === "android"),
  };
});

/** Returns the samples that the adapter delivers for the library's `event`. */
function collectSamples(kind, sensor, event) {
  const samples = [];
  const unsubscribe = createSensorSource().subscribe(kind, 60, (sample) => samples.push(sample));
  sensor.emit({ timestamp: 12.5, ...event });
  unsubscribe();
  return samples;
}

test("reports a face-up phone as z = -1 on both platforms", () => {
  const event = Platform.select({ ios: { x: 0.1, y: -0.2, z: -1 }, android: { x: -0.1, y: 0.2, z: 1 } });

  expect(collectSamples("accelerometer", Accelerometer, event)[0].v).toEqual({ x: 0.1, y: -0.2, z: -1 });
});

test("converts the timestamp from seconds to milliseconds", () => {
  expect(collectSamples("barometer", Barometer, { pressure: 1013.2 })).toEqual([{ t: 12500, v: 1013.2 }]);
});

test("keeps the sign of the magnetic field", () => {
  expect(collectSamples("magnetometer", Magnetometer, { x: 0, y: 16, z: -38 })[0].v).toEqual({ x: 0, y: 16, z: -38 });
});

test("drops the zero vector of an uncalibrated magnetometer", () => {
  expect(collectSamples("magnetometer", Magnetometer, { x: 0, y: 0, z: 0 })).toEqual([]);
});

test("drops a pressure of zero", () => {
  expect(collectSamples("barometer", Barometer, { pressure: 0 })).toEqual([]);
});

test("keeps an illuminance of zero", () => {
  expect(collectSamples("light", LightSensor, { illuminance: 0 })[0].v).toBe(0);
});

test("has a light sensor only on Android", async () => {
  expect(await createSensorSource().isAvailable("light")).toBe(Platform.OS === "android");
});

test.each([
  ["accelerometer", 16, Accelerometer],
  ["light", 0, LightSensor],
])("requests 60 Hz from the %s sensor as an interval of %d ms", (kind, expectedIntervalMs, sensor) => {
  createSensorSource().subscribe(kind, 60, jest.fn());

  expect(sensor.setUpdateInterval).toHaveBeenLastCalledWith(expectedIntervalMs);
});

test("delivers no sample after unsubscribing", () => {
  const listener = jest.fn();
  const unsubscribe = createSensorSource().subscribe("barometer", 1, listener);

  unsubscribe();
  Barometer.emit({ pressure: 1013, timestamp: 1 });

  expect(listener).not.toHaveBeenCalled();
});
