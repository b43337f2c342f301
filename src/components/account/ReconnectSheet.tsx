import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, useEdit, useServices } from '../../hooks/data';
import { FIELD_KINDS } from '../auth';
import { ConfirmSheet, TextField, Text, toast } from '../ui';

export interface AccountSheetProps {
  accountId: string;
  visible: boolean;
  onClose: () => void;
}

/** Logs in to the broker again, with a new password or the stored one. Rules, locks and history stay. */
export function ReconnectSheet({ accountId, visible, onClose }: AccountSheetProps) {
  const { t } = useTranslation('account');
  const reconnect = useEdit(useServices().accounts.reconnect);
  const [password, setPassword] = useState('');
  const account = useAccount(accountId, ({ label, credentialRef, protectionReason }) => ({
    label,
    needsPassword:
      credentialRef === null ||
      protectionReason === 'password_changed' ||
      protectionReason === 'investor_password',
  }));
  const disabled = reconnect.disabledReason !== undefined || (account?.needsPassword && password === '');

  function close() {
    setPassword('');
    reconnect.reset();
    onClose();
  }

  async function submit() {
    if (disabled || reconnect.busy) return;
    const result = await reconnect.run(accountId, password || undefined);
    if (!result.ok) return;
    toast.success(t('reconnect.done', { label: result.value.label }));
    close();
  }

  return (
    <ConfirmSheet
      visible={visible}
      onClose={close}
      title={t('reconnect.title')}
      subtitle={account?.label}
      message={t('reconnect.message')}
      confirmLabel={t('reconnect.confirm')}
      onConfirm={submit}
      danger={false}
      busy={reconnect.busy}
      disabled={disabled}
      error={reconnect.disabledReason ?? (reconnect.fields.password ? undefined : reconnect.error)}
    >
      <TextField
        {...FIELD_KINDS.brokerPassword}
        label={t('reconnect.password')}
        hint={t(account?.needsPassword ? 'reconnect.hintNeeded' : 'reconnect.hintOptional')}
        error={reconnect.fields.password}
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={submit}

        returnKeyType="go"
      />
      {reconnect.busy && <Text variant="caption">{t('reconnect.waiting')}</Text>}
    </ConfirmSheet>
  );
}
