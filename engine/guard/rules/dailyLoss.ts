import type { AccountRule } from './verdict';

export const dailyLoss: AccountRule = ({ limits, equity, account }) => {
  const level = limits.losses.own_daily;
  if (!level || equity.gt(level.closeAt)) return null;
  const params = {
    ...account,
    pnl: equity.minus(limits.breakEven).toString(),
    limit: level.allowance.toString(),
  };
  return { reason: 'daily_loss', event: { code: 'daily_loss_breach', params } };
};
