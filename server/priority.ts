import { constants, setPriority } from 'node:os';

function askFor(priority: number, pid: number): void {
  try {
    setPriority(pid, priority);
  } catch {
    // Linux and macOS raise a priority only with privileges, and everything works without.
  }
}

/** Lets a process, or else this one, take a core as soon as a tick wakes it, rather than wait for other work. */
export const raisePriority = (pid = 0): void => askFor(constants.priority.PRIORITY_HIGH, pid);

/** Outside Windows, a child starts with its parent's priority. */
export const resetPriority = (pid: number): void => askFor(constants.priority.PRIORITY_NORMAL, pid);
