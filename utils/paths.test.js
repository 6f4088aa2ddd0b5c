import { buildFileName, getFileName, joinUri } from './paths';

it.each([
  ['../../etc/passwd', 'etc passwd.pdf'],
  ['Plot 27: 50% "final"?', 'Plot 27 50 final.pdf'],
  ['பட்டா நகல்', 'பட்டா நகல்.pdf'],
  ['...', 'Plinthbook.pdf'],
])('builds a file name from %j', (text, expectedFileName) => {
  expect(buildFileName(text, 'pdf')).toBe(expectedFileName);
});

it('keeps a long Tamil file name within 255 bytes', () => {
  expect(Buffer.byteLength(buildFileName('வீடு'.repeat(50), 'pdf'))).toBeLessThanOrEqual(255);
});

it('encodes each segment of a joined URI', () => {
  const uri = joinUri('file:///cache/', 'exports/a #1?.csv');
  expect(uri).toBe('file:///cache/exports/a%20%231%3F.csv');
  expect(getFileName(uri)).toBe('a #1?.csv');
});
