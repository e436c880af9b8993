import { useEffect, useEffectEvent, useRef, useState } from "react";
import {
  createDraft,
  evaluateDraft,
  restoreDraft,
  setDraftText,
  setDraftUnit,
  swapDraft,
} from "../../core/units/conversionDraft";
import { getUnit, getUnitCategory, UNIT_CATEGORIES } from "../../core/units/unitCategories";
import { useDecimalSeparator } from "../../hooks/useDecimalSeparator";
import { useHaptics } from "../../hooks/useHaptics";
import { useIsActive } from "../../hooks/useIsActive";
import { useRecentConversions } from "./useRecentConversions";

/**
 * Holds the conversion on screen, starting from the most recent one. It joins the recents through `commitConversion`,
 * and also when the user has edited it and then leaves it: for another category, a recent conversion or another screen.
 */
export function useConverter() {
  const { conversions, addConversion } = useRecentConversions();
  const decimalSeparator = useDecimalSeparator();
  const isActive = useIsActive();
  const playHaptic = useHaptics();
  const isEditedRef = useRef(false);
  const [draft, setDraft] = useState(() =>
    conversions.length > 0 ? restoreDraft(conversions[0], decimalSeparator) : createDraft(UNIT_CATEGORIES[0], []),
  );
  const category = getUnitCategory(draft.fromUnitId);
  const { input, output, error } = evaluateDraft(draft, decimalSeparator);

  function commitConversion() {
    if (output === undefined) return;
    isEditedRef.current = false;
    addConversion({ category: category.id, fromUnit: draft.fromUnitId, toUnit: draft.toUnitId, input, output });
  }

  function commitEdits() {
    if (isEditedRef.current) commitConversion();
  }

  const handleLeave = useEffectEvent(commitEdits);
  useEffect(() => {
    if (!isActive) return undefined;
    return () => handleLeave();
  }, [isActive]);

  function editDraft(nextDraft) {
    isEditedRef.current = true;
    setDraft(nextDraft);
  }

  function replaceDraft(nextDraft) {
    commitEdits();
    isEditedRef.current = false;
    playHaptic("select");
    setDraft(nextDraft);
  }

  function selectCategory(nextCategory) {
    if (nextCategory !== category) replaceDraft(createDraft(nextCategory, conversions));
  }

  function selectUnit(side, unitId) {
    playHaptic("select");
    editDraft(setDraftUnit(draft, side, unitId));
  }

  function swapUnits() {
    playHaptic("select");
    editDraft(swapDraft(draft, decimalSeparator));
  }

  return {
    category,
    fromUnit: getUnit(draft.fromUnitId),
    toUnit: getUnit(draft.toUnitId),
    text: draft.text,
    input,
    output,
    error,
    setText: (text) => editDraft(setDraftText(draft, text)),
    selectFromUnit: (unitId) => selectUnit("fromUnitId", unitId),
    selectToUnit: (unitId) => selectUnit("toUnitId", unitId),
    selectCategory,
    restoreConversion: (conversion) => replaceDraft(restoreDraft(conversion, decimalSeparator)),
    swapUnits,
    commitConversion,
  };
}
