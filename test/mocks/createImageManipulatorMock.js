import { AlphaType, ColorType, FilterMode, ImageFormat, MipmapMode, Skia } from "@shopify/react-native-skia";

function encodeResizedPng({ data, width, height }, size) {
  const imageInfo = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Opaque };
  const image = Skia.Image.MakeImage(imageInfo, Skia.Data.fromBytes(data), 4 * width);
  const surface = Skia.Surface.Make(size.width, size.height);
  const sourceRect = Skia.XYWHRect(0, 0, width, height);
  const targetRect = Skia.XYWHRect(0, 0, size.width, size.height);
  surface.getCanvas().drawImageRectOptions(image, sourceRect, targetRect, FilterMode.Linear, MipmapMode.None);
  return surface.makeImageSnapshot().encodeToBase64(ImageFormat.PNG);
}

/**
 * Returns a mock of expo-image-manipulator's `ImageManipulator`. Like the native one, it reports an unreadable source
 * only on rendering. `photosByUri` holds the RGBA photos, and `contexts` and `images` the objects handed out.
 */
export function createImageManipulatorMock() {
  const photosByUri = new Map();
  const contexts = [];
  const images = [];

  function createImage(photo, { width, height }) {
    const saveAsync = jest.fn(async ({ format, base64 }) => ({
      uri: `file:///cache/reduced.${format}`,
      width,
      height,
      base64: base64 ? encodeResizedPng(photo, { width, height }) : null,
    }));
    const image = { width, height, saveAsync, release: jest.fn() };
    images.push(image);
    return image;
  }

  function manipulate(uri) {
    const photo = photosByUri.get(uri);
    let size = photo;
    const context = {
      crop: (cropRect) => (size = cropRect),
      resize: jest.fn((nextSize) => (size = nextSize)),
      async renderAsync() {
        if (!photo) throw new Error(`Could not load the image at ${uri}`);
        return createImage(photo, size);
      },
      release: jest.fn(),
    };
    contexts.push(context);
    return context;
  }

  return { manipulate, photosByUri, contexts, images };
}
