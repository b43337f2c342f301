import { keepPreviousData, useQuery } from '@tanstack/react-query';
import Server from 'lucide-react-native/icons/server';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDebounce } from 'use-debounce';
import { Chip, FormField, Row, Stack, type TextFieldProps } from '../../components/ui';
import { useServices } from '../../hooks/data';
import type { ConnectDraft } from './useConnectForm';

const TYPING_PAUSE_MS = 200;
const MOST_SUGGESTIONS = 6;

export function ServerField(props: Pick<TextFieldProps, 'disabled' | 'onSubmitEditing'>) {
  const { t } = useTranslation('connect');
  const { accounts } = useServices();
  const { control, setValue, setFocus } = useFormContext<ConnectDraft>();
  const typed = useWatch({ control, name: 'server' }).trim();
  const [sought] = useDebounce(typed, TYPING_PAUSE_MS);
  const { data, isPlaceholderData } = useQuery({
    queryKey: ['servers', sought],
    queryFn: ({ signal }) => accounts.servers(sought, signal),
    placeholderData: keepPreviousData,
  });

  const names = data?.items.map(({ name }) => name) ?? [];
  const isUnknown = typed !== '' && typed === sought && !isPlaceholderData && data?.items.length === 0;
  // Before anything is typed, the first few names of a long catalogue would help nobody.
  const helps = typed === '' ? names.length <= MOST_SUGGESTIONS : !names.includes(typed);
  const suggestions = helps ? names.slice(0, MOST_SUGGESTIONS) : [];

  function choose(name: string) {
    setValue('server', name, { shouldDirty: true, shouldValidate: true });
    setFocus('login');
  }

  return (
    <Stack gap="xs">
      <FormField
        {...props}
        control={control}
        name="server"
        label={t('server.label')}
        placeholder={t('server.placeholder')}
        error={isUnknown ? t('server.unknown') : undefined}
        icon={Server}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      {suggestions.length > 0 && (
        <Row wrap role="group" aria-label={t('server.suggestions')} style={styles.suggestions}>
          {suggestions.map((name) => (
            <Chip key={name} label={name} disabled={props.disabled} onPress={() => choose(name)} />
          ))}
        </Row>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ suggestions: { rowGap: 0 } });
