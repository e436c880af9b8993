import { useState } from "react";
import { View } from "react-native";
import { MAX_NAME_LENGTH } from "../core/records/fieldSchemas";
import { useProjects } from "../hooks/useStores";
import { Chip, ChipRow } from "./Chip";
import { Text } from "./Text";
import { TextField } from "./TextField";

/**
 * Chooses no project, an existing one or a new one, in a Sheet. `onChange` receives {projectId, newProjectName},
 * of which at most one is not null. `error` is for `newProjectName`.
 */
export function ProjectPicker({ projectId, newProjectName, error, onChange }) {
  const projects = useProjects((state) => state.projects);
  // The initial selection comes first, so that it is visible without scrolling.
  const [initialId] = useState(projectId);
  const orderedProjects = [
    ...projects.filter(({ id }) => id === initialId),
    ...projects.filter(({ id }) => id !== initialId),
  ];
  const isNew = newProjectName !== null;
  const selectProject = (id) => onChange({ projectId: id, newProjectName: null });
  const setNewProjectName = (name) => onChange({ projectId: null, newProjectName: name });

  return (
    <>
      <View className="-mb-1 gap-0.5">
        <Text variant="overline" tone="secondary">
          Project
        </Text>
        <ChipRow label="Project">
          <Chip label="New" icon="add" isSelected={isNew} onPress={() => setNewProjectName(newProjectName ?? "")} />
          <Chip label="None" isSelected={!isNew && projectId === null} onPress={() => selectProject(null)} />
          {orderedProjects.map(({ id, name }) => (
            <Chip key={id} label={name} isSelected={id === projectId} onPress={() => selectProject(id)} />
          ))}
        </ChipRow>
      </View>
      {isNew && (
        <TextField
          label="Project name"
          placeholder="A client or an address"
          value={newProjectName}
          error={error}
          maxLength={MAX_NAME_LENGTH}
          autoFocus={newProjectName === ""}
          autoCapitalize="words"
          enterKeyHint="done"
          onChangeText={setNewProjectName}
        />
      )}
    </>
  );
}
