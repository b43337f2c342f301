import { useTranslation } from 'react-i18next';
import { Button, Notice, Row, Stack, Text } from '../../../components/ui';
import { useProblemText } from '../../../i18n';
import { useFormat } from '../../../utils/format';
import { usePreview } from './PreviewContext';
import { useOutcomes } from './useOutcomes';
import type { PlanEditor } from './usePlanEditor';
import type { PlanPreview, WorkedPreview } from './usePlanPreview';

/** Keeps the ladder's totals in sight while the levels above it are typed. */
function Totals({ worked: { ladder, trade }, currency }: PlanPreview & { worked: WorkedPreview }) {
  const { t } = useTranslation('plans');
  const format = useFormat();
  const { reward, risk, ratio } = useOutcomes(ladder, currency);
  const size = t('ladder.onLots', { lots: format.lots(trade.base) });
  return (
    <Stack gap="none" grow accessible>
      {[reward, risk].map(({ label, value, tone }) => (
        <Text key={label} variant="caption">
          {label}{' '}
          <Text variant="caption" weight="bold" tone={tone} numeric>
            {value}
          </Text>
        </Text>
      ))}
      <Text variant="detail">{ladder.rewardToRisk ? `${size} · ${ratio.value}` : size}</Text>
    </Stack>
  );
}

interface SaveBarProps {
  editor: PlanEditor;
  label: string;
  onSave: () => void;
}

export function SaveBar({ editor, label, onSave }: SaveBarProps) {
  const { t } = useTranslation('plans');
  const problemText = useProblemText();
  const preview = usePreview();
  const { problems, submitted, failure, disabledReason, disabled, busy } = editor;
  const worked = preview.worked?.ladder.rungs.length ? preview.worked : null;
  const isBlocked = submitted && Object.keys(problems).length > 0;
  const error = isBlocked ? (problemText(problems.levels) ?? t('builder.checkFields')) : failure;

  return (
    <>
      {error && !disabled ? <Notice tone="loss" message={error} /> : null}
      <Row>
        {worked && <Totals {...preview} worked={worked} />}
        <Button grow={!worked} {...{ label, busy, disabled }} onPress={onSave} />
      </Row>
      {disabledReason ? <Text variant="detail">{disabledReason}</Text> : null}
    </>
  );
}
