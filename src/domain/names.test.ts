import {createUniqueName, validateName} from './names';

test('a name that differs only in case, accents or spaces is a duplicate', () => {
  expect(validateName(' senales ', ['Señales'])).toEqual([{field: 'name', code: 'duplicate'}]);
});

test('a name that is in use gets the first free number', () => {
  expect(createUniqueName('Lane', ['lane', 'Lane 2'])).toBe('Lane 3');
});

test('a numbered name stays within the length limit', () => {
  const name = 'x'.repeat(200);

  expect(validateName(createUniqueName(name, [name]), [name])).toEqual([]);
});
