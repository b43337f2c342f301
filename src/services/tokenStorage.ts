export { tokenStorage } from './tokenStorage.native';
