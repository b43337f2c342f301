import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { ConfirmSheet, type ConfirmSheetProps } from '../components/ui';

export function DiscardSheet(props: Pick<ConfirmSheetProps, 'visible' | 'onClose' | 'onConfirm'>) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      {...props}
      title={t('unsaved.title')}
      message={t('unsaved.message')}
      confirmLabel={t('unsaved.discard')}
      cancelLabel={t('unsaved.keep')}
    />
  );
}

/** The navigator hears nothing of a reload or a closed tab, so the browser has to ask. */
function useUnloadQuestion(dirty: boolean) {
  useEffect(() => {
    if (!dirty || Platform.OS !== 'web') return;
    const ask = (event: Event) => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [dirty]);
}

/** Asks before a screen with unsaved typing is left. Call `allowLeaving` before leaving after a save. */
export function useLeaveGuard(dirty: boolean) {
  const navigation = useNavigation();
  const [heldBack, setHeldBack] = useState<NavigationAction | null>(null);
  const allowed = useRef(false);

  useUnloadQuestion(dirty);
  usePreventRemove(dirty, ({ data: { action } }) => {
    if (allowed.current) navigation.dispatch(action);
    else setHeldBack(action);
  });

  const allowLeaving = useCallback(() => {
    allowed.current = true;
  }, []);

  const guardSheet = (
    <DiscardSheet
      visible={heldBack !== null}
      onClose={() => setHeldBack(null)}
      onConfirm={() => {
        setHeldBack(null);
        if (heldBack) navigation.dispatch(heldBack);
      }}
    />
  );

  return { guardSheet, allowLeaving };
}
