import { useTranslation } from 'react-i18next';
import { Gate, LanguageSwitch, ThemeSwitch, type GateProps } from '../../components/brand';
import { Button, Notice, Row, Text, useDocumentTitle, type Action } from '../../components/ui';
import type { Submission } from '../../hooks/useEditForm';

interface AuthFrameProps extends Pick<GateProps, 'heading' | 'intro' | 'children'> {
  title?: string;
  /** The way to a sibling screen, with the question that leads to it. */
  elsewhere: Action & { question?: string };
}

export function AuthFrame({ title, elsewhere: { question, ...action }, ...gate }: AuthFrameProps) {
  const { t } = useTranslation('auth');
  useDocumentTitle(title ?? gate.heading);
  return (
    <Gate
      {...gate}
      corner={
        <>
          <ThemeSwitch />
          <LanguageSwitch />
        </>
      }
      below={
        <>
          <Row gap="none" justify="center" wrap>
            {question ? <Text variant="subtitle">{question}</Text> : null}
            <Button variant="ghost" size="sm" {...action} />
          </Row>
          <Text variant="caption" align="center">
            {t('disclaimer')}
          </Text>
        </>
      }
    />
  );
}

export function Submit({
  label,
  form: { submit, busy, disabled, error },
}: {
  label: string;
  form: Submission;
}) {
  return (
    <>
      {error ? <Notice tone="loss" message={error} /> : null}
      <Button label={label} onPress={submit} busy={busy} disabled={disabled} />
    </>
  );
}
