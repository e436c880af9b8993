import { useRef, useState } from "react";
import { createStore, useStore } from "zustand";
import { computeMeanColor } from "../../core/color/channels";
import { createSwatch } from "../../core/color/createSwatch";
import { FRAME_CENTER, sampleRingColor } from "../../core/color/sampleFrame";
import { correctColor } from "../../core/color/whiteReference";
import { useCamera } from "../../hooks/useCamera";
import { useSaveRecord } from "../../hooks/useSaveRecord";
import { useWhiteReference } from "./useWhiteReference";

// Averaging steadies the last digit, and limits the readout to six updates a second.
const SAMPLES_PER_UPDATE = 5;

/** Selects the uncorrected Color in the ring from the state of `colorStore`. It is null before the first samples. */
export function selectRingColor({ liveColor, frozenColor }) {
  return frozenColor ?? liveColor;
}

export function useColorPicker() {
  const openSaveSheet = useSaveRecord();
  const [colorStore] = useState(() => createStore(() => ({ liveColor: null, frozenColor: null })));
  const hasColor = useStore(colorStore, (state) => selectRingColor(state) !== null);
  const pendingSamplesRef = useRef([]);
  const [still, setStill] = useState(null);
  const [isTorchSelected, setIsTorchSelected] = useState(false);
  const isFrozen = still !== null;
  const isTorchOn = isTorchSelected && !isFrozen;
  const getColor = () => selectRingColor(colorStore.getState());

  function handleColorSample(sample) {
    const samples = pendingSamplesRef.current;
    samples.push(sample);
    if (samples.length === SAMPLES_PER_UPDATE) colorStore.setState({ liveColor: computeMeanColor(samples.splice(0)) });
  }

  // The camera keeps running behind a frozen image, because stopping it would end the white reference's lock.
  const camera = useCamera({ captureMode: "color", isTorchOn, onColorSample: handleColorSample });
  const white = useWhiteReference({ camera, isFrozen, getColor });
  const describeColor = (color) => createSwatch(white.color ? correctColor(color, white.color) : color);

  async function freezeImage() {
    const capturedStill = await camera.captureStill();
    colorStore.setState({ frozenColor: sampleRingColor(capturedStill.frame, FRAME_CENTER) });
    setStill(capturedStill);
    white.copyToFrozenImage();
  }

  function resumeImage() {
    colorStore.setState({ frozenColor: null });
    setStill(null);
  }

  function toggleTorch() {
    // The reference holds only for the light in which it was set.
    white.clearReference();
    setIsTorchSelected(!isTorchSelected);
  }

  function saveSwatch() {
    const details = white.color ? [{ label: "Correction", text: "White card" }] : [];
    openSaveSheet({ values: [], swatch: describeColor(getColor()), details });
  }

  return {
    camera,
    colorStore,
    hasColor,
    still,
    isTorchOn,
    white,
    describeColor,
    freezeImage,
    resumeImage,
    sampleStill: (point) => colorStore.setState({ frozenColor: sampleRingColor(still.frame, point) }),
    toggleTorch,
    saveSwatch,
  };
}
