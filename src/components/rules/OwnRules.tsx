import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider, Row, Stack, Text } from '../ui';
import { fieldWidths, NumberField } from './fields';
import { LimitField, ProfitTargetField } from './LimitFields';
import { ResetFields } from './ResetFields';

export const OwnRules = memo(function OwnRules({ accountId }: { accountId: string }) {
  const { t } = useTranslation('rules');
  return (
    <Card>
      <Stack gap="lg">
        <LimitField accountId={accountId} topic="dailyLoss" />
        <ProfitTargetField accountId={accountId} />
        <LimitField accountId={accountId} topic="perTrade" />
        <Divider />
        <Stack gap="sm">
          <Row wrap gap="md" align="flex-start">
            <NumberField
              name="streakCount"
              label={t('topic.streak')}
              placeholder={t('off')}
              inputMode="numeric"
              containerStyle={fieldWidths.short}
            />
            <NumberField
              name="cooldownMinutes"
              label={t('topic.cooldown')}
              suffix={t('minutes')}
              inputMode="numeric"
              containerStyle={fieldWidths.short}
            />
          </Row>
          <Text variant="caption">{t('streakHint')}</Text>
        </Stack>
        <Divider />
        <ResetFields />
      </Stack>
    </Card>
  );
});
