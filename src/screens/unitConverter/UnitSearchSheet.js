import { useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { SearchField } from "../../components/SearchField";
import { Sheet } from "../../components/Sheet";
import { Text } from "../../components/Text";
import { searchUnits } from "../../core/units/searchUnits";
import { UnitList } from "./UnitList";

const MAX_RESULT_COUNT = 25;

/** A sheet that searches every category, `category` first. It shows `children` while the query is empty. */
export function UnitSearchSheet({ title, onClose, ...searchProps }) {
  return (
    <Sheet title={title} onClose={onClose}>
      <UnitSearch {...searchProps} />
    </Sheet>
  );
}

function UnitSearch({ category, selectedUnit, onSelectUnit, children }) {
  const [query, setQuery] = useState("");
  const { height } = useWindowDimensions();
  const isSearching = query.trim() !== "";

  // The sheet takes the height of its content, so a short list of results would drop behind the keyboard.
  // The padding lets the end of a long list scroll clear of it.
  return (
    <View className="gap-3" style={{ minHeight: height, paddingBottom: isSearching ? height / 2 : 0 }}>
      <SearchField label="Search all units" value={query} onChangeText={setQuery} />
      {isSearching ? (
        <SearchResults units={searchUnits(query, category)} selectedUnit={selectedUnit} onSelect={onSelectUnit} />
      ) : (
        children
      )}
    </View>
  );
}

function SearchResults({ units, ...listProps }) {
  if (units.length === 0) {
    return (
      <View className="items-center gap-1 px-4 py-8">
        <Text variant="heading">No matching units</Text>
        <Text tone="secondary" className="text-center">
          Try a name or symbol, like “psi”.
        </Text>
      </View>
    );
  }

  return (
    <>
      <UnitList hasCategoryNames units={units.slice(0, MAX_RESULT_COUNT)} {...listProps} />
      {units.length > MAX_RESULT_COUNT && (
        <Text variant="caption" tone="secondary" className="text-center">
          {`Showing ${MAX_RESULT_COUNT} of ${units.length}. Keep typing to narrow the list.`}
        </Text>
      )}
    </>
  );
}
