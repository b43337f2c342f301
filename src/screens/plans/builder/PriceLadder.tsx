import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Dot, Row, Stack, Text } from '../../../components/ui';
import { radius, space, useLook } from '../../../theme';
import type { LadderStep } from './useLadderSteps';

function Step({ step, first, last }: { step: LadderStep; first: boolean; last: boolean }) {
  const { colors, tones } = useLook();
  const { price, name, tone, money, lots, weight, notes = [], isEntry } = step;
  const rail = { backgroundColor: colors.lineFirm };
  return (
    <Row
      role="listitem"
      accessible
      align="stretch"
      style={[styles.step, isEntry && { backgroundColor: tones.accent.tint }]}
    >
      <View style={styles.rail}>
        <View style={[styles.above, !first && rail]} />
        <Dot tone={tone} size={10} />
        <View style={[styles.below, !last && rail]} />
      </View>
      <Stack gap="xs" grow style={styles.words}>
        <View>
          <Row wrap justify="space-between">
            <Text variant="strong" numeric>
              {price}
            </Text>
            {money && (
              <Text variant="strong" tone={money.tone} numeric>
                {money.text}
              </Text>
            )}
          </Row>
          <Row align="flex-start">
            <Text variant="caption" tone={isEntry ? 'accent' : 'muted'} style={styles.name}>
              {name}
            </Text>
            <Text variant="caption" tone={isEntry ? 'accent' : 'muted'} numeric>
              {lots}
            </Text>
          </Row>
        </View>
        {weight ? (
          <View style={[styles.bar, { width: `${weight * 100}%`, backgroundColor: tones[tone].edge }]} />
        ) : null}
        {notes.map((note) => (
          <Text key={note.text} variant="caption" tone={note.tone}>
            {note.text}
          </Text>
        ))}
      </Stack>
    </Row>
  );
}

export function PriceLadder({ steps }: { steps: LadderStep[] }) {
  const { t } = useTranslation('plans');
  return (
    <View role="list" aria-label={t('ladder.title')} style={styles.ladder}>
      {steps.map((step, index) => (
        <Step key={step.id} step={step} first={index === 0} last={index === steps.length - 1} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  ladder: { marginHorizontal: -space.sm },
  step: { gap: space.md, paddingHorizontal: space.sm, borderRadius: radius.well },
  rail: { alignItems: 'center' },
  above: { width: 2, height: 13 },
  below: { width: 2, flex: 1 },
  words: { paddingVertical: space.sm },
  name: { flex: 1 },
  bar: { height: 4, borderRadius: radius.pill },
});
