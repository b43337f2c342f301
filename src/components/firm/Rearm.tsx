import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { dec } from '../../../domain/decimal';
import { closeLevelOf, type FirmFloor } from '../../../domain/firm/floors';
import { DEFAULT_MARGIN_PCT, rearmSchema } from '../../../domain/firm/schema';
import type { RuleSet } from '../../../domain/rules';
import { useAccount, useRules, useServices } from '../../hooks/data';
import { useEditForm } from '../../hooks/useEditForm';
import { useNow } from '../../hooks/useNow';
import { firmFloorOf, suggestedMargin } from '../../utils/firmFigures';
import { useFormat } from '../../utils/format';
import { useWhen } from '../account/useWhen';
import { Button, ConfirmSheet, FormField, Notice, Row, Stack, Text, toast } from '../ui';
import { FigureWell } from './FigureWells';

interface Standing {
  level: FirmFloor;
  equity: string;
}

/** Null while it is unknown, or if the overall rule has since been removed. */
function useOverallStanding(accountId: string): Standing | null {
  const limit = useAccount(accountId, ({ lossLimits }) =>
    lossLimits.find(({ kind }) => kind === 'firm_overall'),
  );
  const [floor, equity] = useAccount(accountId, (account) => [account.floors.overall, account.equity]) ?? [];
  return limit && floor && equity ? { level: firmFloorOf(floor, limit), equity } : null;
}

function RearmSheet({ rules, onClose }: { rules: RuleSet; onClose: () => void }) {
  const { t } = useTranslation('firm');
  const format = useFormat();
  const { accounts } = useServices();
  const currency = useAccount(rules.accountId, (account) => account.currency);
  const standing = useOverallStanding(rules.accountId);
  const margin = rules.firm?.marginPct ?? DEFAULT_MARGIN_PCT;

  const { field, submit, ...status } = useEditForm({
    schema: rearmSchema,
    defaultValues: {
      marginPct: format.typed(standing ? suggestedMargin(standing.level, standing.equity, margin) : margin),
    },
    async send(body) {
      await accounts.rearm(rules.accountId, body);
      toast.success(t('rearm.done'));
      onClose();
    },
  });
  const marginField = field('marginPct');
  const typed = rearmSchema.safeParse(useWatch({ control: marginField.control })).data;
  const closeAt = standing && typed && closeLevelOf(standing.level, typed.marginPct);
  const room = standing && closeAt && dec(standing.equity).minus(closeAt);

  return (
    <ConfirmSheet
      visible
      title={t('rearm.title')}
      message={t('rearm.message')}
      danger={false}
      confirmLabel={t('rearm.confirm')}
      onConfirm={submit}
      onClose={onClose}
      {...status}
    >
      <FormField
        {...marginField}
        label={t('rearm.margin')}
        hint={t('rearm.marginNow', { pct: format.percent(margin, 2) })}
        suffix="%"
        inputMode="decimal"
        autoComplete="off"
      />
      {standing && (
        <Row wrap align="stretch">
          <FigureWell label={t('rearm.closesAt')} value={format.money(closeAt, currency)} />
          <FigureWell
            label={t('rearm.room')}
            value={format.money(room, currency)}
            tone={room?.lte(0) ? 'loss' : undefined}
          />
        </Row>
      )}
    </ConfirmSheet>
  );
}

/** The way out of an overall lock. `from` is the first reset after it. */
export function Rearm({ accountId, from }: { accountId: string; from: string }) {
  const { t } = useTranslation('firm');
  const when = useWhen();
  const isDue = useNow(1_000) >= Date.parse(from);
  const rules = useRules(accountId);
  const standing = useOverallStanding(accountId);
  const [open, setOpen] = useState(false);

  if (standing?.level.floor.gte(standing.equity)) {
    return <Notice tone="loss" title={t('rearm.failedTitle')} message={t('rearm.failed')} />;
  }
  return (
    <Stack gap="sm">
      <Button
        size="sm"
        variant={isDue ? 'primary' : 'secondary'}
        icon={ShieldCheck}
        label={t('rearm.action')}
        onPress={() => setOpen(true)}
        disabled={!isDue || !rules}
      />
      <Text variant="caption" tone="main" align="center">
        {isDue ? t('rearm.due') : t('rearm.later', { when: when(from) })}
      </Text>
      {open && rules && <RearmSheet rules={rules} onClose={() => setOpen(false)} />}
    </Stack>
  );
}
