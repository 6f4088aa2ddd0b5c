// Repairs the text that pdf.js extracts, and builds the word index of a document.
import { normalizeSearchText } from '../../../utils/text';

const DEVANAGARI_CONSONANT = '[\u0915-\u0939\u0958-\u095F]\u093C?';
const DEVANAGARI_CLUSTER = `(?:${DEVANAGARI_CONSONANT}\u094D)*${DEVANAGARI_CONSONANT}`;

// A pre-base vowel sign is drawn before its base but typed after it: E, EE and AI in Tamil, and I in Devanagari.
const PRE_BASE_PATTERNS = [
  { sign: '[\u0BC6-\u0BC8]', baseCharacters: 'க-ஹ', base: '[க-ஹ]' },
  { sign: '\u093F', baseCharacters: '\u0915-\u0939\u093C\u0958-\u095F', base: DEVANAGARI_CLUSTER },
].map(({ sign, baseCharacters, base }) => ({
  signWithoutPrecedingBase: new RegExp(`(?:^|[^${baseCharacters}])${sign}`, 'g'),
  signWithoutFollowingBase: new RegExp(`${sign}(?![${baseCharacters}])`, 'g'),
  signBeforeBase: new RegExp(`(${sign})(${base})`, 'g'),
}));

// The Noto fonts, which Android uses, have alternate glyphs for vowel sign I that extract as U+0000. Their Devanagari
// conjuncts do too, so U+0000 is read as sign I only before a cluster that has no other vowel sign.
const UNMAPPED_TAMIL_SIGN = /([க-ஹ])\0/g;
const UNMAPPED_DEVANAGARI_SIGN = new RegExp(`\0(${DEVANAGARI_CLUSTER})(?![\u093C\u093E-\u094D])`, 'g');

// pdf.js infers a space after a glyph whose text has a non-spacing Indic mark, also in the middle of a word.
const SPACE_AFTER_INDIC_CHARACTER = /(\u094D?[\u0900-\u0D7F]) (?=[\u0900-\u0D7F])/g;
const NON_SPACING_MARK = /\p{Mn}/u;

// A survey number is written both as 142/3B and as 142 / 3B.
const SPACED_SLASH = / ?\/ ?/g;

/** Most PDFs hold Indic text in drawing order. Each order produces sequences that are impossible in the other. */
function restoreTypingOrder(text, { signWithoutPrecedingBase, signWithoutFollowingBase, signBeforeBase }) {
  const countMatches = (pattern) => text.match(pattern)?.length ?? 0;
  const isDrawingOrder = countMatches(signWithoutPrecedingBase) > countMatches(signWithoutFollowingBase);
  return isDrawingOrder ? text.replace(signBeforeBase, '$2$1') : text;
}

/** Returns the text of a page on one line, in NFC, without control, format and private-use characters. */
export function cleanPageText(extractedText) {
  return PRE_BASE_PATTERNS.reduce(restoreTypingOrder, extractedText.replace(UNMAPPED_TAMIL_SIGN, '$1\u0BBF'))
    .replace(UNMAPPED_DEVANAGARI_SIGN, '$1\u093F')
    .replace(/\s/g, ' ')
    .replace(/[\p{Cc}\p{Cf}\p{Co}\p{Cs}\uFFFD]/gu, '')
    .replace(/ {2,}/g, ' ')
    .trim()
    .normalize('NFC');
}

function splitIndexWords(pageText) {
  return normalizeSearchText(pageText)
    .replace(SPACED_SLASH, '/')
    .replace(SPACE_AFTER_INDIC_CHARACTER, (match, glyphEnd) => (NON_SPACING_MARK.test(glyphEnd) ? glyphEnd : match))
    .split(' ');
}

/** Returns wordIndex with one more line for each of pageTexts, holding the words that no earlier page has. */
export function extendWordIndex(wordIndex, pageTexts) {
  const indexedWords = new Set(wordIndex.split(/[ \n]/));
  const lines = pageTexts.map((pageText) => {
    const newWords = [...new Set(splitIndexWords(pageText))].filter((word) => !indexedWords.has(word));
    newWords.forEach((word) => indexedWords.add(word));
    return `${newWords.join(' ')}\n`;
  });
  return wordIndex + lines.join('');
}
