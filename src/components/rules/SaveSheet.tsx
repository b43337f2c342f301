import { useTranslation } from 'react-i18next';
import { presetOf } from '../../../domain/firm/presets';
import { rulesInputSchema, type RuleSet, type RulesInput, type RulesPreview } from '../../../domain/rules';
import { useAccount } from '../../hooks/data';
import { useRulesPreview } from '../../hooks/rules/useRulesPreview';
import type { SaveControls } from '../../hooks/rules/useRulesSave';
import { programmeName } from '../../utils/firmFigures';
import { useFormat } from '../../utils/format';
import { ConfirmSheet, Notice, Stack, Text } from '../ui';
import { Consequences } from './Consequences';
import { Levels } from './Outlook';
import { BackstopSwitch } from './Safeguards';
import { resetLabel } from './useRuleWording';

interface SaveSheetProps {
  accountId: string;
  saved: RuleSet | null;
  input: RulesInput;
  /** The preview that raised the question. The sheet keeps it up to date. */
  question: RulesPreview;
  save: SaveControls;
}

function stakesOf({ wouldClose, wouldLock }: RulesPreview, canClose: boolean) {
  if (wouldClose.length > 0 && canClose) return 'closes';
  return wouldLock ? 'locks' : 'calm';
}

export function SaveSheet({ accountId, saved, input, question, save }: SaveSheetProps) {
  const { t } = useTranslation(['rules', 'common']);
  const format = useFormat();
  const preview = useRulesPreview(accountId, input, true).preview ?? question;
  const account = useAccount(accountId, ({ startBalance, currency, protection, daysTraded }) => ({
    startBalance,
    currency,
    canClose: protection !== 'watch_only',
    mayHaveTraded: daysTraded !== 0,
  }));
  const rules = rulesInputSchema.safeParse(input).data;
  if (!account || !rules) return null;

  const stakes = stakesOf(preview, account.canClose);
  const preset = presetOf(rules.firm?.programme);
  const isNewFirm = rules.firm !== null && rules.firm.programme !== saved?.firm?.programme;
  const lacksPeak =
    rules.firm?.overall?.trail === 'equity' && !rules.firm.overall.peak && account.mayHaveTraded;
  const startBalance = rules.startBalance ?? account.startBalance;
  return (
    <ConfirmSheet
      visible
      title={t(`confirm.title.${stakes}`)}
      subtitle={preset && programmeName(preset)}
      danger={stakes !== 'calm'}
      confirmLabel={t(`confirm.action.${stakes}`)}
      cancelLabel={t('common:back')}
      onConfirm={save.confirm}
      onClose={save.dismiss}
      busy={save.busy}
      disabled={save.disabledReason !== undefined}
      error={save.disabledReason ?? save.error}
    >
      <Consequences accountId={accountId} preview={preview} />
      {rules.commitMode && !saved?.commitMode && <Notice tone="warning" message={t('confirm.commits')} />}
      <Stack gap="sm">
        <Levels accountId={accountId} floors={preview.floors} />
        {rules.firm && startBalance && (
          <Text variant="caption">
            {t('confirm.basis', {
              amount: format.money(startBalance, account.currency),
              reset: resetLabel(rules),
            })}
          </Text>
        )}
      </Stack>
      {isNewFirm && (
        <>
          {lacksPeak && <Notice tone="warning" message={t('confirm.peak')} />}
          <BackstopSwitch />
          <Text variant="caption">{t('confirm.caveat')}</Text>
        </>
      )}
    </ConfirmSheet>
  );
}
