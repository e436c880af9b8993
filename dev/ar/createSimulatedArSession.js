import { createRef } from "react";
import { castRay } from "./castRay";
import { createScriptedArSession } from "./createScriptedArSession";
import { SimulatedRoomView } from "./SimulatedRoomView";

const INITIALIZATION_DURATION_MS = 900;

/** The ArSession of the simulated room, whose hits are ray casts through the center of the view. */
export function createSimulatedArSession(scenario) {
  const hasDepthScanner = scenario.depthScanner !== "false";
  const session = createScriptedArSession({ hasDepthScanner });
  const canvasRef = createRef();
  let isCameraBusy = scenario.camera === "busy";
  let initializationTimer;

  function handlePose(pose) {
    const { point, normal } = castRay(pose.position, pose.forward);
    session.setAim(pose, { ...point, normal, source: hasDepthScanner ? "depth" : "plane" });
  }

  function finishInitialization() {
    if (isCameraBusy) session.setTracking("unavailable", "timeout");
    else if (scenario.tracking === "limited") session.setTracking("limited", "excessiveMotion");
    else if (scenario.tracking === "interrupted") session.setTracking("limited", "relocalizing");
    else if (scenario.tracking !== "initializing") session.setTracking("normal");
    isCameraBusy = false;
  }

  return {
    ...session,
    async isSupported() {
      if (scenario.tracking === "unknown") throw new Error("UNKNOWN");
      return scenario.tracking !== "unsupported";
    },
    async start() {
      session.start();
      initializationTimer = setTimeout(finishInitialization, INITIALIZATION_DURATION_MS);
    },
    async stop() {
      clearTimeout(initializationTimer);
      session.stop();
    },
    captureSnapshot: async () => canvasRef.current?.toDataURL("image/jpeg", 0.9) ?? null,
    View() {
      if (scenario.tracking === "crash") throw new Error("Simulated render error");
      return <SimulatedRoomView canvasRef={canvasRef} onPose={handlePose} />;
    },
  };
}
