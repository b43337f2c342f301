export { currentLanguage, i18n, useLanguage } from './instance';
export { useErrorText, useProblemText } from './useErrorText';
