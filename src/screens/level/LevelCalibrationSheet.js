import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Notice } from "../../components/Notice";
import { ProgressBar } from "../../components/ProgressBar";
import { Sheet } from "../../components/Sheet";
import { StateView } from "../../components/StateView";
import { Text } from "../../components/Text";
import { formatNumber } from "../../core/format/formatNumber";
import { computeTiltAngleDeg } from "../../core/sensors/levelReading";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { CalibrationDiagram } from "./CalibrationDiagram";
import { ORIENTATION_LABELS } from "./levelText";
import { useLevelCalibration } from "./useLevelCalibration";

const STEP_TEXTS = {
  first: {
    title: "Step 1 of 2",
    instruction:
      "Lay the phone flat, or stand it on an edge, on any firm surface. The surface doesn't have to be level.",
    buttonLabel: "Measure first position",
  },
  second: {
    title: "Step 2 of 2",
    instruction:
      "Turn the phone halfway around on the same spot, so that its ends swap places. Keep the same side down.",
    buttonLabel: "Measure second position",
  },
};

const ERROR_MESSAGES = {
  orientationChanged: "The phone rested on a different side the second time. Start again with the same side down.",
  biasTooLarge: "Those readings don't fit a half turn. Start again, and turn the phone on the same spot.",
};

export function LevelCalibrationSheet({ levelStore, onClose }) {
  return (
    <Sheet title="Calibrate the level" onClose={onClose}>
      <CalibrationSteps levelStore={levelStore} onClose={onClose} />
    </Sheet>
  );
}

function CalibrationSteps({ levelStore, onClose }) {
  const calibration = useLevelCalibration(levelStore);
  if (calibration.step === "done") return <CalibrationResult biasDeg={calibration.biasDeg} onClose={onClose} />;
  return <MeasuringStep {...calibration} />;
}

function MeasuringStep({ step, error, progress, calibratedOrientations, startMeasuring, removeCalibration }) {
  const { title, instruction, buttonLabel } = STEP_TEXTS[step];
  const isMeasuring = progress !== null;
  const calibratedText = calibratedOrientations.map((orientation) => ORIENTATION_LABELS[orientation]).join(", ");
  useAnnouncement(ERROR_MESSAGES[error] ?? instruction);

  return (
    <>
      {error && <Notice message={ERROR_MESSAGES[error]} />}
      <Card title={title}>
        <CalibrationDiagram isTurned={step === "second"} />
        <Text className="mb-1 text-center">{instruction}</Text>
        <ProgressBar label="Measuring this position" progress={progress ?? 0} />
      </Card>
      <Button
        label={isMeasuring ? "Keep the phone still" : buttonLabel}
        isBusy={isMeasuring}
        onPress={startMeasuring}
      />
      {step === "first" && calibratedOrientations.length > 0 && (
        <>
          <Button
            label="Remove calibration"
            variant="destructive"
            isDisabled={isMeasuring}
            onPress={removeCalibration}
          />
          <Text variant="caption" tone="secondary" className="text-center">
            {`Calibrated so far: ${calibratedText.toLowerCase()}`}
          </Text>
        </>
      )}
    </>
  );
}

function CalibrationResult({ biasDeg, onClose }) {
  const biasText = formatNumber(computeTiltAngleDeg(biasDeg), 1);
  const message = `Readings on this side of the phone are now corrected by ${biasText}°. Repeat for each side that you use.`;
  useAnnouncement(message);

  return (
    <>
      <StateView icon="checkmark" title="Calibrated" message={message} />
      <Button label="Done" onPress={onClose} />
    </>
  );
}
