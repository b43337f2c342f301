import { constants, setPriority } from 'node:os';

/**
 * Lets this process take a core as soon as a tick wakes it, rather than wait for other work's turn to end.
 * Answers whether the system allowed it: Windows always does, and others only with privileges.
 */
export function raisePriority(): boolean {
  try {
    setPriority(constants.priority.PRIORITY_HIGH);
    return true;
  } catch {
    return false;
  }
}
