import { useState } from "react";
import { View } from "react-native";
import { CameraToolScreen } from "../../components/CameraToolScreen";
import { ConfirmDialog } from "../../components/ConfirmDialog";
import { StatusChip } from "../../components/StatusChip";
import { UnsavedResultGuard } from "../../components/UnsavedResultGuard";
import { ZoomableImage } from "../../components/ZoomableImage";
import { COLORS } from "../../theme/tokens";
import { CountPanel } from "./CountPanel";
import { MarksOverlay } from "./MarksOverlay";
import { useDetection } from "./useDetection";
import { useMarks } from "./useMarks";
import { useSaveCount } from "./useSaveCount";

/** The marked photo. It lies between the header and the panel, so that neither hides an object. */
export function CountView({ photoSource, canRetake }) {
  const { photo, isLoading, pickPhoto, discardPhoto } = photoSource;
  const detection = useDetection(photo.uri);
  const markEditor = useMarks(detection.objects, photo);
  const { saveCount, isSaved } = useSaveCount(photo, markEditor);
  const [isConfirmingRetake, setIsConfirmingRetake] = useState(false);

  function handleRetake() {
    if (markEditor.hasEdits && !isSaved) setIsConfirmingRetake(true);
    else discardPhoto();
  }

  const background = <View className="flex-1" style={{ backgroundColor: COLORS.dark.separator }} />;
  const panel = (
    <CountPanel
      detection={detection}
      markEditor={markEditor}
      isSaved={isSaved}
      onRetake={canRetake ? handleRetake : undefined}
      onPickPhoto={pickPhoto}
      onSave={saveCount}
    />
  );

  return (
    <CameraToolScreen background={background} panel={panel}>
      <View className="mb-2 flex-1">
        <ZoomableImage image={photo} label="Photo with numbered marks" onTap={markEditor.toggleMarkAt}>
          <MarksOverlay photo={photo} marks={markEditor.marks} badgeRadiusPx={markEditor.badgeRadiusPx} />
        </ZoomableImage>
      </View>
      {isLoading && (
        <View pointerEvents="none" className="absolute inset-x-4 top-2">
          <StatusChip isOverlay label="Preparing the photo" />
        </View>
      )}
      {isConfirmingRetake && (
        <ConfirmDialog
          title="Take a new photo?"
          message="This count and your corrections haven't been saved."
          confirmLabel="Discard"
          cancelLabel="Keep this photo"
          onConfirm={discardPhoto}
          onCancel={() => setIsConfirmingRetake(false)}
        />
      )}
      <UnsavedResultGuard hasUnsavedResult={markEditor.marks.length > 0 && !isSaved} />
    </CameraToolScreen>
  );
}
