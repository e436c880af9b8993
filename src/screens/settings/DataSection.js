import { useNavigation } from "@react-navigation/native";
import { format } from "date-fns/format";
import { View } from "react-native";
import { Button } from "../../components/Button";
import { Dialog } from "../../components/Dialog";
import { ListGroup, ListRow } from "../../components/List";
import { ProgressBar } from "../../components/ProgressBar";
import { Section } from "../../components/Section";
import { Text } from "../../components/Text";
import { UnreadableDataNotice } from "../../components/UnreadableDataNotice";
import { formatCount } from "../../core/format/formatNumber";
import { useBackup } from "./useBackup";

export function DataSection() {
  const navigation = useNavigation();
  const backup = useBackup();
  const { progress, pendingBackup, errorMessage } = backup;

  return (
    <Section title="Your data">
      <UnreadableDataNotice consequence="A backup holds everything else." />
      <ListGroup>
        {progress && (
          <View className="min-h-[105px] justify-center gap-3 px-4">
            <Text>{progress.label}…</Text>
            <ProgressBar label={progress.label} progress={progress.fraction} />
          </View>
        )}
        {!progress && <ListRow label="Back up" onPress={() => backup.startBackup()} />}
        {!progress && <ListRow label="Restore from a backup" onPress={() => backup.startRestore()} />}
        <ListRow label="About privacy" onPress={() => navigation.navigate("Privacy")} />
      </ListGroup>
      {pendingBackup && (
        <Dialog
          icon="download-outline"
          title="Restore this backup?"
          message={describeBackup(pendingBackup.manifest)}
          onClose={backup.cancelRestore}
        >
          <Button label="Restore" onPress={() => backup.confirmRestore()} />
          <Button label="Cancel" variant="secondary" onPress={backup.cancelRestore} />
        </Dialog>
      )}
      {errorMessage && (
        <Dialog
          icon="alert"
          tone="danger"
          title="Nothing was changed"
          message={errorMessage}
          onClose={backup.dismissError}
        >
          <Button label="OK" onPress={backup.dismissError} />
        </Dialog>
      )}
    </Section>
  );
}

function describeBackup({ createdAt, recordIds, projects }) {
  const contents = `${formatCount(recordIds.length, "record")} and ${formatCount(projects.length, "project")}`;
  return (
    `${contents} from ${format(createdAt, "MMM d, yyyy")}. Records that you have changed since then are kept. ` +
    "Its settings, favorites and material rates replace yours."
  );
}
