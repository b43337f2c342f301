import { useTranslation } from 'react-i18next';
import { toneOfAmount, useBreakpoint } from '../../theme';
import { useFormat } from '../../utils/format';
import { Stack, Text } from '../ui';

/** In characters, on a phone. Yen and cent accounts run longer. */
const LONGEST_HERO = 14;

interface NetResultProps {
  amount: string;
  currency: string;
  /** Something else stands on its line. */
  crowded?: boolean;
}

export function NetResult({ amount, currency, crowded }: NetResultProps) {
  const { t } = useTranslation('trade');
  const { narrow, wide } = useBreakpoint();
  const text = useFormat().signedMoney(amount, currency);
  const small = !wide && (narrow || crowded || text.length > LONGEST_HERO);
  return (
    <Stack gap="none">
      <Text variant="label">{t('net')}</Text>
      <Text variant={small ? 'title' : 'hero'} tone={toneOfAmount(amount)} numeric>
        {text}
      </Text>
    </Stack>
  );
}
