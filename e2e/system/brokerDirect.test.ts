import { startStack } from '../support';
import { brokerScenarios } from './broker';

let stack;
beforeAll(async () => (stack = await startStack()));
afterAll(() => stack?.stop());

brokerScenarios(() => stack);
