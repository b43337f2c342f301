import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';
import { i18n } from '../i18n';

/** Whether this device has a face, a fingerprint or a passcode to ask for. */
export const canVerifyOwner = async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;

/** The system falls back to the device's passcode by itself. */
export async function verifyOwner(): Promise<boolean> {
  const { success } = await authenticateAsync({
    promptMessage: i18n.t('lock.prompt', { ns: 'auth' }),
    cancelLabel: i18n.t('cancel'),
  });
  return success;
}

/** The system can take the switcher's picture before a cover is drawn. Answers with the way to undo it. */
export function hideFromAppSwitcher(): () => void {
  const ios = Platform.OS === 'ios';
  void (ios ? enableAppSwitcherProtectionAsync(1) : preventScreenCaptureAsync());
  return () => void (ios ? disableAppSwitcherProtectionAsync() : allowScreenCaptureAsync());
}
