import { dec } from './decimal';

/** What a pip is worked out from, under MT5's field names. Brokers leave any of it empty. */
interface PipClues {
  name: string;
  path?: string | null;
  currency_base?: string | null;
  currency_profit?: string | null;
  digits?: number | null;
  point?: number | null;
  trade_calc_mode?: number | null;
}

const CURRENCY_CODES = new Set(
  `AED ARS AUD BRL CAD CHF CLP CNH CNY COP CZK DKK EUR GBP HKD HUF IDR ILS INR JPY KRW
   MXN MYR NGN NOK NZD PHP PLN RON RUB RUR SAR SEK SGD THB TRY TWD USD ZAR`.split(/\s+/),
);

const GOLD = /^(XAU|GOLD(?!M[AI]N))/;
const SILVER = /^(XAG|SILVER)/;
const BITCOIN = /^(?:BTC|XBT|BITCOIN)[^A-Z]?([A-Z]{3})?/;
const INDEX_NAMES = new RegExp(
  '^((US|USA|NAS|NDX|NQ|SP|SPX|DJ|DJI|WS|DOW|RUSS?|UK|FTSE|DE|GER|DAX|F|FR|FRA|CAC|EU|EUSTX|STOXX|ESTX|ES|ESP|' +
    'SPA|SPN|IT|N|NL|NETH|SWI|CH|SE|NOR|JP|JPN|NIKKEI|HK|HKG|HSI|CN|CHINA|AU|AUS|ASX|CA|SA|SG|IN|TECDE|MIDDE)' +
    '_?(20|25|30|33|35|40|50|60|100|200|225|500|2000)(?!\\d)|USTEC|USATECH|NASDAQ|CHINAH|(DAX|NDX|SPX|DJI)(?![A-Z]))',
);
const SHARE_FOLDER = /STOCK|SHARE|EQUIT|ETF/;
const INDEX_FOLDER = /INDEX|INDICES|INDICIES/;
const INDEX_CALC_MODE = 3;

function pointOf({ point, digits }: PipClues) {
  if (point) return dec(point);
  return typeof digits === 'number' ? dec(1).shiftedBy(-digits) : null;
}

function quoteCurrencyOfPair(name: string, clues: PipClues): string | null {
  const letters = name.replace(/[^A-Z0-9]/g, '');
  const [base, quote] = [letters.slice(0, 3), letters.slice(3, 6)];
  if (CURRENCY_CODES.has(base) && CURRENCY_CODES.has(quote)) return quote;
  // Indices and bonds also carry two currencies, so the record counts only where the name repeats them.
  const [statedBase, statedQuote] = [clues.currency_base ?? '', clues.currency_profit ?? ''];
  const isPair = CURRENCY_CODES.has(statedBase) && CURRENCY_CODES.has(statedQuote);
  return isPair && letters.includes(statedBase + statedQuote) ? statedQuote : null;
}

function isBitcoinInMoney(name: string): boolean {
  const match = BITCOIN.exec(name);
  return match !== null && (match[1] === undefined || CURRENCY_CODES.has(match[1]));
}

/** MT5 knows points but no pips, so this follows what traders mean by one. */
export function pipSizeOf(clues: PipClues): string {
  const name = clues.name.toUpperCase().replace(/^[^A-Z0-9]+/, '');
  const folder = (clues.path ?? '').toUpperCase().replace(/\\[^\\]*$/, '');
  const point = pointOf(clues);
  const tenPoints = point?.times(10).toString() ?? '0.1';

  const inIndexFolder = INDEX_FOLDER.test(folder);
  // A mining share can be called GOLD.
  if (SHARE_FOLDER.test(folder) && !inIndexFolder) return tenPoints;
  if (GOLD.test(name) || clues.currency_base === 'XAU') return '0.1';
  if (SILVER.test(name) || clues.currency_base === 'XAG') return '0.01';
  if (isBitcoinInMoney(name)) return '1';

  const quoteCurrency = quoteCurrencyOfPair(name, clues);
  if (quoteCurrency === 'JPY' || quoteCurrency === 'HUF') return '0.01';
  // A pip is never finer than the quote itself, as it would be for the won or the Chilean peso.
  if (quoteCurrency) return point?.gt('0.0001') ? tenPoints : '0.0001';

  return inIndexFolder || INDEX_NAMES.test(name) || clues.trade_calc_mode === INDEX_CALC_MODE
    ? '1'
    : tenPoints;
}
