import Check from 'lucide-react-native/icons/check';
import Footprints from 'lucide-react-native/icons/footprints';
import Shield from 'lucide-react-native/icons/shield';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { LEVEL_KINDS, type ExitPlan, type LevelKind } from '../../../domain/plans/schema';
import { Badge, Row, Stack } from '../ui';
import { LEVEL_TONES, usePlanWording } from './usePlanWording';

function Levels({ plan, kind }: { plan: ExitPlan; kind: LevelKind }) {
  const { t } = useTranslation('plans');
  const words = usePlanWording();
  const levels = plan.levels.filter((level) => level.kind === kind);
  if (levels.length === 0) return null;
  return (
    <Row wrap gap="xs">
      {levels.map((level) => {
        const label = `${t(`short.${kind}`)} ${words.trigger(level, plan)} · ${words.share(level.closePct)}`;
        return level.filled ? (
          <Badge
            key={level.id}
            tone={LEVEL_TONES[kind]}
            icon={Check}
            label={t('card.filled', { level: label })}
          />
        ) : (
          <Badge key={level.id} label={label} />
        );
      })}
    </Row>
  );
}

function MovingStops({ plan }: { plan: ExitPlan }) {
  const { t } = useTranslation('plans');
  const words = usePlanWording();
  const { levels, trailDistancePips, trailActivationPips, breakEvenActive } = plan;
  const breakEvenLevel = levels.find((level) => level.breakEven);
  if (!breakEvenLevel && trailDistancePips === null) return null;
  return (
    <Row wrap gap="xs">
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

/** Everything that a plan does, with what has happened in colour. */
export function PlanTerms({ plan }: { plan: ExitPlan }) {
  return (
    <Stack gap="xs">
      {LEVEL_KINDS.map((kind) => (
        <Levels key={kind} plan={plan} kind={kind} />
      ))}
      <MovingStops plan={plan} />
    </Stack>
  );
}
