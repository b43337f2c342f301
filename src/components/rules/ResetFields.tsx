import zoneNames from '@vvo/tzdb/time-zones-names.json';
import Globe from 'lucide-react-native/icons/globe';
import { DateTime, IANAZone } from 'luxon';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { presetOf, PRESETS } from '../../../domain/firm/presets';
import { readClockTime, readTimezone, tradingDayAt, type DayReset } from '../../../domain/tradingDay';
import { useNow } from '../../hooks/useNow';
import { useProblemText } from '../../i18n';
import type { RulesDraft } from '../../utils/rulesDraft';
import { useWhen } from '../account';
import { FieldButton, PickerSheet, Row, Stack, Text, TimeField, type PickerOption } from '../ui';
import { fieldWidths } from './fields';
import { resetLabel, zoneLabel } from './useRuleWording';

/** The likely zones first. Hermes cannot list zones, so the names come from a package. */
function zoneOptions(chosen: string, now: number): PickerOption<string>[] {
  const own = readTimezone(DateTime.local().zoneName) ?? 'UTC';
  const names = new Set([chosen, own, ...PRESETS.map(({ reset }) => reset.timezone), ...zoneNames]);
  return [...names]
    .map((name) => IANAZone.create(name))
    .filter((zone) => zone.isValid)
    .map((zone) => ({
      value: zone.name,
      label: zoneLabel(zone.name),
      detail: `UTC${zone.formatOffset(now, 'narrow')}`,
    }));
}

/** The firm's daily floor is measured from this reset, and so is wrong with any other. */
function FirmResetWarning({ reset }: { reset: DayReset }) {
  const { t } = useTranslation('rules');
  const { on, programme } = useWatch<RulesDraft, 'firm'>({ name: 'firm' });
  const preset = on ? presetOf(programme) : undefined;
  if (!preset?.daily || resetLabel(preset.reset) === resetLabel(reset)) return null;
  return (
    <Text variant="caption" tone="warning">
      {t('day.notTheFirms', { reset: resetLabel(preset.reset) })}
    </Text>
  );
}

export function ResetFields() {
  const { t } = useTranslation('rules');
  const problemText = useProblemText();
  const when = useWhen();
  const now = useNow(60_000);
  const time = useController<RulesDraft, 'dayResetTime'>({ name: 'dayResetTime' });
  const zone = useController<RulesDraft, 'timezone'>({ name: 'timezone' });
  // Working out some 400 offsets takes a moment, so it waits until the list is opened.
  const [zones, setZones] = useState<PickerOption<string>[] | null>(null);

  const reset = { dayResetTime: time.field.value, timezone: zone.field.value };
  const isComplete = readClockTime(reset.dayResetTime) !== null && IANAZone.create(reset.timezone).isValid;
  return (
    <Stack gap="sm">
      <Row wrap gap="md" align="flex-start">
        <TimeField
          label={t('topic.reset')}
          value={reset.dayResetTime}
          onChange={time.field.onChange}
          error={problemText(time.fieldState.error?.message)}
          containerStyle={fieldWidths.long}
        />
        <FieldButton
          label={t('day.zone')}
          icon={Globe}
          text={zoneLabel(reset.timezone)}
          onPress={() => setZones(zoneOptions(reset.timezone, now))}
          error={problemText(zone.fieldState.error?.message)}
          containerStyle={fieldWidths.long}
        />
      </Row>
      {isComplete && (
        <Text variant="caption">{t('day.next', { when: when(tradingDayAt(now, reset).end) })}</Text>
      )}
      <FirmResetWarning reset={reset} />
      <PickerSheet
        visible={zones !== null}
        title={t('day.zone')}
        options={zones ?? []}
        value={reset.timezone}
        onSelect={zone.field.onChange}
        onClose={() => setZones(null)}
      />
    </Stack>
  );
}
