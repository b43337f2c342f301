import type { ClientMessage, ServerMessage } from '../../domain/socket';
import type { EntitlementService } from './entitlement';

export type Query = Record<string, string | number | boolean | null | undefined>;

export interface ApiRequest {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Below `/api`. */
  path: string;
  query?: Query;
  body?: unknown;
  token: string | null;
  timeoutMs: number;
  signal?: AbortSignal;
}

export interface ApiClient {
  /** Answers with the response's body, or rejects with an `ApiError`. */
  send<Answer>(request: ApiRequest): Promise<Answer>;
}

export interface RealtimeHandlers {
  onOpen(): void;
  onMessage(message: ServerMessage): void;
  onClose(code: number): void;
}

export interface RealtimeLine {
  send(message: ClientMessage): void;
  /** No handler is called after this. */
  close(): void;
}

export interface Realtime {
  /** One attempt at one connection. Reconnecting is the caller's job. */
  open(token: string, handlers: RealtimeHandlers): RealtimeLine;
}

export interface TokenStorage {
  read(): string | null;
  write(token: string): void;
  clear(): void;
}

/** What an entry point hands to the root component. */
export interface Services {
  api: ApiClient;
  realtime: Realtime;
  tokenStorage: TokenStorage;
  entitlement?: EntitlementService;
}
