import { useTranslation } from 'react-i18next';
import { resetPasswordSchema } from '../../../domain/auth';
import { FIELD_KINDS } from '../../components/auth';
import { FormField } from '../../components/ui';
import { useServices } from '../../hooks/data';
import { useEditForm } from '../../hooks/useEditForm';
import { Submit } from './AuthFrame';
import { CodeFlow } from './CodeFlow';

export function ResetPasswordScreen() {
  const { t } = useTranslation('auth');
  return <CodeFlow heading={t('reset.title')} intro={t('reset.intro')} CodeForm={NewPasswordForm} />;
}

function NewPasswordForm({ email }: { email: string }) {
  const { t } = useTranslation('auth');
  const form = useEditForm({
    schema: resetPasswordSchema,
    defaultValues: { email, code: '', password: '' },
    send: useServices().auth.resetPassword,
  });
  return (
    <>
      <FormField {...form.field('code')} {...FIELD_KINDS.code} label={t('code.label')} />
      <FormField
        {...form.field('password')}
        {...FIELD_KINDS.newPassword}
        label={t('newPassword')}
        hint={t('passwordHint')}
      />
      <Submit form={form} label={t('reset.submit')} />
    </>
  );
}
