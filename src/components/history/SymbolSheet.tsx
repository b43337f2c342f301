import { useTranslation } from 'react-i18next';
import type { TradeFilter } from '../../../domain/tradeFilter';
import { useTradedSymbols } from '../../hooks/history/useTrades';
import { useErrorText } from '../../i18n';
import { useFormat } from '../../utils/format';
import { PickerSheet } from '../ui';

interface SymbolSheetProps {
  filter: TradeFilter;
  onChange: (changes: TradeFilter) => void;
  onClose: () => void;
}

/** Offers what has been traded, which includes symbols that the broker has since dropped. */
export function SymbolSheet({ filter, onChange, onClose }: SymbolSheetProps) {
  const { t } = useTranslation('history');
  const errorText = useErrorText();
  const format = useFormat();
  const { items, error } = useTradedSymbols(filter.accountId);
  const traded = (items ?? []).map(({ name, trades }) => ({
    value: name,
    label: name,
    detail: t('tradeCount', { count: trades, formatted: format.number(trades) }),
  }));

  return (
    <PickerSheet
      visible
      title={t('filters.symbol')}
      options={
        items || filter.symbol ? [{ value: undefined, label: t('filters.allSymbols') }, ...traded] : []
      }
      value={filter.symbol}
      loading={!items && !error}
      emptyText={error ? errorText(error) : undefined}
      onSelect={(symbol) => onChange({ symbol })}
      onClose={onClose}
    />
  );
}
