import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { use, useCallback, useEffect, useRef } from "react";
import { BackHandler, Keyboard, Platform, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AccentContext, useTheme } from "../hooks/useTheme";
import { MAX_CONTENT_WIDTH_PT, RADII_PT } from "../theme/tokens";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

/**
 * A bottom sheet that is open while it is mounted. `onClose` must unmount it. `header` replaces the `title` text.
 * While `isLocked`, it cannot be dragged away, and `onClose` may leave it mounted.
 * `children` render through a portal: they do not see the screen's contexts (tool, route), and the state of a text
 * input must be in a child component, or keystrokes are dropped.
 */
export function Sheet({ title, header, isLocked = false, onClose, children }) {
  const sheetRef = useRef(null);
  const onCloseRef = useRef(onClose);
  const group = use(AccentContext);
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();

  useEffect(() => {
    Keyboard.dismiss();
    sheetRef.current.present();
    return () => Keyboard.dismiss();
  }, []);

  useEffect(() => {
    onCloseRef.current = onClose;
  });

  useEffect(() => {
    if (Platform.OS !== "android") return undefined;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onCloseRef.current();
      return true;
    });
    return () => subscription.remove();
  }, []);

  // The backdrop remounts whenever this function changes, so it reads `onClose` through a ref.
  const renderBackdrop = useCallback(
    (props) => (
      <BottomSheetBackdrop
        {...props}
        accessible={false}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        pressBehavior={0}
        onPress={() => onCloseRef.current()}
      />
    ),
    [],
  );

  function handleDismiss() {
    // The library also reports the end of the closing animation that follows an unmount.
    if (sheetRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={sheetRef}
      accessible={false}
      stackBehavior="push"
      topInset={insets.top + 8}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      enablePanDownToClose={!isLocked}
      backdropComponent={renderBackdrop}
      style={{ marginHorizontal: Math.max(0, (width - MAX_CONTENT_WIDTH_PT) / 2) }}
      backgroundStyle={{
        backgroundColor: colors.sheet,
        borderRadius: RADII_PT.panel,
        boxShadow: `0 0 0 1px ${colors.separator}`,
      }}
      handleIndicatorStyle={{ backgroundColor: `${colors.secondary}66`, width: 36 }}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <AccentContext value={group}>
          <View aria-modal className="gap-3 px-4" style={{ paddingBottom: Math.max(insets.bottom, 16) }}>
            <View className="flex-row items-center gap-3">
              {header ?? (
                <Text role="heading" variant="subtitle" numberOfLines={2} className="flex-1">
                  {title}
                </Text>
              )}
              <IconButton icon="close" label="Close" onPress={onClose} />
            </View>
            {children}
          </View>
        </AccentContext>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
