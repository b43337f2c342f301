import Bugsnag, { type Config } from '@bugsnag/expo';

export const startBugsnag = (config: Config) => Bugsnag.start(config);
