// Parsing and formatting of plain numbers with Indian digit grouping.

// Ungrouped, Indian (1,18,000) or Western (118,000) digits.
export const GROUPED_DIGITS_SOURCE = String.raw`\d+|[1-9]\d?(?:,\d\d)*,\d{3}|[1-9]\d{0,2}(?:,\d{3})+`;

const DECIMAL_PATTERN = new RegExp(String.raw`^-?(?:(?:${GROUPED_DIGITS_SOURCE})(?:\.\d*)?|\.\d+)$`);

// Each Indic block from Devanagari to Malayalam has its digit zero at a code point that ends in 0x6.
const INDIC_DIGIT_PATTERN = /[०-९০-৯੦-੯૦-૯୦-୯௦-௯౦-౯೦-೯൦-൯]/g;

/** Returns text trimmed, with ASCII digits, ASCII minus signs and no invisible format characters. */
export function normalizeNumberText(text) {
  return text
    .normalize('NFKC')
    .replace(INDIC_DIGIT_PATTERN, (digit) => String((digit.charCodeAt(0) & 0xf) - 6))
    .replace(/[−–—]/g, '-')
    .replace(/\p{Cf}/gu, '')
    .trim();
}

/** Returns the number that text denotes, or null if it denotes none or is ambiguous (`12,50`). */
export function parseDecimal(text) {
  const normalizedText = normalizeNumberText(text);
  return DECIMAL_PATTERN.test(normalizedText) ? Number(normalizedText.replaceAll(',', '')) : null;
}

/** Inserts Indian group separators into a string of digits. */
export function groupDigits(digits) {
  if (digits.length <= 3) return digits;
  return `${digits.slice(0, -3).replace(/\B(?=(\d\d)+$)/g, ',')},${digits.slice(-3)}`;
}

/** Formats value with Indian grouping and at most maxDecimalCount decimals, without trailing zeros. */
export function formatNumber(value, maxDecimalCount = 2) {
  const [integerDigits, fractionDigits = ''] = Math.abs(value).toFixed(maxDecimalCount).split('.');
  const fraction = fractionDigits.replace(/0+$/, '');
  const magnitude = groupDigits(integerDigits) + (fraction && `.${fraction}`);
  return value < 0 && magnitude !== '0' ? `-${magnitude}` : magnitude;
}

/** Formats count with the matching noun: `1 expense`, `2,000 expenses`. */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Formats a file size: `12 KB`, `3.4 MB`, `1.25 GB`. */
export function formatByteCount(byteCount) {
  if (byteCount >= 1024 ** 3) return `${formatNumber(byteCount / 1024 ** 3, 2)} GB`;
  if (byteCount >= 1024 ** 2) return `${formatNumber(byteCount / 1024 ** 2, 1)} MB`;
  return `${formatNumber(Math.ceil(byteCount / 1024))} KB`;
}

/** Returns the value of a number field, or fallback while the field is empty or holds text that does not parse. */
export function getFieldNumber(value, fallback = 0) {
  return typeof value === 'number' ? value : fallback;
}
