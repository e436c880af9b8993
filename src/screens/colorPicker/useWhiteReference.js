import { useEffect, useRef, useState } from "react";
import { findWhiteProblem } from "../../core/color/whiteReference";
import { useHaptics } from "../../hooks/useHaptics";
import { useToast } from "../../hooks/useToast";
import { waitForDelay } from "../../utils/timing";

// Frames that were exposed before a lock are still queued when it completes.
const LOCK_SETTLE_DURATION_MS = 400;

const PROBLEM_MESSAGES = {
  tooDark: "That's too dark for a white card. Aim the ring at white paper, or add light.",
  notWhite: "Aim the ring at white paper or a white card first.",
  clipped: "The card is too bright to read. Tilt it away from the glare.",
  notLocked: "This camera can't hold its settings. Freeze the card and your color together, then set White.",
};

/**
 * Returns the white card's Color for the image on screen, or null, with the actions that change it.
 * A live reference ends when the camera stops, as its lock does. A frozen image keeps its own reference.
 */
export function useWhiteReference({ camera, isFrozen, getColor }) {
  const playHaptic = useHaptics();
  const showToast = useToast();
  const [liveWhite, setLiveWhite] = useState(null);
  const [frozenWhite, setFrozenWhite] = useState(null);
  const [isLocking, setIsLocking] = useState(false);
  const isRunning = camera.status === "running";
  const stopCountRef = useRef(0);
  if (liveWhite && !isRunning) setLiveWhite(null);

  useEffect(() => {
    if (!isRunning) return undefined;
    return () => {
      stopCountRef.current += 1;
    };
  }, [isRunning]);

  const showProblem = (problem) => showToast({ message: PROBLEM_MESSAGES[problem], tone: "error" });

  function setFrozenReference() {
    const problem = findWhiteProblem(getColor());
    if (problem) {
      showProblem(problem);
      return;
    }
    setFrozenWhite(getColor());
    playHaptic("success");
  }

  async function setLiveReference() {
    const initialStopCount = stopCountRef.current;
    setIsLocking(true);
    const isLocked = await camera.lockMetering();
    await waitForDelay(LOCK_SETTLE_DURATION_MS);
    setIsLocking(false);
    if (stopCountRef.current !== initialStopCount) return;

    const problem = isLocked ? findWhiteProblem(getColor()) : "notLocked";
    if (problem) {
      camera.unlockMetering();
      showProblem(problem);
      return;
    }
    setLiveWhite(getColor());
    playHaptic("success");
  }

  function clearReference() {
    if (liveWhite) camera.unlockMetering();
    setLiveWhite(null);
    setFrozenWhite(null);
  }

  return {
    color: isFrozen ? frozenWhite : liveWhite,
    isLocking,
    setReference: isFrozen ? setFrozenReference : setLiveReference,
    clearReference,
    copyToFrozenImage: () => setFrozenWhite(liveWhite),
  };
}
