import { useEffect } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { dec } from '../../../domain/decimal';
import { amountInput } from '../../../domain/fields';
import { useAccount } from '../../hooks/data';
import { useFormat } from '../../utils/format';
import { isBlank, type RulesDraft } from '../../utils/rulesDraft';
import { Chip, Row, Stack } from '../ui';
import { NumberField } from './fields';

/** If it is `needed` and the account has none, the first deposit is filled in. */
export function StartBalanceField({ accountId, needed }: { accountId: string; needed: boolean }) {
  const { t } = useTranslation(['rules', 'firm']);
  const format = useFormat();
  const { control, getValues, setValue } = useFormContext<RulesDraft>();
  const [stored, firstDeposit, currency] =
    useAccount(accountId, (account) => [account.startBalance, account.firstDeposit, account.currency]) ?? [];
  const typed = amountInput.safeParse(useWatch({ control, name: 'startBalance' })).data;

  const depositText = format.typed(firstDeposit);
  const isDeposit = typed && firstDeposit && dec(typed).eq(firstDeposit);

  // The deposit is known only once the history has been read, which can be after this field appears.
  useEffect(() => {
    if (!needed || stored || !depositText || !isBlank(getValues('startBalance'))) return;
    setValue('startBalance', depositText, { shouldValidate: true });
  }, [needed, stored, depositText, getValues, setValue]);

  const amount = format.money(typed, currency);
  return (
    <Stack gap="xs">
      <NumberField
        name="startBalance"
        label={t('firm:figure.startBalance')}
        placeholder={format.typed(stored)}
        suffix={currency}
        hint={typed ? t(isDeposit ? 'start.isDeposit' : 'start.typed', { amount }) : t('start.ask')}
      />
      {firstDeposit && !isDeposit && (
        <Row>
          <Chip
            label={t('start.offer', { amount: format.money(firstDeposit, currency) })}
            onPress={() => setValue('startBalance', depositText, { shouldValidate: true })}
          />
        </Row>
      )}
    </Stack>
  );
}
