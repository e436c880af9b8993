import { createToneFields } from "../../core/audio/audioRecords";
import { useImageRenderer } from "../../hooks/useImageRenderer";
import { useSaveRecord } from "../../hooks/useSaveRecord";
import { DisplayAxes } from "./DisplayAxes";
import { encodeDisplayImage } from "./drawDisplay";

const SNAPSHOT_SIZE = { width: 360, height: 360 };

/** Returns the function that opens the Save sheet for what the analyzer shows at that moment. */
export function useSaveAnalysis(analysisStore) {
  const openSaveSheet = useSaveRecord();
  const renderImage = useImageRenderer();

  function createSnapshot(frame, tone) {
    const overlay = <DisplayAxes size={SNAPSHOT_SIZE} peakHz={tone?.peakHz} />;
    const photo = { uri: encodeDisplayImage(frame, SNAPSHOT_SIZE), height: SNAPSHOT_SIZE.height, overlay };
    return renderImage({ width: SNAPSHOT_SIZE.width, photo });
  }

  return function saveAnalysis() {
    const { tone, frame } = analysisStore.getState();
    // The spectrogram keeps scrolling behind the sheet.
    const frameCopy = { ...frame, pixels: frame.pixels.slice() };
    openSaveSheet({ ...createToneFields(tone), createSnapshot: () => createSnapshot(frameCopy, tone) });
  };
}
