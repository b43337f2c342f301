export { SymbolSearch } from './SymbolSearch';
