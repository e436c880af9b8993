import { useMemo, useState } from "react";
import { View } from "react-native";
import { CameraBusyScreen } from "../../components/CameraBusyScreen";
import { CameraToolScreen } from "../../components/CameraToolScreen";
import { UnsavedResultGuard } from "../../components/UnsavedResultGuard";
import { canAddPoint, getStatus, hasUnsavedWork, isTraceStale } from "../../core/measure/measureState";
import { MODES_BY_TOOL } from "../../core/measure/modesByTool";
import { measureTrace } from "../../core/measure/trace";
import { useServices } from "../../hooks/useServices";
import { useTool } from "../../hooks/useTool";
import { LiveOverlay } from "./LiveOverlay";
import { MeasurePanel } from "./MeasurePanel";
import { MeasureStatus } from "./MeasureStatus";
import { TypedLengthSheet } from "./TypedLengthSheet";
import { useAim } from "./useAim";
import { useMeasureFeedback } from "./useMeasureFeedback";
import { useMeasureState } from "./useMeasureState";
import { useSaveMeasurement } from "./useSaveMeasurement";

/** The screen of all six AR tools. The tool's modes decide what the points mean. */
export function MeasureScreen() {
  const { arSession } = useServices();
  const modes = MODES_BY_TOOL[useTool().tool.id];
  const [state, dispatch] = useMeasureState(modes[0]);
  const { aimStore, poseValue, poseRef, resolveNextPoint } = useAim(state);
  const [editedValue, setEditedValue] = useState(null);
  const { trace } = state;
  const status = getStatus(state);
  const measurement = useMemo(() => measureTrace(trace), [trace]);
  const saveMeasurement = useSaveMeasurement(state, poseRef, () => dispatch({ type: "markSaved", trace }));
  useMeasureFeedback(state, dispatch);

  function handleRetry() {
    arSession.stop();
    arSession.start();
  }

  if (status === "unavailable") return <CameraBusyScreen onRetry={handleRetry} />;

  const isOverlayVisible = state.tracking.state === "normal" && !isTraceStale(state);
  const background = (
    <>
      <arSession.View />
      {isOverlayVisible && <LiveOverlay aimStore={aimStore} poseValue={poseValue} hasReticle={canAddPoint(state)} />}
    </>
  );

  const panel = (
    <MeasurePanel
      state={state}
      dispatch={dispatch}
      modes={modes}
      aimStore={aimStore}
      placedValues={measurement.values}
      onAddPoint={async () => dispatch({ type: "addPoint", point: await resolveNextPoint() })}
      onEditValue={setEditedValue}
      onSave={saveMeasurement}
    />
  );

  return (
    <CameraToolScreen background={background} panel={panel}>
      <View pointerEvents="none" className="gap-1.5 px-4 pt-1">
        <MeasureStatus state={state} aimStore={aimStore} />
      </View>
      {editedValue && (
        <TypedLengthSheet
          value={editedValue}
          onSubmit={(lengthM) =>
            dispatch({ type: "typeLength", label: editedValue.typedLabel ?? editedValue.label, lengthM })
          }
          onClose={() => setEditedValue(null)}
        />
      )}
      <UnsavedResultGuard hasUnsavedResult={hasUnsavedWork(state)} />
    </CameraToolScreen>
  );
}
