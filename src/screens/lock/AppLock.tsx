import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { APP_NAME, Gate } from '../../components/brand';
import { Button, Concealable, CoverContext } from '../../components/ui';
import { useEdit, useServices } from '../../hooks/data';
import { useAppLock } from '../../hooks/device/useAppLock';

export function AppLock({ children }: { children: ReactNode }) {
  const { state, unlock } = useAppLock();
  const covers = {
    open: null,
    shaded: <Gate heading={APP_NAME} />,
    locked: <LockScreen onUnlock={unlock} />,
  };
  return (
    <CoverContext value={covers[state]}>
      <Concealable>{children}</Concealable>
    </CoverContext>
  );
}

function LockScreen({ onUnlock }: { onUnlock: () => void }) {
  const { t } = useTranslation('auth');
  const signOut = useEdit(useServices().auth.signOut);
  return (
    <Gate heading={t('lock.title')} intro={t('lock.message')}>
      <Button icon={LockOpen} label={t('lock.unlock')} onPress={onUnlock} />
      <Button variant="ghost" size="sm" label={t('signOut')} busy={signOut.busy} onPress={signOut.run} />
    </Gate>
  );
}
