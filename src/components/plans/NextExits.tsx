import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { nextExitsOf } from '../../../domain/plans/nextExits';
import { LEVEL_KINDS, type ExitPlan } from '../../../domain/plans/schema';
import { usePosition } from '../../hooks/plans/usePosition';
import { space } from '../../theme';
import { useFormat } from '../../utils/format';
import { Figure, Stack, Well } from '../ui';
import { usePlanWording } from './usePlanWording';

export function NextExits({ plan }: { plan: ExitPlan }) {
  const { t } = useTranslation('plans');
  const format = useFormat();
  const words = usePlanWording();
  const position = usePosition(plan.accountId, plan.positionId, ({ digits, trailingStop }) => ({
    digits,
    trailingStop,
  }));
  if (!position) return null;

  const exits = nextExitsOf(plan, position.trailingStop);
  function noteOn(exit: typeof exits.sl) {
    if (!exit) return t('next.none');
    return 'closePct' in exit
      ? t('next.closes', { share: words.share(exit.closePct) })
      : t(`kind.${exit.kind}`);
  }

  return (
    <Well style={styles.well}>
      {LEVEL_KINDS.map((kind) => (
        <Stack key={kind} grow accessible>
          <Figure
            label={t(`next.${kind}`)}
            value={format.price(exits[kind]?.at, position.digits)}
            note={noteOn(exits[kind])}
          />
        </Stack>
      ))}
    </Well>
  );
}

const styles = StyleSheet.create({ well: { flexDirection: 'row', gap: space.md } });
