import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type FieldPath } from 'react-hook-form';
import { z } from 'zod';
import { connectSchema, type Account, type ConnectInput } from '../../../domain/account';
import { presetOf } from '../../../domain/firm/presets';
import { problem } from '../../../domain/problems';
import { useEdit, useRules, useServices } from '../../hooks/data';
import { programmeName } from '../../utils/firmFigures';
import { useFormat } from '../../utils/format';

export interface ConnectDraft {
  /** This and `programme` are empty until one is chosen. */
  kind: Account['kind'] | '';
  programme: string;
  server: string;
  login: string;
  password: string;
  label: string;
  startBalance: string;
}

export const hasFirm = (kind: ConnectDraft['kind']) => kind === 'challenge' || kind === 'funded';

const programmeOf = ({ kind, programme }: Pick<ConnectDraft, 'kind' | 'programme'>) =>
  hasFirm(kind) ? programme : undefined;

/** The label of an account that was given none. Never the login, since a label can end up on a shared card. */
export function defaultLabel(draft: Pick<ConnectDraft, 'kind' | 'programme' | 'server'>): string {
  const preset = presetOf(programmeOf(draft));
  return preset ? programmeName(preset) : draft.server.trim().slice(0, 60) || 'MT5';
}

const inputOf = ({ programme, ...draft }: ConnectDraft): ConnectInput => ({
  ...draft,
  kind: draft.kind || undefined,
  label: draft.label.trim() || defaultLabel({ ...draft, programme }),
});

/** A prop account names its firm first, so that no password leaves before that firm's policy has been shown. */
const draftSchema = z.preprocess(
  (draft: ConnectDraft) => ({ ...inputOf(draft), programme: programmeOf(draft) }),
  connectSchema.extend({ programme: z.string().min(1, problem('required')).optional() }),
);

interface Outcomes {
  onConnected(account: Account, programme: string | undefined): void;
  onFirmMissing(): void;
}

/** `earlier` is the account whose connection is being tried again. */
export function useConnectForm(earlier: Account | undefined, { onConnected, onFirmMissing }: Outcomes) {
  const format = useFormat();
  const connect = useEdit(useServices().accounts.connect);
  const earlierRules = useRules(earlier?.id ?? '');
  const form = useForm<ConnectDraft>({
    resolver: zodResolver(draftSchema, undefined, { raw: true }),
    shouldFocusError: false,
    defaultValues: {
      kind: earlier?.kind ?? '',
      programme: presetOf(earlierRules?.firm?.programme)?.id ?? '',
      server: earlier?.server ?? '',
      login: earlier?.login ?? '',
      password: '',
      label: earlier?.label ?? '',
      startBalance: format.typed(earlier?.startBalance),
    },
  });

  const checkAndSend = form.handleSubmit(
    async (draft) => {
      const result = await connect.run(inputOf(draft));
      if (result.ok) return onConnected(result.value, programmeOf(draft));
      for (const [name, code] of Object.entries(result.error.fieldCodes)) {
        form.setError(name as FieldPath<ConnectDraft>, { message: code });
      }
    },
    (errors) => {
      connect.reset();
      if (errors.programme) onFirmMissing();
      else form.setFocus(Object.keys(errors)[0] as FieldPath<ConnectDraft>);
    },
  );

  return {
    form,
    // The Enter key gets here even while the button is disabled.
    submit: () => (connect.busy || connect.disabledReason ? undefined : checkAndSend()),
    busy: connect.busy,
    error: connect.error,
    disabledReason: connect.disabledReason,
  };
}
