import { useQuery } from '@tanstack/react-query';
import KeyRound from 'lucide-react-native/icons/key-round';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { changePasswordSchema, type User } from '../../../domain/auth';
import { FIELD_KINDS } from '../../components/auth';
import { FormField, ListRow, RowGroup, SectionHeading, Stack, toast, ToggleRow } from '../../components/ui';
import { useServices } from '../../hooks/data';
import { useAppStateChange } from '../../hooks/device/useAppStateChange';
import { useEditForm } from '../../hooks/useEditForm';
import { canVerifyOwner, verifyOwner } from '../../services/biometrics';
import { FormSheet } from './sheets';
import { useUserChange } from './useUserChange';

export function SecuritySection({ user }: { user: User }) {
  const { t } = useTranslation('settings');
  const { change, offline } = useUserChange();
  const [changingPassword, setChangingPassword] = useState(false);
  const { data: canLock, refetch } = useQuery({ queryKey: ['screen-lock'], queryFn: canVerifyOwner });
  useAppStateChange(() => void refetch());
  const passwordTitle = t(user.hasPassword ? 'password.change' : 'password.set');

  async function setLock(biometricLock: boolean) {
    // Nobody should turn on a lock that they cannot open.
    if (!biometricLock || (await verifyOwner())) await change({ biometricLock });
  }

  return (
    <Stack>
      <SectionHeading title={t('security.title')} />
      <RowGroup>
        <ToggleRow
          icon={ScanFace}
          title={t('security.lock')}
          detail={t(canLock === false ? 'security.lockUnavailable' : 'security.lockDetail')}
          value={user.biometricLock}
          disabled={offline || !(canLock || user.biometricLock)}
          onChange={setLock}
        />
        <ListRow
          icon={KeyRound}
          title={passwordTitle}
          disabled={offline}
          onPress={() => setChangingPassword(true)}
        />
      </RowGroup>
      {changingPassword && (
        <PasswordSheet
          title={passwordTitle}
          hasPassword={user.hasPassword}
          onClose={() => setChangingPassword(false)}
        />
      )}
    </Stack>
  );
}

function PasswordSheet({
  hasPassword,
  ...sheet
}: {
  title: string;
  hasPassword: boolean;
  onClose: () => void;
}) {
  const { t } = useTranslation(['settings', 'auth']);
  const { user } = useServices();
  const form = useEditForm({
    schema: changePasswordSchema,
    defaultValues: { ...(hasPassword && { currentPassword: '' }), password: '' },
    async send(values) {
      await user.changePassword(values);
      toast.success(t('password.done'));
      sheet.onClose();
      if (!hasPassword) await user.refresh();
    },
  });
  return (
    <FormSheet {...sheet} message={t('password.message')} form={form}>
      {hasPassword && (
        <FormField
          {...form.field('currentPassword')}
          {...FIELD_KINDS.password}
          label={t('password.current')}
          autoFocus
        />
      )}
      <FormField
        {...form.field('password')}
        {...FIELD_KINDS.newPassword}
        label={t('auth:newPassword')}
        hint={t('auth:passwordHint')}
        autoFocus={!hasPassword}
      />
    </FormSheet>
  );
}
