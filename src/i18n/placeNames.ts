// Hermes has no Intl.DisplayNames. The table holds the countries and time zone cities whose names
// differ from English, from Unicode CLDR 48 (es-MX), © Unicode, Inc., under the Unicode License v3.
import spanishNames from './placeNames.es.json';

const SPANISH_NAMES = new Map(Object.entries(spanishNames));

/** Returns the name in `language` of a country or city of the time zone table. */
export function translatePlaceName(englishName: string, language: string): string {
  return language === 'es' ? (SPANISH_NAMES.get(englishName) ?? englishName) : englishName;
}
