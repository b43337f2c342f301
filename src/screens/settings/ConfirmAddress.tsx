import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmEmailSchema } from '../../../domain/auth';
import { FIELD_KINDS, ResendCode } from '../../components/auth';
import { FormField, Notice, toast } from '../../components/ui';
import { useEdit, useServices } from '../../hooks/data';
import { useEditForm } from '../../hooks/useEditForm';
import { currentLanguage } from '../../i18n';
import { FormSheet } from './sheets';

export function ConfirmAddress({ email }: { email: string }) {
  const { t } = useTranslation('settings');
  const { run, busy, disabledReason } = useEdit(useServices().auth.requestCode);
  const [codeSent, setCodeSent] = useState(false);

  async function sendCode() {
    const result = await run({ email, language: currentLanguage() });
    if (result.ok) setCodeSent(true);
    else toast.error(result.message);
  }

  return (
    <>
      <Notice
        tone="warning"
        message={t('confirm.notice')}
        action={{
          label: t('confirm.title'),
          onPress: sendCode,
          busy,
          disabled: disabledReason !== undefined,
        }}
      />
      {codeSent && <CodeSheet email={email} onClose={() => setCodeSent(false)} />}
    </>
  );
}

function CodeSheet({ email, onClose }: { email: string; onClose: () => void }) {
  const { t } = useTranslation(['settings', 'auth']);
  const { auth } = useServices();
  const form = useEditForm({
    schema: confirmEmailSchema,
    defaultValues: { code: '' },
    async send(values) {
      await auth.confirmEmail(values);
      toast.success(t('confirm.done'));
    },
  });
  return (
    <FormSheet
      title={t('confirm.title')}
      message={t('auth:code.sent', { email })}
      confirmLabel={t('confirm.submit')}
      form={form}
      onClose={onClose}
    >
      <FormField {...form.field('code')} {...FIELD_KINDS.code} label={t('auth:code.label')} />
      <ResendCode email={email} />
    </FormSheet>
  );
}
