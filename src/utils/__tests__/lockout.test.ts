import { Settings } from 'luxon';
import { lockoutEnd } from '../lockout';

const NOW = Date.parse('2027-01-08T10:00:00Z');
const RESET = '2027-01-08T22:00:00.000Z';
Settings.defaultZone = 'America/Sao_Paulo';

test.each([
  ['hour', '', '', '2027-01-08T11:00:00.000Z'],
  ['week', '', '', '2027-01-15T10:00:00.000Z'],
  ['reset', '', '', RESET],
  ['custom', '2027-01-11', '09:30', '2027-01-11T12:30:00.000Z'],
  ['custom', '2027-02-08', '07:00', '2027-02-08T10:00:00.000Z'],
  ['custom', '2027-02-08', '07:01', null],
  ['custom', '2027-01-08', '07:00', null],
  ['custom', '2027-01-11', '', null],
  ['custom', '', '23:00', null],
] as const)('a lockout of %s %s %s ends at %s', (length, date, time, end) => {
  expect(lockoutEnd({ length, date, time }, RESET, NOW)).toBe(end);
});
