import { Portal } from "@gorhom/portal";
import { use, useEffect, useId, useRef } from "react";
import { BackHandler, Keyboard, Platform, View } from "react-native";
import { useStores } from "../hooks/useStores";
import { AccentContext } from "../hooks/useTheme";
import { IconButton } from "./IconButton";
import { CLOSE_DURATION_MS, SheetSurface } from "./SheetSurface";
import { Text } from "./Text";

/**
 * A bottom sheet that is open while it is mounted. `onClose` must unmount it. `header` replaces the `title` text.
 * While `isLocked`, it cannot be dragged away, and `onClose` may leave it mounted.
 * `children` render through a portal: they do not see the screen's contexts (tool, navigation), and the state of a
 * text input must be in a child component, or keystrokes are dropped.
 */
export function Sheet({ title, header, isLocked = false, onClose, children }) {
  const surfaceRef = useRef(null);
  const isOpenRef = useRef(true);
  const group = use(AccentContext);
  const { openSheetCount } = useStores();
  // The portal host renders all open sheets as one array.
  const portalKey = useId();

  useEffect(() => {
    Keyboard.dismiss();
    openSheetCount.setState((count) => count + 1);
    return () => {
      Keyboard.dismiss();
      openSheetCount.setState((count) => count - 1);
    };
  }, [openSheetCount]);

  useEffect(() => {
    if (Platform.OS !== "android") return undefined;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  function handleClose() {
    // The surface also reports the end of the animation that follows an unmount.
    if (isOpenRef.current) onClose();
  }

  // BottomSheetModal is not used, because it leaves its portal on screen when it unmounts before it has opened.
  function handleUnmount(removePortal) {
    isOpenRef.current = false;
    surfaceRef.current?.closeSurface();
    setTimeout(removePortal, CLOSE_DURATION_MS);
  }

  return (
    <Portal handleOnUnmount={handleUnmount}>
      <SheetSurface key={portalKey} ref={surfaceRef} isLocked={isLocked} onClose={handleClose}>
        <AccentContext value={group}>
          <View className="flex-row items-center gap-3">
            {header ?? (
              <Text role="heading" variant="subtitle" numberOfLines={2} className="flex-1">
                {title}
              </Text>
            )}
            <IconButton icon="close" label="Close" onPress={handleClose} />
          </View>
          {children}
        </AccentContext>
      </SheetSurface>
    </Portal>
  );
}
