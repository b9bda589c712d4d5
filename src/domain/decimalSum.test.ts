import Big from 'big.js';
import fc from 'fast-check';

import {DecimalSum} from './decimalSum';

test('equals the arbitrary-precision sum', () => {
  const numbers = fc.oneof(
    fc.integer().map(value => value / 1000),
    fc.constant(999_999_999.999999),
    fc.double({min: -1e12, max: 1e12, noNaN: true}),
  );
  fc.assert(
    fc.property(fc.array(numbers, {size: 'medium'}), values => {
      const sum = new DecimalSum();
      values.forEach(value => sum.add(value));
      const expected = values.reduce((total, value) => total.plus(value), new Big(0));
      expect(sum.getTotal().toFixed()).toBe(expected.toFixed());
    }),
    {seed: 1},
  );
});
