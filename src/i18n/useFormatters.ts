import type {i18n as I18n} from 'i18next';
import {useTranslation} from 'react-i18next';
import type {Language} from '../types/api';
import {resolveLanguage} from './createI18n';
import {createFormatters, type Formatters} from './formatters';

// Shared by all components, so that each Intl formatter is constructed once.
const formattersByLanguage: Partial<Record<Language, Formatters>> = {};

function getFormatters(i18n: I18n): Formatters {
  const language = resolveLanguage(i18n.language);
  formattersByLanguage[language] ??= createFormatters(language, i18n.getFixedT(language));
  return formattersByLanguage[language];
}

/** Returns number and date formatters for the active language. */
export function useFormatters(): Formatters {
  return getFormatters(useTranslation().i18n);
}
