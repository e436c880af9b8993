import { View } from "react-native";
import { IconButton } from "../../components/IconButton";
import { ProgressBar } from "../../components/ProgressBar";
import { Readout } from "../../components/Readout";
import { Text } from "../../components/Text";
import { formatCount } from "../../core/format/formatNumber";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useIsCompact } from "../../hooks/useIsCompact";

const ADJUST_ACTIONS = [
  { name: "increment", label: "Add a mark" },
  { name: "decrement", label: "Remove the last mark" },
];

/** The count, above the progress of a run or a hint. A screen reader adjusts it in place of tapping the photo. */
export function CountReadout({ detection, markEditor }) {
  const size = useIsCompact() ? 32 : 40;
  const count = markEditor.marks.length;
  const isRunning = detection.status === "running";
  const countText = isRunning ? "Counting" : formatCount(count, "object");
  const hint = getHint(detection.status, count);
  useAnnouncement(countText);

  function handleAdjust({ nativeEvent }) {
    if (nativeEvent.actionName === "increment") markEditor.addCornerMark();
    else if (count > 0) markEditor.removeLastMark();
  }

  return (
    <View>
      <View className="min-h-11 flex-row items-center gap-2">
        <View
          accessible
          role="slider"
          aria-label="Count"
          aria-valuetext={countText}
          accessibilityActions={ADJUST_ACTIONS}
          onAccessibilityAction={handleAdjust}
          className="flex-1"
        >
          {isRunning && count === 0 ? (
            <Readout number="Counting…" size={size} tone="muted" />
          ) : (
            <Readout
              testID="readout"
              number={String(count)}
              unit={count === 1 ? "object" : "objects"}
              size={size}
              tone={isRunning ? "muted" : "primary"}
              unitTone="muted"
            />
          )}
        </View>
        {detection.status === "failed" && (
          <IconButton icon="refresh" label="Retry" variant="accent" onPress={detection.retryDetection} />
        )}
        <IconButton
          icon="arrow-undo-outline"
          label="Undo"
          variant="control"
          isDisabled={!markEditor.hasEdits}
          onPress={markEditor.undoEdit}
        />
      </View>
      {/* The hint keeps its space during a run, so that the photo above the panel keeps its size. */}
      <View className="justify-center">
        <Text
          aria-hidden={isRunning}
          variant="caption"
          weight="medium"
          tone={hint.tone}
          style={{ opacity: isRunning ? 0 : 1 }}
        >
          {hint.message}
        </Text>
        {isRunning && (
          <View className="absolute inset-x-0">
            <ProgressBar label="Counting objects" progress={detection.progress} />
          </View>
        )}
      </View>
    </View>
  );
}

function getHint(status, count) {
  if (status === "failed") return { message: "Counting failed. Retry, or tap to mark by hand.", tone: "warning" };
  if (status === "finished" && count === 0) {
    return {
      message:
        "No objects found. Raise the sensitivity, lower the minimum size, or use a plain, contrasting background.",
      tone: "warning",
    };
  }
  return { message: "Tap the photo to add or remove a mark", tone: "muted" };
}
