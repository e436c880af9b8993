import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { loadAsync } from "expo-font";
import { flushSync } from "react-dom";
import { createRoot } from "react-dom/client";
import { makeMutable } from "react-native-reanimated";
import { layoutFloorPlan } from "../../src/core/floorPlan/layout/layoutFloorPlan";
import { computeCentroid } from "../../src/core/geometry/vector";
import { createScene } from "../../src/core/measure/createScene";
import { measureTrace } from "../../src/core/measure/trace";
import { createDefaultSettings } from "../../src/core/settings/settingsSchema";
import { MeasureOverlay } from "../../src/screens/measure/MeasureOverlay";
import { PlanDrawing } from "../../src/screens/roomScanner/PlanDrawing";
import { PRINT_THEME } from "../../src/theme/createTheme";
import { createPose } from "../ar/createPose";
import { drawRoom } from "../ar/drawRoom";
import { getAimAngles } from "../ar/roomLayout.mjs";
import { browserViewCapture } from "../browser/browserViewCapture";

const PHOTO_SIZE_PT = { width: 390, height: 300 };
const PIXEL_RATIO = 2;
const FORMAT_OPTIONS = createDefaultSettings("metric");

/** Resolves to the URI of a JPEG of the simulated room with the overlay of `trace`. */
export function renderTraceSnapshot(trace, focalLengthPt) {
  const pose = { ...createPose(getAimAngles(computeCentroid(trace.points)), PHOTO_SIZE_PT), focalLengthPt };
  const scene = createScene({ shape: measureTrace(trace).shape, points: trace.points, formatOptions: FORMAT_OPTIONS });
  const canvas = document.createElement("canvas");
  canvas.width = PHOTO_SIZE_PT.width * PIXEL_RATIO;
  canvas.height = PHOTO_SIZE_PT.height * PIXEL_RATIO;
  const context = canvas.getContext("2d");
  context.scale(PIXEL_RATIO, PIXEL_RATIO);
  drawRoom(context, pose);

  return captureElement(
    <div style={{ ...PHOTO_SIZE_PT, background: `url(${canvas.toDataURL("image/jpeg")}) center / cover` }}>
      <MeasureOverlay scene={scene} poseValue={makeMutable(pose)} />
    </div>,
  );
}

/** Resolves to the URI of a JPEG of a floor plan. */
export function renderPlanSnapshot(plan) {
  const layout = layoutFloorPlan(plan, { widthPt: 420, maxHeightPt: 360, formatOptions: FORMAT_OPTIONS });
  return captureElement(<PlanDrawing layout={layout} theme={PRINT_THEME} />);
}

/** The app has not started yet, so `element` renders in a root of its own, off screen. */
async function captureElement(element) {
  await loadAsync({ Inter_600SemiBold, Inter_700Bold });
  const container = document.body.appendChild(document.createElement("div"));
  container.style = "position: fixed; left: 100%; width: max-content";
  const root = createRoot(container);
  flushSync(() => root.render(<div style={{ position: "relative", background: "white" }}>{element}</div>));
  const uri = await browserViewCapture.captureView(container.firstChild);
  root.unmount();
  container.remove();
  return uri;
}
