const PREFIX = /^(?:kil[oó]met(?:ro|er|re)|km|kp|p\.?\s?k|pr|k)[.:]?\s*/i;
const SUFFIX = /\s*km\.?$/i;
// Colombian posts pad the meters to four digits: "12+0345".
const KM_PLUS_METERS = /^(\d+)\s*\+\s*0?(\d{1,3})(?:[.,](\d+))?$/;
const DECIMAL_KM = /^(\d+[.,]?\d*|[.,]\d+)$/;

/** Parses "km 12+345", "PK 12+345", "12.345" or "12,345" as 12.345. Returns null when invalid. */
export function parseKilometerPoint(text: string): number | null {
  const digits = text.trim().replace(PREFIX, '').replace(SUFFIX, '');
  const decimalText = digits.replace(
    KM_PLUS_METERS,
    (_match, km: string, meters: string, fraction: string = '') =>
      `${km}.${meters.padStart(3, '0')}${fraction}`,
  );
  if (!DECIMAL_KM.test(decimalText)) {
    return null;
  }
  const km = Number(decimalText.replace(',', '.'));
  return Number.isFinite(km) ? km : null;
}

/** Rounds to whole meters, the precision of a kilometer point. */
export function toMeters(km: number): number {
  return Math.round(km * 1000);
}

/** Formats 12.345 as "12+345", to the nearest meter. */
export function formatKilometerPoint(km: number): string {
  const meters = toMeters(Math.abs(km));
  const sign = km < 0 && meters > 0 ? '-' : '';
  return `${sign}${Math.floor(meters / 1000)}+${String(meters % 1000).padStart(3, '0')}`;
}

/** Formats "12+345 – 12+900", or a single point when the range has no length. */
export function formatKilometerRange(km: number, kmEnd?: number): string {
  const start = formatKilometerPoint(km);
  const end = formatKilometerPoint(kmEnd ?? km);
  return start === end ? start : `${start} – ${end}`;
}
