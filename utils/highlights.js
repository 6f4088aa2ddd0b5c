// Finds the words of a search in display text. A segment is `{ text, isMatch }`.
import { normalizeSearchText } from './text';

const SNIPPET_LEAD_LENGTH = 28;
const SNIPPET_LENGTH = 110;

/** Extracted text can have spaces after a non-spacing mark and around a slash, so the source allows them. */
function buildWordSource(word) {
  return word
    .replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')
    .replace(/\p{Mn}(?!$)/gu, '$& ?')
    .replace(/(?!^)\/(?!$)/g, ' ?/ ?');
}

/** Returns a global expression that matches any of words, a result of splitSearchWords, or null without words. */
export function buildMatchPattern(words) {
  if (words.length === 0) return null;
  const longestFirst = [...words].sort((left, right) => right.length - left.length);
  // A match takes the marks that follow it, because a syllable that is split between two styles is drawn broken.
  return new RegExp(`((?:${longestFirst.map(buildWordSource).join('|')})\\p{M}*)`, 'giu');
}

/** Returns text as segments. pattern is a result of buildMatchPattern. */
export function splitAtMatches(text, pattern) {
  return (pattern ? text.split(pattern) : [text])
    .map((segmentText, index) => ({ text: segmentText, isMatch: index % 2 === 1 }))
    .filter((segment) => segment.text !== '');
}

function cutExcerpt(text, match) {
  const matchEndIndex = match.index + match[0].length;
  let lead = text.slice(Math.max(0, match.index - SNIPPET_LEAD_LENGTH), match.index);
  let tail = text.slice(matchEndIndex, Math.max(matchEndIndex, match.index - lead.length + SNIPPET_LENGTH));
  if (lead.length < match.index) lead = `…${lead.slice(lead.indexOf(' ') + 1)}`;
  if (matchEndIndex + tail.length < text.length) tail = `${tail.replace(/ \S*$/, '')}…`;
  return lead + match[0] + tail;
}

/**
 * Returns buildSnippet(text), which returns the segments of an excerpt around the whole phrase or, failing that,
 * around the longest of words that text has. It returns null if text has none of them.
 */
export function createSnippetBuilder(words) {
  const pattern = buildMatchPattern(words);
  const anchorPatterns = [...new Set([words.join(' '), ...words])]
    .sort((left, right) => right.length - left.length)
    .map((anchor) => new RegExp(buildWordSource(anchor), 'iu'));

  function buildSegments(text) {
    const anchorPattern = anchorPatterns.find((candidate) => candidate.test(text));
    return anchorPattern ? splitAtMatches(cutExcerpt(text, anchorPattern.exec(text)), pattern) : null;
  }

  // A compatibility character, such as ², matches only in its normalized form.
  return (text) => buildSegments(text) ?? buildSegments(normalizeSearchText(text));
}

/** Returns the segments of one line: the snippets of those texts and hiddenTexts that match, then the other texts. */
export function buildExcerpt(words, texts = [], hiddenTexts = []) {
  const buildSnippet = createSnippetBuilder(words);
  const toLines = (values) => values.map((text) => (text ?? '').replace(/\s+/g, ' ').trim()).filter(Boolean);
  const snippets = toLines([...texts, ...hiddenTexts])
    .map(buildSnippet)
    .filter(Boolean);
  const otherLines = toLines(texts).filter((line) => !buildSnippet(line));
  return [...snippets, ...otherLines.map((line) => splitAtMatches(line, null))].flatMap((segments, index) =>
    index === 0 ? segments : [{ text: ' · ', isMatch: false }, ...segments],
  );
}
