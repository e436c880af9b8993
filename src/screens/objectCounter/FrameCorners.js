import { clsx } from "clsx";
import { useRef } from "react";
import { View } from "react-native";
import { useTheme } from "../../hooks/useTheme";

const CORNER_CLASS_NAMES = [
  "left-3 top-2 rounded-tl-button border-l-[3px] border-t-[3px]",
  "right-3 top-2 rounded-tr-button border-r-[3px] border-t-[3px]",
  "bottom-3 left-3 rounded-bl-button border-b-[3px] border-l-[3px]",
  "bottom-3 right-3 rounded-br-button border-b-[3px] border-r-[3px]",
];

/** Marks its parent as the area that will be counted. `onMeasure` receives its {top, height} on screen. */
export function FrameCorners({ onMeasure }) {
  const viewRef = useRef(null);
  const { accent } = useTheme();

  function handleLayout() {
    viewRef.current?.measure((x, y, width, height, pageX, pageY) => onMeasure({ top: pageY, height }));
  }

  return (
    <View ref={viewRef} testID="count-frame" pointerEvents="none" className="absolute inset-0" onLayout={handleLayout}>
      {CORNER_CLASS_NAMES.map((className) => (
        <View key={className} className={clsx("absolute size-8", className)} style={{ borderColor: accent.line }} />
      ))}
    </View>
  );
}
