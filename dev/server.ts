import { develop } from './stack/develop';

void develop();
