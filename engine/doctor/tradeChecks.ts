import { z } from 'zod';
import type { BrokerPosition, OrderResult } from '../broker';
import { DealEntry, DealReason } from '../ledger/deals';
import { Action, DEVIATION, OrderType } from '../mt5/orderRequest';
import { sendResultRecord } from '../mt5/records';
import { ask, comesTrue, readSymbol, type Patient } from './patient';
import { ranAlongside, slowestReadDuring } from './readChecks';
import { inMs, timed, type Finding, type Report } from './report';

const DEMO = 0;
const FILLINGS = [1, 0, 2];
/** As long as the guard's own, which are too long for 32 bits. */
const MAGIC = '7720000000001';
const COMMENT = 'Holdline doctor';
const SETTLE_MS = 10_000;
const LATE_FILL_MS = 2_000;

/** Opens and closes the smallest lot. */
class Trial {
  private readonly patient: Patient;
  private filling = 0;
  private opened: BrokerPosition[] = [];

  constructor(patient: Patient) {
    this.patient = patient;
  }

  private get positions(): BrokerPosition[] {
    return this.patient.seen.snapshot?.positions ?? [];
  }

  async isAllowed(): Promise<Finding> {
    const { trade_mode } = z
      .object({ trade_mode: z.number() })
      .parse(await ask(this.patient, 'account_info'));
    if (trade_mode !== DEMO) return { held: false, detail: 'it is no demo account, so nothing is traded' };
    if (this.positions.length > 0 || this.patient.seen.snapshot?.orders.length) {
      return { held: false, detail: 'it has positions or orders, so nothing is traded' };
    }
    return { held: true, detail: `trading ${this.patient.symbol}` };
  }

  async openTwo(): Promise<Finding> {
    const { name, ask: price, volume_min: volume } = await readSymbol(this.patient);
    const order = {
      action: Action.Deal,
      type: OrderType.Buy,
      symbol: name,
      volume,
      price,
      deviation: DEVIATION,
    };
    const retcodeOf = async (call: string, type_filling: number) =>
      sendResultRecord
        .pick({ retcode: true })
        .parse(await ask(this.patient, call, { ...order, type_filling })).retcode;

    for (const filling of FILLINGS) {
      if ((await retcodeOf('order_check', filling)) !== 0) continue;
      this.filling = filling;
      const retcodes = [await retcodeOf('order_send', filling), await retcodeOf('order_send', filling)];
      const entries = () => this.patient.seen.deals.filter(({ positionId }) => this.holds(positionId));
      const held = await comesTrue(() => entries().length >= 2, SETTLE_MS);
      this.opened = this.positions;
      return {
        held,
        detail: `2 × ${volume} lots with filling ${filling} answered ${retcodes.join(' and ')}`,
      };
    }
    return { held: false, detail: `the terminal's check answers ${await retcodeOf('order_check', 1)}` };
  }

  async closeAtOnce(): Promise<Finding> {
    const { bid } = await readSymbol(this.patient);
    const closes = Promise.all(this.opened.map((position) => timed(() => this.close(position, bid))));
    const slowestRead = await slowestReadDuring(this.patient, closes);
    const [first = 0, second] = (await closes).map(({ ms }) => ms).sort((a, b) => a - b);
    const read = `the slowest read meanwhile took ${inMs(slowestRead)}`;
    if (second === undefined) return { held: null, detail: `a netting account has one position; ${read}` };
    return {
      held: ranAlongside(Math.max(second - first, slowestRead), first),
      detail: `two closes were answered after ${inMs(first)} and ${inMs(second)}; ${read}`,
    };
  }

  async dealsCarryOurMark(): Promise<Finding> {
    const exits = () =>
      this.patient.seen.deals.filter(
        ({ entry, positionId }) => entry === DealEntry.Out && this.opened.some(({ id }) => id === positionId),
      );
    const arrived = await comesTrue(() => exits().length >= this.opened.length, SETTLE_MS);
    return {
      held: arrived && exits().every(({ magic, reason }) => magic === MAGIC && reason === DealReason.Expert),
      detail:
        exits()
          .map(({ magic, reason }) => `magic ${magic}, reason ${reason}`)
          .join('; ') || 'no deal came',
    };
  }

  async repeatedCloseOpensNothing(): Promise<Finding> {
    const { bid } = await readSymbol(this.patient);
    const results = await Promise.all(this.opened.map((position) => this.close(position, bid)));
    // Some brokers answer before they fill, and name no deal.
    const isNew = ({ ticket }: BrokerPosition) => !this.opened.some((closed) => closed.ticket === ticket);
    const opensOne = await comesTrue(() => this.positions.some(isNew), LATE_FILL_MS);
    return {
      held: !opensOne && results.every(({ dealt }) => !dealt),
      detail: `it answers ${results.map(({ retcode }) => retcode).join(' and ')}`,
    };
  }

  async leaveFlat(): Promise<Finding> {
    for (const position of this.positions) await this.close(position, position.currentPrice.toNumber());
    const held = await comesTrue(() => this.positions.length === 0, SETTLE_MS);
    return { held, detail: held ? 'no position is left' : 'CLOSE THE OPEN POSITIONS BY HAND' };
  }

  private holds(positionId: string): boolean {
    return this.positions.some(({ id }) => id === positionId);
  }

  private close({ ticket, symbol, side, volume }: BrokerPosition, price: number): Promise<OrderResult> {
    const terms = { filling: this.filling, magic: MAGIC, comment: COMMENT };
    return this.patient.link.send({
      kind: 'close',
      ticket,
      symbol,
      side,
      volume: volume.toNumber(),
      price,
      ...terms,
    });
  }
}

export async function checkTrades(patient: Patient, report: Report): Promise<void> {
  const trial = new Trial(patient);
  if (!(await report.check('The account is an empty demo account', () => trial.isAllowed()))) return;
  if (await report.check('New positions and their deals are pushed', () => trial.openTwo())) {
    await report.check('Several processes can send and read at once', () => trial.closeAtOnce());
    await report.check('A closing deal keeps our magic number', () => trial.dealsCarryOurMark());
    await report.check('Closing a closed position opens nothing', () => trial.repeatedCloseOpensNothing());
    await report.check('A new balance comes with its deals', async () => {
      const { unexplainedBalances } = patient.seen;
      return { held: unexplainedBalances === 0, detail: `${unexplainedBalances} came without` };
    });
  }
  await report.check('The account is flat again', () => trial.leaveFlat());
}
