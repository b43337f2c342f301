import type { Clock } from './clock';
import { indexFrom } from './sorted';

/** A clock that moves only when told, and runs each task at its own time. */
export class VirtualClock implements Clock {
  private readonly agenda: { at: number; task: () => void }[] = [];

  constructor(private time: number) {}

  now(): number {
    return this.time;
  }

  precise(): number {
    return this.time;
  }

  after(ms: number, task: () => void): void {
    const at = this.time + Math.ceil(ms);
    this.agenda.splice(
      indexFrom(this.agenda, (entry) => entry.at, at + 1),
      0,
      { at, task },
    );
  }

  advance(ms: number): void {
    const end = this.time + ms;
    while (this.agenda[0] && this.agenda[0].at <= end) {
      const { at, task } = this.agenda.shift()!;
      this.time = at;
      task();
    }
    this.time = end;
  }
}
