import { StyleSheet } from 'react-native';
import { space, type Tone } from '../../theme';
import { Button, type Action } from './Button';
import { Card } from './Card';
import type { Icon } from './icon';
import { IconTile } from './IconTile';
import { Stack } from './Stack';
import { Text } from './Text';

interface EmptyStateProps {
  icon: Icon;
  title: string;
  message: string;
  tone?: Tone;
  action?: Action;
}

export function EmptyState({ icon, title, message, tone, action }: EmptyStateProps) {
  return (
    <Card variant="glass" style={styles.card}>
      <IconTile icon={icon} tone={tone} size={64} round />
      <Stack gap="sm" style={styles.words}>
        <Text variant="heading" headingLevel={2} align="center">
          {title}
        </Text>
        <Text tone="muted" align="center">
          {message}
        </Text>
      </Stack>
      {action && <Button {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: space.lg, paddingVertical: space.huge },
  words: { width: '100%', maxWidth: 340 },
});
