import { addDays } from "date-fns/addDays";
import { format } from "date-fns/format";
import { isSameDay } from "date-fns/isSameDay";
import { isSameYear } from "date-fns/isSameYear";
import { startOfDay } from "date-fns/startOfDay";
import { normalizeSearchText, splitSearchTerms } from "../text/searchText.js";
import { getToolTitle } from "./toolIds.js";

// Records are immutable, so an edited record is a new key and needs no invalidation.
const searchTextCache = new WeakMap();

/** Returns the normalized text that a search matches against. The first call for a record caches it. */
export function getSearchText(record) {
  let searchText = searchTextCache.get(record);
  if (searchText === undefined) {
    const fields = [record.name, record.note, getToolTitle(record.toolId), record.swatch?.hex, record.swatch?.name];
    searchText = normalizeSearchText(fields.join(" "));
    searchTextCache.set(record, searchText);
  }
  return searchText;
}

/**
 * Returns the records that contain every term of `query`, in their own text or in the name of their project among
 * `projects`. A null `toolId` or `projectId` matches all.
 */
export function searchRecords(records, { query = "", toolId = null, projectId = null, projects = [] }) {
  let matches = records;
  if (toolId) matches = matches.filter((record) => record.toolId === toolId);
  if (projectId) matches = matches.filter((record) => record.projectId === projectId);
  for (const term of splitSearchTerms(query)) {
    const projectIds = projects.filter(({ name }) => normalizeSearchText(name).includes(term)).map(({ id }) => id);
    matches = matches.filter((record) => getSearchText(record).includes(term) || projectIds.includes(record.projectId));
  }
  return matches;
}

/** Returns whether two records were created on the same local day. An undefined `otherRecord` gives false. */
export function isCreatedOnSameDay(record, otherRecord) {
  return otherRecord !== undefined && isSameDay(record.createdAt, otherRecord.createdAt);
}

/** Returns "Today", "Yesterday" or the date, relative to `nowMs`. */
export function formatDayTitle(timestampMs, nowMs) {
  if (isSameDay(timestampMs, nowMs)) return "Today";
  if (isSameDay(timestampMs, addDays(startOfDay(nowMs), -1))) return "Yesterday";
  return format(timestampMs, isSameYear(timestampMs, nowMs) ? "EEEE, MMM d" : "MMM d, yyyy");
}
