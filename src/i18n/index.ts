export { currentLanguage, i18n, useLanguage } from './instance';
export { LANGUAGE_NAMES } from './languageNames';
export { useErrorText, useProblemText } from './useErrorText';
