import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { dec } from '../../../domain/decimal';
import { useAccount } from '../../hooks/data';
import type { Tone } from '../../theme';
import { targetProgressPct } from '../../utils/firmFigures';
import { useFormat } from '../../utils/format';
import { LimitMeter, Row, Stack, Text, toneOfUsage } from '../ui';
import type { FloorKind } from './FigureWells';

interface MeterProps {
  title: string;
  distance: string;
  pct: number;
  tone: Tone;
  captions: string[];
}

function Meter({ title, distance, pct, tone, captions }: MeterProps) {
  return (
    <Stack gap="sm">
      <Row justify="space-between" wrap style={styles.line}>
        <Text variant="strong">{title}</Text>
        <Text variant="strong" tone={tone} numeric>
          {distance}
        </Text>
      </Row>
      <LimitMeter label={title} usedPct={pct} tone={tone} valueText={distance} />
      <Row justify="space-between" wrap style={styles.line}>
        {captions.map((caption, place) => (
          <Text key={place} variant="caption" numeric>
            {caption}
          </Text>
        ))}
      </Row>
    </Stack>
  );
}

interface LiveMeterProps {
  accountId: string;
  /** False when the figures are only the last known, which must not look safe. */
  current: boolean;
}

export function FloorMeter({ accountId, current, kind }: LiveMeterProps & { kind: FloorKind }) {
  const { t } = useTranslation('firm');
  const format = useFormat();
  const figures = useAccount(accountId, ({ floors, lossLimits, equity, currency }) => {
    const [floor, limit] = [floors[kind], lossLimits.find((it) => it.kind === `firm_${kind}`)];
    if (floor === null || equity === null || !limit) return undefined;
    return { floor, equity, currency, closeAt: limit.closeAt, usedPct: limit.usedPct };
  });
  if (!figures) return null;

  const { floor, equity, currency, closeAt, usedPct } = figures;
  const above = dec(equity).minus(floor);
  return (
    <Meter
      title={t(`floor.${kind}`)}
      distance={t(above.lt(0) ? 'progress.below' : 'progress.above', {
        amount: format.money(above.abs(), currency),
      })}
      pct={usedPct}
      tone={current ? toneOfUsage(usedPct) : 'neutral'}
      captions={[
        t('progress.closesAt', { amount: format.money(closeAt, currency) }),
        t('progress.floorAt', { amount: format.money(floor, currency) }),
      ]}
    />
  );
}

/** Firms count a target in closed trades, so this follows the balance. */
export function TargetMeter({ accountId, current }: LiveMeterProps) {
  const { t } = useTranslation('firm');
  const format = useFormat();
  const [balance, start, target, currency] =
    useAccount(accountId, (it) => [it.balance, it.startBalance, it.targetBalance, it.currency]) ?? [];
  if (!balance || !start || !target) return null;

  const toGo = dec(target).minus(balance);
  const tone = toGo.gt(0) ? 'accent' : 'gain';
  return (
    <Meter
      title={t('progress.target')}
      distance={
        toGo.gt(0) ? t('progress.toGo', { amount: format.money(toGo, currency) }) : t('progress.reached')
      }
      pct={targetProgressPct(balance, start, target)}
      tone={current ? tone : 'neutral'}
      captions={[
        t('progress.balance', { amount: format.money(balance, currency) }),
        t('progress.targetAt', { amount: format.money(target, currency) }),
      ]}
    />
  );
}

const styles = StyleSheet.create({ line: { rowGap: 0 } });
