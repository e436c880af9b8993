import { FlashList } from "@shopify/flash-list";
import { clsx } from "clsx";
import { useEffect, useRef, useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ListSeparator } from "../../components/List";
import { Text } from "../../components/Text";
import { formatDayTitle, isCreatedOnSameDay } from "../../core/records/searchRecords";
import { HistoryRow } from "./HistoryRow";

/** The matches of `filter`, in a card per day. Each row finds its day's edges from its neighbors when it renders. */
export function HistoryList({ filter: { query, toolId, project, matches: records }, header }) {
  const listRef = useRef(null);
  const insets = useSafeAreaInsets();
  const [nowMs] = useState(Date.now);

  useEffect(() => {
    listRef.current.scrollToTop({ animated: false });
  }, [query, toolId, project]);

  function renderRecord({ item: record, index }) {
    const isFirstOfDay = !isCreatedOnSameDay(record, records[index - 1]);
    const isLastOfDay = !isCreatedOnSameDay(record, records[index + 1]);
    return (
      <View className="px-4">
        {isFirstOfDay && (
          <Text
            role="heading"
            variant="heading"
            weight="bold"
            className={clsx("px-0.5 pb-2", index > 0 ? "pt-5" : "pt-2")}
          >
            {formatDayTitle(record.createdAt, nowMs)}
          </Text>
        )}
        <View
          className={clsx(
            "overflow-hidden bg-surface",
            isFirstOfDay && "rounded-t-card",
            isLastOfDay && "rounded-b-card",
          )}
        >
          {!isFirstOfDay && <ListSeparator />}
          <HistoryRow record={record} />
        </View>
      </View>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={records}
      ListHeaderComponent={header}
      keyExtractor={(record) => record.id}
      renderItem={renderRecord}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: insets.bottom + 80 }}
    />
  );
}
