import fc from 'fast-check';

import vectors from '../../server/api/testdata/search_words.json';
import {containsAllWords, normalizeSearchText, splitSearchWords} from './searchText';

test.each(vectors.cases)('splits "$query" into normalized words', ({query, expected}) => {
  expect(splitSearchWords(query)).toEqual(expected);
});

test('finds any text by its own words', () => {
  fc.assert(
    fc.property(fc.string({unit: 'grapheme'}), text => {
      expect(containsAllWords(normalizeSearchText(text), splitSearchWords(text))).toBe(true);
    }),
    {seed: 1},
  );
});
