import { useNavigation } from '@react-navigation/native';
import Plug from 'lucide-react-native/icons/plug';
import { useRef } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import type { Account } from '../../../domain/account';
import { AccountsPending } from '../../components/account';
import { Button, Notice, Page, PageScroll, Text, toast } from '../../components/ui';
import { useAccount, useAccountsLoaded } from '../../hooks/data';
import { useErrorText } from '../../i18n';
import type { StackScreenProps } from '../../navigation/routes';
import { useLeaveGuard } from '../../navigation/useLeaveGuard';
import { FirmFields, LoginFields } from './ConnectFields';
import { GoodToKnow } from './GoodToKnow';
import { LoginWait } from './LoginWait';
import { useConnectForm } from './useConnectForm';

type Props = StackScreenProps<'Connect'>;

function ConnectForm({ earlier }: { earlier: Account | undefined }) {
  const { t } = useTranslation('connect');
  const errorText = useErrorText();
  const navigation = useNavigation<Props['navigation']>();
  const scroll = useRef<ScrollView>(null);

  const { form, submit, busy, error, disabledReason } = useConnectForm(earlier, {
    onFirmMissing: () => scroll.current?.scrollTo({ y: 0 }),
    onConnected({ id, label }, programme) {
      toast.success(t('done', { label }));
      // The trader may have gone elsewhere during the wait.
      if (!navigation.isFocused()) return;
      allowLeaving();
      navigation.replace('Account', { accountId: id, tab: 'rules', programme });
    },
  });
  const { dirtyFields, isSubmitted } = form.formState;
  const { kind, programme, ...typedFields } = dirtyFields;
  const { guardSheet, allowLeaving } = useLeaveGuard(Object.values(typedFields).some(Boolean) && !busy);

  const lastFailure = earlier?.failureReason && errorText({ code: earlier.failureReason });
  const failure = isSubmitted || busy ? error : lastFailure;
  const footer = (
    <>
      {failure && <Notice tone="loss" title={t('failed')} message={failure} />}
      {busy && <LoginWait />}
      {disabledReason && (
        <Text variant="caption" tone="warning" align="center">
          {disabledReason}
        </Text>
      )}
      <Button
        icon={Plug}
        label={t('submit')}
        onPress={submit}
        busy={busy}
        disabled={disabledReason !== undefined}
      />
    </>
  );

  return (
    <Page back scroll={false} title={t('title')} subtitle={t('subtitle')} footer={footer}>
      <PageScroll ref={scroll}>
        <GoodToKnow />
        <FormProvider {...form}>
          <FirmFields disabled={busy} />
          <LoginFields disabled={busy} onSubmit={submit} />
        </FormProvider>
      </PageScroll>
      {guardSheet}
    </Page>
  );
}

export function ConnectScreen({ route }: Props) {
  const { t } = useTranslation('connect');
  const accountId = route.params?.accountId;
  const earlier = useAccount(accountId, (account) => account);
  const loaded = useAccountsLoaded();

  if (accountId && !loaded) {
    return (
      <Page back title={t('title')}>
        <AccountsPending />
      </Page>
    );
  }
  return <ConnectForm key={earlier?.id} earlier={earlier} />;
}
