import { useTranslation } from 'react-i18next';
import type { Floors } from '../../../domain/account';
import { rulesInputSchema, type RulesInput } from '../../../domain/rules';
import { useAccount, useDisabledReason, useIsAccountInSight } from '../../hooks/data';
import { useRulesPreview } from '../../hooks/rules/useRulesPreview';
import { useErrorText } from '../../i18n';
import { useFormat } from '../../utils/format';
import { FloorWells } from '../firm';
import { HeroCard, SectionHeading, Stack, Text } from '../ui';
import { Consequences } from './Consequences';

interface LevelsProps {
  accountId: string;
  floors: Floors;
  outdated?: boolean;
}

export function Levels({ accountId, floors, outdated }: LevelsProps) {
  const { t } = useTranslation('rules');
  const format = useFormat();
  const currency = useAccount(accountId, (account) => account.currency);
  const watchOnly = useAccount(accountId, ({ protection }) => protection === 'watch_only');
  return (
    <Stack>
      <Stack gap="none">
        <Text variant="label">{t(watchOnly ? 'outlook.alertsAt' : 'outlook.closesAt')}</Text>
        <Text variant="title" numeric tone={outdated ? 'muted' : 'main'}>
          {format.money(floors.closeAt, currency)}
        </Text>
      </Stack>
      <FloorWells floors={floors} currency={currency} />
    </Stack>
  );
}

interface OutlookProps {
  accountId: string;
  input: RulesInput;
  /** False while another tab is showing, when there is no call to keep asking. */
  active: boolean;
}

function IfSaved({ accountId, input, active }: OutlookProps) {
  const { t } = useTranslation('rules');
  const errorText = useErrorText();
  const offline = useDisabledReason() !== undefined;
  const { preview, error, outdated } = useRulesPreview(accountId, input, active);

  const isRefused = error !== null && 'code' in error && error.code === 'invalid_input';
  if (isRefused || !rulesInputSchema.safeParse(input).success)
    return <Text tone="muted">{t('outlook.incomplete')}</Text>;
  if (offline) return <Text tone="muted">{t('outlook.offline')}</Text>;
  if (error) return <Text tone="muted">{errorText(error)}</Text>;
  if (!preview) return <Text tone="muted">{t('outlook.loading')}</Text>;
  return (
    <>
      <Levels accountId={accountId} floors={preview.floors} outdated={outdated} />
      <Consequences accountId={accountId} preview={preview} />
    </>
  );
}

/** The limits as levels of equity: those in force, or those that the form would bring. */
export function Outlook({ inForce, ...props }: OutlookProps & { inForce: boolean }) {
  const { t } = useTranslation('rules');
  const floors = useAccount(props.accountId, (account) => account.floors);
  const inSight = useIsAccountInSight(props.accountId);
  const savedTitle = t(inSight ? 'outlook.inForce' : 'outlook.lastKnown');
  return (
    <Stack>
      <SectionHeading title={inForce ? savedTitle : t('outlook.ifSaved')} />
      <HeroCard tone={inSight ? 'accent' : 'neutral'}>
        <Stack>
          {inForce && floors ? (
            <Levels accountId={props.accountId} floors={floors} outdated={!inSight} />
          ) : (
            <IfSaved {...props} />
          )}
          <Text variant="caption">{t('outlook.gap')}</Text>
        </Stack>
      </HeroCard>
    </Stack>
  );
}
