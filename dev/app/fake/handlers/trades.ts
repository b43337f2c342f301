import { dec, sumOf } from '../../../../domain/decimal';
import type { Trade, TradeTotals } from '../../../../domain/trade';
import { tradeFilterSchema } from '../../../../domain/tradeFilter';
import { ApiError } from '../../../../src/services/apiError';
import type { Query } from '../../../../src/services/types';
import { ACCOUNT_ID } from '../fixtures';
import { checked, pageFrom, type Routes } from '../routing';

/** Two lots of EURUSD that ran to +40 pips and were trailed out at +13. */
export function fakeTrade(changes?: Partial<Trade>): Trade {
  const closeTime = changes?.closeTime ?? '2027-01-07T10:30:00.000Z';
  const exit = { volume: '2', pips: '13', latencyMs: 42 };
  const leg = {
    ...exit,
    ticket: '9001',
    time: closeTime,
    requestedPrice: '1.10134',
    price: '1.1013',
    profit: '260',
  };
  return {
    ...exit,
    id: '4001',
    accountId: ACCOUNT_ID,
    positionId: changes?.id ?? '4001',
    symbol: 'EURUSD',
    side: 'buy',
    origin: 'manual',
    currency: 'USD',
    digits: 5,
    pipSize: '0.0001',
    openTime: new Date(Date.parse(closeTime) - 35 * 60_000).toISOString(),
    closeTime,
    requestedOpen: '1.09998',
    filledOpen: '1.1',
    requestedClose: leg.requestedPrice,
    filledClose: leg.price,
    pnl: '246',
    commission: '-14',
    swap: '0',
    entrySlippagePips: '0.2',
    exitSlippagePips: '0.4',
    slippageCost: '12',
    mfePips: '40',
    maePips: '6',
    mfeAmount: '800',
    maeAmount: '120',
    leftBehindPips: '27',
    leftBehindAmount: '540',
    capturedPct: '32.5',
    closeReason: 'trailing',
    legs: [{ ...leg, slippagePips: '0.4', slippageEstimated: false, reason: 'trailing', level: null }],
    estimated: ['entrySlippage'],
    forensicsPending: false,
    ...changes,
  };
}

function totalsOf(currency: string, trades: Trade[]): TradeTotals {
  const sum = (field: 'pnl' | 'commission' | 'swap' | 'slippageCost' | 'mfeAmount', of = trades) =>
    sumOf(of, (trade) => trade[field] ?? 0);
  const wins = trades.filter(({ pnl }) => dec(pnl).gt(0));
  const losses = trades.filter(({ pnl }) => dec(pnl).lt(0));
  const slippageTrades = trades.filter(({ slippageCost }) => slippageCost !== null).length;
  const captured = sumOf(trades, ({ mfeAmount, capturedPct }) => dec(mfeAmount ?? 0).times(capturedPct ?? 0));
  return {
    currency,
    trades: trades.length,
    wins: wins.length,
    losses: losses.length,
    netPnl: sum('pnl').toString(),
    winRatePct: ((100 * wins.length) / trades.length).toFixed(1),
    profitFactor: losses.length > 0 ? sum('pnl', wins).div(sum('pnl', losses)).abs().toFixed(2) : null,
    commission: sum('commission').toString(),
    swap: sum('swap').toString(),
    costs: sum('commission').plus(sum('swap')).toString(),
    slippageCost: slippageTrades > 0 ? sum('slippageCost').toString() : null,
    slippageTrades,
    capturedPct: sum('mfeAmount').isZero() ? null : captured.div(sum('mfeAmount')).toFixed(1),
    mfeTrades: trades.filter(({ mfeAmount }) => mfeAmount !== null).length,
    curve: trades
      .map(({ closeTime }, index) => ({ time: closeTime, pnl: sum('pnl', trades.slice(index)).toString() }))
      .reverse(),
  };
}

/** Serves `trades`, newest first. A test gives its own with `Object.assign(fake.routes, tradeRoutes(...))`. */
export function tradeRoutes(trades = [fakeTrade()]): Routes {
  function matching(query: Query): Trade[] {
    const { period, ...filter } = checked(tradeFilterSchema, query);
    return trades
      .filter(({ closeTime }) => Date.parse(closeTime) >= period.start && Date.parse(closeTime) < period.end)
      .filter((trade) =>
        (['accountId', 'symbol', 'origin'] as const).every((by) => trade[by] === (filter[by] ?? trade[by])),
      );
  }

  function grouped<Item>(
    query: Query,
    by: 'currency' | 'symbol',
    itemOf: (key: string, group: Trade[]) => Item,
  ) {
    const found = matching(query);
    const keys = [...new Set(found.map((trade) => trade[by]))];
    return {
      items: keys.map((key) =>
        itemOf(
          key,
          found.filter((trade) => trade[by] === key),
        ),
      ),
      nextCursor: null,
    };
  }

  return {
    'GET /trades': ({ query }) => pageFrom(matching(query), query),
    'GET /trades/summary': ({ query }) => grouped(query, 'currency', totalsOf),
    'GET /trades/symbols': ({ query }) =>
      grouped(query, 'symbol', (name, group) => ({ name, trades: group.length })),
    'GET /trades/export': ({ query }) =>
      ['id,symbol,pnl', ...matching(query).map(({ id, symbol, pnl }) => [id, symbol, pnl].join())].join(
        '\r\n',
      ),
    'GET /accounts/:id/trades/:tradeId'(_call, accountId, id) {
      const trade = trades.find((each) => each.accountId === accountId && each.id === id);
      if (!trade) throw new ApiError(404, 'not_found');
      return trade;
    },
  };
}
