import Check from 'lucide-react-native/icons/check';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LevelKind } from '../../../../domain/plans/schema';
import { LEVEL_TONES, usePlanWording } from '../../../components/plans';
import { Badge, Card, IconButton, Notice, Row, Segmented, Stack, Text } from '../../../components/ui';
import { space, useBreakpoint } from '../../../theme';
import { useFormat } from '../../../utils/format';
import { NumberField } from './NumberField';
import { usePreview } from './PreviewContext';
import type { PlanEditor } from './usePlanEditor';

interface LevelRowProps {
  editor: PlanEditor;
  kind: LevelKind;
  index: number;
  grip: ReactNode;
  lifted: boolean;
  onRemove: () => void;
}

const UNITS = ['pips', 'price'] as const;

/** The real fill may be elsewhere, so this does not stop a save. */
function WrongSideWarning({ field }: { field: string }) {
  const { t } = useTranslation('plans');
  const format = useFormat();
  const { worked } = usePreview();
  if (!worked?.wrongAtEntry[field]) return null;
  const price = format.price(worked.trade.entry, worked.digits);
  return <Notice tone="warning" message={t('levels.wrongAtEntry', { price })} />;
}

export function LevelRow({ editor, kind, index, grip, lifted, onRemove }: LevelRowProps) {
  const { t } = useTranslation('plans');
  const words = usePlanWording();
  const { narrow } = useBreakpoint();
  const { field: unit } = useController({
    control: editor.form.control,
    name: `${kind}.${index}.triggerUnit`,
  });
  const trigger = `${kind}.${index}.trigger` as const;
  const filled = editor.isFilled(kind, index);
  const name = words.levelName(kind, index);
  const inFull = (field: string) => t('levels.field', { name, field });
  const labelled = (label: string) => ({ editor, label, 'aria-label': inFull(label), disabled: filled });

  return (
    <Card padding="none" variant={lifted ? 'raised' : 'plain'} tone={lifted ? 'accent' : undefined}>
      <Row gap="xs" style={[styles.head, filled && styles.filledHead]}>
        {grip}
        <Stack grow>
          <Text variant="strong">{narrow ? words.levelName(kind, index, 'short') : name}</Text>
        </Stack>
        {filled ? (
          <Badge tone={LEVEL_TONES[kind]} icon={Check} label={t('levels.filled')} />
        ) : (
          <>
            <View style={styles.unit}>
              <Segmented
                label={inFull(t('levels.unit'))}
                options={UNITS.map((value) => ({ value, label: t(`levels.units.${value}`) }))}
                value={unit.value}
                disabled={editor.disabled}
                onChange={unit.onChange}
              />
            </View>
            <IconButton
              icon={Trash2}
              label={t('levels.remove', { name })}
              disabled={editor.disabled}
              onPress={onRemove}
            />
          </>
        )}
      </Row>
      <Stack gap="sm" style={styles.body}>
        <Row align="flex-start">
          <NumberField
            name={trigger}
            unit={unit.value === 'pips' ? 'pips' : undefined}
            {...labelled(t(`levels.trigger.${unit.value}`))}
          />
          <NumberField name={`${kind}.${index}.closePct`} unit="%" {...labelled(t('levels.close'))} />
        </Row>
        {!editor.problems[trigger] && <WrongSideWarning field={trigger} />}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { paddingTop: space.sm, paddingLeft: space.xxs, paddingRight: 10 },
  filledHead: { paddingRight: 14 },
  unit: { minWidth: 124 },
  body: { paddingTop: space.xs, paddingHorizontal: 14, paddingBottom: 14 },
});
