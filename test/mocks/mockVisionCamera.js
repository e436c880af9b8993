import { act } from "@testing-library/react-native";
import { useEffect, useImperativeHandle } from "react";
import { Platform } from "react-native";
import { createFrame } from "../frames";

const IS_IOS = Platform.OS === "ios";

/** The state of the mocked VisionCamera, which follows the library's behavior on the preset's platform. */
export const visionCamera = {};

function createImage(width, height) {
  return { width, height, saveToTemporaryFileAsync: async () => "/cache/image.jpg", dispose: jest.fn() };
}

function createDevice(type, zoomLensSwitchFactors) {
  return {
    type,
    zoomLensSwitchFactors: IS_IOS ? zoomLensSwitchFactors : [],
    hasTorch: true,
    lensAperture: 1.8,
    supportsFocusMetering: true,
    supportsExposureMetering: true,
    supportsWhiteBalanceMetering: true,
    supportsExposureLocking: IS_IOS,
    supportsWhiteBalanceLocking: IS_IOS,
    supportsPreviewStabilizationMode: (mode) => IS_IOS || mode === "standard",
  };
}

function createController() {
  const createCommand = () => jest.fn(async () => {});
  const createIosCommand = () =>
    jest.fn(() => {
      if (!IS_IOS) throw new Error("Locking is not yet supported on Android!");
      return Promise.resolve();
    });

  return {
    get device() {
      return visionCamera.props.device;
    },
    minZoom: 1,
    maxZoom: 20,
    iso: IS_IOS ? 100 : 0,
    exposureDuration: IS_IOS ? 0.01 : 0,
    setZoom: createCommand(),
    setTorchMode: createCommand(),
    resetFocus: createCommand(),
    // iOS does not complete while the metered values stay unchanged.
    focusTo: IS_IOS ? jest.fn(() => new Promise(() => {})) : createCommand(),
    lockCurrentExposure: createIosCommand(),
    lockCurrentWhiteBalance: createIosCommand(),
  };
}

function Camera({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ controller: visionCamera.controller, focusTo: visionCamera.focusTo }), []);
  useEffect(() => {
    visionCamera.props = props;
    return () => {
      visionCamera.props = null;
    };
  });
  return null;
}

const mockLibrary = {
  Camera,
  CommonDynamicRanges: { ANY_SDR: { colorSpace: "srgb" } },
  HybridFrameConverter: { convertFrameToImage: ({ width, height }) => createImage(width, height) },
  VisionCamera: { createNormalizedMeteringPoint: (x, y) => ({ x, y }) },
  useCameraDevice: () => visionCamera.devices[0],
  useCameraDevices: () => visionCamera.devices,
  useFrameOutput: (options) => options,
  usePhotoOutput: () => visionCamera.photoOutput,
};

jest.mock("react-native-vision-camera", () => mockLibrary);
jest.mock("react-native-worklets", () => ({
  ...jest.requireActual("react-native-worklets"),
  createSynchronizable(initialValue) {
    let value = initialValue;
    return {
      getBlocking: () => value,
      setBlocking(nextValue) {
        value = nextValue;
      },
    };
  },
}));

beforeEach(() => {
  const photo = { toImageAsync: async () => createImage(1944, 2592), getFileDataAsync: jest.fn(), dispose: jest.fn() };
  Object.assign(visionCamera, {
    props: null,
    devices: [createDevice("wide-angle", []), createDevice("triple", [2, 6])],
    controller: createController(),
    focusTo: jest.fn(async () => {}),
    photo,
    photoOutput: { capturePhoto: jest.fn(async () => photo) },
  });
});

/** Calls the mounted Camera's `callbackName` prop, as the native session does. */
export function emitCameraEvent(callbackName, ...eventArguments) {
  return act(async () => visionCamera.props[callbackName](...eventArguments));
}

/** Passes a padded frame of `getColor(x, y)` to the frame output, and resolves to the frame. */
export async function emitFrame(getColor, { timestampS = 0, missingByteCount = 0 } = {}) {
  const { data, width, height, bytesPerRow, channelOrder } = createFrame(getColor, {
    channelOrder: IS_IOS ? "bgra" : "rgba",
    paddingByteCount: 32,
  });
  const getPixelBuffer = () => data.buffer.slice(0, data.length - missingByteCount);
  const frame = {
    width,
    height,
    bytesPerRow,
    pixelFormat: `rgb-${channelOrder}-8-bit`,
    dispose: jest.fn(),
    ...(IS_IOS
      ? { timestamp: timestampS, getPixelBuffer, getPlanes: () => [] }
      : { timestamp: timestampS * 1e9, getPlanes: () => [{ getPixelBuffer }] }),
  };
  await act(async () => {
    visionCamera.props.outputs[0].onFrame(frame);
    await jest.advanceTimersByTimeAsync(0);
  });
  return frame;
}
