import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LimitMeter, Row, Stack, Text } from '../../components/ui';
import { useNow } from '../../hooks/useNow';

const LONGEST_WAIT_S = 60;

/** The broker reports no steps, so this shows the one thing that is known: how much of the wait has passed. */
export function LoginWait() {
  const { t } = useTranslation('connect');
  const now = useNow(1_000);
  const [startedAt] = useState(now);
  const seconds = Math.min(Math.round((now - startedAt) / 1_000), LONGEST_WAIT_S);
  const elapsed = t('wait.elapsed', { seconds, most: LONGEST_WAIT_S });
  return (
    <Stack gap="sm">
      <Row justify="space-between" wrap>
        <Text role="status" variant="caption" tone="main">
          {t('wait.status')}
        </Text>
        <Text variant="caption" numeric>
          {elapsed}
        </Text>
      </Row>
      <LimitMeter
        label={t('wait.status')}
        tone="accent"
        usedPct={(seconds / LONGEST_WAIT_S) * 100}
        valueText={elapsed}
      />
    </Stack>
  );
}
