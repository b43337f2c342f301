import type { DatedHistory } from '../history/context';
import { BrokerClock } from '../mt5/clock';
import { createHistory } from '../mt5/history';
import type { OpenedBrokerLink } from '../mt5/link';
import type { CallParams } from '../mt5/protocol';

/** How the storage thread reads a broker's history: the guards' thread only passes the bridge's text along. */

/** Only the guards' thread sees the ticks that set the broker's clock, so each answer says how that stands. */
interface Dated<Answer> {
  answer: Answer;
  clock: BrokerClock['learnt'];
}

export type HistoryLink = Pick<OpenedBrokerLink, 'history' | 'historySource' | 'clock'>;

export interface HistoryCalls {
  readValue(workId: string, name: string, args: unknown[]): Promise<Dated<unknown>>;
  readLines(workId: string, params: CallParams): Promise<Dated<string[]>>;
  historySettled(workId: string): Promise<void>;
}

export function serveHistory(linkOf: (workId: string) => HistoryLink): HistoryCalls {
  async function dated<Answer>(workId: string, read: (link: HistoryLink) => Promise<Answer>) {
    const link = linkOf(workId);
    return { answer: await read(link), clock: link.clock.learnt };
  }
  return {
    readValue: (workId, name, args) => dated(workId, (link) => link.historySource.value(name, ...args)),
    readLines: (workId, params) => dated(workId, (link) => link.historySource.lines(params)),
    historySettled: (workId) => linkOf(workId).history.settled(),
  };
}

export function remoteHistory(engine: HistoryCalls, workId: string): DatedHistory {
  const clock = new BrokerClock({ stored: null, save() {} });
  function take<Answer>(dated: Dated<Answer>): Answer {
    clock.restore(dated.clock);
    return dated.answer;
  }
  const history = createHistory(
    {
      value: (name, ...args) => engine.readValue(workId, name, args).then(take),
      lines: (params) => engine.readLines(workId, params).then(take),
    },
    clock,
  );
  return { ...history, settled: () => engine.historySettled(workId), toUtc: (time) => clock.toUtc(time) };
}
