import { useMemo } from "react";
import { View } from "react-native";
import { Chip, ChipRow } from "../../components/Chip";
import { SearchField } from "../../components/SearchField";
import { useProjects, useRecords } from "../../hooks/useStores";
import { TOOLS } from "../../tools/catalog";

/** The controls for the `filter` of useHistoryFilter. Only tools that have a record are offered. */
export function HistoryFilters({ filter: { query, toolId, project, updateFilter } }) {
  const records = useRecords((state) => state.records);
  const projects = useProjects((state) => state.projects);
  const usedToolIds = useMemo(() => new Set(records.map((record) => record.toolId)), [records]);

  return (
    <View className="gap-1.5 px-4 pt-1">
      <SearchField
        label="Search names and notes"
        value={query}
        onChangeText={(text) => updateFilter({ query: text })}
      />
      <View>
        <ChipRow label="Filter by tool">
          <Chip label="All tools" isSelected={toolId === null} onPress={() => updateFilter({ toolId: null })} />
          {TOOLS.filter(({ id }) => usedToolIds.has(id) || id === toolId).map(({ id, title }) => (
            <Chip key={id} label={title} isSelected={id === toolId} onPress={() => updateFilter({ toolId: id })} />
          ))}
        </ChipRow>
        {projects.length > 0 && (
          <ChipRow label="Filter by project">
            <Chip
              label="All projects"
              isSelected={project === null}
              onPress={() => updateFilter({ projectId: null })}
            />
            {projects.map(({ id, name }) => (
              <Chip
                key={id}
                label={name}
                icon="folder-outline"
                isSelected={id === project?.id}
                onPress={() => updateFilter({ projectId: id })}
              />
            ))}
          </ChipRow>
        )}
      </View>
    </View>
  );
}
