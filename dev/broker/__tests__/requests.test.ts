import { closePosition, placeOrder } from '../core/trader';
import { desk } from './desk';

const eurusd = (terms) => ({ symbols: [{ name: 'EURUSD', bid: 1.1, ask: 1.1, ...terms }] });

describe('strict requests', () => {
  test.each([
    ['more than the position holds', {}, { volume: 1.01 }, 10038],
    ['a volume off the step', {}, { volume: 0.015 }, 10014],
    ['no volume', {}, { volume: 0 }, 10014],
    ['a rest below the minimum', { volume_min: 0.1 }, { volume: 0.95 }, 10014],
    ["the position's own side", {}, { type: 0 }, 10013],
    ['another symbol', {}, { symbol: 'GBPUSD' }, 10013],
    ['a ticket that never was', {}, { position: '77' }, 10013],
    ['IOC where only FOK is taken', { filling_mode: 1 }, { type_filling: 1 }, 10030],
    ['FOK where only IOC is taken', { filling_mode: 2 }, { type_filling: 0 }, 10030],
    ['RETURN under market execution', {}, { type_filling: 2 }, 10030],
    ['no price under instant execution', { trade_exemode: 1 }, {}, 10015],
    ['a price past the deviation', { trade_exemode: 1 }, { price: 1.1002, deviation: 19 }, 10004],
    ['a disabled symbol', { trade_mode: 0 }, {}, 10017],
    ['a position near its stop', { trade_freeze_level: 100 }, {}, 10029],
  ])('refuses %s', (_case, terms, fields, retcode) => {
    const { account, open, send, closing } = desk(eurusd(terms));
    const ticket = open('EURUSD', 'buy', 1, { sl: 1.099 });
    expect(send(closing(ticket, fields)).retcode).toBe(retcode);
    expect(account.position(ticket).volume).toBe(1);
  });

  test('a close carries its magic and a shortened comment to the deal, and cannot run twice', () => {
    const { open, send, closing, lastDeal } = desk();
    const request = closing(open('EURUSD', 'buy', 1), {
      magic: '7720600000001',
      comment: 'a comment of 23 letters',
    });
    expect(send(request)).toMatchObject({ retcode: 10009, deal: lastDeal().ticket, volume: 1, price: 1.1 });
    expect(lastDeal()).toMatchObject({ reason: 3, magic: '7720600000001', comment: 'a comment of 23 ' });
    expect(send(request).retcode).toBe(10036);
  });

  test('a long comment never reaches the server', () => {
    const { account, bridge, open, closing } = desk();
    expect(
      bridge.errorOf('order_send', [closing(open('EURUSD', 'buy', 1), { comment: 'x'.repeat(30) })]),
    ).toBe(-2);
    expect(account.requests).toEqual([]);
  });

  test('a close that names no position opens a second one', () => {
    const { account, open, send, closing } = desk();
    send(closing(open('EURUSD', 'buy', 1), { position: undefined }));
    expect(account.positions.size).toBe(2);
  });

  test('FIFO closes the oldest first', () => {
    const { open, send, closing } = desk({ fifo: true });
    const [older, newer] = [open('EURUSD', 'buy', 1), open('EURUSD', 'buy', 1)];
    expect([newer, older, newer].map((ticket) => send(closing(ticket)).retcode)).toEqual([
      10045, 10009, 10009,
    ]);
  });

  test('stops keep their distance, and one left out is removed', () => {
    const { account, open, send } = desk(eurusd({ trade_stops_level: 50 }));
    const position = open('EURUSD', 'buy', 1, { tp: 1.2 });
    const retcodes = [1.09951, 1.101, 1.0995, 1.0995].map((sl) => send({ action: 6, position, sl }).retcode);
    expect(retcodes).toEqual([10016, 10016, 10009, 10025]);
    expect(account.position(position)).toMatchObject({ sl: 1.0995, tp: 0 });
  });

  test('cancels a pending order once', () => {
    const { account, send } = desk();
    const { ticket: order } = placeOrder(account, { symbol: 'EURUSD', type: 2, volume: 1, price: 1.09 });
    expect([send({ action: 8, order }).retcode, send({ action: 8, order }).retcode]).toEqual([10009, 10013]);
  });
});

