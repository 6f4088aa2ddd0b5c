// The one CSV writer, and the splitting of CSV text into records.
import Papa from 'papaparse';

// Leading apostrophes are part of the pattern, so that unescapeFormula restores any text exactly.
const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;
// Some spreadsheets also split at semicolons and tabs, which would start a new, unescaped cell.
const QUOTED_TEXT_PATTERN = /[",;\t\r\n]/;
const SPECIAL_TEXT_PATTERN = new RegExp(`${FORMULA_PATTERN.source}|${QUOTED_TEXT_PATTERN.source}`);

// Papa.unparse takes over twice as long for the same output.
function formatCell(cell) {
  if (typeof cell !== 'string' || !SPECIAL_TEXT_PATTERN.test(cell)) return cell;
  const text = FORMULA_PATTERN.test(cell) ? `'${cell}` : cell;
  return QUOTED_TEXT_PATTERN.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
}

/** Removes the apostrophe that formatCsv puts before text that a spreadsheet would evaluate. */
export function unescapeFormula(text) {
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}

/**
 * Returns the text of a CSV file, with a byte-order mark and CRLF line ends.
 * @param rows An iterable of arrays of strings and numbers; null and undefined are empty cells. Pass an amount as a
 *   number, because a string that starts with a minus sign is escaped.
 */
export function formatCsv(rows) {
  const lines = Array.from(rows, (row) => row.map(formatCell).join(','));
  return `${Papa.BYTE_ORDER_MARK}${lines.join('\r\n')}\r\n`;
}

/** papaparse recognizes an opening quote only directly after the delimiter. */
function removeSpacesBeforeQuotes(text, delimiter) {
  if (!text.includes(' "')) return text;
  return text.replace(new RegExp(`(^|[\\n${delimiter}]) *("[^"]*(?:""[^"]*)*")`, 'g'), '$1$2');
}

/**
 * Returns the non-empty records of text as `{ rowNumber, cells, quoteErrorCount }`, with trimmed cells. rowNumber is the
 * one that a spreadsheet shows. A record with a quote error ends with its line, so that it absorbs no later record.
 * Parsing stops after the record that exceeds options.maxRecordCount or, in total, options.maxQuoteErrorCount.
 */
export function parseCsv(text, { delimiter, maxRecordCount, maxQuoteErrorCount }) {
  const records = [];
  let remainingText = removeSpacesBeforeQuotes(text.replace(/[\0\uFEFF]/g, '').replace(/\r\n?/g, '\n'), delimiter);
  let rowNumber = 0;
  let totalErrorCount = 0;

  while (remainingText !== '' && records.length <= maxRecordCount && totalErrorCount <= maxQuoteErrorCount) {
    const input = remainingText;
    remainingText = '';
    Papa.parse(input, {
      delimiter,
      newline: '\n',
      fastMode: false,
      step({ data, errors }, parser) {
        rowNumber += 1;
        totalErrorCount += errors.length;
        const isMalformed = errors.length > 0;
        const cells = data.map((cell) => (isMalformed ? cell.split('\n', 1)[0] : cell).trim());
        if (isMalformed || cells.some(Boolean)) records.push({ rowNumber, cells, quoteErrorCount: errors.length });
        if (isMalformed) {
          const lineEndIndex = input.indexOf('\n', errors[0].index);
          remainingText = lineEndIndex === -1 ? '' : input.slice(lineEndIndex + 1);
        }
        if (isMalformed || records.length > maxRecordCount) parser.abort();
      },
    });
  }
  return records;
}
