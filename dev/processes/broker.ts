import { raisePriority } from '../../server/priority';
import { startBroker } from '../broker/server/start';
import { runChild } from './runChild';

runChild(async (env) => {
  // It times each close, and a wait for a core here would count against the engine.
  raisePriority();
  const broker = await startBroker({
    port: Number(env.SIM_PORT),
    linkPort: Number(env.SIM_LINK_PORT),
    databaseUrl: env.SIM_DATABASE_URL,
  });
  return { ...broker, env: { SIM_PORT: new URL(broker.url).port, SIM_LINK_PORT: String(broker.linkPort) } };
});
