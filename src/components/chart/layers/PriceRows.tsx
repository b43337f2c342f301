export { PriceRows } from './PriceRows.native';
