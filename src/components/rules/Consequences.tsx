import { useTranslation } from 'react-i18next';
import { dec } from '../../../domain/decimal';
import type { RulesPreview } from '../../../domain/rules';
import { useAccount } from '../../hooks/data';
import { protectionOf } from '../../utils/accountStanding';
import { useFormat } from '../../utils/format';
import { RULE_TOPICS, TOPIC_FIELDS } from '../../utils/rulesDraft';
import { useWhen } from '../account';
import { Notice, Row, Stack, Text } from '../ui';

interface PreviewProps {
  accountId: string;
  preview: RulesPreview;
}

const MOST_POSITIONS_LISTED = 5;

function ClosingPosition({
  accountId,
  positionId,
  reason,
}: { accountId: string } & RulesPreview['wouldClose'][0]) {
  const { t } = useTranslation();
  const format = useFormat();
  const currency = useAccount(accountId, (account) => account.currency);
  const position = useAccount(accountId, ({ positions }) => positions.find(({ id }) => id === positionId));
  if (!position) return null;
  return (
    <Row>
      <Stack gap="none" grow>
        <Text variant="strong">
          {t(`side.${position.side}`)} {format.lots(position.volume)} {position.symbol}
        </Text>
        <Text variant="caption" tone="neutral">
          {t(`closeReason.${reason}`)}
        </Text>
      </Stack>
      <Text variant="strong" numeric>
        {format.signedMoney(position.floatingPnl, currency)}
      </Text>
    </Row>
  );
}

/** Far more often a wrong starting balance or peak than a failed account. */
function FloorAboveEquity({ accountId, preview: { floors } }: PreviewProps) {
  const { t } = useTranslation('rules');
  const format = useFormat();
  const passed = useAccount(accountId, ({ equity, currency }) => {
    const kind = (['overall', 'daily'] as const).find(
      (it) => equity && floors[it] && dec(floors[it]).gte(equity),
    );
    return (
      kind && { kind, floor: format.money(floors[kind], currency), equity: format.money(equity, currency) }
    );
  });
  if (!passed) return null;
  const { kind, floor, equity } = passed;
  return (
    <Notice
      tone="warning"
      title={t(`effect.above.${kind}`)}
      message={t('effect.above.why', { floor, equity })}
    />
  );
}

function AtOnce({ accountId, preview: { wouldClose, wouldLock, dailyLossLimit } }: PreviewProps) {
  const { t } = useTranslation('rules');
  const protection = useAccount(accountId, protectionOf);
  const count = wouldClose.length;

  if (count === 0 && !wouldLock) {
    const unknown = protection === 'blind' || dailyLossLimit === null;
    return (
      <Notice
        tone={unknown ? 'warning' : 'gain'}
        message={t(unknown ? 'effect.unknown' : 'effect.nothing')}
      />
    );
  }
  const lock = (['paused_overall', 'paused_daily', 'paused_streak'] as const).find(
    (state) => state === wouldLock,
  );
  const closes = t(protection === 'watch_only' ? 'effect.pastLimit' : 'effect.closes', { count });
  return (
    <Notice
      tone="loss"
      title={count > 0 ? closes : t('effect.locks')}
      message={t(`effect.lock.${lock ?? 'none'}`)}
    >
      {wouldClose.slice(0, MOST_POSITIONS_LISTED).map((close) => (
        <ClosingPosition key={close.positionId} accountId={accountId} {...close} />
      ))}
      {count > MOST_POSITIONS_LISTED && (
        <Text variant="caption" tone="neutral">
          {t('effect.more', { more: count - MOST_POSITIONS_LISTED })}
        </Text>
      )}
    </Notice>
  );
}

function Deferred({ accountId, preview: { deferred } }: PreviewProps) {
  const { t } = useTranslation('rules');
  const when = useWhen();
  const resetsAt = useAccount(accountId, ({ day }) => day?.resetsAt);
  const topics = RULE_TOPICS.filter((topic) => TOPIC_FIELDS[topic].some((field) => deferred.includes(field)));
  if (topics.length === 0) return null;
  return (
    <Notice
      title={resetsAt ? t('effect.waits', { when: when(resetsAt) }) : t('effect.waitsForReset')}
      message={t('effect.deferred', { topics: topics.map((topic) => t(`topic.${topic}`)).join(', ') })}
    />
  );
}

/** What a save would do at this moment. */
export function Consequences(props: PreviewProps) {
  return (
    <Stack gap="sm">
      <FloorAboveEquity {...props} />
      <AtOnce {...props} />
      <Deferred {...props} />
    </Stack>
  );
}
