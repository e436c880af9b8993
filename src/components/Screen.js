import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { MAX_CONTENT_WIDTH_PT } from "../theme/tokens";
import { ScreenHeader } from "./ScreenHeader";

/**
 * A header, a scrolling column of `children`, and a fixed `footer` row of buttons. A child with the `grow` class
 * fills the free height. With `isScrollable` false, `children` get no margins and handle scrolling themselves.
 */
export function Screen({ title, action, footer, isScrollable = true, children }) {
  const insets = useSafeAreaInsets();
  const bottomInset = Math.max(insets.bottom, 16);

  return (
    <View className="flex-1 items-center bg-background" style={{ paddingTop: insets.top }}>
      <View className="w-full flex-1" style={{ maxWidth: MAX_CONTENT_WIDTH_PT }}>
        <ScreenHeader title={title} action={action} />
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            automaticallyAdjustKeyboardInsets
            contentContainerStyle={{
              flexGrow: 1,
              gap: 12,
              paddingHorizontal: 16,
              paddingTop: 4,
              paddingBottom: footer ? 4 : bottomInset,
            }}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {footer && (
          <View className="flex-row gap-2.5 px-4 pt-2" style={{ paddingBottom: bottomInset }}>
            {footer}
          </View>
        )}
      </View>
    </View>
  );
}
