export { HistoryFilters } from './HistoryFilters';
export { TradeList } from './TradeList';
