import { useEffect, useState } from "react";
import { DEFAULT_MIN_SIZE, DEFAULT_SENSITIVITY } from "../../core/counting/detectionOptions";
import { useServices } from "../../hooks/useServices";
import { useToast } from "../../hooks/useToast";

// A new sensitivity reruns the detector, so it waits for the slider to rest. A new minimum size only filters.
const SENSITIVITY_DEBOUNCE_MS = 150;
const INITIAL_REQUEST = { sensitivity: DEFAULT_SENSITIVITY, minSize: DEFAULT_MIN_SIZE, delayMs: 0 };

/**
 * Detects the objects in the photo at `photoUri`. `status` is "running", "finished" or "failed". `objects` holds the
 * last result until the next one arrives, and a run that a newer request supersedes is aborted.
 */
export function useDetection(photoUri) {
  const { contourDetector } = useServices();
  const showToast = useToast();
  const [request, setRequest] = useState(INITIAL_REQUEST);
  const [status, setStatus] = useState("running");
  const [progress, setProgress] = useState(0);
  const [objects, setObjects] = useState([]);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;

    async function runDetection() {
      try {
        const options = { signal, onProgress: setProgress };
        const detectedObjects = await contourDetector.detect(photoUri, request.sensitivity, request.minSize, options);
        if (signal.aborted) return;
        setObjects(detectedObjects);
        setStatus("finished");
      } catch {
        if (signal.aborted) return;
        setStatus("failed");
        showToast({ message: "Couldn't count the objects in this photo.", tone: "error" });
      }
    }

    const timer = setTimeout(runDetection, request.delayMs);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [contourDetector, photoUri, request, showToast]);

  function restartDetection(changes) {
    setRequest({ ...request, ...changes });
    setStatus("running");
    setProgress(0);
  }

  return {
    objects,
    status,
    progress,
    setSensitivity: (sensitivity) => restartDetection({ sensitivity, delayMs: SENSITIVITY_DEBOUNCE_MS }),
    setMinSize: (minSize) => setRequest({ ...request, minSize, delayMs: 0 }),
    retryDetection: () => restartDetection({ delayMs: 0 }),
  };
}
