import type { Push } from './types';

/** A browser's user is alerted by e-mail. */
export const push: Push | null = null;
