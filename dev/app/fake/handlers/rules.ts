import type { Account } from '../../../../domain/account';
import { splitByCommitment } from '../../../../domain/commitMode';
import { dec, larger, ZERO } from '../../../../domain/decimal';
import { closeLevelOf, dailyFloor, overallFloor } from '../../../../domain/firm/floors';
import { correctionsSchema, needsStartBalance, type FirmRules } from '../../../../domain/firm/schema';
import { limitInMoney, rulesInputSchema, type Rules, type RulesPreview } from '../../../../domain/rules';
import { ApiError } from '../../../../src/services/apiError';
import { checked, type Routes } from '../routing';
import type { World } from '../world';

const startEquityOf = ({ day }: Account) => dec(day?.startEquity ?? 0);

function firmFloorsOf(account: Account, firm: FirmRules | null) {
  const initial = dec(account.startBalance ?? 0);
  const start = {
    balance: dec(account.day?.startBalance ?? 0),
    equity: startEquityOf(account),
    cashFlow: ZERO,
  };
  return {
    daily: firm?.daily && dailyFloor(firm.daily, initial, start),
    overall:
      firm?.overall && overallFloor(firm.overall, initial, dec(firm.overall.peak ?? account.peak ?? 0)),
  };
}

/** Judges the loss limits, and neither the profit target nor the streak. */
function previewOf(account: Account, rules: Rules): RulesPreview {
  const startEquity = startEquityOf(account);
  const limit = limitInMoney(rules.dailyLossLimit, rules.dailyLossMode, startEquity);
  const cap =
    rules.perTradeMax === null ? null : limitInMoney(rules.perTradeMax, rules.perTradeMode, startEquity);
  const { daily, overall } = firmFloorsOf(account, rules.firm);
  const margin = rules.firm?.marginPct ?? 0;
  const dailyAt = larger(startEquity.minus(limit), daily ? closeLevelOf(daily, margin) : ZERO);
  const overallAt = overall ? closeLevelOf(overall, margin) : ZERO;

  const equity = account.equity ?? 0;
  const breach = overallAt.gte(equity) ? 'overall' : dailyAt.gte(equity) ? 'daily' : null;
  return {
    dailyLossLimit: limit.toString(),
    perTradeMax: cap?.toString() ?? null,
    floors: {
      daily: daily?.floor.toString() ?? null,
      overall: overall?.floor.toString() ?? null,
      closeAt: larger(dailyAt, overallAt).toString(),
    },
    wouldClose: account.positions
      .filter(({ floatingPnl }) => breach ?? cap?.plus(floatingPnl).lte(0))
      .map(({ id }) => ({ positionId: id, reason: breach ? `${breach}_loss` : 'per_trade' })),
    wouldLock: breach && `paused_${breach}`,
    deferred: [],
  };
}

function corrected(known: Account, body: unknown): Account {
  const { startBalance, peak, dayStartBalance, dayStartEquity } = checked(correctionsSchema, body);
  return {
    ...known,
    startBalance: startBalance ?? known.startBalance,
    peak: peak ?? known.peak,
    day: known.day && {
      ...known.day,
      startBalance: dayStartBalance ?? known.day.startBalance,
      startEquity: dayStartEquity ?? known.day.startEquity,
    },
  };
}

export function rulesRoutes({ account, rulesOf, saveRules, tick }: World): Routes {
  function readSave(id: string, body: unknown) {
    const { baseVersion, startBalance, ...wanted } = checked(rulesInputSchema, body);
    const after = { ...account(id), startBalance: startBalance ?? account(id).startBalance };
    const current = rulesOf(id);
    if (baseVersion !== undefined && baseVersion !== (current?.version ?? 0)) {
      throw new ApiError(409, 'rules_changed');
    }
    if (needsStartBalance(wanted.firm) && after.startBalance === null) {
      throw new ApiError(422, 'invalid_input', { startBalance: 'needs_start_balance' });
    }
    const { rules, deferred } = current?.commitMode
      ? splitByCommitment(current, wanted, {
          startEquity: startEquityOf(after),
          closeLevelOf(firm, kind) {
            const level = firmFloorsOf(after, firm)[kind];
            return level ? closeLevelOf(level, firm.marginPct) : null;
          },
        })
      : { rules: wanted, deferred: [] };
    const pending =
      after.day && deferred.length > 0 ? { rules: wanted, appliesAt: after.day.resetsAt } : null;
    return { after, rules, pending, preview: { ...previewOf(after, rules), deferred } };
  }

  return {
    'PUT /accounts/:id/rules'({ body }, id) {
      const { after, rules, pending, preview } = readSave(id, body);
      const saved = saveRules(id, { ...rules, pending });
      tick(id, {
        rulesVersion: saved.version,
        startBalance: after.startBalance,
        floors: preview.floors,
        ...(after.protection === 'no_rules' && { protection: 'protected', protectionReason: null }),
      });
      return saved;
    },

    'POST /accounts/:id/rules/preview': ({ body }, id) => readSave(id, body).preview,

    'POST /accounts/:id/corrections': ({ body }, id) => tick(id, corrected(account(id), body)),

    'POST /accounts/:id/corrections/preview'({ body }, id) {
      const rules = rulesOf(id);
      if (!rules) throw new ApiError(404, 'no_rules');
      return previewOf(corrected(account(id), body), rules);
    },
  };
}
