import { buildCallUrl, buildWhatsAppUrl, normalizePhoneNumber } from './phoneNumbers';

it.each([
  '9876543210',
  '098765 43210',
  '91 98765 43210',
  '0091-98765-43210',
  '+91 (0) 98765 43210',
  '\u202A+91\u00A098765\u201143210\u202C',
  '९८७६५४३२१०',
  'Ph: 98765 43210',
])('normalizes %j and gives WhatsApp the international digits', (text) => {
  expect(normalizePhoneNumber(text)).toBe('+919876543210');
  expect(buildCallUrl(text)).toBe('tel:+919876543210');
  expect(buildWhatsAppUrl(text)).toBe('whatsapp://send?phone=919876543210');
});

it.each([
  ['9198765432', '+919198765432'],
  ['0452 2345678', '+914522345678'],
  ['+971 50 123 4567', '+971501234567'],
])('normalizes %j to %s', (text, expectedNumber) => {
  expect(normalizePhoneNumber(text)).toBe(expectedNumber);
});

it.each([
  '',
  null,
  'ask the mason',
  '98765',
  '987654321',
  '98765432101',
  '9876543210, 9876543211',
  '98765 43210 / 98765 43211',
])('returns null for %j', (text) => expect(normalizePhoneNumber(text)).toBeNull());

it.each([
  ['1800 425 3800', 'tel:18004253800'],
  ['1860-500-1234', 'tel:18605001234'],
  ['1800 1234', 'tel:18001234'],
  ['1912', 'tel:1912'],
])('dials %j as typed and builds no WhatsApp link', (text, expectedUrl) => {
  expect(buildCallUrl(text)).toBe(expectedUrl);
  expect(buildWhatsAppUrl(text)).toBeNull();
});

it('keeps a message as text inside the link', () => {
  const message = 'மணல் & 50% #2\n&phone=1+1';
  const { searchParams } = new URL(buildWhatsAppUrl('9876543210', message));
  expect([...searchParams]).toEqual([
    ['phone', '919876543210'],
    ['text', message],
  ]);
});
