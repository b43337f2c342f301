import { useTranslation } from 'react-i18next';
import { signUpSchema } from '../../../domain/auth';
import { FIELD_KINDS } from '../../components/auth';
import { FormField } from '../../components/ui';
import { useServices } from '../../hooks/data';
import { useEditForm } from '../../hooks/useEditForm';
import { currentLanguage } from '../../i18n';
import type { StackScreenProps } from '../../navigation/routes';
import { AuthFrame, Submit } from './AuthFrame';

export function SignUpScreen({ navigation }: StackScreenProps<'SignUp'>) {
  const { t } = useTranslation('auth');
  const { auth } = useServices();
  const form = useEditForm({
    schema: signUpSchema,
    defaultValues: { email: '', password: '' },
    send: (values) => auth.signUp({ ...values, language: currentLanguage() }),
  });

  return (
    <AuthFrame
      title={t('signUp.title')}
      heading={t('signUp.heading')}
      intro={t('signUp.intro')}
      elsewhere={{
        question: t('signUp.haveAccount'),
        label: t('signIn.title'),
        onPress: () => navigation.popTo('SignIn'),
      }}
    >
      <FormField {...form.field('email')} {...FIELD_KINDS.email} label={t('email')} />
      <FormField
        {...form.field('password')}
        {...FIELD_KINDS.newPassword}
        label={t('password')}
        hint={t('passwordHint')}
      />
      <Submit form={form} label={t('signUp.submit')} />
    </AuthFrame>
  );
}
