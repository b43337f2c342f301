import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import { Platform } from 'react-native';
import type { TextFieldProps } from '../ui';

/** The keyboard and autofill that each kind of credential needs. */
export const FIELD_KINDS = {
  email: {
    icon: Mail,
    inputMode: 'email',
    autoComplete: 'email',
    autoCapitalize: 'none',
    autoCorrect: false,
  },
  password: { icon: Lock, secret: true, autoComplete: 'current-password' },
  newPassword: { icon: Lock, secret: true, autoComplete: 'new-password' },
  // A browser ignores "off" here, and would fill in the Holdline password for us to send to the broker.
  brokerPassword: {
    icon: KeyRound,
    secret: true,
    autoComplete: Platform.OS === 'web' ? 'new-password' : 'off',
  },
  code: { icon: KeyRound, inputMode: 'numeric', autoComplete: 'one-time-code', autoFocus: true },
} satisfies Record<string, Partial<TextFieldProps>>;
