// Merely importing Bugsnag's Expo package stops the app in a browser.
import Bugsnag, { type Config } from '@bugsnag/browser';

export const startBugsnag = (config: Config) =>
  Bugsnag.start({ ...config, collectUserIp: false, generateAnonymousId: false, trackInlineScripts: false });
