export { ApiError } from './apiError';
export { createServices } from './createServices';
export type { Services } from './types';
