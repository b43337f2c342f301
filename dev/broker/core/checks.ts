import type { Account } from './account';
import type { Instrument } from './instrument';
import { directionOf, opposite, Retcode, TradeRefusal, type Position } from './records';
import { exact, roundTo } from './rounding';

/** The trade server's rules, which hold for the trader and for a program alike. */

export interface Stops {
  sl: number;
  tp: number;
}

const isMultiple = (value: number, step: number) => Number.isInteger(roundTo(value / step, 5));

export function checkPriced({ priced, terms }: Instrument): void {
  if (!priced) throw new TradeRefusal(Retcode.PriceOff, `${terms.name} has no price yet: send it a tick`);
}

export function checkVolume({ terms }: Instrument, volume: number): void {
  const { volume_min: least, volume_max: most, volume_step: step } = terms;
  if (volume >= least && volume <= most && isMultiple(volume, step)) return;
  throw new TradeRefusal(Retcode.InvalidVolume, `Volume must be ${least} to ${most}, in steps of ${step}`);
}

export function checkClose(account: Account, position: Position, volume: number): void {
  const instrument = account.instrument(position.symbol);
  const left = exact(position.volume - volume);
  if (left < 0) throw new TradeRefusal(Retcode.InvalidCloseVolume, `The position holds ${position.volume}`);
  checkVolume(instrument, volume);
  if (left > 0 && left < instrument.terms.volume_min) {
    throw new TradeRefusal(Retcode.InvalidVolume, 'That would leave less than the smallest volume');
  }
  if (!account.terms.fifo) return;
  const oldest = [...account.positions.values()].find(({ symbol }) => symbol === position.symbol);
  if (oldest !== position) throw new TradeRefusal(Retcode.FifoClose, 'The oldest position must close first');
}

export function checkStops(instrument: Instrument, side: number, { sl, tp }: Stops, from?: number): void {
  const { trade_stops_level, point, trade_tick_size } = instrument.terms;
  const price = from ?? instrument.priceFor(opposite(side));
  const fits = (level: number, direction: number) => {
    const distance = exact((level - price) * direction);
    return distance > 0 && distance >= exact(trade_stops_level * point) && isMultiple(level, trade_tick_size);
  };
  if (sl < 0 || tp < 0 || (sl && !fits(sl, -directionOf(side))) || (tp && !fits(tp, directionOf(side)))) {
    throw new TradeRefusal(
      Retcode.InvalidStops,
      `A stop is off the price grid, too near ${price} or past it`,
    );
  }
}

export function checkNotFrozen({ terms }: Instrument, price: number, levels: number[]): void {
  const reach = exact(terms.trade_freeze_level * terms.point);
  if (reach > 0 && levels.some((level) => level > 0 && exact(Math.abs(level - price)) <= reach)) {
    throw new TradeRefusal(Retcode.Frozen, 'The price is too near a level to touch it');
  }
}

export function checkMargin(account: Account, symbol: string, volume: number, price: number): void {
  if (account.terms.stopOutPct === undefined) return;
  if (account.margin + account.marginFor(symbol, volume, price) > account.equity) {
    throw new TradeRefusal(Retcode.NoMoney, 'Not enough free margin');
  }
}
