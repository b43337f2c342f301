import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import type { TradeFilter } from '../../../domain/tradeFilter';
import { useShareFile } from '../../hooks/history/useShareFile';
import { useTradeService } from '../../hooks/history/useTrades';
import { useFormat } from '../../utils/format';
import { SectionHeading } from '../ui';

export function TradesHeading({ filter }: { filter: TradeFilter }) {
  const { t } = useTranslation('history');
  const format = useFormat();
  const service = useTradeService();
  const { share, busy } = useShareFile();

  const exportCsv = () =>
    share(async () => ({
      name: `holdline-trades-${format.dayOf(Date.now())}.csv`,
      type: 'text/csv',
      text: await service.csv(filter),
    }));

  return (
    <SectionHeading
      title={t('closedTrades')}
      action={{ label: t(busy ? 'exporting' : 'export'), icon: Download, disabled: busy, onPress: exportCsv }}
    />
  );
}
