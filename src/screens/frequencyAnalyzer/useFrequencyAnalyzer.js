import { useEffect, useRef, useState } from "react";
import { createStore } from "zustand";
import { createSpectrogram } from "../../core/audio/createSpectrogram";
import { createSpectrumAnalyzer } from "../../core/audio/createSpectrumAnalyzer";
import { useMicrophone } from "../../hooks/useMicrophone";

/**
 * Analyzes the microphone unless `isPaused`. `analysisStore` holds {tone, frame: {pixels, intensities}} and changes
 * 15 times a second without re-rendering the caller.
 */
export function useFrequencyAnalyzer(isPaused) {
  const [{ pixels, addSpectrum }] = useState(createSpectrogram);
  const [analysisStore] = useState(() => createStore(() => ({ tone: null, frame: { pixels, intensities: null } })));
  const analyzerRef = useRef(null);

  const microphone = useMicrophone(({ samples, sampleRateHz }) => {
    analyzerRef.current ??= createSpectrumAnalyzer({
      sampleRateHz,
      onSpectrum: (spectrum) => analysisStore.setState({ frame: { pixels, intensities: addSpectrum(spectrum) } }),
      onTone: (tone) => analysisStore.setState({ tone }),
    });
    analyzerRef.current.addSamples(samples);
  }, !isPaused);

  useEffect(() => {
    if (microphone.isLive) return;
    // A frame that spans a break in the stream would show energy at every frequency.
    analyzerRef.current = null;
    if (!isPaused) analysisStore.setState({ tone: null });
  }, [analysisStore, microphone.isLive, isPaused]);

  return { microphone, analysisStore };
}
