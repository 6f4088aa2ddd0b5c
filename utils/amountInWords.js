// Spells amounts in the Indian numbering system.

const SMALL_NUMBERS =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(
    ' ',
  );
const TENS = ['', '', 'twenty', 'thirty', 'forty', 'fifty', 'sixty', 'seventy', 'eighty', 'ninety'];
const SCALES = [
  [10_000_000, 'crore'],
  [100_000, 'lakh'],
  [1000, 'thousand'],
  [100, 'hundred'],
];

function spellInteger(value) {
  if (value < 20) return SMALL_NUMBERS[value];
  if (value < 100) return TENS[Math.floor(value / 10)] + (value % 10 ? `-${SMALL_NUMBERS[value % 10]}` : '');
  const [scale, scaleName] = SCALES.find(([threshold]) => value >= threshold);
  const leadingWords = `${spellInteger(Math.floor(value / scale))} ${scaleName}`;
  return value % scale ? `${leadingWords} ${spellInteger(value % scale)}` : leadingWords;
}

/** Spells paise: `Twenty-three thousand six hundred rupees`. */
export function formatAmountInWords(paise) {
  const rupeeCount = Math.floor(Math.abs(paise) / 100);
  const paiseCount = Math.abs(paise) % 100;
  const phrases = [];
  if (rupeeCount || !paiseCount) phrases.push(`${spellInteger(rupeeCount)} ${rupeeCount === 1 ? 'rupee' : 'rupees'}`);
  if (paiseCount) phrases.push(`${spellInteger(paiseCount)} ${paiseCount === 1 ? 'paisa' : 'paise'}`);
  const words = `${paise < 0 ? 'minus ' : ''}${phrases.join(' and ')}`;
  return words[0].toUpperCase() + words.slice(1);
}
