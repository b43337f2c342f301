import type { Event } from '@bugsnag/expo';
import { startBugsnag } from './bugsnag';

export interface CrashReports {
  identify(userId: string | undefined): void;
  report(error: Error): void;
}

/** Addresses name accounts, and an error's message can quote any figure, so only its class and stack go. */
function keepOnlyTheFault(event: Event) {
  event.context = undefined;
  event.request = {};
  for (const error of event.errors) error.errorMessage = '';
}

export function startCrashReports(apiKey: string): CrashReports {
  const client = startBugsnag({
    apiKey,
    autoTrackSessions: false,
    enabledBreadcrumbTypes: [],
    maxBreadcrumbs: 0,
    // Bugsnag would otherwise attach whatever was thrown or rejected.
    redactedKeys: [/./],
    logger: null,
    onError: keepOnlyTheFault,
  });
  return {
    identify: (userId) => client.setUser(userId),
    report: (error) => client.notify(error),
  };
}
