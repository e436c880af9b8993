import { View } from "react-native";
import { useTheme } from "../hooks/useTheme";
import { Icon } from "./Icon";

/** An icon on a square tinted with the accent of `group`. */
export function IconWell({ name, group, size = 44 }) {
  const { accent } = useTheme(group);
  return (
    <View
      className="items-center justify-center rounded-field"
      style={{ width: size, height: size, backgroundColor: accent.tint }}
    >
      <Icon name={name} size={Math.round(size * 0.56)} color={accent.text} />
    </View>
  );
}
