import type { CloseReason, GuardReason } from '../../domain/closeReason';
import type { Deal } from '../broker';
import { DealReason } from './deals';

/**
 * Our orders' magic number is 772, two digits of reason and eight of detail. The broker keeps it on the deal,
 * so a crash between sending and recording loses nothing. Brokers store these codes: never renumber them.
 */
const REASON_CODES: Record<GuardReason, string> = {
  manual: '01',
  tp_level: '02',
  sl_level: '03',
  trailing: '04',
  per_trade: '05',
  daily_loss: '06',
  daily_profit: '07',
  overall_loss: '08',
  locked: '09',
};
const REASON_OF_CODE = new Map(
  Object.entries(REASON_CODES).map(([reason, code]) => [code, reason as GuardReason]),
);

export interface CloseMark {
  reason: GuardReason;
  /**
   * For a level, its number among those of its kind, nearest the entry first (0 is the break-even stop).
   * For a daily or overall breach, the next reset in epoch minutes. Otherwise 0.
   */
  detail: number;
}

export const magicOf = ({ reason, detail }: CloseMark): string =>
  `772${REASON_CODES[reason]}${String(detail).padStart(8, '0')}`;

export function markOf(magic: string): CloseMark | null {
  const [, code = '', detail] = /^772(\d{2})(\d{8})$/.exec(magic) ?? [];
  const reason = REASON_OF_CODE.get(code);
  return reason ? { reason, detail: Number(detail) } : null;
}

const BROKER_REASONS: Record<number, CloseReason> = {
  [DealReason.StopLoss]: 'sl_level',
  [DealReason.TakeProfit]: 'tp_level',
  [DealReason.StopOut]: 'stop_out',
  [DealReason.Expert]: 'expert',
};

/** A position can pass the magic of our partial close on to its later deals, so the deal's reason must agree. */
export const markOfDeal = (deal: Deal): CloseMark | null =>
  deal.reason === DealReason.Expert ? markOf(deal.magic) : null;

export const closeReasonOf = (deal: Deal): CloseReason =>
  markOfDeal(deal)?.reason ?? BROKER_REASONS[deal.reason] ?? 'manual';
