import { z } from 'zod';
import { dec } from '../../../domain/decimal';
import type { SymbolDetail } from '../../../domain/market';
import { isUsableQuote, type BrokerSymbol } from '../../broker';
import { OrderType } from '../orderRequest';
import { symbolRecord, type SymbolRecord } from '../records';
import { decimalTextOf, toSymbol } from '../translate';
import { readList, type HistorySource } from './source';

/** Long enough for someone typing a name. A broker's thousands of symbols are too many to keep for each account. */
const CATALOGUE_KEPT_MS = 30_000;
/** The terminal rounds a profit to cents, so it is measured over a long move. */
const MEASURED_POINTS = 1_000;

/** `m` and `.pro` mark an account type, whereas `T` makes BTCUSD another symbol. */
const SUFFIX = /^([^A-Za-z0-9].*|[a-z]+)$/;

function symbolMeant(typedName: string, names: string[]): string | null {
  const typed = typedName.trim();
  const plain = typed.replace(/[\s/]/g, '').toUpperCase();
  const startsAlike = (name: string) => plain !== '' && name.toUpperCase().startsWith(plain);
  const readings = [
    (name: string) => name === typed,
    (name: string) => [typed.toUpperCase(), plain].includes(name.toUpperCase()),
    (name: string) => startsAlike(name) && SUFFIX.test(name.slice(plain.length)),
  ];
  const [match = null, ...others] =
    readings.map((fits) => names.filter(fits)).find(({ length }) => length) ?? [];
  return others.length === 0 ? match : null;
}

/** The broker's symbols, under the broker's own names. */
export class SymbolCatalogue {
  private readonly source: HistorySource;
  private catalogue: Promise<BrokerSymbol[]> | null = null;

  constructor(source: HistorySource) {
    this.source = source;
  }

  symbols(): Promise<BrokerSymbol[]> {
    if (!this.catalogue) {
      const forget = () => (this.catalogue = null);
      this.catalogue = readList(this.source, { name: 'symbols_get' }, (row) =>
        toSymbol(symbolRecord.parse(row)),
      );
      this.catalogue.then(() => setTimeout(forget, CATALOGUE_KEPT_MS).unref(), forget);
    }
    return this.catalogue;
  }

  async findSymbol(typedName: string): Promise<(BrokerSymbol & SymbolDetail) | null> {
    const names = (await this.symbols()).map(({ name }) => name);
    const name = symbolMeant(typedName, names);
    if (name === null) return null;
    const record = await this.select(name);
    if (!isUsableQuote(record)) return { ...toSymbol(record), bid: null, ask: null, moneyPerPrice: null };
    return {
      ...toSymbol(record),
      bid: decimalTextOf(record.bid),
      ask: decimalTextOf(record.ask),
      moneyPerPrice: await this.moneyPerPrice(record),
    };
  }

  /** Quotes and prices come only for a symbol in Market Watch. */
  async select(name: string): Promise<SymbolRecord> {
    await this.source.value('symbol_select', name, true);
    return symbolRecord.parse(await this.source.value('symbol_info', name));
  }

  private async moneyPerPrice({ name, bid, digits, volume_max }: SymbolRecord): Promise<string | null> {
    const move = dec(MEASURED_POINTS).shiftedBy(-digits);
    const lots = volume_max || 1;
    const answer = await this.source
      .value('order_calc_profit', OrderType.Buy, name, lots, move.plus(bid).toNumber(), bid)
      .catch(() => null);
    const loss = z.number().safeParse(answer).data;
    return loss ? dec(loss).abs().div(move.times(lots)).toString() : null;
  }
}
