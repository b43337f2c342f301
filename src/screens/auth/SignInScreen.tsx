import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { signInSchema } from '../../../domain/auth';
import { FIELD_KINDS } from '../../components/auth';
import { Button, FormField } from '../../components/ui';
import { useServices } from '../../hooks/data';
import { useEditForm } from '../../hooks/useEditForm';
import type { StackScreenProps } from '../../navigation/routes';
import { space } from '../../theme';
import { AuthFrame, Submit } from './AuthFrame';

export function SignInScreen({ navigation }: StackScreenProps<'SignIn'>) {
  const { t } = useTranslation('auth');
  const form = useEditForm({
    schema: signInSchema,
    defaultValues: { email: '', password: '' },
    send: useServices().auth.signIn,
  });

  return (
    <AuthFrame
      title={t('signIn.title')}
      heading={t('signIn.heading')}
      intro={t('tagline')}
      elsewhere={{
        question: t('signIn.newHere'),
        label: t('signIn.toSignUp'),
        onPress: () => navigation.navigate('SignUp'),
      }}
    >
      <FormField {...form.field('email')} {...FIELD_KINDS.email} label={t('email')} />
      <FormField {...form.field('password')} {...FIELD_KINDS.password} label={t('password')} />
      <Button
        variant="ghost"
        size="sm"
        label={t('signIn.forgot')}
        onPress={() => navigation.navigate('ResetPassword')}
        style={styles.forgot}
      />
      <Submit form={form} label={t('signIn.title')} />
      <Button
        variant="secondary"
        icon={KeyRound}
        label={t('signIn.withCode')}
        onPress={() => navigation.navigate('CodeSignIn')}
      />
    </AuthFrame>
  );
}

const styles = StyleSheet.create({
  forgot: { alignSelf: 'flex-end', marginTop: -14, marginBottom: -space.sm, marginRight: -space.sm },
});
