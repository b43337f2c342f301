import type { CodedEvent } from '../../../domain/events/catalogue';
import type { Holding } from '../account/holding';
import type { Situation } from './verdict';

/** The breach, if this position has lost its cap. */
export function perTrade(
  { limits: { perTradePnl }, account }: Situation,
  holding: Holding,
): CodedEvent | null {
  if (!perTradePnl || holding.pnl.gt(perTradePnl)) return null;
  const amounts = { pnl: holding.pnl.toString(), limit: perTradePnl.negated().toString() };
  return { code: 'per_trade_breach', params: { ...account, ...holding.named, ...amounts } };
}
