import { render, screen } from "@testing-library/react-native";
import { performGesture, performTap, tapImage } from "../../test/imageActions";
import { dispatchLayout, performAccessibilityAction } from "../../test/renderApp";
import { ZoomableImage } from "./ZoomableImage";

const IMAGE = { uri: "file:///cache/photo.jpg", width: 800, height: 400 };

/** The photo spans y = 100 to 300 of a 400 pt square view. Resolves to the `onTap` mock. */
async function renderImage() {
  const onTap = jest.fn();
  render(<ZoomableImage image={IMAGE} label="Photo" onTap={onTap} />);
  await dispatchLayout(screen.getByTestId("zoomable-image"), { width: 400, height: 400 });
  return onTap;
}

const tapView = (x, y) => performTap("image-tap", { x, y });
const pinchView = (scale, focalX) =>
  performGesture("image-pinch", [{ scale: 1 }, { scale: 1 }, { scale, focalX, focalY: 200 }]);

test("reports a tap in photo coordinates", async () => {
  const onTap = await renderImage();

  await tapImage({ x: 0.25, y: 0.75 }, IMAGE);

  expect(onTap).toHaveBeenCalledWith({ x: 0.25, y: 0.75 }, { width: 800, height: 400 });
});

test("ignores a tap beside the photo", async () => {
  const onTap = await renderImage();

  await tapView(200, 50);

  expect(onTap).not.toHaveBeenCalled();
});

test("keeps the point between the fingers in position during a pinch", async () => {
  const onTap = await renderImage();

  await pinchView(2, 100);
  await tapView(100, 200);

  expect(onTap).toHaveBeenCalledWith({ x: 0.25, y: 0.5 }, { width: 800, height: 400 });
});

test("stops a pan at the edge of the photo", async () => {
  const onTap = await renderImage();
  await pinchView(2, 200);

  await performGesture("image-pan", [{ translationX: 0 }, { translationX: 0 }, { translationX: 5000 }]);
  await tapView(200, 200);

  expect(onTap.mock.lastCall[0]).toEqual({ x: 0.25, y: 0.5 });
});

test("zooms through an accessibility action", async () => {
  const onTap = await renderImage();

  await performAccessibilityAction(screen.getByRole("img", { name: "Photo" }), "zoomIn");
  await tapView(200, 200);

  expect(onTap.mock.lastCall[1]).toEqual({ width: 600, height: 300 });
});
