export * from './bugsnag.native';
