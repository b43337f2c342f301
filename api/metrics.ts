import { Counter, Gauge, Histogram, Registry } from 'prom-client';

export function createApiMetrics() {
  const registry = new Registry();
  const registers = [registry];
  return {
    registry,
    requestSeconds: new Histogram({
      name: 'holdline_api_request_seconds',
      help: 'Time to answer a request',
      labelNames: ['method', 'route', 'status'],
      buckets: [0.005, 0.02, 0.05, 0.25, 1, 10],
      registers,
    }),
    sockets: new Gauge({ name: 'holdline_api_sockets', help: 'Open client sockets', registers }),
    accountsWithoutEngine: new Gauge({
      name: 'holdline_accounts_without_engine',
      help: 'Connected accounts, across the fleet, that no live engine runs',
      registers,
    }),
    failedJobs: new Counter({
      name: 'holdline_api_failed_jobs_total',
      help: 'Failed attempts to deliver mail or push',
      labelNames: ['job'],
      registers,
    }),
  };
}

export type ApiMetrics = ReturnType<typeof createApiMetrics>;
