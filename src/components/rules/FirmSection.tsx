import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { presetOf } from '../../../domain/firm/presets';
import { firmInputSchema, needsStartBalance } from '../../../domain/firm/schema';
import type { RulesInput } from '../../../domain/rules';
import { NO_FIRM, OTHER_FIRM, type RulesDraft } from '../../utils/rulesDraft';
import { FirmPolicy, ProgrammeField, SourceLink } from '../firm';
import { Button, Card, Row, SectionHeading, Stack, Text, Well } from '../ui';
import { FirmDetails } from './FirmDetails';
import { StartBalanceField } from './StartBalanceField';
import { useRuleWording } from './useRuleWording';

interface FirmProps {
  accountId: string;
  firm: RulesInput['firm'];
}

const checkedFirm = (firm: FirmProps['firm']) => firmInputSchema.safeParse(firm).data ?? null;

function FirmSummary({ accountId, firm }: FirmProps) {
  const { wordFirm } = useRuleWording(accountId);
  const checked = checkedFirm(firm);
  if (!checked) return null;
  return (
    <Well>
      <Stack gap="xs" role="list">
        {wordFirm(checked).map((phrase) => (
          <Row key={phrase} align="flex-start" role="listitem">
            <Text aria-hidden variant="caption">
              •
            </Text>
            <Stack grow>
              <Text variant="caption" tone="main">
                {phrase}
              </Text>
            </Stack>
          </Row>
        ))}
      </Stack>
    </Well>
  );
}

/** A summary that unfolds into its fields. It opens by itself when they are empty or one of them is wrong. */
function FoldedDetails({ accountId, firm }: FirmProps) {
  const { t } = useTranslation('rules');
  const hasError = useFormState<RulesDraft>().errors.firm !== undefined;
  const [open, setOpen] = useState(!firm?.daily && !firm?.overall);
  if (hasError && !open) setOpen(true);
  return (
    <>
      {!open && <FirmSummary accountId={accountId} firm={firm} />}
      <Button
        variant="secondary"
        size="sm"
        icon={open ? ChevronUp : ChevronDown}
        label={t(open ? 'firm.hideDetails' : 'firm.showDetails')}
        aria-expanded={open}
        disabled={hasError}
        onPress={() => setOpen(!open)}
      />
      {open && <FirmDetails accountId={accountId} />}
    </>
  );
}

interface FirmSectionProps extends FirmProps {
  /** A programme whose firm's policy the trader has already been shown. */
  knownProgramme: string | null | undefined;
  onChoose: (programme: string) => void;
}

export function FirmSection({ accountId, firm, knownProgramme, onChoose }: FirmSectionProps) {
  const { t } = useTranslation('rules');
  const preset = presetOf(firm?.programme);
  return (
    <Stack>
      <SectionHeading title={t('topic.firm')} subtitle={t('firm.subtitle')} />
      <Card>
        <Stack gap="lg">
          <Stack gap="xxs">
            <ProgrammeField
              offerNone
              value={firm ? (preset?.id ?? OTHER_FIRM) : NO_FIRM}
              onChange={onChoose}
              hint={t(preset ? 'firm.presetHint' : firm ? 'firm.otherHint' : 'firm.noneHint')}
            />
            {preset && <SourceLink url={preset.source} checkedOn={preset.checkedOn} />}
          </Stack>
          {preset && preset.firm !== presetOf(knownProgramme)?.firm && <FirmPolicy preset={preset} />}
          {firm && (
            <>
              <StartBalanceField accountId={accountId} needed={needsStartBalance(checkedFirm(firm))} />
              <FoldedDetails accountId={accountId} firm={firm} />
            </>
          )}
        </Stack>
      </Card>
    </Stack>
  );
}
