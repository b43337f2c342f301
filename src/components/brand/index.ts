export { BrandBar } from './BrandBar';
export { Gate, type GateProps } from './Gate';
export { APP_NAME } from './Mark';
export { LanguageSwitch, ThemeSwitch } from './QuickSwitches';
