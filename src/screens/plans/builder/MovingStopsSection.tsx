import Footprints from 'lucide-react-native/icons/footprints';
import Shield from 'lucide-react-native/icons/shield';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePlanWording } from '../../../components/plans';
import { ChipRow, FieldFrame, Row, RowGroup, SectionHeading, Stack, ToggleRow } from '../../../components/ui';
import { space, useBreakpoint } from '../../../theme';
import { NumberField } from './NumberField';
import type { PlanEditor } from './usePlanEditor';

function BreakEven({ editor: { form, values, attached, disabled, isFilled } }: { editor: PlanEditor }) {
  const { t } = useTranslation('plans');
  const words = usePlanWording();
  const { narrow } = useBreakpoint();
  const active = attached?.breakEvenActive ?? false;
  const chosen = values.tp.findIndex((row) => row.breakEven);
  const options = values.tp.flatMap((_, row) =>
    isFilled('tp', row) ? [] : [{ value: row, label: words.levelName('tp', row, 'short') }],
  );
  const detail = options.length > 0 ? t('stops.breakEvenDetail') : t('stops.breakEvenNeedsTp');

  const choose = (wanted: number | undefined) =>
    values.tp.forEach((_, row) =>
      form.setValue(`tp.${row}.breakEven`, row === wanted, { shouldDirty: true }),
    );

  return (
    <View>
      <ToggleRow
        icon={narrow ? undefined : Shield}
        title={t('kind.break_even')}
        detail={active ? t('stops.breakEvenActive') : detail}
        value={active || chosen >= 0}
        disabled={disabled || active || options.length === 0}
        onChange={(on) => choose(on ? options[0]?.value : undefined)}
      />
      {chosen >= 0 && !active && (
        <FieldFrame label={t('stops.breakEvenAfter')} containerStyle={styles.settings}>
          <ChipRow
            label={t('stops.breakEvenAfter')}
            value={chosen}
            onChange={choose}
            {...{ options, disabled }}
          />
        </FieldFrame>
      )}
    </View>
  );
}

function TrailingStop({ editor }: { editor: PlanEditor }) {
  const { t } = useTranslation('plans');
  const { narrow } = useBreakpoint();
  const { form, values, disabled } = editor;
  return (
    <View>
      <ToggleRow
        icon={narrow ? undefined : Footprints}
        title={t('kind.trailing')}
        detail={t('stops.trailDetail')}
        value={values.trailing}
        disabled={disabled}
        onChange={(on) => form.setValue('trailing', on, { shouldDirty: true })}
      />
      {values.trailing && (
        <Row align="flex-start" style={styles.settings}>
          <NumberField editor={editor} name="trailDistancePips" unit="pips" label={t('stops.distance')} />
          <NumberField
            editor={editor}
            name="trailActivationPips"
            unit="pips"
            label={t('stops.activation')}
            placeholder={t('stops.atOnce')}
          />
        </Row>
      )}
    </View>
  );
}

export function MovingStopsSection({ editor }: { editor: PlanEditor }) {
  const { t } = useTranslation('plans');
  return (
    <Stack>
      <SectionHeading title={t('stops.title')} />
      <RowGroup>
        <BreakEven editor={editor} />
        <TrailingStop editor={editor} />
      </RowGroup>
    </Stack>
  );
}

const styles = StyleSheet.create({ settings: { paddingTop: space.xs, paddingBottom: space.sm } });
