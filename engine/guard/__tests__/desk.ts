import { dec } from '../../../domain/decimal';
import { planInputSchema } from '../../../domain/plans/schema';
import { rulesInputSchema } from '../../../domain/rules';
import { Guard } from '../guard';

const ACCOUNT_ID = '00000000-0000-4000-8000-000000000000';
export const HOUR = 3_600_000;

const CONTRACTS = { EURUSD: 100_000, GBPUSD: 100_000, XAUUSD: 100 };
const lots = (volume) => Math.round(volume * 1e6) / 1e6;
const cents = (amount) => Math.round(amount * 100) / 100 + 0;

/** A guard before a broker that does only what the test says, on a clock that the test moves. */
export class Desk {
  positions = [];
  orders = [];
  filledOrders = [];
  deals = [];
  requests = [];
  events = [];
  fills = [];
  excursions = [];
  plans = new Map();
  quotes = {
    EURUSD: { bid: 1.1, ask: 1.1 },
    GBPUSD: { bid: 1.3, ask: 1.3 },
    XAUUSD: { bid: 2650, ask: 2650 },
  };
  quotesAtReset = [];
  terms = { netting: false, fifo: false, tradeBlock: null };
  /** Replaces the broker's answer to a request: a retcode, 'hold', or undefined to fill it. */
  answer = (_request) => undefined;
  held = [];
  /** What a lagging terminal still shows. */
  frozen = {};
  historyHangs = false;
  /** False loses the guard's records, as a crash before the commit does. */
  records = true;
  online = false;

  stored = { memory: null, deals: [] };
  sentDeals = 0;
  lastTicket = 100;
  queue = [];

  constructor({
    balance = 10_000,
    startBalance = null,
    at = '2027-01-07T12:00:00Z',
    specs = {},
    contracts = {},
    ...terms
  } = {}) {
    Object.assign(this, {
      balance,
      startBalance,
      specs,
      now: Date.parse(at),
      contracts: { ...CONTRACTS, ...contracts },
    });
    Object.assign(this.terms, terms);
  }

  start(rules) {
    const newId = () => String(++this.lastTicket);
    this.guard = new Guard(
      { accountId: ACCOUNT_ID, ...this.stored, startBalance: this.startBalance, senders: 2, newId },
      this.now,
    );
    this.records = true;
    this.reconnect();
    if (rules) expect(this.setRules(rules)).toBeNull();
    return this;
  }

  stop() {
    Object.assign(this, { guard: null, online: false, held: [] });
  }

  restart() {
    this.stop();
    return this.start();
  }

  loseFeed() {
    this.online = false;
    this.step({ type: 'lost', reason: 'feed_lost' });
  }

  reconnect() {
    this.online = true;
    this.sentDeals = this.deals.length;
    const symbols = Object.entries(this.contracts).map(([name, size]) => ({
      symbol: this.spec(name),
      worth: { gain: dec(size), loss: dec(size), conversion: null },
    }));
    this.step({ type: 'symbols', symbols });
    this.publish();
  }

  spec(name) {
    const sizes =
      name === 'XAUUSD'
        ? { digits: 3, pipSize: '0.1', tickSize: '0.001' }
        : { digits: 5, pipSize: '0.0001', tickSize: '0.00001' };
    const volumes = { volumeMin: '0.01', volumeMax: '100', volumeStep: '0.01' };
    const terms = {
      fillingModes: 2,
      executionMode: 2,
      tradeMode: 4,
      stopsDistance: '0',
      freezeDistance: '0',
    };
    return { name, description: '', ...sizes, ...volumes, ...terms, ...this.specs[name] };
  }

  step(input) {
    const { orders, reads, records, refusal } = this.guard.step(input, this.now);
    if (records && this.records) {
      this.stored = {
        memory: JSON.parse(JSON.stringify(this.guard.memory())),
        deals: [...this.stored.deals, ...records.deals],
      };
      this.startBalance = this.view.startBalance;
      for (const list of ['events', 'fills', 'excursions']) this[list].push(...records[list]);
      for (const plan of records.plans) this.plans.set(plan.id, plan);
    }
    for (const order of orders) {
      this.requests.push({ ...order.request, at: this.now });
      this.queue.push(() => this.receive(order));
    }
    for (const read of reads) this.queue.push(() => this.read(read));
    if (!this.draining) {
      this.draining = true;
      while (this.queue.length > 0) this.queue.shift()();
      this.draining = false;
    }
    return refusal;
  }

  read(read) {
    if (read.type === 'prices') this.step({ type: 'prices', at: read.at, quotes: this.quotesAtReset });
    if (read.type === 'summary') this.step({ ...read, summary: this.summary });
    if (read.type === 'history' && !this.historyHangs)
      this.step({
        type: 'history',
        deals: this.frozen.deals ?? this.deals,
        orders: read.withOrders ? this.filledOrders : [],
      });
  }

