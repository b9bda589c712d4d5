// Hermes has no Intl.supportedValuesOf, so the zones come from a bundled table.
import timeZones from '@vvo/tzdb/raw-time-zones.json';
import type {Option} from '../../components/ui';

/** Returns "Mexico City" for "America/Mexico_City". */
export function getTimeZoneLabel(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replace(/_/g, ' ');
}

function toOption(timeZone: string): Option {
  const zone = timeZones.find(({name, group}) => name === timeZone || group.includes(timeZone));
  const standardOffset = zone && `UTC${zone.rawFormat.slice(0, '+00:00'.length)}`;
  return {
    value: timeZone,
    label: getTimeZoneLabel(timeZone),
    description: zone && `${standardOffset} · ${zone.countryName} · ${zone.mainCities.join(', ')}`,
  };
}

/** Lists every time zone from west to east, after `preferredZones`, which may be aliases. */
export function createTimeZoneOptions(preferredZones: string[]): Option[] {
  return [...new Set([...preferredZones, ...timeZones.map(zone => zone.name)])].map(toOption);
}