describe('faults', () => {
  function withPosition(faults, volume = 1) {
    const table = desk();
    const ticket = table.open('EURUSD', 'buy', volume);
    table.account.setFaults(faults);
    return { ...table, ticket, close: (fields?) => table.send(table.closing(ticket, fields)) };
  }

  test.each([
    [{ retcode: 10006 }, 10006],
    [{ closedSymbols: ['EURUSD'] }, 10018],
    [{ algoTradingOff: true }, 10027],
    [{ expertsForbidden: true }, 10026],
    [{ tradingDisabled: true }, 10017],
    [{ offline: true }, 10031],
  ])('%j refuses the engine with %d, and not the trader', (faults, retcode) => {
    const { account, ticket, close } = withPosition(faults);
    expect(close().retcode).toBe(retcode);
    expect(closePosition(account, ticket).volume).toBe(1);
  });

  test('lists each request with its retcode and its time since the last tick', () => {
    const { account, clock, tick, close } = withPosition({ refuseNext: [10004] });
    tick('EURUSD', 1.099);
    for (const ms of [3, 4]) {
      clock.advance(ms);
      close();
    }
    expect(account.requests).toMatchObject([
      { action: 1, retcode: 10004, reactionMs: 3 },
      { action: 1, retcode: 10009, reactionMs: 7 },
    ]);
  });

  test('a lost reply has filled', () => {
    const { account, ticket, close } = withPosition({ loseReplies: 1 });
    expect(close({ volume: 0.25 })).toMatchObject({ retcode: 10012, deal: '0', volume: 0 });
    expect(close({ volume: 0.25 }).retcode).toBe(10009);
    expect(account.position(ticket).volume).toBe(0.5);
  });

  test('a partial fill takes at least one step', () => {
    const { close } = withPosition({ fillRatio: 0.4 }, 0.05);
    const fills = [close(), close(), close(), close()];
    expect(fills.map(({ volume }) => volume)).toEqual([0.02, 0.01, 0.01, 0.01]);
    expect(fills.map(({ retcode }) => retcode)).toEqual([10010, 10010, 10010, 10009]);
  });

  test('slippage is against the trader on both sides', () => {
    const { open, send, closing, close } = withPosition({ slippagePoints: 15 });
    expect([close().price, send(closing(open('EURUSD', 'sell', 1))).price]).toEqual([1.09985, 1.10015]);
  });

  test('a slow fill is a live order, blocks its bridge, and takes the later price', () => {
    const { account, bridge, clock, ticket, tick, closing } = withPosition({ fillDelayMs: 2000 });
    const [reply, queued] = [bridge.begin('order_send', [closing(ticket)]), bridge.begin('account_info')];
    tick('EURUSD', 1.098);
    clock.advance(1999);
    expect([reply(), queued()]).toEqual([undefined, undefined]);
    expect([...account.orders.values()]).toMatchObject([{ type: 1, position_id: ticket }]);
    clock.advance(1);
    expect([reply().result.price, queued().result.balance]).toEqual([1.098, 9800]);
  });

  test('a slow fill whose position has gone opens nothing', () => {
    const { account, bridge, clock, ticket, closing } = withPosition({ fillDelayMs: 50 });
    const reply = bridge.begin('order_send', [closing(ticket)]);
    closePosition(account, ticket);
    clock.advance(50);
    expect([reply().result.retcode, account.positions.size, account.orders.size]).toEqual([10036, 0, 0]);
  });

  test('a late fill answers done with no deal, which follows', () => {
    const { account, clock, close } = withPosition({ lateFillMs: 1000 });
    expect(close()).toMatchObject({ retcode: 10009, deal: '0', price: 0 });
    expect(close().retcode).toBe(10039);
    clock.advance(1000);
    expect(account.positions.size).toBe(0);
  });

  test('positions and deals can each lag a fill', () => {
    const { bridge, clock, ticket, tick, close } = withPosition({ positionLagMs: 1000, dealLagMs: 2000 });
    const seen = () => [
      bridge.call('positions_get')[0].volume,
      bridge.call('history_deals_get', [], { position: ticket }).length,
      bridge.call('account_info').balance,
    ];
    tick('EURUSD', 1.099);
    close({ volume: 0.5 });
    expect(seen()).toEqual([1, 1, 10_000]);
    clock.advance(1000);
    expect(seen()).toEqual([0.5, 1, 10_000]);
    clock.advance(1000);
    expect(seen()).toEqual([0.5, 2, 9950]);
  });
});
