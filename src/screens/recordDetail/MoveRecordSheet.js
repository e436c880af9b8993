import { useState } from "react";
import { Button } from "../../components/Button";
import { Icon } from "../../components/Icon";
import { ListGroup, ListRow } from "../../components/List";
import { Sheet } from "../../components/Sheet";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useProject, useProjects, useRecords } from "../../hooks/useStores";
import { useWriteErrorToast } from "../../hooks/useToast";
import { ProjectNameSheet } from "../project/ProjectNameSheet";

const NO_PROJECT = { id: null, name: "No project" };

export function MoveRecordSheet({ record, onClose }) {
  const [isNamingProject, setIsNamingProject] = useState(false);
  const { projects, findOrCreateProject } = useProjects((state) => state);
  const currentProject = useProject(record.projectId) ?? NO_PROJECT;
  const updateRecord = useRecords((state) => state.updateRecord);
  const showWriteError = useWriteErrorToast();

  async function moveRecord(project) {
    await updateRecord(record.id, { projectId: project.id });
    onClose();
  }

  const [handleSelect] = useAsyncAction(moveRecord, () => showWriteError("Couldn't move the record"));

  if (isNamingProject) {
    return <ProjectNameSheet onSubmit={(name) => findOrCreateProject(name).then(moveRecord)} onClose={onClose} />;
  }
  return (
    <Sheet title="Move to project" onClose={onClose}>
      <ListGroup>
        {[NO_PROJECT, ...projects].map((project) => (
          <ListRow
            key={project.id}
            role="radio"
            aria-checked={project === currentProject}
            label={project.name}
            trailingIcon={null}
            onPress={() => handleSelect(project)}
          >
            {project === currentProject && <Icon name="checkmark" tone="accent" />}
          </ListRow>
        ))}
      </ListGroup>
      <Button label="New project" icon="add" variant="tinted" onPress={() => setIsNamingProject(true)} />
    </Sheet>
  );
}
