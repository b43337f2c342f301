import { Lease } from '../lease';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function beatFor(lease, seconds) {
  for (let second = 0; second < seconds; second += 1) {
    lease.renew(Date.now());
    jest.advanceTimersByTime(1_000);
  }
}

test('a lease ends here before another engine may take its accounts', () => {
  const lease = new Lease('a');
  lease.renew(Date.now());
  expect(lease.isHeld()).toBe(true);
  jest.advanceTimersByTime(9_000);
  expect(lease.isHeld()).toBe(false);
});

test('a heartbeat whose answer waited out a freeze renews nothing', () => {
  const lease = new Lease('a');
  const sentAt = Date.now();
  jest.advanceTimersByTime(12_000);
  lease.renew(sentAt);
  expect(lease.isHeld()).toBe(false);
});

test.each([
  ['an outage', (lease) => lease.lose()],
  ['a silence', () => jest.advanceTimersByTime(30_000)],
])("after %s, other engines' accounts are left alone for one lease", (_, interrupt) => {
  const lease = new Lease('a');
  beatFor(lease, 11);
  expect(lease.claimant.mayTakeOver).toBe(true);

  interrupt(lease);
  beatFor(lease, 9);
  expect(lease.claimant.mayTakeOver).toBe(false);
  beatFor(lease, 2);
  expect(lease.claimant.mayTakeOver).toBe(true);
});
