export { Clipped, Placed, Shifted } from './Placed.native';
