import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTool } from "../hooks/useTool";
import { BlurPanel } from "./BlurPanel";
import { ScreenHeader } from "./ScreenHeader";

/**
 * A full-bleed `background` under the tool's header and one frosted `panel`.
 * `children` fill the space between the header and the panel, and pass touches through to `background`.
 */
export function CameraToolScreen({ background, panel, children }) {
  const { tool, guideAction } = useTool();
  const insets = useSafeAreaInsets();

  return (
    <View className="flex-1 overflow-hidden bg-black" style={{ paddingTop: insets.top }}>
      <View className="absolute inset-0">{background}</View>
      <ScreenHeader isOverlay title={tool.title} action={guideAction} />
      <View pointerEvents="box-none" className="flex-1">
        {children}
      </View>
      <View className="w-full max-w-[480px] self-center px-3" style={{ marginBottom: Math.max(insets.bottom, 10) }}>
        <BlurPanel>{panel}</BlurPanel>
      </View>
    </View>
  );
}
