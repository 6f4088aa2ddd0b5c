import { filterOptions, normalizeSearchText } from './text';

it('folds case, width, typographic quotes and white space', () => {
  expect(normalizeSearchText(' Architect’s  “ＰＬＡＮ”\n')).toBe(`architect's "plan"`);
});

it('matches options by the start of a label word or a synonym', () => {
  const options = [{ label: 'Blue metal', synonyms: ['jelly'] }];
  expect(['MET', 'jel', 'etal'].map((query) => filterOptions(options, query).length)).toEqual([1, 1, 0]);
});
