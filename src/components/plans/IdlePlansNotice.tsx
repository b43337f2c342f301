import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/data';
import { protectionOf } from '../../utils/accountStanding';
import { Notice } from '../ui';

/** A plan must never look like protection on an account where it cannot act. */
export function IdlePlansNotice({ accountId }: { accountId: string }) {
  const { t } = useTranslation('plans');
  const protection = useAccount(accountId, protectionOf);
  if (protection !== 'watch_only' && protection !== 'blind') return null;
  return <Notice tone="warning" message={t(`idle.${protection}`)} />;
}
