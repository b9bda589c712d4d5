export {createI18n, LANGUAGE_NAMES, LANGUAGE_OPTIONS} from './createI18n';
export {createFormatters, type Formatters} from './formatters';
export {translateError, translateFieldError} from './translateError';
export {useFormatters} from './useFormatters';
