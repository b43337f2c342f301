import { useTranslation } from 'react-i18next';
import { ChipRow, Page } from '../../components/ui';
import { useAccountSummaries, useRefresh } from '../../hooks/data';
import type { TabScreenProps } from '../../navigation/routes';
import { FeedList } from './FeedList';

export function FeedScreen({ route, navigation }: TabScreenProps<'Feed'>) {
  const { t } = useTranslation('feed');
  const accounts = useAccountSummaries();
  const accountId = accounts.find(({ id }) => id === route.params?.accountId)?.id;

  const filter = accounts.length > 1 && (
    <ChipRow
      scroll
      label={t('filter')}
      options={[
        { value: undefined, label: t('allAccounts') },
        ...accounts.map(({ id, label }) => ({ value: id, label })),
      ]}
      value={accountId}
      onChange={(chosen) => navigation.setParams({ accountId: chosen })}
    />
  );

  return (
    <Page title={t('title')} subtitle={t('subtitle')} pinned={filter} scroll={false} onRefresh={useRefresh()}>
      <FeedList key={accountId} accountId={accountId} />
    </Page>
  );
}
