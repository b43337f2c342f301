import { useTranslation } from 'react-i18next';
import { LoadFailure, LoadingView, PageScroll } from '../../components/ui';
import { useRefresh, useRules, useStaleness } from '../../hooks/data';
import { RulesEditor } from './RulesEditor';

export function RulesTab({ accountId }: { accountId: string }) {
  const { t } = useTranslation('rules');
  const saved = useRules(accountId);
  const staleReason = useStaleness()?.reason;
  const refresh = useRefresh();

  if (saved !== undefined) return <RulesEditor accountId={accountId} saved={saved} />;
  return (
    <PageScroll>
      {staleReason && staleReason !== 'connecting' ? (
        <LoadFailure title={t('unavailable.title')} message={t('unavailable.message')} onRetry={refresh} />
      ) : (
        <LoadingView />
      )}
    </PageScroll>
  );
}
