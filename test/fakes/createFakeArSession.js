import { createPose } from "../../dev/ar/createPose";
import { createScriptedArSession } from "../../dev/ar/createScriptedArSession";
import { getAimAngles } from "../../dev/ar/roomLayout.mjs";
import { WORLD_UP } from "../../src/core/geometry/vector";

const VIEW_SIZE = { width: 390, height: 844 };

/** An ArSession that stays in initialization until the test calls `aimAt` or `setTracking`. */
export function createFakeArSession({ hasDepthScanner }) {
  const session = createScriptedArSession({ hasDepthScanner });
  return {
    ...session,
    isSupported: async () => true,
    captureSnapshot: jest.fn(async () => "file:///cache/camera.jpg"),
    View: () => null,

    /** Starts tracking, aimed at a surface at `point`. */
    aimAt(point) {
      const hit = { source: hasDepthScanner ? "depth" : "plane", normal: WORLD_UP, ...point };
      session.setTracking("normal");
      session.setAim(createPose(getAimAngles(point), VIEW_SIZE), hit);
    },
  };
}
