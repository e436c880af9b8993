import { useMemo, useState } from "react";
import { View } from "react-native";
import { Button } from "../../components/Button";
import { Chip, ChipRow } from "../../components/Chip";
import { Notice } from "../../components/Notice";
import { Screen } from "../../components/Screen";
import { SearchField } from "../../components/SearchField";
import { StateView } from "../../components/StateView";
import { formatCount } from "../../core/format/formatNumber";
import { searchRecords } from "../../core/records/searchRecords";
import { useRecords } from "../../hooks/useStores";
import { TOOLS } from "../../tools/catalog";
import { HistoryList } from "./HistoryList";

const EMPTY_FILTER = { query: "", toolId: null };

export function HistoryScreen() {
  const unreadableCount = useRecords((state) => state.unreadableCount);
  return (
    <Screen title="History" isScrollable={false}>
      {unreadableCount > 0 && (
        <View className="px-4 py-1">
          <Notice message={`${formatCount(unreadableCount, "record")} couldn't be read. Nothing was deleted.`} />
        </View>
      )}
      <HistoryContent />
    </Screen>
  );
}

function HistoryContent() {
  const { status, records, loadRecords } = useRecords((state) => state);

  if (status === "loading") return <StateView title="Loading your records" />;
  if (status === "failed") {
    return (
      <StateView icon="alert-circle-outline" title="Couldn't load your records" message="Nothing was deleted.">
        <Button label="Retry" className="mt-2 min-w-48" onPress={() => loadRecords()} />
      </StateView>
    );
  }
  if (records.length === 0) {
    return (
      <StateView
        icon="time-outline"
        title="No saved measurements yet"
        message="Tap Save in any tool, and the result will be waiting here."
      />
    );
  }
  return <FilteredRecords records={records} />;
}

function FilteredRecords({ records }) {
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const usedToolIds = useMemo(() => new Set(records.map(({ toolId }) => toolId)), [records]);
  const matches = useMemo(() => searchRecords(records, filter), [records, filter]);
  const updateFilter = (changes) => setFilter({ ...filter, ...changes });

  return (
    <>
      <View className="gap-1.5 px-4 pt-1">
        <SearchField
          label="Search names and notes"
          value={filter.query}
          onChangeText={(query) => updateFilter({ query })}
        />
        <ChipRow label="Filter by tool">
          <Chip label="All" isSelected={filter.toolId === null} onPress={() => updateFilter({ toolId: null })} />
          {TOOLS.filter(({ id }) => usedToolIds.has(id) || id === filter.toolId).map(({ id, title }) => (
            <Chip
              key={id}
              label={title}
              isSelected={filter.toolId === id}
              onPress={() => updateFilter({ toolId: id })}
            />
          ))}
        </ChipRow>
      </View>
      {matches.length > 0 ? (
        <HistoryList records={matches} />
      ) : (
        <StateView icon="search" title="No matching records" message="Try another word, or clear the filters.">
          <Button label="Clear filters" className="mt-2 min-w-48" onPress={() => setFilter(EMPTY_FILTER)} />
        </StateView>
      )}
    </>
  );
}
