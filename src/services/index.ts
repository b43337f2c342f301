export { ApiError } from './apiError';
export { createServices } from './createServices';
export type { Http } from './http';
export type { Services } from './types';
