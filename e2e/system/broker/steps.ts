import { DateTime } from 'luxon';
import { readUntil } from '../../support';

export const isFlat = ({ positions }) => positions.length === 0;

export const untilHolding = (account, count) => account.until(({ positions }) => positions.length === count);

export const untilFloating = (account, pnl) => account.until(({ day }) => Number(day?.floatingPnl) === pnl);

export const untilRealized = (account, pnl) => account.until(({ day }) => Number(day?.realizedPnl) === pnl);

export const untilTrades = (account, count) => readUntil(account.trades, (trades) => trades.length === count);

export const untilEvent = async (account, code) =>
  (await readUntil(account.events, (events) => events.some((event) => event.code === code))).find(
    (event) => event.code === code,
  );

export const eventCodes = async (account) => (await account.events()).map(({ code }) => code);

export const retcodesOf = ({ requests }) => requests.map(({ retcode }) => retcode);

export const perTrade = (perTradeMax) => ({ perTradeMax, perTradeMode: 'money' });

/** The deals of a EURUSD trade that ended a minute ago, on the broker's clock of New York + 7 h. */
export function pastTrade(profit) {
  const now = Date.now() + (DateTime.now().setZone('America/New_York').offset + 7 * 60) * 60_000;
  const deal = { position_id: 900, symbol: 'EURUSD', volume: 1 };
  return [
    { ...deal, ticket: 901, order: 900, time_msc: now - 120_000, type: 0, entry: 0, price: 1.1 },
    {
      ...deal,
      ticket: 902,
      order: 903,
      time_msc: now - 60_000,
      type: 1,
      entry: 1,
      price: 1.1 + profit / 1e5,
      profit,
    },
  ];
}
