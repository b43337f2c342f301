export { FIELD_KINDS } from './fieldKinds';
export { ResendCode } from './ResendCode';
