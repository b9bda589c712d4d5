// Hermes has no Intl.PluralRules, which i18next needs to select plural forms.
import 'intl-pluralrules';
import {createInstance, type FormatterModule, type i18n as I18n} from 'i18next';
import type {Language} from '../types/api';
import * as en from './en';
import * as es from './es';
import {getNumberFormatter} from './formatters';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

/** Each language under its own name, as language pickers show it. */
export const LANGUAGE_NAMES: Record<Language, string> = {en: 'English', es: 'Español'};

export const LANGUAGE_OPTIONS = (['en', 'es'] as const).map(value => ({
  value,
  label: LANGUAGE_NAMES[value],
}));

const resources: Record<Language, {translation: typeof en}> = {
  en: {translation: {...en}},
  es: {translation: {...es}},
};

/** Maps a BCP 47 tag such as "es-MX" to a supported language. */
export function resolveLanguage(languageTag: string): Language {
  return languageTag.startsWith('es') ? 'es' : 'en';
}

/** Groups the digits of every interpolated number, except one marked `{{name, identifier}}`. */
const numberFormatter: FormatterModule = {
  type: 'formatter',
  format: (value, format, languageTag = 'en') =>
    typeof value === 'number' && format !== 'identifier'
      ? getNumberFormatter(resolveLanguage(languageTag))(value)
      : value,
  // The module interface requires these; the app registers no named formats.
  init() {},
  add() {},
  addCached() {},
};

export function createI18n(language: Language): I18n {
  const i18n = createInstance().use(numberFormatter);
  void i18n.init({
    lng: language,
    fallbackLng: 'en',
    resources,
    initAsync: false,
    interpolation: {
      // Text is rendered by <Text>, never as HTML.
      escapeValue: false,
      alwaysFormat: true,
    },
  });
  return i18n;
}
