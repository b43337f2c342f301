import Check from 'lucide-react-native/icons/check';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout, radius, space, useLook } from '../../theme';
import { TextField } from './TextField';
import { LoadingView } from './LoadingView';
import { Sheet } from './Sheet';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface PickerOption<Value> {
  value: Value;
  label: string;
  detail?: string;
}

export interface PickerList<Value> {
  options: readonly PickerOption<Value>[];
  value?: Value | null;
  searchable?: boolean;
  /** Takes over the filtering, for a list that the server searches. */
  onSearch?: (query: string) => void;
  loading?: boolean;
  emptyText?: string;
}

interface PickerSheetProps<Value> extends PickerList<Value> {
  visible: boolean;
  onClose: () => void;
  title: string;
  onSelect: (value: Value) => void;
}

const MOST_SHOWN = 60;

/** Without case, accents or punctuation, so that `são paulo` finds `America/Sao_Paulo`. */
const folded = (text: string) =>
  text.normalize('NFD').replace(/\p{M}/gu, '').replace(/[_/]/g, ' ').toLowerCase();

function matching<Value>(options: readonly PickerOption<Value>[], query: string) {
  const words = folded(query).split(/\s+/);
  return options.filter(({ label, detail = '' }) => {
    const text = folded(`${label} ${detail}`);
    return words.every((word) => text.includes(word));
  });
}

export function PickerSheet<Value>(props: PickerSheetProps<Value>) {
  return props.visible ? <OpenPicker {...props} /> : null;
}

function OpenPicker<Value>({
  title,
  options,
  value,
  onSelect,
  onClose,
  searchable = true,
  onSearch,
  loading,
  emptyText,
}: PickerSheetProps<Value>) {
  const { t } = useTranslation();
  const { accent } = useLook().tones;
  const [query, setQuery] = useState('');

  const found = onSearch ? options : matching(options, query);
  const shown = searchable ? found.slice(0, MOST_SHOWN) : [...found];
  const current = found.find((option) => option.value === value);
  if (current && !shown.includes(current)) shown.unshift(current);

  const close = () => {
    onSearch?.('');
    onClose();
  };
  const choose = (option: PickerOption<Value>) => {
    onSelect(option.value);
    close();
  };

  const searchField = searchable && (
    <TextField
      label={t('search')}
      placeholder={t('search')}
      hideLabel
      icon={Search}
      autoFocus
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={64}
      value={query}
      onChangeText={(text) => {
        setQuery(text);
        onSearch?.(text);
      }}
      onSubmitEditing={() => shown.length === 1 && shown.forEach(choose)}
    />
  );

  return (
    <Sheet visible title={title} onClose={close} pinned={searchField}>
      {shown.length > 0 ? (
        <View role="radiogroup" aria-label={title}>
          {shown.map((option) => (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-checked={option === current}
              onPress={() => choose(option)}
              style={[styles.option, option === current && { backgroundColor: accent.tint }]}
            >
              <Stack gap="none" grow>
                <Text variant="strong" tone={option === current ? 'accent' : 'main'}>
                  {option.label}
                </Text>
                {option.detail ? <Text variant="caption">{option.detail}</Text> : null}
              </Stack>
              {option === current && <Check size={18} color={accent.text} />}
            </Touchable>
          ))}
        </View>
      ) : loading ? (
        <LoadingView />
      ) : (
        <Text role="status" variant="subtitle" align="center" style={styles.note}>
          {emptyText ?? t('noMatches')}
        </Text>
      )}
      {found.length > shown.length && (
        <Text variant="caption" align="center">
          {t('searchForMore', { more: found.length - shown.length })}
        </Text>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: layout.touch + space.xs,
    paddingVertical: space.sm,
    paddingHorizontal: 14,
    borderRadius: radius.tile,
  },
  note: { paddingVertical: space.xxl },
});
