import { SkiaPictureView } from "@shopify/react-native-skia";
import { useEffect, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useLayoutSize } from "../../hooks/useLayoutSize";
import { DisplayAxes } from "./DisplayAxes";
import { DISPLAY_COLORS } from "./displayStyle";
import { createDisplayPicture } from "./drawDisplay";

/** The live spectrum above the spectrogram. It grows to fill its parent's free height. */
export function SpectrumDisplay({ analysisStore }) {
  const [size, handleLayout] = useLayoutSize();
  const peakHz = useStore(analysisStore, ({ tone }) => tone?.peakHz);

  return (
    <View
      accessible
      role="img"
      aria-label="Spectrum and spectrogram"
      className="min-h-56 grow overflow-hidden rounded-card"
      style={{ backgroundColor: DISPLAY_COLORS.background }}
      onLayout={handleLayout}
    >
      {size && <LivePicture analysisStore={analysisStore} size={size} />}
      {size && <DisplayAxes size={size} peakHz={peakHz} />}
    </View>
  );
}

/** Unlike Canvas, SkiaPictureView takes its picture during the commit, so the previous one is safe to dispose of. */
function LivePicture({ analysisStore, size }) {
  const frame = useStore(analysisStore, (state) => state.frame);
  const picture = useMemo(() => createDisplayPicture(frame, size), [frame, size]);
  useEffect(() => () => picture.dispose(), [picture]);
  return <SkiaPictureView picture={picture} style={StyleSheet.absoluteFill} />;
}
