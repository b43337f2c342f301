import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/data';

/** The line under an account's name. */
export function useAccountCaption(accountId: string): string | undefined {
  const { t } = useTranslation('common');
  const account = useAccount(accountId, ({ kind, server, login }) => ({ kind, server, login }));
  return account && [t(`kind.${account.kind}`), account.server, account.login].join(' · ');
}
