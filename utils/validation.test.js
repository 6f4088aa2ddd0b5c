import { buildMoneySchema, buildNameSchema, dateSchema, noteSchema, shortTextSchema } from './validation';

it.each([
  ['an amount', 'at most ₹100 crore', buildMoneySchema(), 1e11, 1e11 + 1],
  ['a negative amount', 'at most ₹100 crore', buildMoneySchema({ isNegativeAllowed: true }), -1e11, -1e11 - 1],
  ['an early date', '1900 to 2100', dateSchema, '1900-01-01', '1899-12-31'],
  ['a late date', '1900 to 2100', dateSchema, '2100-12-31', '2101-01-01'],
  ['a name', '200 characters', buildNameSchema('Enter a name'), 'க'.repeat(200), 'க'.repeat(201)],
  ['a short text', '200 characters', shortTextSchema, 'க'.repeat(200), 'க'.repeat(201)],
  ['a note', '10,000 characters', noteSchema, 'க'.repeat(10_000), 'க'.repeat(10_001)],
])('accepts %s at the limit, and refuses the next value with "%s"', (_, limitText, schema, limitValue, nextValue) => {
  expect(schema.parse(limitValue)).toBe(limitValue);
  expect(schema.safeParse(nextValue).error.issues).toMatchObject([{ message: expect.stringContaining(limitText) }]);
});
