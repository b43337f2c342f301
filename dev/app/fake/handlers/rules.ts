import { dec } from '../../../../domain/decimal';
import { limitInMoney, rulesInputSchema, type RulesPreview } from '../../../../domain/rules';
import { ApiError } from '../../../../src/services/apiError';
import { checked, type Routes } from '../routing';
import type { World } from '../world';

export const rulesRoutes = ({ account, rulesOf, saveRules, tick }: World): Routes => ({
  'PUT /accounts/:id/rules'({ body }, id) {
    const { baseVersion, startBalance, ...rules } = checked(rulesInputSchema, body);
    const known = account(id);
    if (baseVersion !== undefined && baseVersion !== (rulesOf(id)?.version ?? 0)) {
      throw new ApiError(409, 'rules_changed');
    }
    const saved = saveRules(id, rules);
    tick(id, {
      rulesVersion: saved.version,
      startBalance: startBalance ?? known.startBalance,
      ...(known.protection === 'no_rules' && { protection: 'protected', protectionReason: null }),
    });
    return saved;
  },

  /** Judges the daily loss limit alone. */
  'POST /accounts/:id/rules/preview'({ body }, id): RulesPreview {
    const rules = checked(rulesInputSchema, body);
    const { day, equity, positions } = account(id);
    const startEquity = dec(day?.startEquity ?? 0);
    const limit = limitInMoney(rules.dailyLossLimit, rules.dailyLossMode, startEquity);
    const closeAt = startEquity.minus(limit);
    const breached = closeAt.gte(equity ?? 0);
    return {
      dailyLossLimit: limit.toString(),
      perTradeMax:
        rules.perTradeMax && limitInMoney(rules.perTradeMax, rules.perTradeMode, startEquity).toString(),
      floors: { daily: null, overall: null, closeAt: closeAt.toString() },
      wouldClose: breached
        ? positions.map((position) => ({ positionId: position.id, reason: 'daily_loss' }))
        : [],
      wouldLock: breached ? 'paused_daily' : null,
      deferred: [],
    };
  },
});
