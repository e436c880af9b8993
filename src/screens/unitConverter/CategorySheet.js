import { Pressable, useWindowDimensions, View } from "react-native";
import { IconWell } from "../../components/IconWell";
import { Text } from "../../components/Text";
import { formatCount } from "../../core/format/formatNumber";
import { UNIT_CATEGORIES } from "../../core/units/unitCategories";
import { useTheme } from "../../hooks/useTheme";
import { UnitSearchSheet } from "./UnitSearchSheet";

// Fits "Temperature" beside its icon.
const MIN_TILE_WIDTH_PT = 160;

export function CategorySheet({ category, onSelectCategory, onSelectUnit, onClose }) {
  function handleSelectCategory(selectedCategory) {
    onClose();
    onSelectCategory(selectedCategory);
  }

  function handleSelectUnit(unitId) {
    onClose();
    onSelectUnit(unitId);
  }

  return (
    <UnitSearchSheet title="Categories" category={category} onSelectUnit={handleSelectUnit} onClose={onClose}>
      <View role="radiogroup" className="flex-row flex-wrap gap-2">
        {UNIT_CATEGORIES.map((option) => (
          <CategoryTile
            key={option.id}
            category={option}
            isSelected={option === category}
            onPress={() => handleSelectCategory(option)}
          />
        ))}
      </View>
    </UnitSearchSheet>
  );
}

function CategoryTile({ category, isSelected, onPress }) {
  const { colors, accent } = useTheme();
  const { fontScale } = useWindowDimensions();
  return (
    <Pressable
      role="radio"
      aria-label={`${category.name}, ${formatCount(category.units.length, "unit")}`}
      aria-checked={isSelected}
      onPress={onPress}
      className="min-w-[10rem] shrink grow flex-row items-center gap-2 rounded-button border-2 bg-surface p-2 active:opacity-60"
      style={{ flexBasis: MIN_TILE_WIDTH_PT * fontScale, borderColor: isSelected ? accent.line : colors.surface }}
    >
      <IconWell name={category.icon} size={36} />
      <View className="flex-1">
        <Text weight="semibold">{category.name}</Text>
        <Text variant="caption" tone="secondary">
          {formatCount(category.units.length, "unit")}
        </Text>
      </View>
    </Pressable>
  );
}
