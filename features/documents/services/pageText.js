// Repairs the text that pdf.js extracts, and builds the word index of a document.
import { normalizeSearchText } from '../../../utils/text';

// The Tamil vowel signs E, EE and AI are drawn before their consonant but typed after it.
const SIGN_WITHOUT_PRECEDING_CONSONANT = /(?:^|[^க-ஹ])[\u0BC6-\u0BC8]/g;
const SIGN_WITHOUT_FOLLOWING_CONSONANT = /[\u0BC6-\u0BC8](?![க-ஹ])/g;
const SIGN_BEFORE_CONSONANT = /([\u0BC6-\u0BC8])([க-ஹ])/g;

// The Noto Tamil fonts, which Android uses, have alternate glyphs for vowel sign I that extract as U+0000.
const UNMAPPED_TAMIL_SIGN = /([க-ஹ])\0/g;

// pdf.js infers a space after a non-spacing Indic mark, also in the middle of a word.
const SPACE_AFTER_INDIC_CHARACTER = /([\u0900-\u0D7F]) (?=[\u0900-\u0D7F])/g;
const NON_SPACING_MARK = /\p{Mn}/u;

// A survey number is written both as 142/3B and as 142 / 3B.
const SPACED_SLASH = / ?\/ ?/g;

/** Most PDFs hold Tamil in drawing order. Each order produces sequences that are impossible in the other. */
function restoreTamilTypingOrder(text) {
  const countMatches = (pattern) => text.match(pattern)?.length ?? 0;
  const isDrawingOrder =
    countMatches(SIGN_WITHOUT_PRECEDING_CONSONANT) > countMatches(SIGN_WITHOUT_FOLLOWING_CONSONANT);
  return isDrawingOrder ? text.replace(SIGN_BEFORE_CONSONANT, '$2$1') : text;
}

/** Returns the text of a page on one line, in NFC, without control, format and private-use characters. */
export function cleanPageText(extractedText) {
  return restoreTamilTypingOrder(extractedText.replace(UNMAPPED_TAMIL_SIGN, '$1\u0BBF'))
    .replace(/\s/g, ' ')
    .replace(/[\p{Cc}\p{Cf}\p{Co}\p{Cs}\uFFFD]/gu, '')
    .replace(/ {2,}/g, ' ')
    .trim()
    .normalize('NFC');
}

function splitIndexWords(pageText) {
  return normalizeSearchText(pageText)
    .replace(SPACED_SLASH, '/')
    .replace(SPACE_AFTER_INDIC_CHARACTER, (match, character) => (NON_SPACING_MARK.test(character) ? character : match))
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
