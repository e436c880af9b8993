import { View } from "react-native";
import { formatCount } from "../core/format/formatNumber";
import { useProjects, useRecords } from "../hooks/useStores";
import { Notice } from "./Notice";

/** Says how many stored records and projects are unreadable, and the `consequence`. Renders nothing if none is. */
export function UnreadableDataNotice({ consequence, className }) {
  const recordCount = useRecords((state) => state.unreadableCount);
  const projectCount = useProjects((state) => state.unreadableCount);
  const subjects = [
    recordCount > 0 && formatCount(recordCount, "record"),
    projectCount > 0 && formatCount(projectCount, "project"),
  ].filter(Boolean);

  if (subjects.length === 0) return null;
  return (
    <View className={className}>
      <Notice message={`${subjects.join(" and ")} couldn't be read. ${consequence}`} />
    </View>
  );
}
