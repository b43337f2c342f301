import { useNavigation } from '@react-navigation/native';
import Landmark from 'lucide-react-native/icons/landmark';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { presetOf } from '../../../domain/firm/presets';
import type { FirmRules } from '../../../domain/firm/schema';
import type { RuleSet } from '../../../domain/rules';
import { useAccount, useIsAccountInSight, useRules } from '../../hooks/data';
import { programmeName } from '../../utils/firmFigures';
import { useFormat } from '../../utils/format';
import { Card, ListRow, Row, RowGroup, SectionHeading, Stack, Text } from '../ui';
import { CorrectionsSheet } from './CorrectionsSheet';
import { FigureWell, FLOOR_KINDS } from './FigureWells';
import { FloorMeter, TargetMeter } from './Meters';

function Milestones({ accountId, firm }: { accountId: string; firm: FirmRules }) {
  const { t } = useTranslation('firm');
  const format = useFormat();
  const account = useAccount(accountId, ({ daysTraded, peak, startBalance, currency }) => ({
    daysTraded,
    peak,
    startBalance,
    currency,
  }));
  if (!account) return null;

  const { daysTraded, peak, startBalance, currency } = account;
  // The minimum is a condition of passing, so it ends with the target.
  const minDays = firm.targetPct === null ? null : presetOf(firm.programme)?.minDays;
  return (
    <>
      <Row justify="space-between" wrap accessible>
        <Text variant="strong">{t('progress.daysTraded')}</Text>
        <Text variant="strong" numeric>
          {format.number(daysTraded)}
          {minDays && (
            <Text variant="caption">
              {' '}
              ·{' '}
              {t(minDays.profitable ? 'progress.minProfitable' : 'progress.minDays', { days: minDays.count })}
            </Text>
          )}
        </Text>
      </Row>
      <Row wrap align="stretch">
        <FigureWell label={t('figure.startBalance')} value={format.money(startBalance, currency)} />
        {firm.overall && firm.overall.trail !== 'none' && (
          <FigureWell label={t('figure.peak')} value={format.money(peak, currency)} />
        )}
      </Row>
    </>
  );
}

function Progress({ rules, firm }: { rules: RuleSet; firm: FirmRules }) {
  const { t } = useTranslation('firm');
  const { accountId } = rules;
  const [correcting, setCorrecting] = useState(false);
  const current = useIsAccountInSight(accountId);
  const preset = presetOf(firm.programme);
  return (
    <Stack>
      <SectionHeading
        title={t(firm.targetPct === null ? 'progress.floorsTitle' : 'progress.title')}
        subtitle={current ? preset && programmeName(preset) : t('progress.lastKnown')}
        action={{
          label: t('correct.action'),
          icon: Pencil,
          disabled: !current,
          onPress: () => setCorrecting(true),
        }}
      />
      <Card>
        <Stack gap="xl">
          {FLOOR_KINDS.map((kind) => (
            <FloorMeter key={kind} accountId={accountId} kind={kind} current={current} />
          ))}
          <TargetMeter accountId={accountId} current={current} />
          <Milestones accountId={accountId} firm={firm} />
        </Stack>
      </Card>
      {correcting && <CorrectionsSheet rules={rules} onClose={() => setCorrecting(false)} />}
    </Stack>
  );
}

function AddFirmPrompt({ accountId }: { accountId: string }) {
  const { t } = useTranslation('firm');
  const navigation = useNavigation();
  if (useAccount(accountId, ({ kind }) => kind) === 'personal') return null;
  return (
    <RowGroup>
      <ListRow
        icon={Landmark}
        tone="warning"
        title={t('add.title')}
        detail={t('add.detail')}
        onPress={() => navigation.navigate('Account', { accountId, tab: 'rules' })}
      />
    </RowGroup>
  );
}

export function ChallengeProgress({ accountId }: { accountId: string }) {
  const rules = useRules(accountId);
  if (!rules) return null;
  return rules.firm ? <Progress rules={rules} firm={rules.firm} /> : <AddFirmPrompt accountId={accountId} />;
}
