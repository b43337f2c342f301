export * from './MomentInput.native';
