import type { ApiContext } from '../context';

export type SocketServices = Omit<ApiContext, 'sockets' | 'limits'>;
