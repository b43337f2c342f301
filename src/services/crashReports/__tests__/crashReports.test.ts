import { waitFor } from '@testing-library/react-native';
import { startCrashReports } from '..';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-crypto', () => ({ CryptoDigestAlgorithm: {}, digestStringAsync: async () => '' }));

test("Bugsnag's real client sends the user's id and the stack, and nothing about an account", async () => {
  const sent: any[] = [];
  global.fetch = jest.fn(async (_url, { body }) => {
    sent.push(JSON.parse(body));
    return { ok: true, text: async () => '' };
  });
  jest.spyOn(console, 'log').mockImplementation(() => {});

  const reports = startCrashReports('0123456789abcdef0123456789abcdef');
  reports.identify('user-7');
  console.log('Connecting login 70010001');
  await new Promise((resolve) => setTimeout(resolve));
  reports.report(Object.assign(new RangeError('No equity for login 70010001'), { login: '70010001' }));

  await waitFor(() => expect(sent).toHaveLength(1));
  const [event] = sent[0].events;
  expect(event.user).toEqual({ id: 'user-7' });
  expect(event.exceptions[0].errorClass).toBe('RangeError');
  expect(event.exceptions[0].stacktrace.length).toBeGreaterThan(0);
  expect(event.breadcrumbs).toEqual([]);
  expect(JSON.stringify(sent)).not.toContain('70010001');
});
