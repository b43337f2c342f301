import { dec, type Decimal, type DecimalLike } from './decimal';
import { OVERALL_TRAILS, type FirmRules } from './firm/schema';
import { limitInMoney, type LimitMode, type Rules } from './rules';

/** What it takes to compare two rule sets in money today. */
export interface Yardstick {
  startEquity: Decimal | null;
  /** The equity at which Holdline would close. */
  closeLevelOf(firm: FirmRules, kind: 'daily' | 'overall'): Decimal | null;
}

/** True if a ceiling is raised or removed. */
const isRaised = (current: DecimalLike | null, wanted: DecimalLike | null) =>
  current !== null && (wanted === null || dec(wanted).gt(current));

type Limit = [value: string | null, mode: LimitMode];

function isLimitRaised(
  [current, currentMode]: Limit,
  [wanted, wantedMode]: Limit,
  { startEquity }: Yardstick,
) {
  if (current === null || wanted === null || currentMode === wantedMode) return isRaised(current, wanted);
  if (!startEquity) return true;
  return isRaised(
    limitInMoney(current, currentMode, startEquity),
    limitInMoney(wanted, wantedMode, startEquity),
  );
}

/** A floor that is as high now can still follow a later gain less closely. */
function trailsLess({ overall: current }: FirmRules, { overall: wanted }: FirmRules): boolean {
  if (!current || !wanted || current.trail === 'none') return false;
  return (
    OVERALL_TRAILS.indexOf(wanted.trail) < OVERALL_TRAILS.indexOf(current.trail) ||
    (wanted.base === 'peak' && current.base !== 'peak') ||
    (wanted.stopsAtInitial && !current.stopsAtInitial)
  );
}

function tighterFirm(current: FirmRules, wanted: FirmRules, yardstick: Yardstick): FirmRules {
  const isLowered = (kind: 'daily' | 'overall') => {
    if (!current[kind] || JSON.stringify(current[kind]) === JSON.stringify(wanted[kind])) return false;
    // The same floor with a smaller allowance has a thinner margin, so the floor alone does not tell.
    const now = yardstick.closeLevelOf(current, kind);
    const then = yardstick.closeLevelOf({ ...wanted, marginPct: current.marginPct }, kind);
    return !now || !then || then.lt(now);
  };
  const held = {
    ...(isLowered('daily') && { daily: current.daily }),
    ...((isLowered('overall') || trailsLess(current, wanted)) && { overall: current.overall }),
    ...(dec(wanted.marginPct).lt(current.marginPct) && { marginPct: current.marginPct }),
  };
  return Object.keys(held).length === 0 ? wanted : { ...wanted, ...held, programme: current.programme };
}

/** The part of `wanted` that tightens `current`, and the fields that must wait because they would loosen it. */
export function splitByCommitment(current: Rules, wanted: Rules, yardstick: Yardstick) {
  const rules = { ...wanted };
  const deferred: (keyof Rules)[] = [];
  const holdIf = (loosens: boolean, ...fields: (keyof Rules)[]) => {
    for (const field of loosens ? fields : []) {
      if (wanted[field] !== current[field]) deferred.push(field);
      Object.assign(rules, { [field]: current[field] });
    }
  };
  const daily = (of: Rules): Limit => [of.dailyLossLimit, of.dailyLossMode];
  const perTrade = (of: Rules): Limit => [of.perTradeMax, of.perTradeMode];

  holdIf(isLimitRaised(daily(current), daily(wanted), yardstick), 'dailyLossLimit', 'dailyLossMode');
  holdIf(isLimitRaised(perTrade(current), perTrade(wanted), yardstick), 'perTradeMax', 'perTradeMode');
  holdIf(isRaised(current.dailyProfitTarget, wanted.dailyProfitTarget), 'dailyProfitTarget');
  holdIf(isRaised(current.streakCount, wanted.streakCount), 'streakCount');
  holdIf(current.streakCount !== null && wanted.cooldownMinutes < current.cooldownMinutes, 'cooldownMinutes');
  // Any other reset could leave today's losses in yesterday.
  holdIf(true, 'dayResetTime', 'timezone');
  holdIf(current.commitMode, 'commitMode');
  holdIf(current.backstop, 'backstop');
  if (current.firm) {
    rules.firm = wanted.firm ? tighterFirm(current.firm, wanted.firm, yardstick) : current.firm;
    if (rules.firm !== wanted.firm) deferred.push('firm');
  }
  return { rules, deferred };
}
