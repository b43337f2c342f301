import { eq } from 'drizzle-orm';
import { loadRecentDeals, summariseHistory } from '..';
import { trades } from '../../../db/schema/ledger';
import { dealOf, openLedgers, roundTrip } from '../../../test/ledger';

const at = (text) => Date.parse(`2027-01-${text}Z`);
const NOON = at('07T12:00');
const cash = (time, profit, type = 2) =>
  dealOf({ time, profit, type, positionId: '0', symbol: '', volume: '0', price: '0' });

let ledgers;
beforeAll(async () => (ledgers = await openLedgers()));
afterAll(() => ledgers.close());

const tradesOf = (account) => ledgers.db.select().from(trades).where(eq(trades.accountId, account.id));

describe('recordLedger', () => {
  test('lists a position once it is flat, and a repeat changes nothing', async () => {
    const account = await ledgers.addAccount();
    const [open, close] = roundTrip(1, NOON);
    expect(await account.record([open])).toBe(false);
    expect(await account.record([close, close])).toBe(true);
    expect(await account.record([open, close])).toBe(false);
    expect(await tradesOf(account)).toMatchObject([{ id: '1', pnl: '100', pips: '10' }]);
  });

  test('takes in an opening deal and notes that come after the close', async () => {
    const account = await ledgers.addAccount();
    const [open, close] = roundTrip(1, NOON, { open: { commission: '-7' } });
    await account.record([close]);
    await account.record([], {
      fills: [{ positionId: '1', dealTicket: close.ticket, requestedPrice: '1.1011', latencyMs: 0 }],
    });
    await account.record([], {
      excursions: [
        { positionId: '1', side: 'buy', best: '1.102', worst: '1.1', watched: [[open.time, NOON]] },
      ],
    });
    await account.record([open]);
    expect(await tradesOf(account)).toMatchObject([
      { pnl: '93', exitSlippagePips: '1', latencyMs: 1, mfePips: '20' },
    ]);
  });

  test('a partial close of a position older than the history is no trade while it is open', async () => {
    const account = await ledgers.addAccount();
    await account.record([roundTrip(1, NOON)[1]], { open: ['1'] });
    expect(await tradesOf(account)).toEqual([]);
    await account.record([roundTrip(1, NOON + 1)[1]]);
    expect(await tradesOf(account)).toMatchObject([{ volume: '2', pnl: '200', openTime: null }]);
  });

  test('a trade goes when the broker cancels its closing deal', async () => {
    const account = await ledgers.addAccount();
    const [open, close] = roundTrip(1, NOON);
    await account.record([open, close]);
    expect(await account.record([{ ...close, type: 14, profit: '0' }])).toBe(true);
    expect(await tradesOf(account)).toEqual([]);
  });
});

test('recent deals come back as they were stored, with the older deals of their positions', async () => {
  const account = await ledgers.addAccount();
  const held = roundTrip(2, NOON, { open: { time: at('02T09:00'), comment: 'Ação "1"' } });
  const payout = cash(at('07T13:00'), '-50');
  await account.record([cash(at('01T00:00'), '1000'), ...roundTrip(1, at('03T09:00')), ...held, payout]);
  expect(await loadRecentDeals(ledgers.db, account.id, at('06T00:00'))).toEqual([...held, payout]);
});

describe('summariseHistory', () => {
  const reset = { dayResetTime: '00:00', timezone: 'Europe/Prague' };
  const result = (id, time, profit) => roundTrip(id, at(time), { close: { profit } });
  // Prague's days end at 23:00 UTC. The balance: 1,000, 1,500, 1,200 | 1,600, 1,100 | 1,300 | 1,900.
  const deals = [
    cash(at('04T08:00'), '1000'),
    ...result(1, '04T10:00', '500'),
    ...result(2, '04T22:30', '-300'),
    ...result(3, '04T23:30', '400'),
    cash(at('05T08:00'), '5000', 3),
    ...result(4, '05T10:00', '-500'),
    cash(at('06T10:00'), '200'),
    ...result(5, '07T10:00', '600'),
  ];
  let account;
  beforeAll(async () => (account = await ledgers.addAccount()).record(deals));

  test.each([
    ['the whole history', '07T12:00', '1900', 0, ['1900', '1300', 3]],
    ['what came before today', '06T23:00', '1300', 0, ['1600', '1300', 2]],
    ['a day that has not ended', '06T12:00', '1300', 0, ['1600', '1200', 2]],
    ['peaks since a correction', '06T12:00', '1300', at('05T12:00'), ['1300', '1100', 2]],
    ['a time before the account', '03T00:00', '0', 0, [null, null, 0]],
  ])('%s', async (_case, before, balanceThen, peaksSince, [peakBalance, peakDayEndBalance, daysTraded]) => {
    const request = { reset, before: at(before), balanceThen, peaksSince };
    expect(await summariseHistory(ledgers.db, account.id, request)).toEqual({
      firstDeposit: '1000',
      peakBalance,
      peakDayEndBalance,
      daysTraded,
    });
  });

  test('a top-up is not taken for the first deposit', async () => {
    const other = await ledgers.addAccount();
    await other.record([...result(1, '04T10:00', '-20'), cash(at('05T08:00'), '50')]);
    const request = { reset, before: NOON, balanceThen: '130', peaksSince: 0 };
    expect(await summariseHistory(ledgers.db, other.id, request)).toMatchObject({ firstDeposit: null });
  });
});
