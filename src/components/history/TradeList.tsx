import { FlashList } from '@shopify/flash-list';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { tradeFilterSchema, type TradeFilter } from '../../../domain/tradeFilter';
import { useAccountSummaries, useStaleness } from '../../hooks/data';
import { useTradeList, useTradeTotals } from '../../hooks/history/useTrades';
import { useErrorText, useProblemText } from '../../i18n';
import { readFailureOf } from '../../services/apiError';
import { space } from '../../theme';
import { useFormat } from '../../utils/format';
import { ROW_RECYCLING } from '../../utils/rowRecycling';
import { groupByDay } from '../../utils/tradeDays';
import { StaleNotice } from '../connection/StaleBanner';
import { EmptyState, LoadFailure, LoadingView, Notice, PageScroll, Stack, usePageScrollProps } from '../ui';
import { DayHeading } from './DayHeading';
import { ImportProgress } from './ImportProgress';
import { TotalsCard } from './TotalsCard';
import { TradeRow } from './TradeRow';
import { TradesHeading } from './TradesHeading';

const UNFILTERED = { symbol: undefined, origin: undefined, from: undefined, to: undefined };

interface TradeListProps {
  filter: TradeFilter;
  onChange: (changes: TradeFilter) => void;
}

/** The filter's totals over its trades, day by day. */
export function TradeList({ filter, onChange }: TradeListProps) {
  const { t } = useTranslation('history');
  const problemText = useProblemText();
  const clear = { label: t('filters.clear'), onPress: () => onChange(UNFILTERED) };
  const problem = problemText(tradeFilterSchema.safeParse(filter).error?.issues[0]?.message);

  return problem ? (
    <PageScroll>
      <Notice tone="loss" message={problem} action={clear} />
    </PageScroll>
  ) : (
    <FilteredList key={JSON.stringify(filter)} filter={filter} onClear={clear.onPress} />
  );
}

function FilteredList({ filter, onClear }: { filter: TradeFilter; onClear: () => void }) {
  const { t } = useTranslation(['history', 'common']);
  const errorText = useErrorText();
  const { dayOf } = useFormat();
  const accounts = useAccountSummaries().filter(({ id }) => id === (filter.accountId ?? id));
  const bannerShown = useStaleness() !== null;
  const list = useTradeList(filter);
  const totals = useTradeTotals(filter, { keepOffline: true });
  const rows = useMemo(
    () => groupByDay(list.items ?? [], list.hasMore, dayOf),
    [list.items, list.hasMore, dayOf],
  );

  const error = list.error ?? totals.error;
  const retry = {
    label: t('common:retry'),
    onPress: () => [list, totals].forEach((query) => void query.refetch()),
  };
  const labelOf = (accountId: string) =>
    accounts.length > 1 ? accounts.find(({ id }) => id === accountId)?.label : undefined;
  // Waiting for the totals too keeps the rows from jumping when they arrive above them.
  const shown = totals.items || totals.error ? rows : [];

  function emptyState() {
    if (!list.items && list.error) {
      return (
        <LoadFailure title={t('common:loadFailed')} message={errorText(list.error)} onRetry={retry.onPress} />
      );
    }
    if (list.items?.length !== 0) return <LoadingView />;
    return filter.symbol || filter.origin || filter.from || filter.to ? (
      <EmptyState
        icon={SearchX}
        title={t('noMatch.title')}
        message={t('noMatch.message')}
        action={{ label: t('filters.clear'), onPress: onClear }}
      />
    ) : (
      <EmptyState icon={ReceiptText} title={t('empty.title')} message={t('empty.message')} />
    );
  }

  return (
    <FlashList
      {...usePageScrollProps()}
      tabIndex={shown.length === 0 ? 0 : undefined}
      data={shown}
      keyExtractor={(row) => row.key}
      {...ROW_RECYCLING}
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item: row }) =>
        row.kind === 'day' ? (
          <DayHeading day={row.day} nets={row.nets} filter={filter} />
        ) : (
          <TradeRow trade={row.trade} accountLabel={labelOf(row.trade.accountId)} />
        )
      }
      onEndReached={list.loadMore}
      onEndReachedThreshold={3}
      ListHeaderComponent={
        <Stack>
          {accounts.map(({ id }) => (
            <ImportProgress key={id} accountId={id} />
          ))}
          {shown.length > 0 && (
            <>
              {error && !bannerShown && <StaleNotice reason={readFailureOf(error)} asOf={list.readAt} />}
              <TotalsCard byCurrency={totals.items ?? []} />
              <TradesHeading filter={filter} />
            </>
          )}
          {shown.length === 0 && emptyState()}
        </Stack>
      }
      ListFooterComponent={
        <View style={styles.footer}>
          {list.loadingMore && <LoadingView />}
          {list.error && list.hasMore && !list.loadingMore && (
            <Notice tone="warning" message={t('olderFailed')} action={{ ...retry, onPress: list.loadMore }} />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: space.xs } });
