import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DAY_MS } from '../../../domain/duration';
import { useAccount, useEdit, useServices } from '../../hooks/data';
import { useNow } from '../../hooks/useNow';
import { useFormat } from '../../utils/format';
import { LOCKOUT_LENGTHS, lockoutEnd, type LockoutChoice } from '../../utils/lockout';
import { ChipRow, ConfirmSheet, DateField, Notice, TimeField, toast } from '../ui';
import type { AccountSheetProps } from './ReconnectSheet';
import { useWhen } from './useWhen';

export function LockoutSheet({ accountId, visible, onClose }: AccountSheetProps) {
  const { t } = useTranslation(['account', 'problems']);
  const format = useFormat();
  const when = useWhen();
  const now = useNow(5_000);
  const lockOut = useEdit(useServices().accounts.lockOut);
  const account = useAccount(accountId, ({ label, day, protection }) => ({
    label,
    resetsAt: day?.resetsAt,
    watchOnly: protection === 'watch_only',
  }));
  const [choice, setChoice] = useState<LockoutChoice>({
    length: 'hour',
    date: format.dayOf(now + DAY_MS),
    time: '09:00',
  });
  const choose = (changes: Partial<LockoutChoice>) => setChoice({ ...choice, ...changes });
  const lengths = LOCKOUT_LENGTHS.filter((length) => length !== 'reset' || account?.resetsAt);
  const until = lockoutEnd(choice, account?.resetsAt, now);

  async function confirm() {
    if (!until || !(await lockOut.run(accountId, until)).ok) return;
    toast.success(t('lockout.done', { until: when(until) }));
    onClose();
  }

  return (
    <ConfirmSheet
      visible={visible}
      onClose={onClose}
      title={t('lockout.title')}
      subtitle={account?.label}
      message={t(account?.watchOnly ? 'watchOnlyNote' : 'lockout.message')}
      confirmLabel={t('lockout.confirm')}
      onConfirm={confirm}
      busy={lockOut.busy}
      disabled={!until || lockOut.disabledReason !== undefined}
      error={lockOut.disabledReason ?? lockOut.fields.until ?? lockOut.error}
    >
      <ChipRow
        label={t('lockout.howLong')}
        options={lengths.map((length) => ({ value: length, label: t(`lockout.length.${length}`) }))}
        value={choice.length}
        onChange={(length) => choose({ length })}
      />
      {choice.length === 'custom' && (
        <>
          <DateField
            label={t('lockout.date')}
            value={choice.date}
            onChange={(date) => choose({ date })}
            error={until ? undefined : t('problems:lockout_range')}
          />
          <TimeField label={t('lockout.time')} value={choice.time} onChange={(time) => choose({ time })} />
        </>
      )}
      {until && (
        <Notice
          tone="warning"
          title={t('lockout.until', { until: when(until) })}
          message={t('lockout.final')}
        />
      )}
    </ConfirmSheet>
  );
}
