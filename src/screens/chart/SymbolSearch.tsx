import { keepPreviousData, useQuery } from '@tanstack/react-query';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PickerSheet, Text, Touchable } from '../../components/ui';
import { useServices } from '../../hooks/data';
import { useErrorText } from '../../i18n';
import { layout, radius, space, useTheme } from '../../theme';

export function SymbolButton({ symbol, ...press }: { symbol: string; disabled: boolean; onPress(): void }) {
  const { t } = useTranslation('chart');
  const { colors, tones } = useTheme();
  return (
    <Touchable
      aria-label={t('symbol.change', { symbol })}
      {...press}
      style={[styles.button, { backgroundColor: colors.card, borderColor: tones.accent.edge }]}
    >
      <Search size={16} color={tones.accent.text} strokeWidth={2.3} />
      <Text variant="subheading" weight="heavy" numberOfLines={1} style={styles.name}>
        {symbol}
      </Text>
    </Touchable>
  );
}

interface SymbolSearchProps {
  accountId: string;
  current: string;
  onSelect(symbol: string): void;
  onClose(): void;
}

export function SymbolSearch({ accountId, current, onSelect, onClose }: SymbolSearchProps) {
  const { t } = useTranslation('chart');
  const errorText = useErrorText();
  const { symbols } = useServices();
  const [typed, setTyped] = useState('');
  const { data, error, isPending } = useQuery({
    queryKey: ['symbols', accountId, typed],
    queryFn: ({ signal }) => symbols.search(accountId, typed, signal),
    placeholderData: keepPreviousData,
  });

  return (
    <PickerSheet
      visible
      title={t('symbol.choose')}
      options={
        data?.items.map(({ name, description }) => ({ value: name, label: name, detail: description })) ?? []
      }
      value={current}
      loading={isPending}
      emptyText={error ? errorText(error) : t('symbol.none')}
      onSearch={(text) => setTyped(text.trim())}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: layout.touch,
    maxWidth: 150,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  name: { flexShrink: 1 },
});
