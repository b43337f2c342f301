import { hasMarketData } from './marketFiles';

export { marketDataPath, readMarketJson, readRecordedTicks } from './marketFiles';

/** Reports a skip when there is no recorded data. Read the data inside a test, not beside it. */
export const describeWithMarketData = hasMarketData ? describe : describe.skip;
