import { useState } from "react";
import { Chip, ChipRow } from "../../components/Chip";
import { UNIT_CATEGORIES } from "../../core/units/unitCategories";

const FREQUENT_CATEGORIES = UNIT_CATEGORIES.slice(0, 10);

/** The frequent categories. A `category` that was chosen elsewhere moves to the start, where it is visible. */
export function CategoryChips({ category, onSelect, onShowAll }) {
  const [row, setRow] = useState({ key: 0, firstCategory: category, visibleCategory: category });
  // A new key remounts the row, which resets its scroll position.
  if (category !== row.visibleCategory) {
    setRow({ key: row.key + 1, firstCategory: category, visibleCategory: category });
  }

  function handleSelect(selectedCategory) {
    setRow({ ...row, visibleCategory: selectedCategory });
    onSelect(selectedCategory);
  }

  return (
    <ChipRow key={row.key} label="Categories">
      <Chip label="All" icon="grid-outline" onPress={onShowAll} />
      {[...new Set([row.firstCategory, ...FREQUENT_CATEGORIES])].map((option) => (
        <Chip
          key={option.id}
          label={option.name}
          isSelected={option === category}
          onPress={() => handleSelect(option)}
        />
      ))}
    </ChipRow>
  );
}
