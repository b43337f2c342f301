import { useTranslation } from 'react-i18next';
import { CardStudio, TradeUnavailable } from '../../components/trade';
import { Page } from '../../components/ui';
import { useTrade } from '../../hooks/history/useTrades';
import type { StackScreenProps } from '../../navigation/routes';

export function TradeCardScreen({ route: { params } }: StackScreenProps<'TradeCard'>) {
  const { t } = useTranslation('trade');
  const { data: trade, error, refetch } = useTrade(params.accountId, params.tradeId);

  return trade ? (
    <CardStudio trade={trade} />
  ) : (
    <Page title={t('card.title')} back>
      <TradeUnavailable error={error} onRetry={refetch} />
    </Page>
  );
}
