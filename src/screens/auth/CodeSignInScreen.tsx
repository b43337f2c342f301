import { useTranslation } from 'react-i18next';
import { signInSchema } from '../../../domain/auth';
import { FIELD_KINDS } from '../../components/auth';
import { FormField } from '../../components/ui';
import { useServices } from '../../hooks/data';
import { useEditForm } from '../../hooks/useEditForm';
import { Submit } from './AuthFrame';
import { CodeFlow } from './CodeFlow';

export function CodeSignInScreen() {
  const { t } = useTranslation('auth');
  return <CodeFlow heading={t('code.title')} intro={t('code.intro')} CodeForm={SignInForm} />;
}

function SignInForm({ email }: { email: string }) {
  const { t } = useTranslation('auth');
  const form = useEditForm({
    schema: signInSchema,
    defaultValues: { email, code: '' },
    send: useServices().auth.signIn,
  });
  return (
    <>
      <FormField {...form.field('code')} {...FIELD_KINDS.code} label={t('code.label')} />
      <Submit form={form} label={t('signIn.title')} />
    </>
  );
}
