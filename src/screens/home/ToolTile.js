import { useNavigation } from "@react-navigation/native";
import { clsx } from "clsx";
import { Pressable, View } from "react-native";
import { Icon } from "../../components/Icon";
import { IconWell } from "../../components/IconWell";
import { Text } from "../../components/Text";
import { DepthScannerBadge } from "./DepthScannerBadge";
import { useFavorites } from "./useFavorites";

/** `layout` is "stacked" (icon over title), "inline" (icon beside title) or "wide" (with the summary). */
export function ToolTile({ tool, layout, className }) {
  const navigation = useNavigation();
  const { favoriteToolIds, toggleFavorite } = useFavorites();
  const isFavorite = favoriteToolIds.includes(tool.id);
  const isStacked = layout === "stacked";

  return (
    <Pressable
      role="button"
      aria-label={tool.title}
      accessibilityHint={tool.summary}
      accessibilityActions={[{ name: "pin", label: isFavorite ? "Unpin from Favorites" : "Pin to Favorites" }]}
      onAccessibilityAction={() => toggleFavorite(tool)}
      testID="tool-tile"
      onPress={() => navigation.navigate(tool.id)}
      onLongPress={() => toggleFavorite(tool)}
      className={clsx(
        "items-center rounded-card bg-surface active:opacity-60",
        isStacked ? "gap-2 px-0.5 py-3" : "flex-row gap-2.5 px-3 py-2.5",
        className,
      )}
    >
      <IconWell name={tool.id} group={tool.group} />
      {layout === "wide" ? (
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <View>
            <Text weight="semibold">{tool.title}</Text>
            <Text variant="caption" tone="secondary">
              {tool.summary}
            </Text>
          </View>
          {tool.requirement === "depthScanner" && <DepthScannerBadge />}
        </View>
      ) : (
        <Text variant="caption" weight="semibold" className={isStacked ? "max-w-full text-center" : "flex-1"}>
          {tool.title}
        </Text>
      )}
      {isFavorite && (
        <View className="absolute right-2.5 top-2">
          <Icon name="star" size={11} tone="secondary" />
        </View>
      )}
    </Pressable>
  );
}
