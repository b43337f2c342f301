import { dec, smaller } from '../../../domain/decimal';
import type { Deal } from '../../broker';
import type { PositionNotes, Receipt } from '../memory';

/** Takes one of our deals off the requests that await it, and answers the one that most likely made it. */
export function settleReceipts(notes: PositionNotes, deal: Deal, resumedAt: number): Receipt | undefined {
  const fitting = notes.receipts.filter(({ magic }) => magic === deal.magic);
  // What the last engine's requests or a lost one left unfilled must not take the deals of those that followed.
  const ours = fitting.filter(({ sentAt }) => sentAt >= resumedAt && sentAt <= deal.time);
  const notLost = ours.find(({ lostAt }) => !lostAt);
  const maker = notLost && dec(notLost.volume).gte(deal.volume) ? notLost : (ours[0] ?? fitting[0]);
  if (!maker) return undefined;

  // Deals can come out of order. What exceeds its request was taken from it by the deals of others.
  const others = deal.time >= resumedAt ? fitting.filter(({ sentAt }) => sentAt >= resumedAt) : [];
  let left = dec(deal.volume);
  for (const receipt of new Set([maker, ...others])) {
    const taken = smaller(left, dec(receipt.volume));
    receipt.volume = dec(receipt.volume).minus(taken).toString();
    left = left.minus(taken);
  }
  notes.receipts = notes.receipts.filter(({ volume }) => dec(volume).gt(0));
  return maker;
}
