import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { space, useLook } from '../../theme';
import { Stack } from './Stack';
import { Text } from './Text';

export function LoadingView({ label }: { label?: string }) {
  const { t } = useTranslation();
  const { tones } = useLook();
  const text = label ?? t('loading');
  return (
    <Stack
      accessible
      role="progressbar"
      aria-label={text}
      align="center"
      justify="center"
      style={styles.view}
    >
      <ActivityIndicator aria-hidden size="large" color={tones.accent.solid} />
      <Text variant="subtitle" align="center">
        {text}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({ view: { flexGrow: 1, padding: space.huge } });
