import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import pino from 'pino';
import { buildApp } from '../../../api/app';

/** Every route under /api, from Fastify's own list, so that one hidden from the OpenAPI document counts too. */
export async function listRoutes() {
  const names = [];
  const listen = ({ fastify }) =>
    fastify.addHook('onRoute', ({ method, url }) => {
      if (method !== 'HEAD' && !url.endsWith('*')) names.push(`${method} ${url.replace(/^\/api/, '')}`);
    });
  subscribe('fastify.initialization', listen);
  const settings = { trustedProxies: [], corsOrigins: [], webDir: __dirname };
  await (await buildApp({ settings, log: pino({ level: 'silent' }) })).close();
  unsubscribe('fastify.initialization', listen);
  return names;
}

/** A valid request for a route, which names the given things wherever it can. */
export function requestFor(route, { accountId, planId, tradeId }) {
  const rules = { dailyLossLimit: 1, dailyLossMode: 'money' };
  const level = { kind: 'tp', trigger: 500, triggerUnit: 'pips', closePct: 50 };
  const plan = { accountId, symbol: 'EURUSD', side: 'sell', levels: [level] };
  const login = { email: 'someone@holdline.test', password: 'a long enough phrase', code: '123456' };
  const line = { id: planId, tool: 'hline', points: [{ time: new Date().toISOString(), price: 1.1 }] };
  const bodies = {
    'POST /auth/sign-up': login,
    'POST /auth/sign-in': login,
    'POST /auth/code': login,
    'POST /auth/reset-password': login,
    'POST /accounts': { server: 'Holdline-Sim', login: '1', password: 'a guess', label: 'Mine' },
    'PATCH /accounts/:id': { label: 'Taken' },
    'POST /accounts/:id/lockout': { until: new Date(Date.now() + 3_600_000).toISOString() },
    'POST /accounts/:id/rearm': { marginPct: 5 },
    'POST /accounts/:id/corrections': { startBalance: 5 },
    'PUT /accounts/:id/rules': rules,
    'POST /accounts/:id/rules/preview': rules,
    'POST /plans': plan,
    'PUT /plans/:id': plan,
    'PUT /drawings': { symbol: 'EURUSD', drawings: [line] },
  };

  const [method, pattern] = route.split(' ');
  const known = { id: pattern.startsWith('/plans') ? planId : accountId, tradeId, symbol: 'EURUSD' };
  const names = [...pattern.matchAll(/:(\w+)/g)].map(([, name]) => name);
  if (names.some((name) => !known[name])) throw new Error(`Give ${route} its parameters here`);
  return {
    method,
    pattern,
    params: Object.fromEntries(names.map((name) => [name, known[name]])),
    query: method === 'GET' ? { accountId, symbol: 'EURUSD', tf: 'M1' } : {},
    body: method === 'GET' ? undefined : (bodies[route] ?? {}),
  };
}

export function send(client, { method, pattern, params, query, body }) {
  const path = pattern.replace(/:(\w+)/g, (_, name) => encodeURIComponent(params[name].toWellFormed()));
  return client.request(method, `${path}?${new URLSearchParams(query)}`, body);
}

/** The route's entry in the OpenAPI document. */
export const operationOf = (document, { method, pattern }) =>
  document.paths[`/api${pattern.replace(/:(\w+)/g, '{$1}')}`]?.[method.toLowerCase()];
