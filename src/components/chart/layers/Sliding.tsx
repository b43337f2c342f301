export { Sliding } from './Sliding.native';
