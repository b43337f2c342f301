import { setTimeout as sleep } from 'node:timers/promises';
import { DAY_MS, HOUR_MS } from '../../domain/duration';
import { BrokerClock } from '../mt5/clock';
import { ask, readSymbol, type Patient } from './patient';
import { inMs, timed, type Finding, type Report } from './report';

const READS_TIMED = 200;
const SLOWEST_USEFUL_READ_MS = 5;
const BARS_ASKED = 5_000;
/** In a shorter one, our own decoding of the bars would pass for a wait at the terminal. */
const TELLING_DOWNLOAD_MS = 500;

async function readsAreQuick(patient: Patient): Promise<Finding> {
  const medianOf = async (name: string, ...args: unknown[]) => {
    const times: number[] = [];
    while (times.length < READS_TIMED) times.push((await timed(() => ask(patient, name, ...args))).ms);
    return times.sort((a, b) => a - b)[READS_TIMED / 2] ?? Infinity;
  };
  await ask(patient, 'symbol_select', patient.symbol, true);
  const [quote, positions] = [
    await medianOf('symbol_info_tick', patient.symbol),
    await medianOf('positions_get'),
  ];
  return {
    held: Math.max(quote, positions) <= SLOWEST_USEFUL_READ_MS,
    detail: `a quote takes ${inMs(quote)} and the positions ${inMs(positions)}, with the pipe`,
  };
}

async function noTickIsLost({ link, seen, symbol }: Patient, watchMs: number): Promise<Finding> {
  // The symbol may have been watched for a while already, to learn the clock, and then let go.
  const seenBefore = seen.ticks.length;
  link.watchAlso([symbol]);
  await sleep(watchMs);
  const watched = seen.ticks.slice(seenBefore).filter((tick) => tick.symbol === symbol);
  const [from, to] = [(watched[0]?.time ?? 0) + 1, watched.at(-1)?.time ?? 0];
  if (from >= to) return { held: null, detail: `${symbol} hardly moved; try while its market is open` };
  const pushed = watched.filter(({ time }) => time >= from && time < to).length;
  const stored = (await link.history.ticks(symbol, from, to)).length;
  return { held: pushed >= stored, detail: `${pushed} pushed, ${stored} in the terminal's history` };
}

async function clockIsLearnt({ seen }: Patient): Promise<Finding> {
  if (!seen.learntClock)
    return { held: null, detail: "no live ticks, or this host's clock is off by over 90 s" };
  const now = Date.now();
  const hours = (new BrokerClock({ stored: seen.learntClock, save() {} }).toBroker(now) - now) / HOUR_MS;
  return { held: true, detail: `the broker runs on UTC${hours < 0 ? '' : '+'}${hours}` };
}

async function profitIsMeasurable(patient: Patient): Promise<Finding> {
  const { trade_tick_value, trade_tick_size } = await readSymbol(patient);
  const measured = (await patient.link.history.findSymbol(patient.symbol))?.moneyPerPrice;
  const stated = Number(trade_tick_value) / trade_tick_size;
  return {
    held: Boolean(measured),
    detail: `a move of 1.0 pays ${Number(measured).toFixed(2)} a lot; the tick value says ${stated.toFixed(2)}`,
  };
}

/** The longest that another process waited for the terminal while `work` ran. */
export async function slowestReadDuring(patient: Patient, work: Promise<unknown>): Promise<number> {
  let working = true;
  const done = () => (working = false);
  work.then(done, done);
  let slowest = 0;
  while (working) slowest = Math.max(slowest, (await timed(() => ask(patient, 'positions_get'))).ms);
  return slowest;
}

/** Too quick a call cannot show whether others had to wait for it. */
export const ranAlongside = (waitedMs: number, callMs: number): boolean | null =>
  callMs < 50 ? null : waitedMs < callMs / 2;

async function historyBlocksNoRead(patient: Patient): Promise<Finding> {
  const download = timed(() => patient.link.history.bars(patient.symbol, 'M1', null, BARS_ASKED));
  const slowest = await slowestReadDuring(patient, download);
  const { value: bars, ms } = await download;
  return {
    held: ms < TELLING_DOWNLOAD_MS ? null : ranAlongside(slowest, ms),
    detail: `${bars.length} bars took ${inMs(ms)}, and the slowest read meanwhile ${inMs(slowest)}`,
  };
}

export async function checkReads(patient: Patient, report: Report, watchMs: number): Promise<void> {
  const { history } = patient.link;
  await report.check('The deal history settles after the login', async () => {
    await history.settled();
    return { held: true, detail: `its count is ${await history.countDeals(0, Date.now() + DAY_MS)}` };
  });
  await report.check('Reads are quick enough to poll', () => readsAreQuick(patient));
  await report.check('No tick is lost between polls', () => noTickIsLost(patient, watchMs));
  await report.check("Ticks give the broker's offset", () => clockIsLearnt(patient));
  await report.check('The terminal says what a move pays', () => profitIsMeasurable(patient));
  await report.check('A history call holds up no other process', () => historyBlocksNoRead(patient));
}
