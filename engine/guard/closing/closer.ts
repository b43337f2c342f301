import { ZERO, type Decimal } from '../../../domain/decimal';
import type { CloseMark } from '../../ledger/magic';
import type { Holding } from '../account/holding';
import type { CloseIntent } from '../memory';
import type { GuardState } from '../state';
import { CancelJob } from './cancelJob';
import { CloseJob } from './closeJob';
import { Fillings } from './fillings';
import { Gates } from './gates';
import { dropIntent, leadingIntent } from './intents';
import type { Job } from './job';
import { answerOf } from './retcodes';
import type { Senders } from './senders';

/** A requote or two is routine. A close that has failed for this long is not. */
const FAILING_AFTER_MS = 2_000;

/** Turns intents into orders, and keeps at them until the broker shows them done. */
export class Closer {
  readonly gates = new Gates();
  /** Whether any close or cancel is outstanding. */
  isBusy = false;
  private readonly fillings = new Fillings();
  private readonly closes = new Map<string, CloseJob>();
  private readonly cancels = new Map<string, CancelJob>();

  constructor(
    private readonly state: GuardState,
    private readonly senders: Senders,
  ) {}

  /** Sets what `source` wants of a position. Asking again for the same reason keeps the quote that decided it. */
  close(
    { notes, price, heldSince }: Holding,
    source: CloseIntent['source'],
    mark: CloseMark,
    target: Decimal = ZERO,
  ): void {
    const earlier = notes.intents.find((intent) => intent.source === source);
    this.isBusy = true;
    if (earlier?.mark.reason === mark.reason && earlier.mark.detail === mark.detail) {
      earlier.target = target.toString();
      earlier.heldSince = heldSince;
      return;
    }
    dropIntent(this.state, notes, source);
    notes.intents.push({
      source,
      mark,
      target: target.toString(),
      decidedPrice: price.toString(),
      heldSince,
    });
    this.gates.hurry();
    this.state.out.record();
  }

  /** Sends what is due: the worst loser first, and whatever has failed last. */
  dispatch(): void {
    const { state, senders, gates } = this;
    const jobs = [...this.closeJobs(), ...this.cancelJobs()];
    this.isBusy = jobs.length > 0;
    gates.keepOnly((symbol) => jobs.some((job) => job.symbol === symbol));
    if (!this.isBusy) state.memory.told.closeFailing = false;
    if (!this.isBusy || !senders.hasFree || state.book.snapshot?.tradeBlock) return;

    const due = jobs
      .filter(
        (job) => !job.isInFlight && state.isDue(Math.max(job.readyAt(), gates.opensAt(job.symbol) ?? 0)),
      )
      .map((job) => ({ job, rank: job.rank }))
      .sort((a, b) => a.job.failedAt - b.job.failedAt || a.rank - b.rank);
    for (const { job } of due) {
      if (!senders.hasFree) break;
      // A symbol in trouble gets one sender, so that it cannot hold up the others.
      const isInTrouble = job.failures > 0 || gates.opensAt(job.symbol) !== undefined;
      if (!isInTrouble || !jobs.some((other) => other.isInFlight && other.symbol === job.symbol))
        this.send(job);
    }
  }

  private send(job: Job): void {
    const { state } = this;
    const attempt = job.attempt();
    job.isInFlight = true;
    this.senders.send(attempt.request, (result) => {
      const answer = answerOf(result.retcode);
      job.isInFlight = false;
      job.noteOutcome(answer === 'done' || answer === 'gone', state.now);
      this.gates.noteAnswer(job.symbol, answer, state.now);
      attempt.onAnswer(answer, result);

      const { told } = state.memory;
      if (job instanceof CloseJob && job.failingForMs >= FAILING_AFTER_MS && !told.closeFailing) {
        told.closeFailing = true;
        state.emit({ code: 'close_failing', params: { symbol: job.symbol, retcode: result.retcode } });
      }
    });
  }

  /** A job outlives its intent for as long as the position does, since it knows what may still be on its way. */
  private closeJobs(): CloseJob[] {
    const { state, closes } = this;
    const jobs: CloseJob[] = [];
    for (const key of closes.keys()) if (state.book.isOver(key)) closes.delete(key);
    for (const holding of state.book.holdings) {
      const intent = leadingIntent(state, holding);
      let job = closes.get(holding.key);
      if (!intent) {
        job?.noteOutcome(true, state.now);
        continue;
      }
      if (!job) closes.set(holding.key, (job = new CloseJob(state, this.fillings, holding, intent)));
      jobs.push(Object.assign(job, { holding, intent }));
    }
    return jobs;
  }

  private cancelJobs(): Iterable<CancelJob> {
    const { state, cancels } = this;
    const wanted = state.memory.cancels;
    for (const ticket of Object.keys(wanted)) {
      const order = state.book.snapshot?.orders.find(
        (candidate) => candidate.ticket === ticket && candidate.pending,
      );
      if (!order) delete wanted[ticket];
      else if (!cancels.has(ticket)) cancels.set(ticket, new CancelJob(state, order));
    }
    for (const ticket of cancels.keys()) if (!wanted[ticket]) cancels.delete(ticket);
    return cancels.values();
  }
}
