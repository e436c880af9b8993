import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useImperativeHandle, useRef, useState } from "react";
import { Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTheme } from "../hooks/useTheme";
import { MAX_CONTENT_WIDTH_PT, RADII_PT } from "../theme/tokens";

export const CLOSE_DURATION_MS = 220;
const MIN_OPEN_INDEX = -0.02;
const DRAG_THRESHOLDS_PT = [-10, 10];

/** The backdrop and draggable surface of a Sheet. After `ref.closeSurface()`, it slides out and takes no input. */
export function SheetSurface({ ref, isLocked, onClose, children }) {
  const sheetRef = useRef(null);
  const [isClosing, setIsClosing] = useState(false);
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  // -1 when closed, and 0 when open.
  const animatedIndex = useSharedValue(-1);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));

  useImperativeHandle(ref, () => ({
    closeSurface() {
      setIsClosing(true);
      sheetRef.current.forceClose({ duration: CLOSE_DURATION_MS });
    },
  }));

  function handleBackdropPress() {
    // The second tap of a double tap arrives while the sheet is still opening.
    if (animatedIndex.get() > MIN_OPEN_INDEX) onClose();
  }

  return (
    <View aria-hidden={isClosing} pointerEvents={isClosing ? "box-only" : "auto"} className="absolute inset-0">
      <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
        <Pressable accessible={false} className="flex-1 bg-black/50" onPress={handleBackdropPress} />
      </Animated.View>
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        animatedIndex={animatedIndex}
        topInset={insets.top + 8}
        keyboardBlurBehavior="restore"
        enableBlurKeyboardOnGesture
        // Without these, the sheet takes horizontal drags from its sliders and chip rows on Android.
        activeOffsetY={DRAG_THRESHOLDS_PT}
        failOffsetX={DRAG_THRESHOLDS_PT}
        enablePanDownToClose={!isLocked}
        style={{ marginHorizontal: Math.max(0, (width - MAX_CONTENT_WIDTH_PT) / 2) }}
        backgroundStyle={{
          backgroundColor: colors.sheet,
          borderRadius: RADII_PT.panel,
          boxShadow: `0 0 0 1px ${colors.separator}`,
        }}
        handleIndicatorStyle={{ backgroundColor: `${colors.secondary}66`, width: 36 }}
        onClose={onClose}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View className="gap-3 px-4" style={{ paddingBottom: Math.max(insets.bottom, 16) }}>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}
