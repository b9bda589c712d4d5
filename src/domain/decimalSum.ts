import Big from 'big.js';

const MICROS_PER_UNIT = 1e6;
// Up to 15 digits, a decimal is the only one that converts to its double.
const MAX_EXACT_MICROS = 1e15;

/** An exact sum of decimals. Values with up to six decimals are added as integers, for speed. */
export class DecimalSum {
  private micros = 0;
  private remainder = new Big(0);

  add(value: number): void {
    const micros = Math.round(value * MICROS_PER_UNIT);
    const isExact = Math.abs(micros) < MAX_EXACT_MICROS && micros / MICROS_PER_UNIT === value;
    if (isExact && Number.isSafeInteger(this.micros + micros)) {
      this.micros += micros;
    } else {
      this.remainder = this.remainder.plus(value);
    }
  }

  getTotal(): Big {
    return new Big(this.micros).div(MICROS_PER_UNIT).plus(this.remainder);
  }
}
