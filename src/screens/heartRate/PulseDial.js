import { useEffect } from "react";
import { useWindowDimensions, View } from "react-native";
import Animated, { useAnimatedStyle, useReducedMotion, useSharedValue, withTiming } from "react-native-reanimated";
import { Icon } from "../../components/Icon";
import { Readout } from "../../components/Readout";
import { StatusChip } from "../../components/StatusChip";
import { Text } from "../../components/Text";
import { formatNumber } from "../../core/format/formatNumber";
import { READING_DURATION_S } from "../../core/pulse/createPulseRecorder";
import { useTheme } from "../../hooks/useTheme";
import { STATUS_COLORS } from "../../theme/tokens";
import { CountdownRing } from "./CountdownRing";

const WINDOW_HEIGHT_FRACTION = 0.33;
const SCALE_PER_WAVEFORM_UNIT = 0.1;
const BEAT_TIMING = { duration: 70 };

/** The ring around the camera preview, the countdown or the result, for a `state` of useHeartRate. */
export function PulseDial({ state, preview, waveformStore }) {
  const { accent } = useTheme();
  const size = Math.round(useWindowDimensions().height * WINDOW_HEIGHT_FRACTION);
  const { phase, remainingS, rateBpm } = state;
  const isRecording = phase === "recording";
  // The preview shrinks but stays mounted while recording, because unmounting it stops the camera.
  const previewSize = size * (isRecording ? 0.2 : 0.78);

  return (
    <View className="my-1 items-center justify-center self-center" style={{ width: size, height: size }}>
      <CountdownRing progress={computeProgress(state)} />
      {(phase === "waiting" || isRecording) && (
        <View
          className="items-center justify-center overflow-hidden rounded-full bg-black"
          style={{ width: previewSize, height: previewSize }}
        >
          {preview}
          {isRecording && <BeatingHeart size={size * 0.11} waveformStore={waveformStore} />}
        </View>
      )}
      {phase === "waiting" && (
        <View className="absolute" style={{ bottom: size * 0.19 }}>
          <StatusChip isOverlay icon="timer-outline" label={`${READING_DURATION_S} s`} />
        </View>
      )}
      {isRecording && (
        <DialValue value={remainingS} unit={remainingS === 1 ? "second left" : "seconds left"} size={size} />
      )}
      {phase === "result" && (
        <>
          <Icon name="heart" size={size * 0.15} color={accent.line} />
          <DialValue value={rateBpm} unit="BPM" size={size} />
        </>
      )}
      {phase === "stopped" && <Icon name="heart" size={size * 0.38} color={accent.line} />}
      {phase === "failed" && <Icon name="pulse" size={size * 0.38} color={STATUS_COLORS.warning} />}
    </View>
  );
}

/** While recording, this is the progress at the end of the current second, which the ring animates toward. */
function computeProgress({ phase, remainingS }) {
  if (phase === "recording") return 1 - (remainingS - 1) / READING_DURATION_S;
  return phase === "result" ? 1 : 0;
}

function DialValue({ value, unit, size }) {
  const number = formatNumber(value, 0);
  return (
    <View accessible aria-label={`${number} ${unit}`} className="items-center pb-2">
      <Readout number={number} size={size * 0.29} />
      <Text weight="medium" tone="secondary">
        {unit}
      </Text>
    </View>
  );
}

/** Its size follows the newest point of the waveform. */
function BeatingHeart({ size, waveformStore }) {
  const isMotionReduced = useReducedMotion();
  const scale = useSharedValue(1);
  const style = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    if (isMotionReduced) return undefined;
    return waveformStore.subscribe(({ waveform }) => {
      scale.set(withTiming(1 + SCALE_PER_WAVEFORM_UNIT * (waveform.at(-1)?.v ?? 0), BEAT_TIMING));
    });
  }, [isMotionReduced, scale, waveformStore]);

  return (
    <Animated.View style={style}>
      <Icon name="heart" size={size} tone="white" />
    </Animated.View>
  );
}
