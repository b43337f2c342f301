import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text, Touchable } from '../../components/ui';
import { layout, radius, space, useLook } from '../../theme';

export function SymbolButton({ symbol, ...press }: { symbol: string; disabled: boolean; onPress(): void }) {
  const { t } = useTranslation('chart');
  const { colors, tones } = useLook();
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
