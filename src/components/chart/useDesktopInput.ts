export { useDesktopInput } from './useDesktopInput.native';
