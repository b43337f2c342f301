import { DateTime } from 'luxon';
import type { Language } from '../auth';
import { dec } from '../decimal';
import { formatAmount, formatNumber } from '../format';
import type { CodedEvent, EventCode } from './catalogue';
import en from './locales/en.json';
import ptBR from './locales/pt-BR.json';

export interface Reader {
  language: Language;
  timezone: string;
}

export interface EventWording {
  title: string;
  body: string;
}

/** A sentence may have variants, such as `title_partial`. */
type Sentences = EventWording & Partial<Record<string, string>>;
type Locale = typeof en;

// The type makes a sentence that is missing in either language a compile error.
const LOCALES: Record<Language, Locale & { events: Record<EventCode, Sentences> }> = { en, 'pt-BR': ptBR };

const MONEY_PARAMS = ['pnl', 'limit', 'target', 'equity', 'closeAt', 'floor', 'room'];
const NUMBER_PARAMS = ['price', 'requests', 'cap'];
const TIME_PARAMS = ['until', 'resetsAt'];

/** Puts each value in place of its `{{name}}`. */
export const fillIn = (sentence: string, values: Record<string, unknown>): string =>
  sentence.replace(/{{(\w+)}}/g, (_, name: string) => String(values[name]));

/** Names its zone, since an alert may be read anywhere. */
export const wordTime = (iso: string, { language, timezone }: Reader): string =>
  DateTime.fromISO(iso, { zone: timezone, locale: language }).toLocaleString({
    month: 'short',
    day: 'numeric',
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
    timeZoneName: 'short',
  });

function wordDuration(ms: number, language: Language): string {
  if (ms < 1_000) return `${Math.ceil(ms)}\u00a0ms`;
  if (ms < 60_000) return `${formatNumber(Math.round(ms / 100) / 10, language)}\u00a0s`;
  const minutes = Math.round(ms / 60_000);
  return minutes < 60 ? `${minutes}\u00a0min` : `${Math.floor(minutes / 60)}\u00a0h ${minutes % 60}\u00a0min`;
}

/** With two decimals or more, as MetaTrader shows them. */
const wordLots = (volume: string, language: Language): string =>
  formatNumber(volume, language, { decimals: Math.max(2, dec(volume).decimalPlaces() ?? 0) });

function wordAnswer(retcode: number | null, locale: Locale): string {
  if (retcode === null) return locale.answer.none;
  const meanings: Partial<Record<string, string>> = locale.retcode;
  return fillIn(locale.answer.coded, { retcode, meaning: meanings[retcode] ?? locale.retcode.other });
}

function figuresOf({ params }: CodedEvent, reader: Reader): Record<string, string> {
  const currency = 'currency' in params ? params.currency : null;
  const word = (name: string, value: string) => {
    if (MONEY_PARAMS.includes(name)) {
      return formatAmount(value, currency, reader.language, { signed: name === 'pnl' });
    }
    if (name === 'volume') return wordLots(value, reader.language);
    if (NUMBER_PARAMS.includes(name)) return formatNumber(value, reader.language);
    return TIME_PARAMS.includes(name) ? wordTime(value, reader) : value;
  };
  return Object.fromEntries(
    Object.entries(params)
      .filter(([, value]) => value !== null)
      .map(([name, value]) => [name, word(name, String(value))]),
  );
}

/** Phrases for the parameters that mean the same in every event that has them. */
function sharedPhrasesOf({ params }: CodedEvent, locale: Locale): Record<string, string> {
  const phrases: Record<string, string> = {};
  if ('side' in params) phrases.position = fillIn(locale.position[params.side], { symbol: params.symbol });
  if ('retcode' in params) phrases.answer = wordAnswer(params.retcode, locale);
  if ('watchOnly' in params) {
    const close = 'positionId' in params ? locale.action.closeOne : locale.action.closeAll;
    phrases.action = params.watchOnly ? locale.action.watchOnly : close;
  }
  return phrases;
}

function ownPhrasesOf(
  { code, params }: CodedEvent,
  locale: Locale,
  language: Language,
): { variant?: string | false } & Record<string, unknown> {
  switch (code) {
    case 'breach_recovered':
      return { closeReason: locale.closeReason[params.reason] };
    case 'position_closed':
      return { closeReason: locale.closeReason[params.reason], variant: params.partial && 'partial' };
    case 'flat':
      return {
        closeReason: locale.closeReason[params.reason],
        duration: wordDuration(params.tookMs, language),
      };
    case 'locked':
      return { lock: locale.lock[params.kind], variant: params.until !== null && 'timed' };
    case 'unlocked':
      return { lock: locale.lock[params.kind], variant: params.stillLocked && 'stillLocked' };
    case 'protection_lost':
      return { blindReason: locale.blindReason[params.reason], variant: params.reason };
    case 'protection_restored':
      return { duration: wordDuration(params.blindMs, language) };
    case 'trading_blocked':
      return { tradeBlock: locale.tradeBlock[params.reason] };
    case 'limit_near':
      return { lossLimit: locale.lossLimit[params.kind] };
    default:
      return {};
  }
}

/** The one wording of an event, for the API's `detail`, for alerts and for the feed. */
export function wordEvent(event: CodedEvent, reader: Reader): EventWording {
  const locale = LOCALES[reader.language];
  const sentences: Sentences = locale.events[event.code];
  const { variant, ...phrases } = ownPhrasesOf(event, locale, reader.language);
  const values = { ...figuresOf(event, reader), ...sharedPhrasesOf(event, locale), ...phrases };
  const word = (part: keyof EventWording) =>
    fillIn(sentences[`${part}_${variant}`] ?? sentences[part], values);
  return { title: word('title'), body: word('body') };
}
