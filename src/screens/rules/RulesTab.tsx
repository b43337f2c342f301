import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { EmptyState, LoadingView, PageScroll } from '../../components/ui';
import { useRefresh, useRules, useStaleness } from '../../hooks/data';
import { RulesEditor } from './RulesEditor';

export function RulesTab({ accountId }: { accountId: string }) {
  const { t } = useTranslation(['rules', 'common']);
  const saved = useRules(accountId);
  const staleReason = useStaleness()?.reason;
  const refresh = useRefresh();

  if (saved !== undefined) return <RulesEditor accountId={accountId} saved={saved} />;
  return (
    <PageScroll>
      {staleReason && staleReason !== 'connecting' ? (
        <EmptyState
          icon={CloudOff}
          tone="warning"
          title={t('unavailable.title')}
          message={t('unavailable.message')}
          action={{ label: t('common:retry'), onPress: refresh }}
        />
      ) : (
        <LoadingView />
      )}
    </PageScroll>
  );
}
