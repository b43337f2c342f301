import type { LossLevel } from './limits';
import type { AccountRule, Situation } from './verdict';

export const floorParams = ({ equity, account }: Situation, { closeAt, floor }: LossLevel) => ({
  ...account,
  equity: equity.toString(),
  closeAt: closeAt.toString(),
  floor: floor.toString(),
});

export const firmOverall: AccountRule = (situation) => {
  const level = situation.limits.losses.firm_overall;
  if (!level || situation.equity.gt(level.closeAt)) return null;
  const params = floorParams(situation, level);
  return { reason: 'overall_loss', event: { code: 'firm_overall_breach', params } };
};

export const firmDaily: AccountRule = (situation) => {
  const level = situation.limits.losses.firm_daily;
  if (!level || situation.equity.gt(level.closeAt)) return null;
  const params = floorParams(situation, level);
  return { reason: 'daily_loss', event: { code: 'firm_daily_breach', params } };
};
