import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { codeRequestSchema } from '../../../domain/auth';
import { FIELD_KINDS, ResendCode } from '../../components/auth';
import { Button, FormField, Row } from '../../components/ui';
import { useServices } from '../../hooks/data';
import { useEditForm } from '../../hooks/useEditForm';
import { currentLanguage } from '../../i18n';
import { AuthFrame, Submit } from './AuthFrame';

interface CodeFlowProps {
  heading: string;
  intro: string;
  /** The form that takes the code once it has been sent. */
  CodeForm: ComponentType<{ email: string }>;
}

/** Asks for an address, mails a code to it, and then asks for the code. */
export function CodeFlow({ heading, intro, CodeForm }: CodeFlowProps) {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  const { auth } = useServices();
  const [sentTo, setSentTo] = useState<string | null>(null);
  const form = useEditForm({
    schema: codeRequestSchema,
    defaultValues: { email: '' },
    async send({ email }) {
      await auth.requestCode({ email, language: currentLanguage() });
      setSentTo(email);
    },
  });

  return (
    <AuthFrame
      heading={heading}
      intro={sentTo ? t('code.sent', { email: sentTo }) : intro}
      elsewhere={{
        label: t('backToSignIn'),
        onPress: () => navigation.dispatch(StackActions.popTo('SignIn')),
      }}
    >
      {sentTo ? (
        <>
          <CodeForm email={sentTo} />
          <Row align="flex-start" justify="space-around" wrap>
            <ResendCode email={sentTo} />
            <Button
              variant="ghost"
              size="sm"
              tone="neutral"
              label={t('code.otherAddress')}
              onPress={() => setSentTo(null)}
            />
          </Row>
        </>
      ) : (
        <>
          <FormField {...form.field('email')} {...FIELD_KINDS.email} label={t('email')} autoFocus />
          <Submit form={form} label={t('code.send')} />
        </>
      )}
    </AuthFrame>
  );
}
