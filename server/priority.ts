import { constants, setPriority } from 'node:os';

/** Lets this process take a core as soon as a tick wakes it, rather than wait for other work's turn to end. */
export function raisePriority(): void {
  try {
    setPriority(constants.priority.PRIORITY_HIGH);
  } catch {
    // Linux and macOS allow it only with privileges, and everything works without.
  }
}
