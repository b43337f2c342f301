import { SERVER_NAME } from '../broker/core/records';
import type { Faults } from '../broker/core/setup';
import type { AccountState } from '../broker/server/http';
import { readUntil } from './eventually';
import { httpClient } from './http';

interface TradeOptions {
  sl?: number;
  tp?: number;
  expert?: boolean;
  magic?: string;
}

/** Drives one account of the simulated broker through its HTTP calls. */
export function brokerAccount(brokerUrl: string, login: string, password: string) {
  const { get, post } = httpClient(`${brokerUrl}/accounts/${login}`);
  const state = () => get<AccountState>('');
  const ticketFrom = async (path: string, body: object) =>
    (await post<{ ticket: string }>(path, body)).ticket;
  const ticks = (symbol: string, quotes: { symbol?: string; bid: number; ask: number }[]) =>
    post('/ticks', { symbol, ticks: quotes });

  return {
    server: SERVER_NAME,
    login,
    password,
    post,
    state,
    until: (test: (now: AccountState) => unknown, timeoutMs?: number) => readUntil(state, test, timeoutMs),
    ticks,
    tick: (symbol: string, bid: number, ask = bid) => ticks(symbol, [{ bid, ask }]),
    open: (symbol: string, side: 'buy' | 'sell', volume: number, options?: TradeOptions) =>
      ticketFrom('/positions', { symbol, side, volume, ...options }),
    close: (ticket: string, volume?: number) => post(`/positions/${ticket}/close`, { volume }),
    order: (symbol: string, type: string, volume: number, price: number, options?: TradeOptions) =>
      ticketFrom('/orders', { symbol, type, volume, price, ...options }),
    deposit: (amount: number) => post('/balance', { amount }),
    faults: (faults: Partial<Faults>) => post('/faults', faults),
  };
}

export type BrokerAccount = ReturnType<typeof brokerAccount>;