  receive(order) {
    const answer = this.answer(order.request);
    if (answer === 'hold') this.held.push(order);
    else if (answer === undefined) this.reply(order, this.execute(order.request));
    else this.reply(order, typeof answer === 'object' ? answer : { retcode: answer });
  }

  reply({ orderId }, result) {
    this.step({ type: 'order_result', orderId, result: { volume: 0, dealt: false, ...result } });
    this.publish();
  }

  execute(request, volume = request.volume) {
    const position = this.positions.find(({ id }) => id === request.ticket);
    if (request.kind === 'cancel') {
      const isThere = this.orders.some(({ ticket }) => ticket === request.ticket);
      this.orders = this.orders.filter(({ ticket }) => ticket !== request.ticket);
      return { retcode: isThere ? 10009 : 10013 };
    }
    if (!position) return { retcode: 10036 };
    if (volume > position.volume) return { retcode: 10038 };
    if (request.kind === 'stops') Object.assign(position, { sl: request.sl, tp: request.tp });
    else this.bookExit(position, { volume, magic: request.magic, reason: 3 });
    return { retcode: volume < request.volume ? 10010 : 10009, volume, dealt: true };
  }

  profitOf({ symbol, side, openPrice }, volume) {
    return cents(
      (this.closingPrice(symbol, side) - openPrice) *
        (side === 'buy' ? 1 : -1) *
        volume *
        this.contracts[symbol],
    );
  }

  closingPrice(symbol, side) {
    return this.quotes[symbol][side === 'buy' ? 'bid' : 'ask'];
  }

  book({ volume = 0, price = 0, profit = 0, commission = 0, ...fields }) {
    const amounts = {
      volume: `${volume}`,
      price: `${price}`,
      profit: `${profit}`,
      commission: `${commission}`,
      swap: '0',
      fee: '0',
    };
    const blank = { order: '0', positionId: '0', entry: 0, reason: 0, magic: '0', symbol: '', comment: '' };
    this.deals = [
      ...this.deals,
      {
        ticket: `${++this.lastTicket}`,
        time: this.now,
        brokerTime: this.now,
        ...blank,
        ...amounts,
        ...fields,
      },
    ];
    this.balance = cents(this.balance + profit + commission);
  }

  bookExit(position, { volume = position.volume, ...fields }) {
    const { id, symbol, side } = position;
    const fill = { volume, price: this.closingPrice(symbol, side), profit: this.profitOf(position, volume) };
    const order = `${++this.lastTicket}`;
    this.book({ positionId: id, order, symbol, type: side === 'buy' ? 1 : 0, entry: 1, ...fill, ...fields });
    const rest = { ...position, volume: lots(position.volume - volume), updateTime: this.now };
    this.positions = this.positions
      .map((other) => (other === position ? rest : other))
      .filter((other) => other.volume > 0);
  }

  publish() {
    if (!this.online) return;
    const { positions, deals, balance } = { ...this, ...this.frozen };
    const shown = positions.map((position) => ({
      ...position,
      ticket: position.id,
      volume: dec(position.volume),
      openPrice: dec(position.openPrice),
      sl: position.sl ? dec(position.sl) : null,
      tp: position.tp ? dec(position.tp) : null,
      currentPrice: dec(this.closingPrice(position.symbol, position.side)),
      profit: dec(this.profitOf(position, position.volume)),
      swap: dec(position.swap ?? 0),
    }));
    const money = {
      currency: 'USD',
      currencyDigits: 2,
      balance: dec(balance),
      credit: dec(this.credit ?? 0),
    };
    const fresh = deals.slice(this.sentDeals);
    this.sentDeals = deals.length;
    this.step({
      type: 'snapshot',
      snapshot: { ...this.terms, ...money, positions: shown, orders: this.orders, deals: fresh },
    });
  }

  /** The terminal goes on showing these parts as they are, until `catchUp`. */
  lag(...parts) {
    for (const part of parts) this.frozen[part] = this[part];
  }

  catchUp() {
    this.frozen = {};
    this.publish();
  }

  open(side, volume, { symbol = 'EURUSD', commission = 0, order, ...fields } = {}) {
    this.now += 1;
    const price = this.closingPrice(symbol, side === 'buy' ? 'sell' : 'buy');
    const earlier = this.terms.netting
      ? this.positions.find((position) => position.symbol === symbol)
      : undefined;
    const total = lots(volume + (earlier?.volume ?? 0));
    const openPrice = earlier ? lots((earlier.openPrice * earlier.volume + price * volume) / total) : price;
    const id = earlier?.id ?? order ?? `${++this.lastTicket}`;
    const position = {
      id,
      symbol,
      side,
      openTime: this.now,
      ...earlier,
      volume: total,
      openPrice,
      updateTime: this.now,
      ...fields,
    };
    this.positions = [...this.positions.filter((other) => other !== earlier), position];
    const origin = { order: order ?? `${++this.lastTicket}`, reason: fields.byExpert ? 3 : 0 };
    this.book({ positionId: id, symbol, type: side === 'buy' ? 0 : 1, volume, price, commission, ...origin });
    this.publish();
    return id;
  }

