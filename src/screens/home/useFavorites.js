import { useHaptics } from "../../hooks/useHaptics";
import { useSettings, useUpdateSettings } from "../../hooks/useSettings";
import { useToast } from "../../hooks/useToast";

export function useFavorites() {
  const favoriteToolIds = useSettings((settings) => settings.favoriteToolIds);
  const updateSettings = useUpdateSettings();
  const playHaptic = useHaptics();
  const showToast = useToast();

  const setFavoriteToolIds = (toolIds) => updateSettings({ favoriteToolIds: toolIds });

  async function toggleFavorite(tool) {
    const otherToolIds = favoriteToolIds.filter((id) => id !== tool.id);
    const isPinning = otherToolIds.length === favoriteToolIds.length;
    playHaptic("impact");
    if (await setFavoriteToolIds(isPinning ? [...otherToolIds, tool.id] : otherToolIds)) {
      showToast({ message: `${tool.title} ${isPinning ? "pinned" : "unpinned"}`, tone: "success" });
    }
  }

  /** Moves `tool` by `offset` positions. */
  function moveFavorite(tool, offset) {
    const toolIds = favoriteToolIds.filter((id) => id !== tool.id);
    toolIds.splice(Math.max(0, favoriteToolIds.indexOf(tool.id) + offset), 0, tool.id);
    setFavoriteToolIds(toolIds);
  }

  return { favoriteToolIds, setFavoriteToolIds, toggleFavorite, moveFavorite };
}
