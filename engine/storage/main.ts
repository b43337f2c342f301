import { parentPort, workerData } from 'node:worker_threads';
import { logStrayRejections } from '../../server/log';
import { serveStorage } from './server';

if (!parentPort) throw new Error('The engine starts this as a thread');
logStrayRejections();
serveStorage(parentPort, workerData);
