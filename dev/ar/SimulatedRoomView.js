import { useEffect, useState } from "react";
import { useWindowDimensions } from "react-native";
import { clampValue } from "../../src/core/math/numbers";
import { createPose } from "./createPose";
import { drawRoom } from "./drawRoom";
import { FOCAL_LENGTH_PER_VIEW_HEIGHT, getAimAngles, LANDMARKS, TAPE } from "./roomLayout.mjs";

const MAX_PITCH_RAD = 1.4;
const LANDMARK_RADIUS_RAD = 0.022;

function snapToLandmark(aim) {
  const isNear = ({ yawRad, pitchRad }) =>
    Math.hypot(yawRad - aim.yawRad, pitchRad - aim.pitchRad) < LANDMARK_RADIUS_RAD;
  return LANDMARKS.map(getAimAngles).find(isNear) ?? aim;
}

/** The camera image of the simulated room. Dragging moves the image, and each new pose goes to `onPose`. */
export function SimulatedRoomView({ canvasRef, onPose }) {
  const { width, height, scale } = useWindowDimensions();
  const [aim, setAim] = useState(() => getAimAngles(TAPE.start));
  const [dragStart, setDragStart] = useState(null);

  useEffect(() => {
    const pose = createPose(aim, { width, height });
    const context = canvasRef.current.getContext("2d");
    context.setTransform(scale, 0, 0, scale, 0, 0);
    drawRoom(context, pose);
    onPose(pose);
  }, [aim, width, height, scale, canvasRef, onPose]);

  function handlePointerDown({ target, pointerId, clientX, clientY }) {
    target.setPointerCapture(pointerId);
    setDragStart({ ...aim, clientX, clientY });
  }

  function handlePointerMove({ clientX, clientY }) {
    if (!dragStart) return;
    const focalLengthPt = FOCAL_LENGTH_PER_VIEW_HEIGHT * height;
    const pitchRad = dragStart.pitchRad + (clientY - dragStart.clientY) / focalLengthPt;
    setAim({
      yawRad: dragStart.yawRad - (clientX - dragStart.clientX) / focalLengthPt,
      pitchRad: clampValue(pitchRad, -MAX_PITCH_RAD, MAX_PITCH_RAD),
    });
  }

  function handlePointerUp() {
    setDragStart(null);
    setAim(snapToLandmark);
  }

  return (
    <canvas
      ref={canvasRef}
      width={width * scale}
      height={height * scale}
      style={{ width, height, cursor: "grab", touchAction: "none" }}
      onPointerDown={handlePointerDown}
      onPointerMove={handlePointerMove}
      onPointerUp={handlePointerUp}
    />
  );
}
