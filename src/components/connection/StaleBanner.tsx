import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MINUTE_MS } from '../../../domain/duration';
import { useStaleness } from '../../hooks/data';
import { useNow } from '../../hooks/useNow';
import type { StaleReason } from '../../stores';
import { useFormat } from '../../utils/format';
import { Notice } from '../ui';

/** Says why what is on screen may be out of date, and how old it is. */
export function StaleNotice({ reason, asOf }: { reason: StaleReason; asOf: number | null }) {
  const { t } = useTranslation('dashboard');
  const format = useFormat();
  const now = useNow(10_000);

  function wordAge() {
    if (asOf === null) return t('stale.retrying');
    const minutes = Math.floor((now - asOf) / MINUTE_MS);
    return minutes < 1 ? t('stale.justNow') : t('stale.age', { age: format.duration(minutes * MINUTE_MS) });
  }

  const look = reason === 'connecting' ? ({ tone: 'neutral', icon: RefreshCw } as const) : undefined;
  return (
    <View role="status">
      <Notice
        tone="warning"
        icon={CloudOff}
        {...look}
        title={t(`stale.reason.${reason}`)}
        message={wordAge()}
      />
    </View>
  );
}

export function StaleBanner() {
  const staleness = useStaleness();
  const nothingToDate = staleness?.reason === 'connecting' && staleness.asOf === null;
  return staleness && !nothingToDate ? <StaleNotice {...staleness} /> : null;
}
