import LockIcon from 'lucide-react-native/icons/lock';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import type { Lock } from '../../../domain/account';
import { useAccount, useEdit, useServices } from '../../hooks/data';
import { lastLockEnd } from '../../utils/accountStanding';
import { Rearm } from '../firm';
import { Button, Card, IconTile, Row, Stack, Text, toast } from '../ui';
import { CooldownRing } from './CooldownRing';
import { useWhen } from './useWhen';

function LockLine({ lock: { kind, cause, since, until } }: { lock: Lock }) {
  const { t } = useTranslation('account');
  const story = cause === 'daily_profit' ? cause : kind;
  return (
    <Row gap="lg">
      {kind === 'streak' && until ? (
        <CooldownRing key={until} since={since} until={until} />
      ) : (
        <IconTile
          icon={kind === 'manual' ? Pause : LockIcon}
          tone={story === 'daily_profit' ? 'gain' : 'warning'}
        />
      )}
      <Stack gap="xxs" grow>
        <Text variant="subheading" headingLevel={2}>
          {t(`lock.${story}.title`)}
        </Text>
        <Text variant="caption">{t(`lock.${story}.message`)}</Text>
      </Stack>
    </Row>
  );
}

/** Why Resume cannot be pressed, if it cannot: only a manual pause is the trader's to end. */
function useResumeBlock(locks: Lock[]): string | undefined {
  const { t } = useTranslation('account');
  const when = useWhen();
  const end = lastLockEnd(locks);
  return end === null ? undefined : t('resume.lockedUntil', { until: when(end) });
}

function Resume({ accountId, locks }: { accountId: string; locks: Lock[] }) {
  const { t } = useTranslation('account');
  const resume = useEdit(useServices().accounts.resume);
  const block = useResumeBlock(locks) ?? resume.disabledReason;

  async function resumeTrading() {
    const result = await resume.run(accountId);
    if (result.ok) toast.success(t('resume.done'));
    else toast.error(result.message);
  }

  return (
    <Stack gap="sm">
      <Button
        size="sm"
        variant={block ? 'secondary' : 'primary'}
        icon={Play}
        label={t('resume.action')}
        accessibilityHint={block}
        onPress={resumeTrading}
        busy={resume.busy}
        disabled={block !== undefined}
      />
      {block && (
        <Text variant="caption" tone="main" align="center">
          {block}
        </Text>
      )}
    </Stack>
  );
}

export function LockCard({ accountId }: { accountId: string }) {
  const locks = useAccount(accountId, (account) => account.locks) ?? [];
  if (locks.length === 0) return null;

  const overall = locks.find(({ kind }) => kind === 'overall');
  return (
    <Card tone="warning">
      <Stack gap="lg">
        {locks.map((lock) => (
          <LockLine key={lock.kind} lock={lock} />
        ))}
        {overall ? (
          <Rearm accountId={accountId} from={overall.rearmFrom ?? overall.since} />
        ) : (
          <Resume accountId={accountId} locks={locks} />
        )}
      </Stack>
    </Card>
  );
}
