// The wording of the demo documents.

const SENTENCES_PER_PAGE = 10;

const VILLAGES = [
  'Thirunagar',
  'Vilachery',
  'Madakulam',
  'Avaniyapuram',
  'Vandiyur',
  'Nagamalai',
  'Paravai',
  'Othakadai',
];
const PARTIES = ['the vendor', 'the purchaser', 'the owner', 'the applicant', 'the contractor', 'the borrower'];
const DIRECTIONS = ['north', 'south', 'east', 'west'];

// `{number}`, `{date}`, `{village}`, `{party}` and `{direction}` are replaced by random values.
const SENTENCE_TEMPLATES = [
  'The property was conveyed to {party} by Document No. {number}/{number}, registered on {date} at the office of the Sub-Registrar, {village}.',
  'A sum of Rs. {number}00 was paid by {party} through cheque No. {number}{number} dated {date}, and its receipt is acknowledged.',
  'The land is bounded on the {direction} by Plot No. {number} and on the far side by the 30 feet road of layout {number}/{number}.',
  'All taxes, cesses and charges under assessment {number}/{number} up to {date} have been paid by {party} to the local body.',
  'It is declared by {party} that the site in Block {number}, {village} village, is free from any mortgage, lien, attachment or claim.',
  'Vacant possession was handed to {party} on {date}, together with the originals entered in Volume {number} at folio {number}.',
  'The setback on the {direction} side shall be kept open to the sky, as required by proceedings No. {number}/{number} dated {date}.',
  'Any defect noticed before {date} shall be made good by {party} within thirty days of a written notice quoting file {number}.',
  'The measurements were verified on the ground on {date} in the presence of {party}, and agree with field book {number}/{number}.',
  'Stamp duty of Rs. {number}0 and a registration fee of Rs. {number} were collected under receipt {number}/{number} on {date}.',
  'Any dispute about this instrument shall first be referred to an arbitrator at {village}, whose costs are shared equally.',
  'Water and drainage connections for Door No. {number} shall be obtained by {party} under application {number}/{number}.',
];

// openings maps a page number to the first sentence of that page. A drawing has no text.
export const KEY_DOCUMENTS = [
  {
    type: 'SaleDeed',
    title: 'Sale deed, Plot 27',
    pageCount: 14,
    openings: {
      3: 'Schedule of property: all that piece of the vacant house site in Survey No. 142/3B, measuring 2,400 sq ft, bounded on the north by the 30 feet road.',
    },
  },
  { type: 'SaleDeed', title: 'Parent deed of 1998', pageCount: 6 },
  {
    type: 'Patta',
    title: 'Patta transfer order',
    pageCount: 2,
    openings: {
      1: 'It is ordered on the application received that the land in survey number 142, subdivision 3B, is entered in the name of the purchaser under Patta No. 1184.',
    },
  },
  { type: 'Patta', title: 'பட்டா நகல், புல எண் 142/3B', pageCount: 1, isDrawing: true },
  {
    type: 'EC',
    title: 'Encumbrance certificate',
    pageCount: 4,
    openings: {
      2: 'It is certified that no other encumbrance is recorded against Survey No. 142/3B for the period searched, being thirty years.',
    },
  },
  { type: 'ApprovedPlan', title: 'Building permit and plan', pageCount: 3 },
  { type: 'Agreement', title: 'Labour contract', pageCount: 5 },
  { type: 'Agreement', title: 'Home loan agreement', pageCount: 8 },
  { type: 'Agreement', title: 'Architect’s appointment', pageCount: 2 },
  { type: 'Other', title: 'Survey sketch', pageCount: 1, isDrawing: true },
  { type: 'Other', title: 'Legal opinion', pageCount: 3 },
  { type: 'Other', title: 'Vacant land tax receipt', pageCount: 1 },
];

export const ROUTINE_DOCUMENTS = [
  { type: 'EC', title: 'Encumbrance search' },
  { type: 'Agreement', title: 'Work order' },
  { type: 'Other', title: 'Bank valuation report' },
  { type: 'Other', title: 'Site inspection report' },
];

/** Returns the text of each page of a document. */
export function generatePageTexts(random, { pageCount, openings = {}, isDrawing }) {
  const generators = {
    number: () => random.getInteger(100, 9999),
    date: () => `${random.getInteger(1, 28)}.${random.getInteger(1, 12)}.${random.getInteger(1998, 2022)}`,
    village: () => random.pickItem(VILLAGES),
    party: () => random.pickItem(PARTIES),
    direction: () => random.pickItem(DIRECTIONS),
  };
  return Array.from({ length: pageCount }, (_, pageIndex) => {
    if (isDrawing) return '';
    const startIndex = random.getInteger(0, SENTENCE_TEMPLATES.length - 1);
    const templates = [...SENTENCE_TEMPLATES, ...SENTENCE_TEMPLATES].slice(startIndex, startIndex + SENTENCES_PER_PAGE);
    const text = templates.join(' ').replace(/\{(\w+)\}/g, (_, key) => generators[key]());
    return `${openings[pageIndex + 1] ?? ''} ${text}`.trim();
  });
}
