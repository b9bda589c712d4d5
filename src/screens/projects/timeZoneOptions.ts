// Hermes has no Intl.supportedValuesOf, so the zones come from a bundled table.
import timeZones from '@vvo/tzdb/raw-time-zones.json';
import type {Option} from '../../components/ui';

/** Returns "Mexico City" for "America/Mexico_City". */
export function getTimeZoneLabel(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replace(/_/g, ' ');
}

type Zone = (typeof timeZones)[number];

function findZone(timeZone: string): Zone | undefined {
  return (
    timeZones.find(({name}) => name === timeZone) ??
    timeZones.find(({group}) => group.includes(timeZone))
  );
}

function toOption(timeZone: string): Option {
  const zone = findZone(timeZone);
  const label = getTimeZoneLabel(timeZone);
  if (!zone) {
    return {value: timeZone, label};
  }
  const standardOffset = `UTC${zone.rawFormat.slice(0, '+00:00'.length)}`;
  const cities = zone.mainCities.filter(city => city !== label).join(', ');
  const description = [standardOffset, zone.countryName, cities].filter(Boolean).join(' · ');
  return {value: timeZone, label, description};
}

/** Lists `preferredZones`, which may be aliases, then the zones of their countries, then the rest. */
export function createTimeZoneOptions(preferredZones: string[]): Option[] {
  const countryCodes = preferredZones.map(timeZone => findZone(timeZone)?.countryCode);
  const nearbyZones = timeZones.filter(({countryCode}) => countryCodes.includes(countryCode));
  const names = [...nearbyZones, ...timeZones].map(({name}) => name);
  return [...new Set([...preferredZones, ...names])].map(toOption);
}
