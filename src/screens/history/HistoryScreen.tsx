import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { TRADE_ORIGINS } from '../../../domain/trade';
import { tradeFilterSchema, type TradeFilter } from '../../../domain/tradeFilter';
import { HistoryFilters, TradeList } from '../../components/history';
import { EmptyState, Page } from '../../components/ui';
import { useAccountsLoaded, useAccountSummaries, useRefresh } from '../../hooks/data';
import type { TabParams, TabScreenProps } from '../../navigation/routes';

/** A typed address may spell a date in any usual way. One that cannot be read stays, so that the list can say so. */
function filterOf({ symbol, origin, from, to }: TabParams['History'] = {}): TradeFilter {
  const dates = tradeFilterSchema.safeParse({ from, to }).data;
  return {
    symbol,
    origin: TRADE_ORIGINS.find((known) => known === origin),
    from: dates?.from?.slice(0, 10) ?? from,
    to: dates?.to?.slice(0, 10) ?? to,
  };
}

export function HistoryScreen({ navigation, route: { params } }: TabScreenProps<'History'>) {
  const { t } = useTranslation('history');
  const accounts = useAccountSummaries();
  const loaded = useAccountsLoaded();
  const refresh = useRefresh();

  if (loaded && accounts.length === 0) {
    return (
      <Page title={t('title')}>
        <EmptyState
          icon={ReceiptText}
          title={t('empty.title')}
          message={t('noAccount.message')}
          action={{ label: t('noAccount.action'), icon: Plus, onPress: () => navigation.navigate('Connect') }}
        />
      </Page>
    );
  }

  const accountIsGone = loaded && !accounts.some(({ id }) => id === params?.accountId);
  const filter = { ...filterOf(params), accountId: accountIsGone ? undefined : params?.accountId };
  const change = (changes: TradeFilter) => navigation.setParams(changes);
  return (
    <Page
      title={t('title')}
      pinned={<HistoryFilters filter={filter} onChange={change} accounts={accounts} />}
      scroll={false}
      onRefresh={refresh}
    >
      <TradeList filter={filter} onChange={change} />
    </Page>
  );
}
