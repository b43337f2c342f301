export { CardStudio } from './card/CardStudio';
export { ExcursionCard } from './ExcursionCard';
export { ExecutionFigures } from './ExecutionFigures';
export { NetResult } from './NetResult';
export { ResultCard } from './ResultCard';
export { TradeLegs } from './TradeLegs';
export { TradeUnavailable } from './TradeUnavailable';
