export { loadRecentDeals } from './dealStore';
export { recordLedger } from './recordLedger';
export { summariseHistory } from './summariseHistory';
export { startHistoryWork, type HistoryWork } from './work';
