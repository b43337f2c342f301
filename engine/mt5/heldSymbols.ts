import type { BrokerSymbol, HeldSymbol } from '../broker';
import { symbolRecord, type SnapshotPush, type SymbolRecord } from './records';
import { toSymbol } from './translate';
import { bestPairFor, conversionPairsOf, isNamedAfter, toWorth, type ConversionQuote } from './worth';

type Entry = SnapshotPush['symbols'][number] & {
  symbol: BrokerSymbol;
  conversion: Omit<ConversionQuote, 'mid'> | null;
};

const TERMS = symbolRecord.omit({ bid: true, ask: true }).keyof().options;

interface HeldSymbolsOptions {
  findPairs(pairs: string[]): Promise<SymbolRecord[]>;
  midOf(symbol: string): number | undefined;
  onConversionFound(symbol: string): void;
}

/** The symbols that an account has held since its login, each with its worth and the quote that converts it. */
export class HeldSymbols {
  private readonly options: HeldSymbolsOptions;
  private readonly entries = new Map<string, Entry>();

  constructor(options: HeldSymbolsOptions) {
    this.options = options;
  }

  update({ symbols, account }: SnapshotPush): HeldSymbol[] {
    return symbols.map((measured) => {
      const known = this.entries.get(measured.info.name);
      // A converted symbol comes again every second, for its worth alone.
      const isAsBefore = known && TERMS.every((term) => known.info[term] === measured.info[term]);
      const symbol = isAsBefore ? known.symbol : toSymbol(measured.info);
      if (known) return this.describe(Object.assign(known, measured, { symbol }));
      const entry = { ...measured, symbol, conversion: null };
      this.entries.set(measured.info.name, entry);
      void this.findConversion(entry, account.currency);
      return this.describe(entry);
    });
  }

  conversionOf(symbol: string): string | undefined {
    return this.entries.get(symbol)?.conversion?.symbol;
  }

  convertedBy(symbol: string): HeldSymbol[] {
    return [...this.entries.values()]
      .filter(({ info, conversion }) => conversion?.symbol === symbol && info.name !== symbol)
      .map((entry) => this.describe(entry));
  }

  private async findConversion(entry: Entry, accountCurrency: string): Promise<void> {
    const { name } = entry.info;
    const pairs = conversionPairsOf(entry.info, accountCurrency);
    if (!pairs) return;
    if (isNamedAfter(name, pairs.inverse)) {
      entry.conversion = { symbol: name, inverse: true };
      return;
    }
    const symbol = bestPairFor(name, await this.options.findPairs([pairs.direct, pairs.inverse]));
    if (!symbol) return;
    entry.conversion = { symbol, inverse: isNamedAfter(symbol, pairs.inverse) };
    this.options.onConversionFound(symbol);
  }

  private describe({ info, symbol, worth, conversion }: Entry): HeldSymbol {
    const mid =
      conversion && (conversion.symbol === info.name ? worth?.price : this.options.midOf(conversion.symbol));
    return { symbol, worth: toWorth(info, worth, mid ? { ...conversion, mid } : null) };
  }
}
