import { afterAll, afterEach, beforeAll, expect, jest, test } from '@jest/globals';
import { fireEvent, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { deleteApp, getApp } from 'firebase/app';
import { getAuth, signOut } from 'firebase/auth';
import { Linking } from 'react-native';
import { App } from '../../App';
import { backend } from '../../dev/app/backend';
import { signInAs } from '../../dev/app/signInAs';
import { routes } from '../../src/navigation/routes';
import { tabs } from '../../src/navigation/tabs';
import { connectBackend } from '../../src/services/backend';
import { followSession } from '../../src/services/session';
import { useSession } from '../../src/stores/session';
import { gateways } from '../../dev/app/gateways';

jest.mock('expo-constants', () => ({
  expoConfig: { hostUri: `127.0.0.1:${process.env.TONGYUAN_PORT}` },
}));

const stops = JSON.parse(process.env.TOUR_STOPS);
const patiently = { timeout: 30_000 };
const complaints = [];
let signedInAs;

beforeAll(async () => {
  // Real listeners answer in their own time, outside any act().
  jest
    .spyOn(console, 'error')
    .mockImplementation((...said) => String(said[0]).includes('act(') || complaints.push(said));
  connectBackend(backend);
  await followSession();
});

afterEach(() => expect(complaints.splice(0)).toEqual([]));
// Signing out ends the session's listener, which would otherwise retry on an app that is gone.
afterAll(() => signOut(getAuth()).then(() => deleteApp(getApp())));

function launchAt(path) {
  Linking.getInitialURL.mockResolvedValue(`tongyuan:/${path}`);
  render(<App gateways={gateways} />);
}

async function expectLoaded() {
  await waitFor(() => expect(screen.queryAllByLabelText('Loading').length).toBe(0), patiently);
  expect(
    screen.queryAllByText(/^(This did not load|Nothing here|This is not part of your work)$/)
      .length,
  ).toBe(0);
}

/** Each filter of a console's list is another query, which the rules and the index check must see. */
async function tryEveryFilter() {
  for (let index = 0; index < screen.queryAllByRole('radio').length; index++) {
    fireEvent.press(screen.queryAllByRole('radio')[index]);
    await expectLoaded();
  }
  for (const box of screen.queryAllByRole('searchbox').slice(0, 1)) {
    fireEvent.changeText(box, '120');
    await expectLoaded();
  }
}

test('every route has a stop', () => {
  expect(stops.map(({ route }) => route).sort()).toEqual(
    Object.keys({ ...tabs, ...routes }).sort(),
  );
});

test('Welcome leads to SignIn', async () => {
  launchAt('/');
  await userEvent.press(await screen.findByLabelText('Accept and continue', {}, patiently));
  expect(await screen.findByLabelText('Mobile number', {}, patiently)).toBeTruthy();
});

test.each(stops)('$route shows the demo', async ({ phone, path }) => {
  if (signedInAs !== phone) await signInAs((signedInAs = phone));
  await waitFor(() => expect(useSession.getState().access).not.toBeNull(), patiently);
  launchAt(path);

  await screen.findAllByText(/\w/, {}, patiently);
  await expectLoaded();
  // Home is what shows when a link leads nowhere.
  expect(screen.queryAllByLabelText(/Switch household$/).length).toBe(path === '/' ? 1 : 0);
  if (/^\/(office|merchant)/.test(path)) await tryEveryFilter();
});
