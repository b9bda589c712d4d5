import Big from 'big.js';
import {removeInvisibleCharacters} from './text';

const SIGN = /^([-+\u2212\u2013]?)\s*(.*)$/;
const UNGROUPED = /^(\d*)(?:([.,])(\d*))?$/;
const GROUPED = /^([1-9]\d{0,2}([., \u00a0\u2009\u202f'’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
/** Mexico marks millions with an apostrophe: "1'500,000". */
const MILLIONS_APOSTROPHE = /^(\d{1,3})['’´](?=\d{3},\d{3})/;
/** "1'500" is 1.5 in Spain and "1'500.000" is 1,500,000 in Colombia; both are 1,500 in Switzerland. */
const AMBIGUOUS_APOSTROPHE = /^\d{1,3}['’]\d{3}(\.\d{3})?$/;

/**
 * Parses a number with either decimal separator and optional digit grouping.
 * Returns null when `text` is invalid, or when its only separator may be the thousands separator
 * of `locale`: "1,500" in English, "1.500" in Spain.
 */
export function parseDecimal(text: string, locale: string): number | null {
  const [, sign = '', digits = ''] = SIGN.exec(removeInvisibleCharacters(text).trim()) ?? [];
  const magnitude = parseMagnitude(digits.replace(MILLIONS_APOSTROPHE, '$1,'), locale);
  if (magnitude === null || !Number.isFinite(magnitude)) {
    return null;
  }
  return sign === '' || sign === '+' || magnitude === 0 ? magnitude : -magnitude;
}

function parseMagnitude(digits: string, locale: string): number | null {
  const grouped = GROUPED.exec(digits);
  const ungrouped = UNGROUPED.exec(digits);
  if (ungrouped) {
    const [, whole = '', separator = '', fraction = ''] = ungrouped;
    const isAmbiguous = grouped !== null && !isDecimalSeparator(separator, locale);
    return isAmbiguous || whole + fraction === '' ? null : Number(`${whole}.${fraction}`);
  }
  if (grouped && !AMBIGUOUS_APOSTROPHE.test(digits)) {
    const [, whole = '', , fraction = ''] = grouped;
    return Number(`${whole.replace(/\D/g, '')}.${fraction}`);
  }
  return null;
}

function isDecimalSeparator(separator: string, locale: string): boolean {
  return new Intl.NumberFormat(locale).format(1.5).includes(separator);
}

/** Formats with a point and no grouping or exponent. Rounds half away from zero to `decimals`. */
export function formatDecimal(value: number | string, decimals?: number): string {
  const decimal = new Big(value);
  // Rounding first drops the sign of a negative value that rounds to zero.
  return decimals === undefined ? decimal.toFixed() : decimal.round(decimals).toFixed(decimals);
}

/** Formats for display, as English and Mexican Spanish both do: "1,234.50". */
export function formatQuantity(value: number | string, decimals?: number): string {
  return formatDecimal(value, decimals).replace(/\d+/, whole =>
    whole.replace(/\B(?=(\d{3})+$)/g, ','),
  );
}
