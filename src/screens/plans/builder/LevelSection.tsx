import Plus from 'lucide-react-native/icons/plus';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Decimal } from '../../../../domain/decimal';
import { MAX_LEVELS_OF_A_KIND, type LevelKind } from '../../../../domain/plans/schema';
import { usePlanWording } from '../../../components/plans';
import { Button, LimitMeter, ReorderList, Row, Stack, Text } from '../../../components/ui';
import { LevelRow } from './LevelRow';
import { emptyRow, totalShareOf } from './planForm';
import type { PlanEditor } from './usePlanEditor';

function RunningTotal({ kind, total }: { kind: LevelKind; total: Decimal }) {
  const { t } = useTranslation('plans');
  const { share } = usePlanWording();
  const over = total.gt(100);
  const standing = over ? 'over' : total.eq(100) ? 'whole' : 'left';
  const text = t(`levels.${standing}`, { total: share(total), rest: share(total.minus(100).abs()) });
  return (
    <Stack gap="sm">
      <Row wrap justify="space-between">
        <Text variant="heading" headingLevel={2}>
          {t(`kind.${kind}`)}
        </Text>
        <Text variant="caption" weight="bold" tone={over ? 'loss' : 'neutral'} numeric>
          {text}
        </Text>
      </Row>
      <LimitMeter
        label={t('levels.totalOf', { kind: t(`kind.${kind}`) })}
        usedPct={total.toNumber()}
        valueText={text}
        tone={over ? 'loss' : 'accent'}
      />
    </Stack>
  );
}

export function LevelSection({ editor, kind }: { editor: PlanEditor; kind: LevelKind }) {
  const { t } = useTranslation(['plans', 'problems']);
  const words = usePlanWording();
  const { fields, append, remove, move } = useFieldArray({ control: editor.form.control, name: kind });
  const rows = editor.values[kind];
  const full = fields.length >= MAX_LEVELS_OF_A_KIND;

  return (
    <Stack>
      <RunningTotal kind={kind} total={totalShareOf(rows)} />
      {fields.length > 0 && (
        <ReorderList
          items={fields}
          nameOf={(_, index) => words.levelName(kind, index)}
          onMove={move}
          disabled={editor.disabled}
          renderItem={({ index, grip, lifted }) => (
            <LevelRow {...{ editor, kind, index, grip, lifted }} onRemove={() => remove(index)} />
          )}
        />
      )}
      <Button
        variant="secondary"
        tone="accent"
        size="sm"
        icon={Plus}
        label={t(`levels.add.${kind}`)}
        disabled={full || editor.disabled}
        onPress={() =>
          append(emptyRow(rows.at(-1)?.triggerUnit), { focusName: `${kind}.${fields.length}.trigger` })
        }
      />
      {full && (
        <Text role="status" variant="caption" align="center">
          {t('problems:too_many_levels')}
        </Text>
      )}
    </Stack>
  );
}
