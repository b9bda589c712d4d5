import {createOptionFilter} from './filterOptions';

test('option search ignores case, accents and word order', () => {
  const sign = {value: 'S1', label: 'Señal dañada', description: 'SR-9'};
  const filterOptions = createOptionFilter([{value: 'B1', label: 'Bache'}, sign]);
  expect(filterOptions('sr-9 DANADA senal')).toEqual([sign]);
});
