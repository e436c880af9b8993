import { useState } from "react";
import { clampValue } from "../../core/math/numbers";
import { useCamera } from "../../hooks/useCamera";
import { useSaveRecord } from "../../hooks/useSaveRecord";
import { formatZoom } from "./zoomScale";

const INITIAL_ZOOM = 2;

export function useMagnifier() {
  const openSaveSheet = useSaveRecord();
  const [selectedZoom, setZoom] = useState(INITIAL_ZOOM);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isStabilized, setIsStabilized] = useState(true);
  const [still, setStill] = useState(null);
  const [savedStill, setSavedStill] = useState(null);
  const camera = useCamera({
    captureMode: "magnifier",
    isEnabled: still === null,
    zoom: selectedZoom,
    isTorchOn,
    isStabilized,
  });
  const maxZoom = camera.features?.maxZoom ?? Infinity;
  const zoom = Math.min(selectedZoom, maxZoom);

  function saveImage() {
    openSaveSheet({
      values: [],
      details: [{ label: "Zoom", text: formatZoom(still.zoom) }],
      createSnapshot: async () => still.uri,
      onSaved: () => setSavedStill(still),
    });
  }

  return {
    camera,
    zoom,
    maxZoom,
    isTorchOn,
    isStabilized,
    still,
    isSaved: savedStill === still,
    setZoom,
    multiplyZoom: (factor) => setZoom((currentZoom) => clampValue(currentZoom * factor, 1, maxZoom)),
    toggleTorch: () => setIsTorchOn(!isTorchOn),
    toggleStabilization: () => setIsStabilized(!isStabilized),
    freezeImage: async () => setStill({ ...(await camera.captureStill()), zoom }),
    resumeImage: () => setStill(null),
    saveImage,
  };
}
