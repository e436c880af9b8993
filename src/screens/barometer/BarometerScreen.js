import { useState } from "react";
import { Button } from "../../components/Button";
import { Notice } from "../../components/Notice";
import { SensorSilentScreen } from "../../components/SensorSilentScreen";
import { StateView } from "../../components/StateView";
import { ToolScreen } from "../../components/ToolScreen";
import { useIsCompact } from "../../hooks/useIsCompact";
import { useSaveRecord } from "../../hooks/useSaveRecord";
import { useSettings } from "../../hooks/useSettings";
import { BarometerChart } from "./BarometerChart";
import { BarometerRows } from "./BarometerRows";
import { createBarometerDraft } from "./barometerText";
import { ElevationSheet } from "./ElevationSheet";
import { useBarometer } from "./useBarometer";
import { WeatherSummary } from "./WeatherSummary";

export function BarometerScreen() {
  const { isSilent, restartSensor, reading, hasWriteFailed, setZero, setElevation } = useBarometer();
  const [isEditingElevation, setIsEditingElevation] = useState(false);
  const unitSystem = useSettings((settings) => settings.unitSystem);
  const isCompact = useIsCompact();
  const openSaveSheet = useSaveRecord();

  if (isSilent) return <SensorSilentScreen kind="barometer" onRetry={restartSensor} />;

  const buttonProps = { className: "flex-1", isDisabled: !reading };
  const footer = (
    <>
      <Button {...buttonProps} label="Set zero" variant="secondary" onPress={setZero} />
      <Button {...buttonProps} label="Save" onPress={() => openSaveSheet(createBarometerDraft(reading, unitSystem))} />
    </>
  );

  if (!reading) {
    return (
      <ToolScreen footer={footer}>
        <StateView title="Reading the air pressure" message="This takes a second or two." />
      </ToolScreen>
    );
  }

  const handleEditElevation = () => setIsEditingElevation(true);
  return (
    <ToolScreen footer={footer}>
      <WeatherSummary reading={reading} onEditElevation={handleEditElevation} />
      {hasWriteFailed && <Notice message="The pressure history couldn't be saved. Check that storage isn't full." />}
      {!isCompact && <BarometerChart reading={reading} />}
      <BarometerRows reading={reading} onEditElevation={handleEditElevation} />
      {/* On a short screen, the altitude stays in view and the chart scrolls. */}
      {isCompact && <BarometerChart reading={reading} />}
      {isEditingElevation && (
        <ElevationSheet
          elevationM={reading.elevationM}
          onSubmit={setElevation}
          onClose={() => setIsEditingElevation(false)}
        />
      )}
    </ToolScreen>
  );
}
