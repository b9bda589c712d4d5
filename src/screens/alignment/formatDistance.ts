import type {Formatters} from '../../i18n';

/** "312 m" or "14.93 km", with a no-break space. */
export function formatDistance(meters: number, {formatNumber}: Formatters): string {
  return meters < 1000
    ? `${formatNumber(meters, 0)}\u00a0m`
    : `${formatNumber(meters / 1000, 2)}\u00a0km`;
}
