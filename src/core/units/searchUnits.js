import { normalizeSearchText } from "../text/searchText.js";
import { UNIT_CATEGORIES } from "./unitCategories.js";

// A shorter term, such as "in", occurs inside too many words to mean anything there.
const MIN_INFIX_LENGTH = 3;

/** Other names that people type for a unit, by its symbol. */
const ALIASES_BY_SYMBOL = {
  "°C": ["centigrade"],
  µg: ["mcg"],
  µm: ["microns"],
  A: ["amps"],
  "cd/m²": ["nits"],
  "cm³": ["cc"],
  "ft/s": ["fps"],
  "ft²": ["sqft", "sf"],
  "Gbit/s": ["gbps"],
  h: ["hrs"],
  "kbit/s": ["kbps"],
  kg: ["kgs", "kilo", "kilos"],
  km: ["kms"],
  "km/h": ["kph"],
  lb: ["lbs"],
  "lbf·ft": ["ft lbs", "foot pounds"],
  "lbf·in": ["in lbs", "inch pounds"],
  "m²": ["sqm"],
  "Mbit/s": ["mbps"],
  min: ["mins"],
  t: ["tonnes"],
  yd: ["yds"],
};

const SEARCH_ENTRIES = UNIT_CATEGORIES.flatMap((category) =>
  category.units.map((unit) => createSearchEntry(unit, category)),
);

/**
 * Returns the units that match `query` by name, symbol or category, the closest match first.
 * Among equally close matches, those in `preferredCategory` come first, and then the common units.
 * A unit that two categories share appears once.
 */
export function searchUnits(query, preferredCategory) {
  const terms = splitWords(query);
  const search = { symbol: query.trim(), terms, label: terms.join("") };
  const isPreferred = ({ category }) => category === preferredCategory;

  const matches = SEARCH_ENTRIES.map((entry) => ({ entry, rank: rankEntry(entry, search) }))
    .filter(({ rank }) => rank !== null)
    .sort(
      (a, b) => a.rank - b.rank || isPreferred(b.entry) - isPreferred(a.entry) || b.entry.isCommon - a.entry.isCommon,
    );

  const unitsByName = new Map();
  for (const { entry } of matches) {
    if (!unitsByName.has(entry.unit.name)) unitsByName.set(entry.unit.name, entry.unit);
  }
  return [...unitsByName.values()];
}

/** `labels` are the whole names of `unit` without separators. In `text`, a space precedes every word. */
function createSearchEntry(unit, category) {
  const unqualifiedSymbol = unit.symbol.replace(/^(US|imp) /, "");
  const singularName = unit.id.replace(`${category.id}-`, "");
  const names = [unit.symbol, unqualifiedSymbol, unit.name, singularName, ...(ALIASES_BY_SYMBOL[unit.symbol] ?? [])];
  const wordLists = names.map(splitWords);
  const categoryWords = splitWords(`${category.name} ${category.keywords ?? ""}`);
  return {
    unit,
    category,
    isCommon: category.commonUnitIds.includes(unit.id),
    labels: wordLists.map((words) => words.join("")),
    text: ` ${[...wordLists.flat(), ...categoryWords].join(" ")}`,
  };
}

/** Returns a lower number for a closer match, or null for none. Case separates only symbols, such as mW and MW. */
function rankEntry({ unit, labels, text }, { symbol, terms, label }) {
  if (unit.symbol === symbol) return 0;
  if (terms.length === 0) return null;
  if (labels.includes(label)) return 1;
  if (terms.every((term) => text.includes(` ${term}`))) return 2;
  return terms.every((term) => text.includes(term.length < MIN_INFIX_LENGTH ? ` ${term}` : term)) ? 3 : null;
}

function splitWords(text) {
  return normalizeSearchText(text)
    .replace(/(met|lit)re/g, "$1er")
    .replace(/\buk\b/g, "imperial")
    .replace(/μ/g, "u")
    .split(/[\s./·()°^-]+/)
    .filter(Boolean);
}
