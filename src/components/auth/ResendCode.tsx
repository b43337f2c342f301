import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEdit, useServices } from '../../hooks/data';
import { currentLanguage } from '../../i18n';
import { Button, Stack, Text } from '../ui';

export function ResendCode({ email }: { email: string }) {
  const { t } = useTranslation('auth');
  const { run, busy, disabledReason, error } = useEdit(useServices().auth.requestCode);
  const [sent, setSent] = useState(false);
  const outcome = error ?? (sent && !busy && t('code.resent'));
  return (
    <Stack gap="none">
      <Button
        variant="ghost"
        size="sm"
        label={t('code.resend')}
        busy={busy}
        disabled={disabledReason !== undefined}
        onPress={async () => setSent((await run({ email, language: currentLanguage() })).ok)}
      />
      {outcome ? (
        <Text role="status" variant="caption" tone={error ? 'loss' : 'gain'} align="center">
          {outcome}
        </Text>
      ) : null}
    </Stack>
  );
}
