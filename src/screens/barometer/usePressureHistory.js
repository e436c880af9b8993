import { useState } from "react";
import {
  HISTORY_DURATION_MS,
  HISTORY_INTERVAL_MS,
  PRESSURE_HISTORY_DOCUMENT,
} from "../../core/sensors/pressureHistory";
import { appendSample, createRateLimiter } from "../../core/sensors/samples";
import { useDocument } from "../../hooks/useStores";

/** Returns {history, hasWriteFailed, recordSample}. `recordSample` stores a visit's first sample, then one a minute. */
export function usePressureHistory() {
  const { value: history, updateValue } = useDocument(PRESSURE_HISTORY_DOCUMENT);
  const [isWriteDue] = useState(() => createRateLimiter(HISTORY_INTERVAL_MS));
  const [hasWriteFailed, setHasWriteFailed] = useState(false);

  function recordSample(sample) {
    if (!isWriteDue(sample.t)) return;
    updateValue((samples) => appendSample(samples, sample, HISTORY_DURATION_MS)).then(
      () => setHasWriteFailed(false),
      () => setHasWriteFailed(true),
    );
  }

  return { history, hasWriteFailed, recordSample };
}
