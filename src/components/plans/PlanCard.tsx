import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isOpenPlan, type ExitPlan } from '../../../domain/plans/schema';
import { space, type Tone } from '../../theme';
import { useFormat } from '../../utils/format';
import { Badge, Card, IconTile, Row, Stack, Text } from '../ui';
import { NextExits } from './NextExits';
import { OpenPlanActions, PastPlanActions } from './PlanActions';
import { PlanTerms } from './PlanTerms';
import { usePlanWording } from './usePlanWording';

const STATUS_TONES: Record<ExitPlan['status'], Tone> = {
  pending: 'warning',
  attached: 'gain',
  done: 'neutral',
  cancelled: 'neutral',
};

export const PlanCard = memo(function PlanCard({ plan }: { plan: ExitPlan }) {
  const { t } = useTranslation('plans');
  const format = useFormat();
  const words = usePlanWording();
  const { status, side, entryPrice, volume } = plan;
  const open = isOpenPlan(plan);

  return (
    <Card padding="none" role="group" aria-label={words.title(plan)} style={styles.card}>
      <Row>
        <IconTile icon={side === 'buy' ? TrendingUp : TrendingDown} tone={open ? 'accent' : 'neutral'} />
        <Stack gap="none" grow>
          <Text variant="strong" headingLevel={3}>
            {words.title(plan)}
          </Text>
          {status === 'pending' && (
            <Text variant="caption">{t('pip.size', { size: words.exact(plan.pipSize) })}</Text>
          )}
          {entryPrice !== null && (
            <Text variant="caption">
              {t('filledAt', { lots: format.lots(volume), price: words.price(entryPrice, plan) })}
            </Text>
          )}
          {!open && <Text variant="caption">{format.dateTime(plan.createdAt)}</Text>}
        </Stack>
        <Badge tone={STATUS_TONES[status]} dot={open} label={t(`status.${status}`)} />
      </Row>
      <PlanTerms plan={plan} />
      {status === 'attached' && <NextExits plan={plan} />}
      <Row wrap justify="flex-end">
        {open ? <OpenPlanActions plan={plan} /> : <PastPlanActions plan={plan} />}
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({ card: { padding: 14, gap: space.md, marginBottom: space.sm } });
