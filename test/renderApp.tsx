import { act, configure, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from '../App';
import { createFake, type Fake } from '../dev/app/fake';

export * from '../dev/app/fake';

// A busy machine can take seconds over a render.
configure({ asyncUtilTimeout: 15_000 });

/** Opens the app at `path` with whatever the device has stored, closing it first if it is running. */
export async function launchApp(path: string, fake: Fake): Promise<Fake> {
  if (!('isDetached' in screen)) screen.unmount();
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`holdline:/${path}`);
  render(<App services={fake.services} />);
  // The fake answers in promises alone, so one turn brings the accounts and their snapshots.
  await act(async () => {});
  return fake;
}

/** The whole app, signed in and open at `path`, on the in-memory API. */
export function renderApp(path = '/', fake: Fake = createFake()): Promise<Fake> {
  fake.signIn();
  return launchApp(path, fake);
}
