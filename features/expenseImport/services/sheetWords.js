// Matches the words of a sheet to categories, payment modes and payment statuses.
import { normalizeSearchText } from '../../../utils/text';
import { EXPENSE_CATEGORIES, PAYMENT_MODES } from '../../expenses/constants';

const MAX_SCANNED_LENGTH = 200;
const MAX_TERM_WORD_COUNT = 3;

// Directly before another term, these only qualify it: cement blocks, water pipe, bank cheque.
const QUALIFIER_TERMS = new Set('cement steel iron wood water window door gate grill online bank'.split(' '));

const STATUS_PATTERNS = {
  Paid: /^(?:paid|yes|y|true|done|cleared|settled)$/,
  Unpaid:
    /^(?:no|n|false|(?:un|not |not yet |to be )paid|(?:payment )?(?:pending|due)|overdue|(?:yet )?to pay|planned|cancell?ed|failed|(?:on )?credit|udhaa?r)$/,
  PartPaid: /^(?:partial|(?:part|partly|partially|half) paid|bal(?:ance)? (?:pending|due))$/,
};
const DIRECTION_PATTERNS = {
  Debit: /^(?:debit|dr|expenses?|payment|paid|spent|(?:cash |money )?out|withdrawal)$/,
  Credit: /^(?:credit|cr|income|(?:money )?received|receipt|(?:cash |money )?in|deposit)$/,
};

/** Returns the normalized words at the start of text, without punctuation. */
export function splitWords(text) {
  return normalizeSearchText(text.slice(0, MAX_SCANNED_LENGTH)).match(/[\p{L}\p{M}]+|\d+/gu) ?? [];
}

/** Returns the result of splitWords, joined with spaces. */
export function normalizePhrase(text) {
  return splitWords(text).join(' ');
}

/** Returns a function that caches the result of compute for each text. */
export function memoizeByText(compute) {
  const results = new Map();
  return (text) => {
    if (!results.has(text)) results.set(text, compute(text));
    return results.get(text);
  };
}

/** Returns a function from text to `{ term, key }` of the first of options that it names, or to null. */
function createTermFinder(options) {
  const keysByTerm = new Map(
    options.flatMap(({ key, label, synonyms }) =>
      [key, label, ...synonyms].flatMap((term) =>
        ['', 's', 'es'].map((pluralSuffix) => [splitWords(term).join('') + pluralSuffix, key]),
      ),
    ),
  );

  function findTermAt(words, startIndex) {
    for (let wordCount = Math.min(MAX_TERM_WORD_COUNT, words.length - startIndex); wordCount > 0; wordCount -= 1) {
      const termWords = words.slice(startIndex, startIndex + wordCount);
      const key = keysByTerm.get(termWords.join(''));
      if (key) return { term: termWords.join(' '), key };
    }
    return null;
  }

  return (text) => {
    const words = splitWords(text);
    for (let index = 0; index < words.length; index += 1) {
      const match = findTermAt(words, index);
      if (match && !(QUALIFIER_TERMS.has(match.term) && findTermAt(words, index + 1))) return match;
    }
    return null;
  };
}

export const findCategoryTerm = createTermFinder(EXPENSE_CATEGORIES);
export const findModeTerm = createTermFinder(PAYMENT_MODES);

/** Returns a function from text to the key of the pattern that it matches, or to undefined. */
function createPatternFinder(patternsByKey) {
  return (text) => {
    if (text === '') return undefined;
    const phrase = normalizePhrase(text);
    return Object.keys(patternsByKey).find((key) => patternsByKey[key].test(phrase));
  };
}

export const findPaymentStatus = createPatternFinder(STATUS_PATTERNS);
export const findDirection = createPatternFinder(DIRECTION_PATTERNS);

/**
 * Returns `{ countMatch, listMatches }`, which record how the words of one field were matched.
 * A match is `{ id, word, key, isRecognized }`; countMatch returns it with the chosen key, `isUnknown` and `rowCount`.
 * @param chosenKeys A Map from a match's id to the key that the owner chose.
 */
export function createMatchCounter(chosenKeys = new Map()) {
  const matchesById = new Map();
  return {
    countMatch(match) {
      if (!matchesById.has(match.id)) {
        const chosenKey = chosenKeys.get(match.id);
        const isUnknown = !match.isRecognized && !chosenKey;
        matchesById.set(match.id, { ...match, key: chosenKey ?? match.key, isUnknown, rowCount: 0 });
      }
      const countedMatch = matchesById.get(match.id);
      countedMatch.rowCount += 1;
      return countedMatch;
    },
    listMatches: () =>
      [...matchesById.values()].sort(
        (left, right) => left.isRecognized - right.isRecognized || right.rowCount - left.rowCount,
      ),
  };
}
