import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, toast, type ConfirmSheetProps } from '../../components/ui';
import { useEdit } from '../../hooks/data';
import type { Submission } from '../../hooks/useEditForm';

type Wording = Pick<ConfirmSheetProps, 'title' | 'message' | 'onClose'>;

interface FormSheetProps extends Wording {
  form: Submission;
  confirmLabel?: string;
  children: ReactNode;
}

export function FormSheet({ form: { submit, busy, disabled, error }, ...sheet }: FormSheetProps) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      visible
      danger={false}
      confirmLabel={t('save')}
      onConfirm={submit}
      {...{ busy, disabled, error }}
      {...sheet}
    />
  );
}

interface QuestionSheetProps extends Wording {
  confirmLabel: string;
  action: () => Promise<unknown>;
  doneText?: string;
  worksOffline?: boolean;
}

/** Asks first, then does one thing on the server, and stays open if that fails. */
export function QuestionSheet({ action, doneText, worksOffline, ...sheet }: QuestionSheetProps) {
  const { run, busy, error, disabledReason } = useEdit(action);
  const blockedBy = worksOffline ? undefined : disabledReason;

  async function confirm() {
    if (!(await run()).ok) return;
    if (doneText) toast.info(doneText);
    sheet.onClose();
  }

  return (
    <ConfirmSheet
      visible
      {...sheet}
      onConfirm={confirm}
      busy={busy}
      disabled={blockedBy !== undefined}
      error={blockedBy ?? error}
    />
  );
}
