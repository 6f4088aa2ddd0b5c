// Reads a query as words and amounts.
import { formatRupees, parseRupeesToPaise } from '../../../utils/money';
import { normalizeSearchText, splitSearchWords } from '../../../utils/text';

// As many as fit in SearchBox. Each word adds an SQL condition, and SQLite limits the depth of an expression.
const MAX_WORD_COUNT = 50;
// `rs . 1.5 lakh /- only`
const MAX_AMOUNT_WORD_COUNT = 6;

/** Returns the magnitude in paise of the amount that text denotes, or 0 if it denotes none. */
export function parseSearchAmount(text) {
  return Math.abs(parseRupeesToPaise(text) ?? 0);
}

/** Replaces each sequence of words that denotes one amount, such as `1.5 lakh`, with one word: `₹1,50,000`. */
function joinAmountWords(words) {
  if (words.length < 2) return words;
  for (let wordCount = Math.min(MAX_AMOUNT_WORD_COUNT, words.length); wordCount > 1; wordCount -= 1) {
    const amountPaise = parseSearchAmount(words.slice(0, wordCount).join(' '));
    // In `bill 7 rs 500`, the currency belongs to the number after it.
    const isNextPrefix =
      wordCount < words.length && parseSearchAmount(`${words[wordCount - 1]} ${words[wordCount]}`) > 0;
    if (amountPaise > 0 && !isNextPrefix) {
      return [formatRupees(amountPaise), ...joinAmountWords(words.slice(wordCount))];
    }
  }
  return [words[0], ...joinAmountWords(words.slice(1))];
}

/** Returns words with the amounts last, so that SQLite sums split bills only if a row has every other word. */
function moveAmountsLast(words) {
  return [...words.filter((word) => !parseSearchAmount(word)), ...words.filter(parseSearchAmount)];
}

/**
 * Returns `{ query, queryVariants, searchWords, amountsPaise }`. queryVariants has query and, if it differs, query with
 * each amount as one word. A record with an amount matches either, because `500 l` is a tank as well as 500 lakh.
 */
export function parseSearchTerms(queryText) {
  const words = normalizeSearchText(queryText.replace(/\p{Cc}/gu, ' ')).split(' ', MAX_WORD_COUNT);
  const joinedWords = joinAmountWords(words);
  const queryVariants = [...new Set([words, joinedWords].map((variant) => moveAmountsLast(variant).join(' ')))];
  return {
    query: words.join(' '),
    queryVariants,
    searchWords: splitSearchWords(queryVariants.join(' ')),
    amountsPaise: joinedWords.map(parseSearchAmount).filter(Boolean),
  };
}
