// Hermes has no Intl.PluralRules, which i18next needs to select plural forms.
import 'intl-pluralrules';
import {createInstance, type i18n as I18n} from 'i18next';
import type {Language} from '../types/api';
import * as en from './en';
import * as es from './es';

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

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    fallbackLng: 'en',
    resources,
    initAsync: false,
    // Text is rendered by <Text>, never as HTML.
    interpolation: {escapeValue: false},
  });
  return i18n;
}
