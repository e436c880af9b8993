import { useState } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { IconButton } from "../../components/IconButton";
import { Notice } from "../../components/Notice";
import { SearchField } from "../../components/SearchField";
import { Section } from "../../components/Section";
import { StateView } from "../../components/StateView";
import { Text } from "../../components/Text";
import { useStores } from "../../hooks/useStores";
import { MAX_CONTENT_WIDTH_PT } from "../../theme/tokens";
import { searchTools, TOOL_GROUPS, TOOLS } from "../../tools/catalog";
import { FavoritesSection } from "./FavoritesSection";
import { ToolGrid } from "./ToolGrid";
import { ToolTile } from "./ToolTile";

export function HomeScreen({ navigation }) {
  const insets = useSafeAreaInsets();
  const [query, setQuery] = useState("");
  const areSettingsReadable = useStore(useStores().settings, ({ status }) => status === "ready");

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
        <View
          className="w-full gap-3 self-center px-4 pt-2"
          style={{ maxWidth: MAX_CONTENT_WIDTH_PT, paddingBottom: insets.bottom + 16 }}
        >
          <View className="flex-row items-center gap-2">
            <Text role="heading" variant="title" numberOfLines={1} adjustsFontSizeToFit className="flex-1">
              Handspan
            </Text>
            <IconButton icon="time-outline" label="History" onPress={() => navigation.navigate("History")} />
            <IconButton icon="settings-outline" label="Settings" onPress={() => navigation.navigate("Settings")} />
          </View>
          <SearchField label={`Search ${TOOLS.length} tools`} value={query} onChangeText={setQuery} />
          {!areSettingsReadable && <Notice message="Your settings couldn't be read, so the defaults are in use." />}
          {query.trim() ? <SearchResults query={query} /> : <AllTools />}
        </View>
      </ScrollView>
    </View>
  );
}

function AllTools() {
  return (
    <>
      <FavoritesSection />
      {TOOL_GROUPS.map((group) => (
        <Section key={group.id} title={group.title}>
          <ToolGrid tools={group.tools} />
        </Section>
      ))}
      <Text variant="caption" tone="secondary" className="pt-2 text-center">
        Touch and hold a tool to pin or unpin it.
      </Text>
    </>
  );
}

function SearchResults({ query }) {
  const tools = searchTools(query);
  if (tools.length === 0) {
    return (
      <StateView
        icon="search"
        title="No tools found"
        message="Try what you want to measure, such as “floor”, “noise” or “slope”."
      />
    );
  }
  return (
    <View className="gap-2">
      {tools.map((tool) => (
        <ToolTile key={tool.id} tool={tool} layout="wide" />
      ))}
    </View>
  );
}
