// Merely importing Bugsnag's Expo package stops the app in a browser.
export { default as Bugsnag } from '@bugsnag/browser';
