// Reads the category, payment mode, vendor and note of the rows of a sheet.
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../../../constants/limits';
import { formatNumber } from '../../../utils/numbers';
import { joinDetails } from '../../../utils/text';
import { SheetError } from './sheetError';
import { createMatchCounter, findCategoryTerm, findModeTerm, memoizeByText, splitWords } from './sheetWords';

// A sheet that only tells material from labour names the material in its particulars.
const MATERIAL_CATEGORY_PATTERN = /^(?:(?:building|raw) )?materials?$/;
// A bank statement names the mode in its narration.
const NOTE_MODE_PATTERN = /\b(?:upi|gpay|phonepe|neft|rtgs|imps|chq|cheque)\b/i;

/** Matches a category or mode cell. One that is unknown, or that says more than its term (`Chq 1042`), is kept. */
function matchCell(word, findTerm, defaultKey) {
  const words = splitWords(word);
  const { term, key = defaultKey } = findTerm(word) ?? {};
  const isKeptInNote = !term || /\d/.test(word) || words.length > term.split(' ').length + 1;
  return { id: words.join(' '), word, key, isRecognized: Boolean(term), isKeptInNote };
}

function matchNoteCategory(note) {
  const { term, key = 'Other' } = findCategoryTerm(note) ?? {};
  return { id: term ?? splitWords(note).join(' '), word: term ?? note, key, isRecognized: Boolean(term) };
}

function assertTextLength(text, maxLength, label) {
  if (text.length <= maxLength) return;
  throw new SheetError(
    `The length of the ${label} must be at most ${maxLength}, received ${text.length}`,
    `The ${label} is too long. Keep it to ${formatNumber(maxLength)} characters or fewer.`,
  );
}

/**
 * Returns `{ readText, listMatches }`.
 * @param options.chosenCategories A Map from the id of a category match to the owner's category key.
 * @param options.chosenModes The same for payment modes.
 */
export function createTextReader({ chosenCategories, chosenModes }) {
  const categoryCounter = createMatchCounter(chosenCategories);
  const modeCounter = createMatchCounter(chosenModes);
  const matchCategory = memoizeByText((word) => matchCell(word, findCategoryTerm, 'Other'));
  const matchMode = memoizeByText((word) => matchCell(word, findModeTerm, 'Cash'));
  const matchNote = memoizeByText(matchNoteCategory);

  return {
    /**
     * Returns `{ values: { category, mode, vendorName, note }, isCategoryUnknown, isModeUnknown }`.
     * @throws {SheetError} If the vendor's name or the note exceeds its limit.
     */
    readText(entry) {
      const notes = entry.notes.filter(Boolean);
      const cellMatch = matchCategory(entry.category);
      const noteMatches =
        entry.category === '' || MATERIAL_CATEGORY_PATTERN.test(cellMatch.id) ? notes.map(matchNote) : [];
      const categoryMatch = noteMatches.find((match) => match.isRecognized) ?? noteMatches[0] ?? cellMatch;
      const modeMatch = matchMode(entry.mode || (NOTE_MODE_PATTERN.exec(notes.join(' '))?.[0] ?? ''));

      const vendorName = entry.vendor.replace(/\s/g, ' ');
      const note = joinDetails(
        ...notes,
        cellMatch.isKeptInNote && entry.category,
        modeMatch.isKeptInNote && entry.mode,
      );
      assertTextLength(vendorName, MAX_NAME_LENGTH, 'vendor’s name');
      assertTextLength(note, MAX_NOTE_LENGTH, 'note');
      const category = categoryCounter.countMatch(categoryMatch);
      const mode = modeCounter.countMatch(modeMatch);
      return {
        values: { category: category.key, mode: mode.key, vendorName, note },
        isCategoryUnknown: category.isUnknown,
        isModeUnknown: mode.isUnknown && entry.mode !== '',
      };
    },

    listMatches: () => ({ categoryMatches: categoryCounter.listMatches(), modeMatches: modeCounter.listMatches() }),
  };
}
