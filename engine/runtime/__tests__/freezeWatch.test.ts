import { FreezeWatch } from '../freezeWatch';
import { createEngineService } from '../service';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['before', 0],
  ['after', 1_000],
])(
  'a flatten that waited out a freeze is refused, read %s the timers run, and the next is obeyed',
  async (_, ms) => {
    const step = jest.fn(() => ({ refusal: { ok: false, code: 'watch_only' } }));
    const service = createEngineService(
      { runner: () => ({ userId: 'trader', step }) },
      null,
      null,
      new FreezeWatch(),
    );
    const flatten = () => service.flatten({ userId: 'trader', accountId: 'account' });

    jest.setSystemTime(Date.now() + 60_000);
    jest.advanceTimersByTime(ms);
    expect(await flatten()).toMatchObject({ code: 'not_owner' });
    expect(step).not.toHaveBeenCalled();

    jest.advanceTimersByTime(60_000);
    await flatten();
    expect(step).toHaveBeenCalledWith({ type: 'flatten' });
  },
);
