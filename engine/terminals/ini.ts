import type { BrokerLogin } from '../mt5/protocol';

type Sections = Record<string, Record<string, string | number>>;

/** With `Account=1` the terminal turns algo trading off when the account changes, as it does at a first login. */
const ALGO_TRADING = { Enabled: 1, AllowLiveTrading: 1, Account: 0 };
const MAX_BARS = 100_000;

const textOf = (lines: string[]) => lines.map((line) => `${line}\r\n`).join('');

function linesOf(sections: Sections): string[] {
  const lines = Object.entries(sections).flatMap(([section, settings]) => [
    `[${section}]`,
    ...Object.entries(settings).map(([key, value]) => `${key}=${value}`),
  ]);
  if (lines.some((line) => /[\p{Cc}\p{Zl}\p{Zp}]/u.test(line)))
    throw new Error('A setting holds a line break');
  return lines;
}

/** The terminal's own encoding, for its settings and its journal. */
export const encodeTerminalText = (text: string): Buffer => Buffer.from(`\ufeff${text}`, 'utf16le');
export const decodeTerminalText = (bytes: Buffer): string => new TextDecoder('utf-16le').decode(bytes);

export const startUpIni = ({ login, password, server }: BrokerLogin): string =>
  textOf(
    linesOf({
      Common: { Login: login, Password: password, Server: server, KeepPrivate: 0, NewsEnable: 0 },
      Experts: ALGO_TRADING,
      Charts: { MaxBars: MAX_BARS },
    }),
  );

/** A terminal that restarts itself after an update reads only `common.ini`. Its other settings stay. */
export function withAlgoTrading(commonIni: string): string {
  const others: string[] = [];
  const experts: string[] = [];
  let inExperts = false;
  for (const line of commonIni.split(/\r?\n/).filter(Boolean)) {
    const isHeading = line.startsWith('[');
    if (isHeading) inExperts = line.trim() === '[Experts]';
    if (!inExperts) others.push(line);
    else if (!isHeading && !Object.hasOwn(ALGO_TRADING, line.replace(/\s*=.*/, ''))) experts.push(line);
  }
  return textOf([...others, ...linesOf({ Experts: ALGO_TRADING }), ...experts]);
}
