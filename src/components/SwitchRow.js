import { View } from "react-native";
import Animated, { useAnimatedStyle, withSpring } from "react-native-reanimated";
import { SPRING_CONFIG, STATUS_COLORS } from "../theme/tokens";
import { ListRow } from "./List";

const THUMB_STYLE = {
  width: 27,
  height: 27,
  borderRadius: 14,
  backgroundColor: "#FFFFFF",
  boxShadow: "0 1px 3px #00000040",
};
const THUMB_TRAVEL_PT = 20;

/** A ListRow that is a switch across its whole width. */
export function SwitchRow({ label, caption, value, onChange }) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(value ? THUMB_TRAVEL_PT : 0, SPRING_CONFIG) }],
  }));

  return (
    <ListRow
      role="switch"
      aria-label={label}
      aria-checked={value}
      label={label}
      caption={caption}
      trailingIcon={null}
      onPress={() => onChange(!value)}
    >
      <View
        className="w-[51px] rounded-full p-0.5"
        style={{ backgroundColor: value ? STATUS_COLORS.success : "#78788052" }}
      >
        <Animated.View style={[THUMB_STYLE, thumbStyle]} />
      </View>
    </ListRow>
  );
}
