import {defineField} from '../../../dev/testing/templateFields';
import type {Formula} from '../../types/api';
import {addsDifferentUnits, applyConversionFactor, getConversionFactor} from './units';

const operands = ['m', 'cm', 'km', 'm²', 'kg'].map(unit => defineField(unit, {unit}));

function defineResult(unit: string, fieldKeys: string[], formula: Partial<Formula> = {}) {
  return defineField('result', {
    unit,
    formula: {operator: 'product', fieldKeys, decimals: 2, ...formula},
  });
}

test.each([
  [['m', 'm', 'cm'], 'm³', 0.01],
  [['cm', 'cm'], 'm²', 0.0001],
  [['km', 'm'], 'ha', 0.1],
  [['m²', 'cm'], 'L', 10],
  [['m', 'm'], 'm²', 1],
  [['m', 'cm'], 'm³', undefined],
  [['cm', 'kg'], 'm', undefined],
])('the product of %j in %s needs the factor %p', (fieldKeys, unit, expected) => {
  expect(getConversionFactor(defineResult(unit, fieldKeys), operands)).toBe(expected);
});

test('a constant that the user chose is left alone', () => {
  const result = defineResult('m²', ['m', 'cm'], {constant: 0.013});

  expect(applyConversionFactor(result, operands)).toBe(result);
});

test('a product without a constant gets its conversion factor', () => {
  const {formula} = applyConversionFactor(defineResult('m²', ['m', 'cm']), operands);

  expect(formula?.constant).toBe(0.01);
});

test.each([
  [['m', 'cm'], true],
  [['cm'], true],
  [['m', 'm'], false],
])('the sum of %j in metres mixes units: %p', (fieldKeys, expected) => {
  expect(addsDifferentUnits(defineResult('m', fieldKeys, {operator: 'sum'}), operands)).toBe(
    expected,
  );
});
