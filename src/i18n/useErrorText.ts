import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { problemCodeOf } from '../../domain/problems';
import errors from './locales/en/errors.json';

type WordedCode = keyof typeof errors;

function wordedCodeOf(error: unknown): WordedCode {
  const code = typeof error === 'object' && error !== null && 'code' in error ? error.code : undefined;
  return typeof code === 'string' && Object.hasOwn(errors, code) ? (code as WordedCode) : 'unexpected';
}

/** Words a failed call in the user's language. */
export function useErrorText() {
  const { t } = useTranslation('errors');
  return useCallback((error: unknown): string => t(wordedCodeOf(error)), [t]);
}

/** Words what is wrong with one field. */
export function useProblemText() {
  const { t } = useTranslation('problems');
  return useCallback(
    (code: string | null | undefined): string | undefined =>
      code == null ? undefined : t(problemCodeOf(code)),
    [t],
  );
}
