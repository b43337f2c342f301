import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { TradeChart } from '../../components/chart/TradeChart';
import {
  ExcursionCard,
  ExecutionFigures,
  ResultCard,
  TradeLegs,
  TradeUnavailable,
} from '../../components/trade';
import { Button, Card, Page, PageScroll } from '../../components/ui';
import { useAccount } from '../../hooks/data';
import { useTrade } from '../../hooks/history/useTrades';
import type { StackScreenProps } from '../../navigation/routes';

export function TradeScreen({ navigation, route: { params } }: StackScreenProps<'Trade'>) {
  const { t } = useTranslation('trade');
  const label = useAccount(params.accountId, (account) => account.label);
  const { data: trade, error, refetch } = useTrade(params.accountId, params.tradeId);

  if (!trade) {
    return (
      <Page title={t('title')} back>
        <TradeUnavailable error={error} onRetry={refetch} />
      </Page>
    );
  }

  return (
    <Page
      title={t('title')}
      subtitle={[label, `#${trade.positionId}`].filter(Boolean).join(' · ')}
      back
      scroll={false}
      footer={
        <Button
          label={t('shareCard')}
          icon={Share2}
          onPress={() => navigation.navigate('TradeCard', params)}
        />
      }
    >
      {/* Nothing in it takes focus, so it must itself, or a keyboard could not scroll it. */}
      <PageScroll tabIndex={0}>
        <ResultCard trade={trade} />
        <ExcursionCard trade={trade} />
        <Card>
          <TradeChart trade={trade} />
        </Card>
        <ExecutionFigures trade={trade} />
        {trade.legs.length > 1 && <TradeLegs trade={trade} />}
      </PageScroll>
    </Page>
  );
}
