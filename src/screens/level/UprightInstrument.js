import { useWindowDimensions, View } from "react-native";
import { useStore } from "zustand";
import { ROTATIONS_DEG } from "../../core/sensors/levelPose";
import { useLayoutSize } from "../../hooks/useLayoutSize";
import { LevelInstrument } from "./LevelInstrument";

const MIN_HEIGHT_PT = 340;

/** Fills the free height with the instrument, turned to stay upright, because the app itself is locked to portrait. */
export function UprightInstrument({ levelStore, isHeld }) {
  const rotationDeg = useStore(levelStore, (state) => ROTATIONS_DEG[state.livePose.orientation]);
  const windowSize = useWindowDimensions();
  const [layoutSize, handleLayout] = useLayoutSize();
  const { width, height } = layoutSize ?? windowSize;
  const size = Math.abs(rotationDeg) === 90 ? { width: height, height: width } : { width, height };

  return (
    <View className="grow items-center justify-center" style={{ minHeight: MIN_HEIGHT_PT }} onLayout={handleLayout}>
      <View
        testID="level-instrument"
        className="absolute"
        style={{ ...size, opacity: layoutSize ? 1 : 0, transform: [{ rotate: `${rotationDeg}deg` }] }}
      >
        <LevelInstrument levelStore={levelStore} isHeld={isHeld} {...size} />
      </View>
    </View>
  );
}
