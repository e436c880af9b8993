/** Returns `text` in lower case without diacritics, so that "kuche" matches "Küche". */
export function normalizeSearchText(text) {
  return text
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();
}

export function splitSearchTerms(query) {
  return normalizeSearchText(query).split(/\s+/).filter(Boolean);
}

/** Returns the `items` whose `getText(item)` contains every term of `query`. */
export function filterByQuery(items, query, getText) {
  const terms = splitSearchTerms(query);
  return items.filter((item) => {
    const searchText = normalizeSearchText(getText(item));
    return terms.every((term) => searchText.includes(term));
  });
}
