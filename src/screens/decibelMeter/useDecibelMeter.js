import { useCallback, useEffect, useRef, useState } from "react";
import { createStore, useStore } from "zustand";
import { createSoundSessionFields } from "../../core/audio/audioRecords";
import { createSoundSession } from "../../core/audio/createSoundSession";
import { getLevelUnit } from "../../core/audio/formatSound";
import { useMicrophone } from "../../hooks/useMicrophone";
import { useSaveRecord } from "../../hooks/useSaveRecord";
import { useServices } from "../../hooks/useServices";
import { useSettings } from "../../hooks/useSettings";

// Leaving asks first only when repeating the measurement would take at least this long.
const MIN_GUARDED_DURATION_MS = 5 * 60 * 1000;

const EMPTY_STATE = {
  reading: null,
  elapsedMs: 0,
  measuredMs: 0,
  recentSamples: [],
  isOverloaded: false,
  wasOverloaded: false,
  savedMs: 0,
};

/**
 * Measures one session, which continues across interruptions. `sessionStore` holds its SoundSessionState and
 * changes 10 times a second without re-rendering the caller.
 */
export function useDecibelMeter() {
  const { audio } = useServices();
  const openSaveSheet = useSaveRecord();
  const weighting = useSettings((settings) => settings.soundWeighting);
  const adjustmentDb = useSettings((settings) => settings.soundAdjustmentDb);
  const [sessionStore] = useState(() => createStore(() => EMPTY_STATE));
  const hasReading = useStore(sessionStore, ({ reading }) => reading !== null);
  const hasUnsavedResult = useStore(
    sessionStore,
    ({ measuredMs, savedMs }) => measuredMs - savedMs >= MIN_GUARDED_DURATION_MS,
  );
  const sessionRef = useRef(null);

  const microphone = useMicrophone((buffer) => {
    sessionRef.current ??= createSoundSession({
      sampleRateHz: buffer.sampleRateHz,
      weighting,
      calibrationOffsetDb: audio.nominalOffsetDb + adjustmentDb,
      onUpdate: sessionStore.setState,
    });
    sessionRef.current.addBuffer(buffer);
  });

  const resetSession = useCallback(() => {
    sessionRef.current = null;
    sessionStore.setState(EMPTY_STATE);
  }, [sessionStore]);

  // Levels that were measured with different settings cannot be combined.
  useEffect(resetSession, [resetSession, weighting, adjustmentDb]);

  function saveSession() {
    const samples = sessionRef.current.getSamples();
    const state = sessionStore.getState();
    openSaveSheet({
      ...createSoundSessionFields(state, { samples, weighting, adjustmentDb }),
      onSaved: () => sessionStore.setState({ savedMs: state.measuredMs }),
    });
  }

  const unit = getLevelUnit(weighting);
  return { microphone, sessionStore, unit, hasReading, hasUnsavedResult, resetSession, saveSession };
}
