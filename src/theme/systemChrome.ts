export * from './systemChrome.native';
