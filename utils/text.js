// Text normalization for search, and joining of display text.

/** Returns text in NFKC and lower case, with straight quotes, no format characters and collapsed white space. */
export function normalizeSearchText(text) {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\p{Cf}/gu, '')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns the value of a `searchText` column for the given field values. */
export function buildSearchText(...values) {
  return normalizeSearchText(values.filter(Boolean).join(' '));
}

/** Returns the distinct normalized words of query. */
export function splitSearchWords(query) {
  return [...new Set(normalizeSearchText(query).split(' '))].filter(Boolean);
}

/** Returns the options whose label or synonyms have a word that starts with each word of query. */
export function filterOptions(options, query) {
  const words = splitSearchWords(query);
  return options.filter(({ label, synonyms = [] }) => {
    const searchText = ` ${buildSearchText(label, ...synonyms)}`;
    return words.every((word) => searchText.includes(` ${word}`));
  });
}

/** Joins the non-empty values with a middle dot. */
export function joinDetails(...values) {
  return values.filter(Boolean).join(' · ');
}
