import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, useLook, type Tone } from '../../theme';
import { Button, type Action } from './Button';
import type { Icon } from './icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';

export const TONE_ICONS: Record<Tone, Icon> = {
  accent: Info,
  neutral: Info,
  gain: CircleCheck,
  warning: TriangleAlert,
  loss: CircleAlert,
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: Icon;
  action?: Action;
  children?: ReactNode;
}

export function Notice({ message, title, tone = 'accent', icon, action, children }: NoticeProps) {
  const { colors, tones } = useLook();
  const { tint, edge, text } = tones[tone];
  const Glyph = icon ?? TONE_ICONS[tone];
  return (
    <Row align="flex-start" style={[styles.notice, { backgroundColor: tint, borderColor: edge }]}>
      <View style={styles.icon}>
        <Glyph size={17} color={text} />
      </View>
      <Stack gap="sm" grow>
        <Stack gap="xxs" accessible role={tone === 'loss' ? 'alert' : undefined}>
          {title ? (
            <Text variant="strong" tone={tone}>
              {title}
            </Text>
          ) : null}
          <Text weight="medium" style={styles.message}>
            {message}
          </Text>
        </Stack>
        {children}
        {action && (
          <Button
            variant="secondary"
            size="sm"
            tone={tone}
            {...action}
            style={[styles.action, { backgroundColor: colors.glass }]}
          />
        )}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { gap: 10, padding: space.md, borderRadius: radius.control, borderWidth: 1 },
  icon: { paddingTop: space.xxs },
  message: { fontSize: 13, lineHeight: 20 },
  action: { alignSelf: 'flex-start' },
});
