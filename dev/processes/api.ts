import { readApiSettings } from '../../api/settings';
import { startApi } from '../../api/start';
import { runChild } from './runChild';

runChild(async (env) => {
  const api = await startApi(readApiSettings(env));
  return { ...api, env: { PORT: new URL(api.url).port } };
});
