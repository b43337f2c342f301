import type { HeldSymbol } from '../broker';
import type { SnapshotPush, SymbolRecord } from './records';
import { toSymbol } from './translate';
import { bestPairFor, conversionPairsOf, isNamedAfter, toWorth, type ConversionQuote } from './worth';

type Entry = SnapshotPush['symbols'][number] & { conversion: Omit<ConversionQuote, 'mid'> | null };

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
      if (known) return this.describe(Object.assign(known, measured));
      const entry = { ...measured, conversion: null };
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

  private describe({ info, worth, conversion }: Entry): HeldSymbol {
    const mid =
      conversion && (conversion.symbol === info.name ? worth?.price : this.options.midOf(conversion.symbol));
    return { symbol: toSymbol(info), worth: toWorth(info, worth, mid ? { ...conversion, mid } : null) };
  }
}
