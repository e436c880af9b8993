import { useEffect, useRef } from "react";
import { useStore } from "zustand";
import { drawScan } from "./drawScan";

/** Redraws `room` whenever the scan progress in `progressStore` changes. */
export function SimulatedScanView({ room, progressStore }) {
  const canvasRef = useRef(null);
  const progress = useStore(progressStore);

  useEffect(() => {
    const canvas = canvasRef.current;
    const viewSize = { width: canvas.clientWidth, height: canvas.clientHeight };
    canvas.width = viewSize.width * window.devicePixelRatio;
    canvas.height = viewSize.height * window.devicePixelRatio;
    const context = canvas.getContext("2d");
    context.scale(window.devicePixelRatio, window.devicePixelRatio);
    drawScan(context, viewSize, room, progress);
  }, [room, progress]);

  const isComplete = progress.wallFractions.every((fraction) => fraction === 1);
  return <canvas ref={canvasRef} data-scan-complete={isComplete} style={{ width: "100%", height: "100%" }} />;
}
