import { useNavigation } from "@react-navigation/native";
import { useLastSavedRecord } from "../hooks/useSaveRecord";
import { Button } from "./Button";

/** The Save button of a finished result. Once `isSaved`, it opens the record. Other props go to the Button. */
export function SaveButton({ isSaved, className, ...props }) {
  const navigation = useNavigation();
  const record = useLastSavedRecord();
  if (!isSaved || !record) return <Button label="Save" className={className} {...props} />;

  return (
    <Button
      label="View"
      aria-label="View saved record"
      icon="checkmark"
      variant="tinted"
      className={className}
      onPress={() => navigation.navigate("RecordDetail", { recordId: record.id })}
    />
  );
}
