import Check from 'lucide-react-native/icons/check';
import Footprints from 'lucide-react-native/icons/footprints';
import Shield from 'lucide-react-native/icons/shield';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import type { ExitPlan } from '../../../domain/plans/schema';
import { Badge, Row } from '../ui';
import { LEVEL_TONES, usePlanWording } from './usePlanWording';

/** Everything that a plan does, with what has happened in colour. */
export function PlanTerms({ plan }: { plan: ExitPlan }) {
  const { t } = useTranslation('plans');
  const words = usePlanWording();
  const { levels, trailDistancePips, trailActivationPips, breakEvenActive } = plan;
  const breakEvenLevel = levels.find((level) => level.breakEven);

  return (
    <Row wrap gap="xs">
      {levels.map((level) => {
        const label = `${t(`short.${level.kind}`)} ${words.trigger(level, plan)} · ${words.share(level.closePct)}`;
        return level.filled ? (
          <Badge
            key={level.id}
            tone={LEVEL_TONES[level.kind]}
            icon={Check}
            label={t('card.filled', { level: label })}
          />
        ) : (
          <Badge key={level.id} label={label} />
        );
      })}
      {breakEvenActive && <Badge tone="gain" icon={ShieldCheck} label={t('card.atBreakEven')} />}
      {breakEvenLevel && !breakEvenActive && (
        <Badge
          icon={Shield}
          label={t('card.breakEvenAfter', { trigger: words.trigger(breakEvenLevel, plan) })}
        />
      )}
      {trailDistancePips !== null && (
        <Badge
          icon={Footprints}
          label={t(trailActivationPips === null ? 'card.trail' : 'card.trailFrom', {
            distance: words.exact(trailDistancePips),
            activation: words.exact(trailActivationPips ?? 0),
          })}
        />
      )}
    </Row>
  );
}
