import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Notice, Row, Stack, Text } from '../../../components/ui';
import { useProblemText } from '../../../i18n';
import { space, toneOfAmount, type Tone } from '../../../theme';
import { useFormat } from '../../../utils/format';
import type { PlanEditor } from './usePlanEditor';
import type { PlanPreview } from './usePlanPreview';

function Outcome({ label, value, tone }: { label: string; value: string; tone?: Tone }) {
  return (
    <Stack gap="none" accessible role="group" aria-label={`${label} ${value}`}>
      <Text variant="detail">{label}</Text>
      <Text variant="subheading" tone={tone} numeric>
        {value}
      </Text>
    </Stack>
  );
}

interface SaveBarProps {
  editor: PlanEditor;
  preview: PlanPreview;
  label: string;
  onSave: () => void;
}

/** Keeps what the plan stands to win and lose in sight while any part of it is typed. */
export function SaveBar({ editor, preview: { worked, currency }, label, onSave }: SaveBarProps) {
  const { t } = useTranslation('plans');
  const format = useFormat();
  const problemText = useProblemText();
  const { problems, submitted, failure, disabledReason, disabled, busy } = editor;
  const { reward, risk, rewardToRisk, lotsWithoutStop } = worked?.ladder ?? {};
  const isUncapped = editor.levels.length > 0 && lotsWithoutStop?.gt(0);
  const isBlocked = submitted && Object.keys(problems).length > 0;
  const error = isBlocked ? (problemText(problems.levels) ?? t('builder.checkFields')) : failure;

  return (
    <>
      {error && !disabled ? <Notice tone="loss" message={error} /> : null}
      <Row wrap style={styles.bar}>
        <Row wrap justify="space-between" style={styles.outcomes}>
          <Outcome
            label={t('ladder.reward')}
            value={format.signedMoney(reward, currency)}
            tone={toneOfAmount(reward)}
          />
          <Outcome
            label={t(risk?.gte(0) && !isUncapped ? 'ladder.lockedIn' : 'ladder.risk')}
            value={isUncapped ? t('ladder.uncapped') : format.signedMoney(risk, currency)}
            tone={isUncapped ? 'warning' : toneOfAmount(risk)}
          />
          <Outcome
            label={t('ladder.ratio')}
            value={
              rewardToRisk
                ? t('ladder.ratioValue', { ratio: format.number(rewardToRisk) })
                : format.number(null)
            }
          />
        </Row>
        <Button grow {...{ label, busy, disabled }} onPress={onSave} style={styles.save} />
      </Row>
      {disabledReason ? (
        <Text variant="caption" align="center">
          {disabledReason}
        </Text>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { columnGap: space.huge },
  outcomes: { flexGrow: 3, flexBasis: 280, paddingHorizontal: space.xs },
  save: { flexBasis: 160 },
});
