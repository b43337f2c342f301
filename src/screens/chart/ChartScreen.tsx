import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { TIMEFRAMES } from '../../../domain/market';
import { SymbolSearch } from '../../components/symbols';
import { IconButton, Page, PickerSheet, Segmented } from '../../components/ui';
import type { TabScreenProps } from '../../navigation/routes';
import { isUnknownSymbol } from '../../services/chartService';
import { layout, space } from '../../theme';
import { ChartCard } from './ChartCard';
import { ChartFailure, ChartLoading, Disconnected, NoAccount, UnknownSymbol } from './ChartStates';
import { SymbolButton } from './SymbolButton';
import { useChartSource } from './useChartSource';
import { useDrawingBooks } from './useDrawings';
import { useLandscape } from './useLandscape';

const TIMEFRAME_OPTIONS = TIMEFRAMES.map((value) => ({ value, label: value }));

export function ChartScreen({ route, navigation }: TabScreenProps<'Chart'>) {
  const { t } = useTranslation('chart');
  const landscape = useLandscape();
  const fitsOneRow = useWindowDimensions().width >= layout.column || landscape;
  const { accounts, account, symbolName, timeframe, source, error, retry } = useChartSource(route.params);
  const bookOf = useDrawingBooks();
  const [picking, setPicking] = useState<'symbol' | 'account' | null>(null);

  if (!account) {
    return (
      <Page title={t('title')}>
        <NoAccount />
      </Page>
    );
  }

  const symbol = source?.symbol.name ?? symbolName;
  const connected = account.status === 'connected';
  const stopPicking = () => setPicking(null);

  function body() {
    if (source) {
      const key = `${source.accountId} ${symbol} ${timeframe}`;
      return <ChartCard key={key} source={source} timeframe={timeframe} book={bookOf(symbol)} />;
    }
    if (isUnknownSymbol(error))
      return <UnknownSymbol symbol={symbol} onSearch={() => setPicking('symbol')} />;
    return error ? <ChartFailure error={error} onRetry={retry} /> : <ChartLoading />;
  }

  const timeframes = (
    <Segmented
      label={t('timeframe')}
      options={TIMEFRAME_OPTIONS}
      value={timeframe}
      onChange={(tf) => navigation.setParams({ tf })}
    />
  );

  return (
    <Page
      width="full"
      title={t('title')}
      subtitle={fitsOneRow && !landscape ? source?.symbol.description || symbol : undefined}
      pinned={!fitsOneRow && timeframes}
      actions={
        <>
          {fitsOneRow && <View style={[styles.timeframes, landscape && styles.tight]}>{timeframes}</View>}
          <SymbolButton symbol={symbol} disabled={!connected} onPress={() => setPicking('symbol')} />
          {accounts.length > 1 && (
            <IconButton icon={Wallet} label={t('account.choose')} onPress={() => setPicking('account')} />
          )}
        </>
      }
    >
      {connected ? body() : <Disconnected account={account} />}
      {picking === 'symbol' && (
        <SymbolSearch
          accountId={account.id}
          current={symbol}
          onSelect={(chosen) => navigation.setParams({ symbol: chosen, accountId: account.id })}
          onClose={stopPicking}
        />
      )}
      <PickerSheet
        visible={picking === 'account'}
        title={t('account.choose')}
        options={accounts.map(({ id, label, server }) => ({ value: id, label, detail: server }))}
        value={account.id}
        searchable={false}
        onSelect={(accountId) => navigation.setParams({ accountId })}
        onClose={stopPicking}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  timeframes: { width: 340, marginRight: space.sm },
  tight: { width: 280 },
});
