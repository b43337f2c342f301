import type { AccountRule } from './verdict';

export const dailyProfit: AccountRule = ({ limits, floating, account, hasUnlistedEntry }) => {
  const { profitAt, breakEven, figures } = limits;
  if (!profitAt) return null;
  const equity = figures.worstBalance.plus(floating);
  if (equity.lt(profitAt) || hasUnlistedEntry()) return null;
  const params = {
    ...account,
    pnl: equity.minus(breakEven).toString(),
    target: profitAt.minus(breakEven).toString(),
  };
  return { reason: 'daily_profit', event: { code: 'daily_profit_reached', params } };
};
