import { useNavigation } from "@react-navigation/native";
import { ScrollView, View } from "react-native";
import { Button } from "../../components/Button";
import { ExportMenu } from "../../components/ExportMenu";
import { ExportProgress } from "../../components/ExportProgress";
import { IconWell } from "../../components/IconWell";
import { ListGroup, ListRow } from "../../components/List";
import { Screen } from "../../components/Screen";
import { StateView } from "../../components/StateView";
import { UnreadableDataNotice } from "../../components/UnreadableDataNotice";
import { formatCount } from "../../core/format/formatNumber";
import { useRecordExport } from "../../hooks/useRecordExport";
import { useProjects, useRecords } from "../../hooks/useStores";
import { HistoryFilters } from "./HistoryFilters";
import { HistoryList } from "./HistoryList";
import { useHistoryFilter } from "./useHistoryFilter";

export function HistoryScreen() {
  const filter = useHistoryFilter();
  const { openMenu, isExporting, menuProps, progressProps } = useRecordExport(
    filter.project?.name ?? "Measurements",
    filter.matches,
  );
  const matchCount = filter.matches.length;
  const exportAction = { icon: "share-outline", label: "Export list", isDisabled: isExporting, onPress: openMenu };

  return (
    <Screen
      title="History"
      action={matchCount > 0 ? exportAction : undefined}
      footer={progressProps && <ExportProgress {...progressProps} />}
      isScrollable={false}
    >
      <UnreadableDataNotice consequence="Nothing was deleted." className="px-4 py-1" />
      <HistoryContent filter={filter} />
      {menuProps && <ExportMenu title={`Export ${formatCount(matchCount, "record")}`} {...menuProps} />}
    </Screen>
  );
}

function HistoryContent({ filter }) {
  const { status: recordsStatus, records, loadRecords } = useRecords((state) => state);
  const { status: projectsStatus, projects, loadProjects } = useProjects((state) => state);

  function handleRetry() {
    loadRecords();
    loadProjects();
  }

  if (recordsStatus === "loading") return <StateView title="Loading your records" />;
  if (recordsStatus === "failed" || projectsStatus === "failed") {
    return (
      <StateView icon="alert-circle-outline" title="Couldn't load your records" message="Nothing was deleted.">
        <Button label="Retry" className="mt-2 min-w-48" onPress={handleRetry} />
      </StateView>
    );
  }

  const projectLink = filter.project && <ProjectLink project={filter.project} />;
  return (
    <>
      {(records.length > 0 || projects.length > 0) && <HistoryFilters filter={filter} />}
      {filter.matches.length > 0 ? (
        <HistoryList filter={filter} header={projectLink} />
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          automaticallyAdjustKeyboardInsets
          contentContainerClassName="grow"
        >
          {projectLink}
          {records.length > 0 ? <NoMatchesView onClear={filter.clearFilter} /> : <NoRecordsView />}
        </ScrollView>
      )}
    </>
  );
}

function ProjectLink({ project }) {
  const navigation = useNavigation();
  return (
    <View className="px-4 py-2">
      <ListGroup>
        <ListRow
          aria-label={`Open ${project.name}`}
          leading={<IconWell name="folder-open-outline" />}
          label={`Open ${project.name}`}
          caption="Totals, materials and report"
          onPress={() => navigation.navigate("Project", { projectId: project.id })}
        />
      </ListGroup>
    </View>
  );
}

function NoRecordsView() {
  return (
    <StateView
      icon="time-outline"
      title="No saved measurements yet"
      message="Tap Save in any tool, and the result will be waiting here."
    />
  );
}

function NoMatchesView({ onClear }) {
  return (
    <StateView icon="search" title="No matching records" message="Try another word, or clear the filters.">
      <Button label="Clear filters" className="mt-2 min-w-48" onPress={onClear} />
    </StateView>
  );
}
