import { execFile } from 'node:child_process';
import { sourceWith } from '../build';
import { PLANTED_FAULTS } from '../plantedFaults';

/** In a process of its own, since Jest's sandbox is several times slower. */
const simulate = (...options) =>
  new Promise((resolve) =>
    execFile(
      process.execPath,
      ['--import', 'tsx', require.resolve('../main'), ...options],
      { maxBuffer: Infinity },
      (error, output) => resolve({ exitCode: error?.code ?? 0, output }),
    ),
  );

test('300 seeds meet every rule and every fault, and break no check', async () => {
  expect(await simulate()).toEqual({
    exitCode: 0,
    output: expect.stringMatching(
      /^Rules fired[^T]*Trading met[^T]*2100 account-days, \d+ steps, 0 violations/,
    ),
  });
}, 300_000);

test('a run too short to meet them all fails, and names what it missed', async () => {
  expect(await simulate('--seeds', '1')).toEqual({
    exitCode: 1,
    output: expect.stringMatching(/Too few seeds to meet: .*_account/),
  });
});

test('a seed replays step for step', async () => {
  const [first, second] = await Promise.all([simulate('--replay', '7'), simulate('--replay', '7')]);
  expect(first.output).toContain('guard hears');
  expect(second).toEqual(first);
});

test.each([
  ["a level's tick comes in the same poll as a netting position's fill", '17204'],
  ['a position leaves the list before its last deal has come, during a streak', '5002409'],
  ["a win's money comes without its deal after a restart, and a loss follows", '16013729'],
  ["a win's deal is late across a restart, between two losses", '12012419'],
  ['a close shows in the deals first, before the history has come', '13001554'],
])('no check breaks when %s', async (_race, seed) => {
  expect(await simulate('--replay', seed)).toMatchObject({ exitCode: 0 });
});

test.each(PLANTED_FAULTS)('the guard still has the place to plant: $name', async (fault) => {
  expect(await sourceWith(fault)).not.toContain(fault.replace);
});
