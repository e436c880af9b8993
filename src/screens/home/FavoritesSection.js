import { useNavigation } from "@react-navigation/native";
import { LinearGradient } from "expo-linear-gradient";
import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import Sortable from "react-native-sortables";
import { Icon } from "../../components/Icon";
import { Section } from "../../components/Section";
import { Text } from "../../components/Text";
import { ACCENTS } from "../../theme/tokens";
import { getTool } from "../../tools/catalog";
import { DepthScannerBadge } from "./DepthScannerBadge";
import { useColumnCount } from "./useColumnCount";
import { useFavorites } from "./useFavorites";

const LONG_PRESS_DELAY_MS = 450;
const MAX_LONG_PRESS_MOVEMENT_PT = 10;

/** A long press lifts a tile. Dragging it reorders the favorites, and releasing it without moving unpins it. */
export function FavoritesSection() {
  const { favoriteToolIds, setFavoriteToolIds, toggleFavorite } = useFavorites();
  const columnCount = useColumnCount();
  const dragRef = useRef({ firstTouch: null, hasMoved: false });

  function handleDragStart() {
    dragRef.current = { firstTouch: null, hasMoved: false };
  }

  function handleDragMove({ touchData }) {
    const drag = dragRef.current;
    drag.firstTouch ??= touchData;
    const { absoluteX, absoluteY } = drag.firstTouch;
    const distancePt = Math.hypot(touchData.absoluteX - absoluteX, touchData.absoluteY - absoluteY);
    if (distancePt > MAX_LONG_PRESS_MOVEMENT_PT) drag.hasMoved = true;
  }

  function handleDragEnd({ key, data }) {
    if (dragRef.current.hasMoved) setFavoriteToolIds(data);
    else toggleFavorite(getTool(key));
  }

  if (favoriteToolIds.length === 0) return null;
  return (
    <Section title="Favorites">
      <Sortable.Grid
        customHandle
        data={favoriteToolIds}
        columns={columnCount}
        columnGap={8}
        rowGap={8}
        dragActivationDelay={LONG_PRESS_DELAY_MS}
        renderItem={renderFavorite}
        onDragStart={handleDragStart}
        onDragMove={handleDragMove}
        onDragEnd={handleDragEnd}
      />
    </Section>
  );
}

// On iOS, Viro strips the gestures of any view that is re-inserted, as a lifted cell is. A handle inside it keeps them.
function renderFavorite({ item: toolId }) {
  return (
    <Sortable.Handle>
      <FavoriteTile tool={getTool(toolId)} />
    </Sortable.Handle>
  );
}

function FavoriteTile({ tool }) {
  const navigation = useNavigation();
  const { toggleFavorite, moveFavorite } = useFavorites();
  const [isPressed, setIsPressed] = useState(false);
  const { fill, glow } = ACCENTS[tool.group];

  const actions = [
    { name: "activate", label: "Open", onPress: () => navigation.navigate(tool.id) },
    { name: "moveEarlier", label: "Move earlier", onPress: () => moveFavorite(tool, -1) },
    { name: "moveLater", label: "Move later", onPress: () => moveFavorite(tool, 1) },
    { name: "unpin", label: "Unpin from Favorites", onPress: () => toggleFavorite(tool) },
  ];

  return (
    <Sortable.Touchable
      onTap={() => navigation.navigate(tool.id)}
      onTouchesDown={() => setIsPressed(true)}
      onTouchesUp={() => setIsPressed(false)}
      onTouchCancel={() => setIsPressed(false)}
    >
      <View
        accessible
        role="button"
        aria-label={`${tool.title}, favorite`}
        accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          actions.find(({ name }) => name === nativeEvent.actionName).onPress()
        }
        className="min-h-[88px] justify-between gap-2 overflow-hidden rounded-card px-2.5 py-3"
        style={{ boxShadow: `0 6px 16px ${fill}47`, opacity: isPressed ? 0.8 : 1 }}
      >
        <LinearGradient
          colors={[fill, glow]}
          start={{ x: 0.4, y: 0.65 }}
          end={{ x: 1, y: -0.1 }}
          style={StyleSheet.absoluteFill}
        />
        <View>
          <Icon name={tool.id} size={26} tone="white" />
        </View>
        <Text variant="caption" weight="semibold" tone="white">
          {tool.title}
        </Text>
        {tool.requirement === "depthScanner" && <DepthScannerBadge />}
      </View>
    </Sortable.Touchable>
  );
}
