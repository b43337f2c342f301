import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CountdownCircleTimer, type ColorFormat } from 'react-native-countdown-circle-timer';
import { useNow } from '../../hooks/useNow';
import { useLook } from '../../theme';
import { useFormat } from '../../utils/format';
import { Text } from '../ui';

export function CooldownRing({ since, until }: { since: string; until: string }) {
  const { t } = useTranslation('account');
  const format = useFormat();
  const { warning } = useLook().tones;
  const now = useNow(60_000);
  const secondsFrom = (start: number) => Math.max(0, Math.round((Date.parse(until) - start) / 1000));

  return (
    <View role="timer" aria-label={t('lock.timeLeft')}>
      <CountdownCircleTimer
        // It counts frames, which stop while a device sleeps, so it is set by the clock now and then.
        key={now}
        isPlaying
        duration={Math.max(1, secondsFrom(Math.min(now, Date.parse(since))))}
        initialRemainingTime={secondsFrom(now)}
        updateInterval={1}
        size={84}
        strokeWidth={6}
        colors={warning.solid as ColorFormat}
        trailColor={warning.tint as ColorFormat}
      >
        {({ remainingTime }) => (
          <Text variant="strong" numeric>
            {format.countdown(remainingTime * 1000)}
          </Text>
        )}
      </CountdownCircleTimer>
    </View>
  );
}
