import { runServer } from '../server/process';
import { readApiSettings } from './settings';
import { startApi } from './start';

runServer((env) => startApi(readApiSettings(env)));
