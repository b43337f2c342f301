import Bot from 'lucide-react-native/icons/bot';
import Calendar from 'lucide-react-native/icons/calendar';
import Tag from 'lucide-react-native/icons/tag';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { TRADE_ORIGINS } from '../../../domain/trade';
import type { TradeFilter } from '../../../domain/tradeFilter';
import type { AccountSummary } from '../../hooks/data';
import { space, useBreakpoint } from '../../theme';
import { datePresetOf } from '../../utils/datePresets';
import { useFormat } from '../../utils/format';
import { Chip, PickerSheet, type Icon } from '../ui';
import { DatesSheet } from './DatesSheet';
import { SymbolSheet } from './SymbolSheet';

type FilterName = 'account' | 'dates' | 'symbol' | 'origin';

interface HistoryFiltersProps {
  filter: TradeFilter;
  onChange: (changes: TradeFilter) => void;
  /** The accounts to choose among, if there is a choice. */
  accounts?: AccountSummary[];
}

/** A chip for each filter, which reads its name until it is set, and then its value. */
export function HistoryFilters({ filter, onChange, accounts = [] }: HistoryFiltersProps) {
  const { t } = useTranslation('history');
  const format = useFormat();
  const { narrow, wide } = useBreakpoint();
  const roomForIcons = wide || (!narrow && accounts.length < 2);
  const [open, setOpen] = useState<FilterName>();
  const close = () => setOpen(undefined);

  function datesText() {
    const preset = datePresetOf(filter);
    if (preset) return t(`dates.${preset}`);
    const [from, to] = [filter.from, filter.to].map(
      (date) => date && (Number.isNaN(Date.parse(date)) ? date : format.calendarDate(date)),
    );
    if (from && to) return from === to ? from : `${from} – ${to}`;
    return from ? t('dates.since', { date: from }) : to && t('dates.until', { date: to });
  }

  const chip = (name: FilterName, icon: Icon, value: string | undefined) => (
    <Chip
      label={value || t(`filters.${name}`)}
      icon={roomForIcons ? icon : undefined}
      selected={Boolean(value)}
      onPress={() => setOpen(name)}
    />
  );

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        role="group"
        aria-label={t('filters.label')}
        style={styles.scroller}
        contentContainerStyle={styles.chips}
      >
        {accounts.length > 1 &&
          chip('account', Wallet, accounts.find(({ id }) => id === filter.accountId)?.label)}
        {chip('dates', Calendar, datesText())}
        {chip('symbol', Tag, filter.symbol)}
        {chip('origin', Bot, filter.origin && t(`origin.${filter.origin}`))}
      </ScrollView>
      <PickerSheet
        visible={open === 'account'}
        title={t('filters.account')}
        searchable={false}
        options={[
          { value: undefined, label: t('filters.allAccounts') },
          ...accounts.map(({ id, label, server }) => ({ value: id, label, detail: server })),
        ]}
        value={filter.accountId}
        onSelect={(accountId) => onChange({ accountId })}
        onClose={close}
      />
      {open === 'dates' && <DatesSheet dates={filter} onChange={onChange} onClose={close} />}
      {open === 'symbol' && <SymbolSheet filter={filter} onChange={onChange} onClose={close} />}
      <PickerSheet
        visible={open === 'origin'}
        title={t('origin.title')}
        searchable={false}
        options={[
          { value: undefined, label: t('origin.any') },
          ...TRADE_ORIGINS.map((value) => ({
            value,
            label: t(`origin.${value}`),
            detail: t(`origin.${value}Detail`),
          })),
        ]}
        value={filter.origin}
        onSelect={(origin) => onChange({ origin })}
        onClose={close}
      />
    </>
  );
}

const styles = StyleSheet.create({ scroller: { flexGrow: 0, flexShrink: 0 }, chips: { gap: space.sm } });
