// Hermes has no Intl.supportedValuesOf, so the zones come from a bundled table.
import timeZones from '@vvo/tzdb/raw-time-zones.json';

export const TIME_ZONES = timeZones;

type Zone = (typeof timeZones)[number];

/** `timeZone` may be an alias, such as "America/Buenos_Aires". */
export function findZone(timeZone: string): Zone | undefined {
  return (
    timeZones.find(({name}) => name === timeZone) ??
    timeZones.find(({group}) => group.includes(timeZone))
  );
}

/**
 * Returns the name to pass to Intl.DateTimeFormat for `timeZone`, or undefined for the device's
 * zone. Hermes throws a RangeError for an alias on iOS, and for a zone that is newer than the
 * system, so a project's zone can be unknown on a teammate's device.
 */
export function resolveTimeZone(timeZone: string): string | undefined {
  return isSupported(timeZone) ? timeZone : listEquivalentZones(timeZone).find(isSupported);
}

/** The aliases of `timeZone`, then the zones with the same standard time. */
function listEquivalentZones(timeZone: string): string[] {
  const zone = findZone(timeZone);
  if (!zone) {
    return [];
  }
  const similarZones = timeZones.filter(
    ({alternativeName, rawOffsetInMinutes}) =>
      alternativeName === zone.alternativeName && rawOffsetInMinutes === zone.rawOffsetInMinutes,
  );
  return [zone.name, ...zone.group, ...similarZones.map(({name}) => name)];
}

function isSupported(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en-US', {timeZone}));
  } catch {
    return false;
  }
}
