import suggestMakes from './suggestMakes';

test('suggests the makes that start with the text', () => {
  expect(suggestMakes('Fre')).toEqual(['Freightliner']);
});

test('ignores case, spaces and hyphens', () => {
  expect(suggestMakes(' mercedes b')).toEqual(['Mercedes-Benz']);
});

test('lists a prefix match before a substring match', () => {
  expect(suggestMakes('ster')).toEqual(['Sterling', 'Utilimaster', 'Western Star']);
});

test('returns at most four suggestions', () => {
  expect(suggestMakes('m')).toHaveLength(4);
});

test.each([
  ['blank text', ' '],
  ['a complete make', 'Ford'],
  ['an unknown make', 'Zamboni'],
])('suggests nothing for %s', (_description, text) => {
  expect(suggestMakes(text)).toEqual([]);
});
