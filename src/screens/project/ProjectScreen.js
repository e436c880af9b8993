import { useMemo, useState } from "react";
import { ActionSheet } from "../../components/ActionSheet";
import { Button } from "../../components/Button";
import { ConfirmDialog } from "../../components/ConfirmDialog";
import { ExportMenu } from "../../components/ExportMenu";
import { ExportProgress } from "../../components/ExportProgress";
import { Screen } from "../../components/Screen";
import { StateView } from "../../components/StateView";
import { searchRecords } from "../../core/records/searchRecords";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useRecordExport } from "../../hooks/useRecordExport";
import { useProject, useProjects, useRecords } from "../../hooks/useStores";
import { useWriteErrorToast } from "../../hooks/useToast";
import { ProjectContent } from "./ProjectContent";
import { ProjectNameSheet } from "./ProjectNameSheet";

export function ProjectScreen({ route, navigation }) {
  const project = useProject(route.params.projectId);
  // The project is missing only during the transition that follows its deletion.
  if (!project) return <Screen title="" />;
  return <Project project={project} onDeleted={() => navigation.goBack()} />;
}

function Project({ project, onDeleted }) {
  const allRecords = useRecords((state) => state.records);
  // Oldest first, which is the order in which the site was walked.
  const records = useMemo(
    () => searchRecords(allRecords, { projectId: project.id }).reverse(),
    [allRecords, project.id],
  );
  const { renameProject, deleteProject } = useProjects((state) => state);
  const { openMenu, sharePdf, isExporting, menuProps, progressProps } = useRecordExport(project.name, records);
  const showWriteError = useWriteErrorToast();
  const [openSheetName, setOpenSheetName] = useState(null);
  const closeSheet = () => setOpenSheetName(null);

  const [handleDelete] = useAsyncAction(
    async () => {
      closeSheet();
      await deleteProject(project.id);
      onDeleted();
    },
    () => showWriteError("Couldn't delete"),
  );

  const optionsAction = {
    icon: "ellipsis-horizontal",
    label: "Project options",
    onPress: () => setOpenSheetName("options"),
  };
  const options = [
    { label: "Rename project", icon: "pencil", onPress: () => setOpenSheetName("rename") },
    { label: "Delete project", icon: "trash-outline", onPress: () => setOpenSheetName("delete") },
  ];
  const buttons = records.length > 0 && (
    <>
      <Button label="Export" variant="secondary" className="flex-1" isDisabled={isExporting} onPress={openMenu} />
      <Button label="Share PDF" className="flex-1" isBusy={isExporting} onPress={sharePdf} />
    </>
  );

  return (
    <Screen
      title={project.name}
      action={optionsAction}
      footer={progressProps ? <ExportProgress {...progressProps} /> : buttons}
      isScrollable={false}
    >
      {records.length > 0 ? (
        <ProjectContent project={project} records={records} />
      ) : (
        <StateView
          icon="folder-open-outline"
          title="Nothing in this project yet"
          message="Choose it when you save a measurement, or open a record in History and move it here."
        />
      )}
      {menuProps && <ExportMenu title="Export project" {...menuProps} />}
      {openSheetName === "options" && <ActionSheet title={project.name} actions={options} onClose={closeSheet} />}
      {openSheetName === "rename" && (
        <ProjectNameSheet project={project} onSubmit={(name) => renameProject(project.id, name)} onClose={closeSheet} />
      )}
      {openSheetName === "delete" && (
        <ConfirmDialog
          title={`Delete “${project.name}”?`}
          message="Its records stay in History."
          confirmLabel="Delete project"
          onConfirm={handleDelete}
          onCancel={closeSheet}
        />
      )}
    </Screen>
  );
}
