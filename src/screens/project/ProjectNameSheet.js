import { FormSheet } from "../../components/FormSheet";
import { MAX_NAME_LENGTH, parseName } from "../../core/records/fieldSchemas";
import { findProjectByName } from "../../core/records/findProjectByName";
import { useProjects } from "../../hooks/useStores";

/** Asks for an unused name for `project`, or for a new project if there is none, and passes it to `onSubmit`. */
export function ProjectNameSheet({ project, onSubmit, onClose }) {
  const otherProjects = useProjects((state) => state.projects).filter(({ id }) => id !== project?.id);

  function parseText(text) {
    return findProjectByName(otherProjects, text) ? { error: "Another project has that name" } : parseName(text);
  }

  const field = {
    name: "name",
    label: "Project name",
    initialText: project?.name,
    maxLength: MAX_NAME_LENGTH,
    autoCapitalize: "words",
    parseText,
  };
  return (
    <FormSheet
      title={project ? "Rename project" : "New project"}
      fields={[field]}
      onSubmit={({ name }) => onSubmit(name)}
      onClose={onClose}
    />
  );
}
