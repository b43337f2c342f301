export { Placed, Shifted } from './Placed.native';
