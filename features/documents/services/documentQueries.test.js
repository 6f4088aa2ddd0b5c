import { createTestDeps } from '../../../tests/support/testDeps';
import { createFakePdfSession, importFakePdf } from '../../../tests/support/testDocuments';
import { createHouse } from '../../houses/services/houseService';
import { searchDocuments } from './documentQueries';
import { extractPendingDocuments } from './textExtraction';

let deps;
let houseId;

async function addDocuments(pageTextsByTitle, fields) {
  for (const [title, pageTexts] of Object.entries(pageTextsByTitle)) {
    await importFakePdf(deps, { houseId, fileName: `${title}.pdf`, pageTexts, ...fields });
  }
  await extractPendingDocuments(deps, (work) => work(createFakePdfSession(deps)));
}

const formatSegments = (segments) => segments.map(({ text, isMatch }) => (isMatch ? `«${text}»` : text)).join('');
const searchTitles = async (query, filter) =>
  (await searchDocuments(deps, { query, ...filter })).rows.map((row) => row.title);

async function searchFirstHit(query) {
  const [{ hit }] = (await searchDocuments(deps, { query })).rows;
  return [hit.pageNumber, formatSegments(hit.snippet)];
}

beforeEach(async () => {
  deps = await createTestDeps();
  houseId = (await createHouse(deps, { name: 'House' })).id;
});

it('matches Tamil and Hindi titles', async () => {
  await addDocuments({ 'பட்டா நகல்': [''], 'बिक्री पत्र': [''], Plan: [''] });
  expect(await searchTitles('பட்டா')).toEqual(['பட்டா நகல்']);
  expect(await searchTitles('बिक्री')).toEqual(['बिक्री पत्र']);
  const [row] = (await searchDocuments(deps, { query: 'பட்ட' })).rows;
  expect(formatSegments(row.titleSegments)).toBe('«பட்டா» நகல்');
});

it.each(['title', 'text'])('treats wildcards, quotes and brackets in the %s as ordinary characters', async (source) => {
  const texts = ['50% advance', '500 bricks', 'bill_7', 'bill 7', `owner's 8" [a-z] (wall) c:\\d*`];
  const getTitle = (index) => (source === 'title' ? texts[index] : `Paper ${index}`);
  await addDocuments(
    Object.fromEntries(texts.map((text, index) => [getTitle(index), [source === 'text' ? text : '']])),
  );
  expect(await searchTitles('50%')).toEqual([getTitle(0)]);
  expect(await searchTitles('bill_')).toEqual([getTitle(2)]);
  for (const query of ["'", '8"', '[a-z]', '(wall', '\\', '*'])
    expect(await searchTitles(query)).toEqual([getTitle(4)]);
});

it('needs every word, in any order and case, from the title or any page', async () => {
  await addDocuments({ 'Plot 27': ['The vendor', 'Survey No. 142/3B'], 'Plot 28': ['Survey No. 9'] });
  expect(await searchTitles('142/3b VEND plot')).toEqual(['Plot 27']);
  expect(await searchTitles('survey borewell')).toEqual([]);
});

it('chooses the page with the phrase, then the page with every word, and ignores words of the title', async () => {
  await addDocuments({ Lease: ['north', 'road east', 'road to the north', 'the north road', 'well lease'] });
  expect(await searchFirstHit('nor')).toEqual([1, '«nor»th']);
  expect(await searchFirstHit('north road')).toEqual([4, 'the «north» «road»']);
  expect(await searchFirstHit('road north')).toEqual([3, '«road» to the «north»']);
  expect(await searchFirstHit('well east')).toEqual([5, '«well» lease']);
  expect(await searchFirstHit('lease east')).toEqual([2, 'road «east»']);
});

it('cuts a snippet at word boundaries and keeps its letter case', async () => {
  await addDocuments({ Deed: [`${'before '.repeat(20)}Survey\nNo. 142 / 3B ${'after '.repeat(30)}`, '223 m²'] });
  expect(await searchFirstHit('SURVEY')).toEqual([
    1,
    expect.stringMatching(/^…(before )+«Survey» No\. 142 \/ 3B( after)+…$/),
  ]);
  expect(await searchFirstHit('142/3b')).toEqual([1, expect.stringContaining('«142 / 3B»')]);
  expect(await searchFirstHit('m²')).toEqual([2, '223 «m2»']);
});

it('finds Tamil in drawing order, with inferred spaces and unmapped glyphs, as well as in typing order', async () => {
  const typedText = 'மதுரை பட்டா கிரையப் பத்திரம் சொத்து கோயில் தீர்வை';
  await addDocuments({ Drawn: ['மதுைர பட் டா க\0ைரயப் பத் த\0ரம் ெசாத் து ேகாய\0ல் தீ ர் ைவ'], Typed: [typedText] });
  for (const word of typedText.split(' ')) expect([word, await searchTitles(word)]).toEqual([word, ['Typed', 'Drawn']]);
  const [, { hit }] = (await searchDocuments(deps, { query: 'பட்டா' })).rows;
  expect(formatSegments(hit.snippet)).toContain('மதுரை «பட் டா»');
});

it.each([
  ['drawing order', 'िबक्री िजला भूिम संपित्त िस्थत क्षेत्रफल प्रकार'],
  ['unmapped glyphs and inferred spaces', '\0बक्री \0जला भू\0म संप\0त्त \0स्थत क्षेत्र फल प्रकार'],
  ['typing order', 'बिक्री जिला भूमि संपत्ति स्थित क्षेत्रफल प्रकार'],
])('finds Hindi with %s', async (_, pageText) => {
  await addDocuments({ Deed: [pageText] });
  expect(await searchTitles('बिक्री जिला भूमि संपत्ति स्थित क्षेत्रफल प्रकार')).toEqual(['Deed']);
  expect(await searchFirstHit('जिला')).toEqual([1, expect.stringContaining('बिक्री «जिला» भूमि संपत्ति स्थित')]);
});

it('does not read an unmapped conjunct as a vowel sign of a syllable that has one', async () => {
  await addDocuments({ Deed: ['\0कार \0स्ताव'] });
  expect(await searchFirstHit('कार')).toEqual([1, '«कार» स्ताव']);
});

it('filters by house and type, puts title matches first, and pages without gaps', async () => {
  const otherHouse = await createHouse(deps, { name: 'Other house' });
  await addDocuments({ A: ['tax'], B: ['tax'] }, { type: 'SaleDeed' });
  await addDocuments({ 'Tax receipt': [''], C: ['tax'], D: ['water'] });
  await addDocuments({ E: ['tax'] }, { houseId: otherHouse.id });
  expect(await searchTitles('tax', { houseId })).toEqual(['Tax receipt', 'B', 'A', 'C']);
  expect(await searchTitles('', { houseId, type: 'SaleDeed' })).toEqual(['B', 'A']);

  const { rows, nextCursor } = await searchDocuments(deps, { query: 'tax', limit: 2 });
  expect(rows).toMatchObject([{ title: 'Tax receipt', matchCount: 5, houseName: 'House' }, { title: 'B' }]);
  expect(await searchTitles('tax', { cursor: nextCursor })).toEqual(['A', 'E', 'C']);
});

it('lists without reading the text tables', async () => {
  await addDocuments({ Deed: ['boundary'] });
  await deps.database.runExclusive((handle) =>
    handle.executeScript('DROP TABLE documentPages; DROP TABLE documentWords'),
  );
  expect(await searchTitles(' ', { houseId })).toEqual(['Deed']);
});
