import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { problemCodeOf } from '../../../domain/problems';
import { useDataLayer } from '../../contexts/ServicesContext';
import { useErrorText } from '../../i18n';
import { ApiError } from '../../services/apiError';
import { canEdit } from '../../stores';

type EditResult<Value> = { ok: true; value: Value } | { ok: false; error: ApiError; message: string };

/** Why nothing can be changed just now, or undefined if it can. */
export function useDisabledReason(): string | undefined {
  const { t } = useTranslation('common');
  return useStore(useDataLayer().stores.connection, canEdit) ? undefined : t('offline');
}

/** What a control needs around a call that changes something on the server. */
export function useEdit<Args extends unknown[], Value>(edit: (...args: Args) => Promise<Value>) {
  const { t } = useTranslation('problems');
  const errorText = useErrorText();
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<ApiError>();

  async function run(...args: Args): Promise<EditResult<Value>> {
    setBusy(true);
    setFailure(undefined);
    try {
      return { ok: true, value: await edit(...args) };
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      setFailure(error);
      return { ok: false, error, message: errorText(error) };
    } finally {
      setBusy(false);
    }
  }

  const problems = Object.entries(failure?.fieldCodes ?? {});
  return {
    run,
    busy,
    disabledReason: useDisabledReason(),
    error: failure && errorText(failure),
    /** The server's worded problem for each field path. */
    fields: Object.fromEntries<string>(problems.map(([path, code]) => [path, t(problemCodeOf(code))])),
    reset: useCallback(() => setFailure(undefined), []),
  };
}
