import type { Instrument } from './instrument';
import { directionOf } from './records';
import { exact, roundTo } from './rounding';
import { DOLLAR_VALUES } from './symbols';

const WHOLE_OF_CENTS: Record<string, string> = { USC: 'USD', EUC: 'EUR', GBC: 'GBP' };
const FUTURES_CALC_MODES = [1, 33];

interface Hop {
  pair: Instrument;
  inverse: boolean;
}

/** Turns price moves into the account's currency. */
export class Money {
  readonly digits: number;
  private readonly currency: string;
  private readonly unitsInOne: number;
  private readonly routes = new Map<Instrument, Hop[] | null>();

  constructor(
    currency: string,
    private readonly instruments: Map<string, Instrument>,
  ) {
    this.currency = WHOLE_OF_CENTS[currency] ?? currency;
    this.unitsInOne = currency in WHOLE_OF_CENTS ? 100 : 1;
    this.digits = currency === 'JPY' ? 0 : 2;
  }

  round(amount: number): number {
    return roundTo(amount, this.digits);
  }

  profit(instrument: Instrument, side: number, volume: number, open: number, close: number): number {
    const move = exact(close - open) * directionOf(side);
    return this.round(move * volume * this.worth(instrument, close, move >= 0));
  }

  /** What a move of 1.0 pays on one lot that closes at `price`. */
  worth(instrument: Instrument, price: number, gaining: boolean): number {
    const { terms } = instrument;
    const stated = terms.trade_tick_value / terms.trade_tick_size;
    if (stated && FUTURES_CALC_MODES.includes(terms.trade_calc_mode)) return stated;

    let worth = terms.trade_contract_size * this.unitsInOne;
    const route = this.routeOf(instrument);
    if (!route) {
      return (
        stated || (worth * (DOLLAR_VALUES[terms.currency_profit] ?? 1)) / (DOLLAR_VALUES[this.currency] ?? 1)
      );
    }
    for (const { pair, inverse } of route) {
      // A gain is sold and a loss is bought, each at the side of the spread that is worse for the trader.
      const rate = pair === instrument ? price : gaining === inverse ? pair.quote.ask : pair.quote.bid;
      worth = inverse ? worth / rate : worth * rate;
    }
    return worth;
  }

  /** A symbol's first quote may open a better route. */
  forgetRoutes(): void {
    this.routes.clear();
  }

  private routeOf(instrument: Instrument): Hop[] | null {
    let route = this.routes.get(instrument);
    if (route === undefined) {
      const from = instrument.terms.currency_profit;
      const toDollars = this.hopsBetween(from, 'USD', instrument);
      const onwards = this.hopsBetween('USD', this.currency, instrument);
      route =
        this.hopsBetween(from, this.currency, instrument) ??
        (toDollars && onwards && [...toDollars, ...onwards]);
      this.routes.set(instrument, route);
    }
    return route;
  }

  /** Prefers the traded symbol itself, then a pair with its suffix. Only names tell: an index has two currencies too. */
  private hopsBetween(from: string, to: string, traded: Instrument): Hop[] | null {
    if (from === to) return [];
    const pairs = [traded, ...[...this.instruments.values()].filter(({ priced }) => priced)].filter(
      ({ terms }) => terms.name.startsWith(from + to) || terms.name.startsWith(to + from),
    );
    const suffix = traded.terms.name.slice(6);
    const pair = pairs.find(({ terms }) => terms.name.slice(6) === suffix) ?? pairs[0];
    return pair ? [{ pair, inverse: pair.terms.name.startsWith(to) }] : null;
  }
}
