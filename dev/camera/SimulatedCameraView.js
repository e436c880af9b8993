import { useEffect, useRef, useState } from "react";
import { clampValue } from "../../src/core/math/numbers";
import { drawFrame } from "./drawFrame";
import { FRAME_SIZE } from "./scenes/drawing";

const PIXELS_PER_SCENE_UNIT = 2;
const MAX_AIM_OFFSET = 320;
const CANVAS_STYLE = {
  position: "absolute",
  width: "100%",
  height: "100%",
  objectFit: "cover",
  cursor: "grab",
  touchAction: "none",
};

/** The camera image of a scene. Dragging aims the camera, and the canvas goes to `onDraw` after each change. */
export function SimulatedCameraView({ drawScene, zoom, isTorchOn, onDraw }) {
  const canvasRef = useRef(null);
  const [aim, setAim] = useState({ x: 0, y: 0 });
  const [dragStart, setDragStart] = useState(null);

  useEffect(() => {
    drawFrame(canvasRef.current, { drawScene, aim, zoom, isTorchOn });
    onDraw(canvasRef.current);
  }, [drawScene, aim, zoom, isTorchOn, onDraw]);

  function handlePointerDown({ target, pointerId, clientX, clientY }) {
    target.setPointerCapture(pointerId);
    setDragStart({ ...aim, clientX, clientY });
  }

  function handlePointerMove({ target, clientX, clientY }) {
    if (!dragStart) return;
    const unitsPerPt = FRAME_SIZE.height / target.clientHeight / zoom;
    setAim({
      x: clampValue(dragStart.x - (clientX - dragStart.clientX) * unitsPerPt, -MAX_AIM_OFFSET, MAX_AIM_OFFSET),
      y: clampValue(dragStart.y - (clientY - dragStart.clientY) * unitsPerPt, -MAX_AIM_OFFSET, MAX_AIM_OFFSET),
    });
  }

  return (
    <canvas
      ref={canvasRef}
      width={FRAME_SIZE.width * PIXELS_PER_SCENE_UNIT}
      height={FRAME_SIZE.height * PIXELS_PER_SCENE_UNIT}
      style={CANVAS_STYLE}
      onPointerDown={handlePointerDown}
      onPointerMove={handlePointerMove}
      onPointerUp={() => setDragStart(null)}
    />
  );
}
