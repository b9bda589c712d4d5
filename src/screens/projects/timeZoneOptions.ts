import type {Option} from '../../components/ui';
import {findZone, TIME_ZONES} from '../../i18n/timeZoneNames';

/** Returns "Mexico City" for "America/Mexico_City". */
export function getTimeZoneLabel(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replace(/_/g, ' ');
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
  const nearbyZones = TIME_ZONES.filter(({countryCode}) => countryCodes.includes(countryCode));
  const names = [...nearbyZones, ...TIME_ZONES].map(({name}) => name);
  return [...new Set([...preferredZones, ...names])].map(toOption);
}
