import { View } from "react-native";
import { ActionButton } from "../../components/ActionButton";
import { Button } from "../../components/Button";
import { PanelButton } from "../../components/PanelButton";
import { PanelHint } from "../../components/PanelHint";
import { SaveButton } from "../../components/SaveButton";
import { SegmentedControl } from "../../components/SegmentedControl";
import { canAddPoint, getStatus } from "../../core/measure/measureState";
import { findOutlineProblem, isOutlineUneven, isTraceComplete, isTracingOutline } from "../../core/measure/trace";
import { useIsCompact } from "../../hooks/useIsCompact";
import { LengthChips } from "./LengthChips";
import { LiveReadout, ResultReadout } from "./MeasureReadout";
import { NOTICE_MESSAGES, TRACKING_MESSAGES } from "./measureText";

export function MeasurePanel({ state, dispatch, modes, aimStore, placedValues, onAddPoint, onEditValue, onSave }) {
  const { trace } = state;
  const isComplete = isTraceComplete(trace);
  const isCompact = useIsCompact();
  const hasSpaceForModes = trace.points.length === 0 || (isComplete && !isCompact);
  const hasAddButton = !isComplete || trace.mode.isExtendable;
  const hint = getHint(state);
  const modeOptions = modes.map((mode) => ({ value: mode, label: mode.label, icon: mode.icon }));

  return (
    <>
      {modes.length > 1 && hasSpaceForModes && (
        <SegmentedControl
          label="Mode"
          options={modeOptions}
          value={trace.mode}
          onChange={(mode) => dispatch({ type: "selectMode", mode })}
        />
      )}
      {isComplete ? (
        <ResultReadout values={placedValues} />
      ) : (
        <LiveReadout aimStore={aimStore} unit={trace.mode.unit} />
      )}
      {hint ? <PanelHint {...hint} /> : <LengthChips values={placedValues} onEditValue={onEditValue} />}
      <View className="flex-row items-center gap-2">
        <View className="flex-1 flex-row gap-1.5">
          <PanelButton
            icon="arrow-undo-outline"
            label="Undo"
            className="flex-1"
            isDisabled={state.undoStack.length === 0}
            onPress={() => dispatch({ type: "undo" })}
          />
          <PanelButton
            icon="trash-outline"
            label="Clear"
            className="flex-1"
            isDisabled={trace.points.length === 0}
            onPress={() => dispatch({ type: "clear" })}
          />
        </View>
        {hasAddButton && (
          <ActionButton
            icon="add"
            label="Add Point"
            caption="Point"
            isDisabled={!canAddPoint(state)}
            onPress={onAddPoint}
          />
        )}
        {/* Save, and not Clear, takes the position of Add Point, so a double tap cannot clear the result. */}
        <View style={{ flex: hasAddButton ? 1 : 1.7 }}>
          <FinishButton state={state} onDone={() => dispatch({ type: "closeOutline" })} onSave={onSave} />
        </View>
      </View>
    </>
  );
}

function FinishButton({ state, onDone, onSave }) {
  const { trace, hasDepthScanner } = state;
  if (isTracingOutline(trace)) {
    const isBlocked = findOutlineProblem(trace, hasDepthScanner) !== null;
    return <Button label="Done" icon="checkmark" variant="tinted" isDisabled={isBlocked} onPress={onDone} />;
  }
  if (!isTraceComplete(trace)) return <Button label="Save" variant="tinted" isDisabled />;
  return <SaveButton isSaved={getStatus(state) === "saved"} onPress={onSave} />;
}

/** Returns the PanelHint props, or null for a result that needs no hint. */
function getHint({ trace, tracking, notice, hasDepthScanner }) {
  const isComplete = isTraceComplete(trace);
  if (tracking.state !== "normal" && !isComplete) {
    return { message: TRACKING_MESSAGES[tracking.reason].hint, isWarning: tracking.reason !== "initializing" };
  }
  if (notice) return { message: NOTICE_MESSAGES[notice], isWarning: true };
  if (isComplete) return null;

  const problem = isTracingOutline(trace) && trace.points.length > 0 && findOutlineProblem(trace, hasDepthScanner);
  if (problem) return { message: NOTICE_MESSAGES[problem], isWarning: problem !== "tooFewPoints" };
  if (isTracingOutline(trace) && isOutlineUneven(trace))
    return { message: "A point may be off the surface", isWarning: true };
  return { message: trace.mode.getHint(trace) };
}
