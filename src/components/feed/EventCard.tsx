import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Flag from 'lucide-react-native/icons/flag';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Plug from 'lucide-react-native/icons/plug';
import Repeat from 'lucide-react-native/icons/repeat';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Timer from 'lucide-react-native/icons/timer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Trophy from 'lucide-react-native/icons/trophy';
import Unplug from 'lucide-react-native/icons/unplug';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { EventType, RiskEvent } from '../../../domain/events/catalogue';
import { wordEvent } from '../../../domain/events/wording';
import { useAccount } from '../../hooks/data';
import { useLanguage } from '../../i18n';
import { space, toneOfAmount, useLook, type Tone } from '../../theme';
import type { EventEntry } from '../../utils/feedRows';
import { useFormat } from '../../utils/format';
import { Badge, Card, IconTile, Row, Stack, Text, type Icon } from '../ui';

interface Look {
  icon: Icon;
  tone: Tone;
}

const LOOKS: Record<EventType, Look> = {
  breach: { icon: ShieldAlert, tone: 'loss' },
  close: { icon: Flag, tone: 'neutral' },
  pause: { icon: Lock, tone: 'warning' },
  resume: { icon: LockOpen, tone: 'gain' },
  disconnect: { icon: Unplug, tone: 'loss' },
  reconnect: { icon: Plug, tone: 'gain' },
  warning: { icon: TriangleAlert, tone: 'warning' },
  info: { icon: Info, tone: 'accent' },
};

function lookOf(event: RiskEvent): Look {
  if (event.code === 'daily_profit_reached') return { icon: Trophy, tone: 'gain' };
  if (event.code === 'position_closed') return { ...LOOKS.close, tone: toneOfAmount(event.params.pnl) };
  return LOOKS[event.type];
}

function Timings({ entry: { event, attempts, firstAt, flatAfterMs } }: { entry: EventEntry }) {
  const { t } = useTranslation('feed');
  const format = useFormat();
  const latencyMs = event.latencyMicros === null ? event.latencyMs : event.latencyMicros / 1000;
  const hasLatency = event.type === 'breach' && latencyMs !== null;
  if (!hasLatency && flatAfterMs === undefined && attempts === 1) return null;
  return (
    <Row gap="xs" wrap style={styles.timings}>
      {hasLatency && (
        <Badge tone="accent" icon={Zap} label={t('latency', { time: format.latency(latencyMs) })} />
      )}
      {flatAfterMs !== undefined && (
        <Badge icon={Timer} label={t('flatAfter', { time: format.latency(flatAfterMs) })} />
      )}
      {attempts > 1 && (
        <Badge
          tone="warning"
          icon={Repeat}
          label={t('attempts', { attempts, since: format.time(firstAt) })}
        />
      )}
    </Row>
  );
}

export function EventCard({ entry }: { entry: EventEntry }) {
  const { t } = useTranslation('feed');
  const format = useFormat();
  const navigation = useNavigation();
  const { colors } = useLook();
  const { event } = entry;
  const { accountId } = event;
  const label = useAccount(accountId, (account) => account.label);
  const { title, body } = wordEvent(event, { language: useLanguage(), timezone: 'default' });

  const tradeId = event.code === 'position_closed' && !event.params.partial ? event.params.tradeId : null;
  const open = () =>
    tradeId
      ? navigation.navigate('Trade', { accountId, tradeId })
      : navigation.navigate('Account', { accountId, tab: 'live' });

  return (
    <Card
      padding="none"
      onPress={open}
      accessibilityHint={t(tradeId ? 'opensTrade' : 'opensAccount')}
      style={styles.card}
    >
      <IconTile {...lookOf(event)} />
      <Stack gap="xs" grow>
        <Text variant="strong">{title}</Text>
        <Text variant="caption" tone="neutral">
          {body}
        </Text>
        <Timings entry={entry} />
        <Text variant="detail" numberOfLines={1}>
          {[format.time(event.at, { seconds: true }), label].filter(Boolean).join(' · ')}
        </Text>
      </Stack>
      {tradeId && <ChevronRight size={18} color={colors.textMuted} style={styles.chevron} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: space.md, padding: 14, marginBottom: space.sm },
  timings: { marginVertical: space.xxs },
  chevron: { alignSelf: 'center' },
});
