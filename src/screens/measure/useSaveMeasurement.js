import { View } from "react-native";
import { useSharedValue } from "react-native-reanimated";
import { computeSnapshotCrop } from "../../core/measure/computeSnapshotCrop";
import { createScene } from "../../core/measure/createScene";
import { createRecordFields, measureTrace } from "../../core/measure/trace";
import { useImageRenderer } from "../../hooks/useImageRenderer";
import { useSaveRecord } from "../../hooks/useSaveRecord";
import { useFormatOptions } from "../../hooks/useSettings";
import { Legend } from "./Legend";
import { MeasureOverlay } from "./MeasureOverlay";
import { useResultCapture } from "./useResultCapture";

const MAX_LEGEND_ROW_COUNT = 5;

/** Returns the function that opens the Save sheet for a complete `trace`. */
export function useSaveMeasurement({ trace, savedTrace }, poseRef, onSaved) {
  const openSaveSheet = useSaveRecord();
  const renderImage = useImageRenderer();
  const formatOptions = useFormatOptions();
  const getCapture = useResultCapture(trace, poseRef);

  async function createSnapshot() {
    const { uri, pose } = await getCapture();
    if (!uri) return null;

    const { values, shape } = measureTrace(trace);
    const scene = createScene({ shape, points: trace.points, formatOptions });
    const crop = computeSnapshotCrop(scene, pose);
    const overlay = <SnapshotOverlay scene={scene} pose={pose} values={values} legendTop={crop.top} />;
    const photo = { uri, height: 2 * pose.principalPoint.y, overlay, crop };
    // The values matter more than their picture, so a snapshot that cannot be rendered does not fail the save.
    return renderImage({ width: 2 * pose.principalPoint.x, photo }).catch(() => null);
  }

  // Typing a length keeps the points array.
  const isCorrection = trace.points === savedTrace?.points;
  return () => openSaveSheet({ ...createRecordFields(trace), isCorrection, createSnapshot, onSaved });
}

function SnapshotOverlay({ scene, pose, values, legendTop }) {
  const poseValue = useSharedValue(pose);
  return (
    <>
      <MeasureOverlay scene={scene} poseValue={poseValue} />
      <View className="absolute left-3" style={{ top: legendTop + 12 }}>
        <Legend values={values.length <= MAX_LEGEND_ROW_COUNT ? values : values.filter(({ color }) => !color)} />
      </View>
    </>
  );
}
