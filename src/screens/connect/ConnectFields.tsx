import Hash from 'lucide-react-native/icons/hash';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { presetOf } from '../../../domain/firm/presets';
import { KindField } from '../../components/account';
import { FIELD_KINDS } from '../../components/auth';
import { FirmPolicy, ProgrammeField } from '../../components/firm';
import { Card, Divider, FormField, Stack } from '../../components/ui';
import { ServerField } from './ServerField';
import { defaultLabel, hasFirm, type ConnectDraft } from './useConnectForm';

export function FirmFields({ disabled }: { disabled: boolean }) {
  const { t } = useTranslation('connect');
  const { value: kind, onChange: setKind } = useController<ConnectDraft, 'kind'>({ name: 'kind' }).field;
  const {
    field: { value: programme, onChange: setProgramme },
    fieldState,
  } = useController<ConnectDraft, 'programme'>({ name: 'programme' });
  return (
    <>
      <Card>
        <Stack gap="lg">
          <KindField
            value={kind}
            onChange={setKind}
            hint={kind ? undefined : t('kindHint')}
            disabled={disabled}
          />
          {hasFirm(kind) && (
            <ProgrammeField
              value={programme}
              onChange={setProgramme}
              hint={programme ? undefined : t('programme.hint')}
              error={fieldState.error && t('programme.missing')}
              disabled={disabled}
            />
          )}
        </Stack>
      </Card>
      {hasFirm(kind) && programme !== '' && <FirmPolicy preset={presetOf(programme)} />}
    </>
  );
}

export function LoginFields({ disabled, onSubmit }: { disabled: boolean; onSubmit: () => void }) {
  const { t } = useTranslation('connect');
  const { control, setFocus } = useFormContext<ConnectDraft>();
  const [kind, programme, server] = useWatch({ control, name: ['kind', 'programme', 'server'] });

  const leadsTo = (next: keyof ConnectDraft) =>
    ({
      disabled,
      enterKeyHint: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => setFocus(next),
    }) as const;
  const connects = { disabled, enterKeyHint: 'go', onSubmitEditing: onSubmit } as const;

  return (
    <Card>
      <Stack gap="lg">
        <ServerField {...leadsTo('login')} />
        <FormField
          {...leadsTo('password')}
          control={control}
          name="login"
          label={t('login.label')}
          placeholder={t('login.placeholder')}
          icon={Hash}
          inputMode="numeric"
          autoComplete="off"
        />
        <FormField
          {...connects}
          control={control}
          name="password"
          label={t('password.label')}
          hint={t('password.hint')}
          {...FIELD_KINDS.brokerPassword}
        />
        <Divider />
        <FormField
          {...leadsTo('startBalance')}
          control={control}
          name="label"
          label={t('label.label')}
          hint={t('label.hint')}
          placeholder={defaultLabel({ kind, programme, server })}
          autoComplete="off"
        />
        <FormField
          {...connects}
          control={control}
          name="startBalance"
          label={t('startBalance.label')}
          hint={t('startBalance.hint')}
          inputMode="decimal"
          autoComplete="off"
        />
      </Stack>
    </Card>
  );
}
