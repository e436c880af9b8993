import {
  AlphaType,
  ClipOp,
  ColorType,
  FilterMode,
  ImageFormat,
  MipmapMode,
  PaintStyle,
  Skia,
  StrokeJoin,
} from "@shopify/react-native-skia";
import { COLUMN_COUNT, ROW_COUNT } from "../../core/audio/createSpectrogram";
import { computeDisplayLayout, DISPLAY_COLORS } from "./displayStyle";

const IMAGE_INFO = {
  width: COLUMN_COUNT,
  height: ROW_COUNT,
  colorType: ColorType.RGBA_8888,
  alphaType: AlphaType.Opaque,
};
const IMAGE_RECT = { x: 0, y: 0, width: COLUMN_COUNT, height: ROW_COUNT };
const CORNER_RADIUS_PT = 8;
const LINE_WIDTH_PT = 1.4;
const FILL_OPACITY = 0.16;
const ENCODED_PIXEL_RATIO = 3;
const JPEG_QUALITY = 92;

/** Returns an SkPicture of `frame`, {pixels, intensities}, at `size` in points. The caller disposes of it. */
export function createDisplayPicture(frame, size) {
  const recorder = Skia.PictureRecorder();
  drawFrame(recorder.beginRecording({ x: 0, y: 0, ...size }), frame, size);
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}

/** Returns the same drawing as the data URI of a JPEG. */
export function encodeDisplayImage(frame, size) {
  const surface = Skia.Surface.Make(ENCODED_PIXEL_RATIO * size.width, ENCODED_PIXEL_RATIO * size.height);
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color(DISPLAY_COLORS.background));
  canvas.scale(ENCODED_PIXEL_RATIO, ENCODED_PIXEL_RATIO);
  drawFrame(canvas, frame, size);

  const image = surface.makeImageSnapshot();
  const base64 = image.encodeToBase64(ImageFormat.JPEG, JPEG_QUALITY);
  image.dispose();
  surface.dispose();
  return `data:image/jpeg;base64,${base64}`;
}

function drawFrame(canvas, { pixels, intensities }, size) {
  const layout = computeDisplayLayout(size);
  drawSpectrogram(canvas, pixels, layout.spectrogram);
  if (intensities) drawSpectrum(canvas, intensities, layout.spectrum);
}

function drawSpectrogram(canvas, pixels, rect) {
  const data = Skia.Data.fromBytes(pixels);
  const image = Skia.Image.MakeImage(IMAGE_INFO, data, 4 * COLUMN_COUNT);
  canvas.save();
  canvas.clipRRect(Skia.RRectXY(rect, CORNER_RADIUS_PT, CORNER_RADIUS_PT), ClipOp.Intersect, true);
  canvas.drawImageRectOptions(image, IMAGE_RECT, rect, FilterMode.Linear, MipmapMode.None);
  canvas.restore();
  image.dispose();
  data.dispose();
}

function drawSpectrum(canvas, intensities, { x, y, width, height }) {
  const bottom = y + height;
  const maxIntensity = Math.max(1, ...intensities);
  const points = intensities.map((intensity, column) => ({
    x: x + (width * (column + 0.5)) / COLUMN_COUNT,
    y: bottom - (height * intensity) / maxIntensity,
  }));
  const area = Skia.Path.Polygon(points.concat({ x: x + width, y: bottom }, { x, y: bottom }), true);
  const line = Skia.Path.Polygon(points, false);

  const paint = Skia.Paint();
  paint.setColor(Skia.Color(DISPLAY_COLORS.spectrum));
  paint.setAlphaf(FILL_OPACITY);
  canvas.drawPath(area, paint);

  paint.setAlphaf(1);
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(LINE_WIDTH_PT);
  paint.setStrokeJoin(StrokeJoin.Bevel);
  canvas.drawPath(line, paint);

  for (const resource of [area, line, paint]) resource.dispose();
}
