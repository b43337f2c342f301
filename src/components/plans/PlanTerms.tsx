import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Footprints from 'lucide-react-native/icons/footprints';
import Shield from 'lucide-react-native/icons/shield';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ExitPlan } from '../../../domain/plans/schema';
import { space, useLook, type Tone } from '../../theme';
import { Row, Stack, Text, type Icon } from '../ui';
import { LEVEL_TONES, usePlanWording } from './usePlanWording';

interface TermProps {
  icon: Icon;
  tone: Tone;
  text: string;
  share?: string;
  happened?: boolean;
}

function Term({ icon: Glyph, tone, text, share, happened }: TermProps) {
  const { solid } = useLook().tones[tone];
  return (
    <Row role="listitem" accessible>
      <Glyph size={15} color={solid} strokeWidth={2.4} />
      <Text variant="caption" weight="semibold" tone={happened ? tone : 'main'} style={styles.text}>
        {text}
      </Text>
      <Text variant="caption" tone={happened ? tone : 'muted'} numeric>
        {share}
      </Text>
    </Row>
  );
}

/** Everything that a plan does, with what has happened in colour. */
export function PlanTerms({ plan }: { plan: ExitPlan }) {
  const { t } = useTranslation('plans');
  const words = usePlanWording();
  const { levels, trailDistancePips, trailActivationPips, breakEvenActive } = plan;
  const breakEvenLevel = levels.find((level) => level.breakEven);

  return (
    <Stack role="list" style={styles.list}>
      {levels.map((level) => {
        const { id, kind, filled } = level;
        const share = words.share(level.closePct);
        return (
          <Term
            key={id}
            icon={filled ? CircleCheck : Circle}
            tone={LEVEL_TONES[kind]}
            text={t('card.level', { kind: t(`short.${kind}`), trigger: words.trigger(level, plan) })}
            share={filled ? t('card.filled', { level: share }) : share}
            happened={filled}
          />
        );
      })}
      {breakEvenActive && <Term icon={ShieldCheck} tone="gain" text={t('card.atBreakEven')} happened />}
      {breakEvenLevel && !breakEvenActive && (
        <Term
          icon={Shield}
          tone="neutral"
          text={t('card.breakEvenAfter', { trigger: words.trigger(breakEvenLevel, plan) })}
        />
      )}
      {trailDistancePips !== null && (
        <Term
          icon={Footprints}
          tone="neutral"
          text={t(trailActivationPips === null ? 'card.trail' : 'card.trailFrom', {
            distance: words.exact(trailDistancePips),
            activation: words.exact(trailActivationPips ?? 0),
          })}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ list: { gap: 6, paddingHorizontal: space.xxs }, text: { flex: 1 } });
