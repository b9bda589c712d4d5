import type {Option} from '../../components/ui';
import {normalizeSearchText} from '../../domain/searchText';
import {translatePlaceName} from '../../i18n/placeNames';
import {findZone, TIME_ZONES} from '../../i18n/timeZoneNames';

/** Returns "Mexico City", or "Ciudad de México", for "America/Mexico_City". */
export function getTimeZoneLabel(timeZone: string, language: string): string {
  const city = timeZone.slice(timeZone.lastIndexOf('/') + 1).replace(/_/g, ' ');
  return translatePlaceName(city, language);
}

function toOption(timeZone: string, language: string): Option {
  const zone = findZone(timeZone);
  const label = getTimeZoneLabel(timeZone, language);
  if (!zone) {
    return {value: timeZone, label};
  }
  const standardOffset = `UTC${zone.rawFormat.slice(0, '+00:00'.length)}`;
  const country = translatePlaceName(zone.countryName, language);
  const cities = zone.mainCities
    .map(city => translatePlaceName(city, language))
    .filter(city => normalizeSearchText(city) !== normalizeSearchText(label))
    .join(', ');
  const description = [standardOffset, country, cities].filter(Boolean).join(' · ');
  return {value: timeZone, label, description};
}

/** Lists `preferredZones`, which may be aliases, then the zones of their countries, then the rest. */
export function createTimeZoneOptions(preferredZones: string[], language: string): Option[] {
  const countryCodes = preferredZones.map(timeZone => findZone(timeZone)?.countryCode);
  const nearbyZones = TIME_ZONES.filter(({countryCode}) => countryCodes.includes(countryCode));
  const names = [...nearbyZones, ...TIME_ZONES].map(({name}) => name);
  return [...new Set([...preferredZones, ...names])].map(name => toOption(name, language));
}
