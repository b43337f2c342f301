import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../components/ui';

/** Asks before a screen with unsaved typing is left. Call `allowLeaving` before leaving after a save. */
export function useLeaveGuard(dirty: boolean) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [heldBack, setHeldBack] = useState<NavigationAction | null>(null);
  const allowed = useRef(false);

  usePreventRemove(dirty, ({ data: { action } }) => {
    if (allowed.current) navigation.dispatch(action);
    else setHeldBack(action);
  });

  const allowLeaving = useCallback(() => {
    allowed.current = true;
  }, []);

  const guardSheet = (
    <ConfirmSheet
      visible={heldBack !== null}
      title={t('unsaved.title')}
      message={t('unsaved.message')}
      confirmLabel={t('unsaved.discard')}
      cancelLabel={t('unsaved.keep')}
      onClose={() => setHeldBack(null)}
      onConfirm={() => {
        setHeldBack(null);
        if (heldBack) navigation.dispatch(heldBack);
      }}
    />
  );

  return { guardSheet, allowLeaving };
}
