import type { Account } from '../../../domain/account';
import { useAccount } from '../../hooks/data';
import { toneOfAmount } from '../../theme';
import { useFormat } from '../../utils/format';
import { Text, type TextProps } from '../ui/Text';

interface LiveAmountProps extends TextProps {
  accountId: string;
  select: (account: Account) => string | null | undefined;
  /** Shows it as a gain or a loss. */
  signed?: boolean;
}

/** An amount that follows the ticks by itself, so that nothing around it has to be redrawn. */
export function LiveAmount({ accountId, select, signed, ...text }: LiveAmountProps) {
  const format = useFormat();
  const [amount, currency] = useAccount(accountId, (account) => [select(account), account.currency]) ?? [];
  return (
    <Text numeric tone={signed && amount ? toneOfAmount(amount) : 'main'} {...text}>
      {signed ? format.signedMoney(amount, currency) : format.money(amount, currency)}
    </Text>
  );
}
