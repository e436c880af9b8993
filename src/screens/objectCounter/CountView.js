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

const DIALOG_CLOSE_DURATION_MS = 400;

/** The marked photo. It lies between the header and the panel, so that neither hides an object. */
export function CountView({ photoSource, canRetake }) {
  const { photo, isLoading, pickPhoto, discardPhoto } = photoSource;
  const detection = useDetection(photo.uri);
  const markEditor = useMarks(detection.objects, photo);
  const { saveCount, isSaved } = useSaveCount(photo, markEditor);
  const [pendingReplacement, setPendingReplacement] = useState(null);

  function requestReplacement(title, replacePhoto) {
    if (markEditor.hasEdits && !isSaved) setPendingReplacement({ title, replacePhoto });
    else replacePhoto();
  }

  function handleDiscard() {
    setPendingReplacement(null);
    // iOS cannot present the photo picker while the dialog is still closing.
    setTimeout(pendingReplacement.replacePhoto, DIALOG_CLOSE_DURATION_MS);
  }

  const background = <View className="flex-1" style={{ backgroundColor: COLORS.dark.separator }} />;
  const panel = (
    <CountPanel
      detection={detection}
      markEditor={markEditor}
      isSaved={isSaved}
      onRetake={canRetake ? () => requestReplacement("Take a new photo?", discardPhoto) : undefined}
      onPickPhoto={() => requestReplacement("Choose another photo?", pickPhoto)}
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
      {pendingReplacement && (
        <ConfirmDialog
          title={pendingReplacement.title}
          message="This count and your corrections haven't been saved."
          confirmLabel="Discard"
          cancelLabel="Keep this photo"
          onConfirm={handleDiscard}
          onCancel={() => setPendingReplacement(null)}
        />
      )}
      <UnsavedResultGuard hasUnsavedResult={markEditor.marks.length > 0 && !isSaved} />
    </CameraToolScreen>
  );
}