  close(id, fields = {}) {
    this.now += 1;
    this.bookExit(
      this.positions.find((position) => position.id === id),
      fields,
    );
    this.publish();
  }

  /** One deal that turns a netting position into `volume` lots the other way. */
  reverse(id, volume, fields = {}) {
    this.now += 1;
    const position = this.positions.find((other) => other.id === id);
    const { symbol, side } = position;
    const price = this.closingPrice(symbol, side);
    const fill = {
      volume: lots(position.volume + volume),
      price,
      profit: this.profitOf(position, position.volume),
    };
    this.book({ positionId: id, symbol, type: side === 'buy' ? 1 : 0, entry: 2, ...fill, ...fields });
    const opened = { side: side === 'buy' ? 'sell' : 'buy', volume, openPrice: price, openTime: this.now };
    const reversed = { ...position, ...opened, updateTime: this.now };
    this.positions = this.positions.map((other) => (other === position ? reversed : other));
    this.publish();
  }

  /** One lot of EURUSD, opened and closed for `profit`. */
  trade(profit, options) {
    const id = this.open('buy', 1, options);
    this.close(id, { profit });
  }

  placeOrder(side, volume) {
    this.now += 1;
    const ticket = `${++this.lastTicket}`;
    this.orders = [
      ...this.orders,
      { ticket, symbol: 'EURUSD', side, volume: dec(volume), setupTime: this.now, pending: true },
    ];
    this.publish();
    return ticket;
  }

  fillOrder(ticket) {
    const { side, volume, setupTime } = this.orders.find((order) => order.ticket === ticket);
    this.filledOrders.push({ ticket, setupTime, doneTime: this.now + 1 });
    this.orders = this.orders.filter((order) => order.ticket !== ticket);
    return this.open(side, volume.toNumber(), { order: ticket });
  }

  deposit(profit) {
    this.book({ type: 2, profit });
    this.publish();
  }

  /** One poll's ticks, each `[symbol, bid, ask]`, a millisecond apart unless `together`. */
  ticks(rows, together = false) {
    const ticks = rows.map(([symbol, bid, ask = bid], index) => {
      if (index === 0 || !together) this.now += 1;
      if (bid > 0 && ask >= bid) this.quotes[symbol] = { bid, ask };
      return { symbol, bid, ask, time: this.now };
    });
    if (this.online) this.step({ type: 'ticks', ticks });
  }

  /** Moves EURUSD to each of these distances from 1.1000. */
  pips(...distances) {
    this.ticks(distances.map((distance) => ['EURUSD', lots(1.1 + distance / 10_000)]));
  }

  pass(ms) {
    const end = this.now + ms;
    while (this.guard && this.guard.wakeAt <= end) {
      this.now = Math.max(this.now, this.guard.wakeAt);
      this.step({ type: 'clock' });
      if (this.guard.wakeAt <= this.now) throw new Error('The guard would spin');
    }
    this.now = end;
  }

  passTo(time) {
    this.pass(Date.parse(time) - this.now);
  }

  save(rules) {
    return rulesInputSchema.parse({
      dailyLossLimit: 1e9,
      dailyLossMode: 'money',
      perTradeMode: 'money',
      ...rules,
    });
  }

  setRules(rules) {
    return this.step({ type: 'save_rules', save: this.save(rules) });
  }

  /** Levels are `[kind, pips, closePct]`. */
  plan({ levels = [], planId = 'plan', ...fields }, type = 'create_plan') {
    const { accountId, ...draft } = planInputSchema.parse({
      accountId: ACCOUNT_ID,
      symbol: 'EURUSD',
      side: 'buy',
      levels: levels.map(([kind, trigger, closePct, more]) => ({
        kind,
        trigger,
        closePct,
        triggerUnit: 'pips',
        ...more,
      })),
      ...fields,
    });
    return this.step({ type, planId, draft, symbol: this.spec(draft.symbol) });
  }

  get view() {
    return this.guard.view(this.now);
  }

  get volumes() {
    return this.positions.map((position) => position.volume);
  }

  paramsOf(code) {
    return this.events.filter((event) => event.code === code).map((event) => event.params);
  }

  /** Our closes, as `volume reason`. */
  get closes() {
    return this.paramsOf('position_closed').map(({ volume, reason }) => `${volume} ${reason}`);
  }
}

export const deskWith = (rules, options) => new Desk(options).start(rules);
