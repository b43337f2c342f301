import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useDisabledReason, usePlans } from '../../hooks/data';
import { usePosition } from '../../hooks/plans/usePosition';
import { Button, Divider, IconButton, Row, Stack, Text } from '../ui';
import { NextExits } from './NextExits';
import { PlanTerms } from './PlanTerms';

export function PositionPlanSummary({ accountId, positionId }: { accountId: string; positionId: string }) {
  const { t } = useTranslation('plans');
  const navigation = useNavigation();
  const disabled = useDisabledReason() !== undefined;
  const plan = usePlans(accountId).find((own) => own.status === 'attached' && own.positionId === positionId);
  const closing = usePosition(accountId, positionId, (position) => position.closing);
  const onPress = () =>
    navigation.navigate('PlanBuilder', { accountId, positionId, ...(plan && { planId: plan.id }) });

  if (!plan) {
    return closing ? null : (
      <Button
        variant="secondary"
        tone="accent"
        size="sm"
        icon={Plus}
        label={t('position.add')}
        {...{ onPress, disabled }}
      />
    );
  }

  const filled = plan.levels.filter((level) => level.filled).length;
  return (
    <Stack>
      <Divider />
      <Row>
        <Stack gap="none" grow>
          <Text variant="strong">{t('position.title')}</Text>
          {plan.levels.length > 0 && (
            <Text variant="caption">{t('position.filled', { filled, total: plan.levels.length })}</Text>
          )}
        </Stack>
        <IconButton icon={Pencil} tone="accent" label={t('card.edit')} {...{ onPress, disabled }} />
      </Row>
      <PlanTerms plan={plan} />
      <NextExits plan={plan} />
    </Stack>
  );
}
