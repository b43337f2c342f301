import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space, useLook } from '../../theme';
import { Card, IconTile, Row, Stack, Text, usePageInsets } from '../ui';
import { Mark } from './Mark';

export interface GateProps {
  heading: string;
  intro?: string;
  corner?: ReactNode;
  below?: ReactNode;
  children?: ReactNode;
}

/** A whole screen with one centred card, for whatever stands between the user and the app. */
export function Gate({ heading, intro, corner, below, children }: GateProps) {
  const { colors } = useLook();
  const { top, bottom } = useSafeAreaInsets();
  const { gutter } = usePageInsets();
  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      style={[styles.screen, { paddingTop: top, backgroundColor: colors.page }]}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          { paddingHorizontal: gutter, paddingBottom: bottom + space.xxl },
        ]}
      >
        <Row gap="xs" justify="flex-end">
          {corner}
        </Row>
        <Stack justify="center" style={styles.column}>
          <Card variant="raised" style={styles.card}>
            <Stack align="center" gap="lg">
              <IconTile icon={Mark} size={60} />
              <Stack gap="xs" style={styles.words}>
                <Text variant="title" headingLevel={1} align="center">
                  {heading}
                </Text>
                {intro ? (
                  <Text variant="subtitle" align="center">
                    {intro}
                  </Text>
                ) : null}
              </Stack>
            </Stack>
            {children && <Stack gap="lg">{children}</Stack>}
          </Card>
          {below}
        </Stack>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, gap: space.sm, paddingTop: space.xs },
  column: { flexGrow: 1, width: '100%', maxWidth: 400, alignSelf: 'center' },
  card: { gap: space.xxl, paddingTop: 28, borderRadius: radius.sheet },
  words: { alignSelf: 'stretch' },
});
