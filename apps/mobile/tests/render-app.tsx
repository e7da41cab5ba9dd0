import { timeoutManager } from '@tanstack/react-query';
import {
  act,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import type { ReactElement } from 'react';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import type { SessionResponse } from '@/api/generated';
import * as sessionModule from '@/features/session/session';
import { wrapInProviders } from '@/features/shell/app-providers';
import { dismissDialog } from '@/store/dialog';
import { hideToast } from '@/store/toast';

import { createTestPhone, type TestPhone } from './test-phone';

configure({ asyncUtilTimeout: 10_000 });
// react-query cannot cancel a retry's delay, which would keep Jest's worker alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});

const openSessionSpy = jest.spyOn(sessionModule, 'openSession');
let app: ReturnType<typeof render> | undefined;
let rootElement: ReactElement;

/** Does what the operating system does when it ends the app's process. */
async function stopApp() {
  app?.unmount();
  app = undefined;
  for (const { value } of openSessionSpy.mock.results)
    await (await value).closeSession();
  openSessionSpy.mockClear();
  dismissDialog();
  hideToast();
}

afterEach(stopApp);

/** Starts the app on `phone`, or restarts it. `renderRouter` would fake the timers. */
export async function launchApp(
  phone: TestPhone = createTestPhone(),
  path = '/',
) {
  await stopApp();
  rootElement = wrapInProviders(
    phone.services,
    <ExpoRoot context={getMockContext('./src/app')} location={path} />,
  );
  await mountRoot();
  return phone;
}

async function mountRoot() {
  app = render(rootElement);
  // A real server answers between the test's steps, where act() cannot wrap it.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  await screen.findAllByRole('heading');
}

/** Does what Android does when it recreates the activity in a running process. */
export async function remountApp() {
  app.unmount();
  await mountRoot();
}

/** Starts the app at `path` on a new phone that is signed in with `session`. */
export async function launchSignedIn(
  { token, user }: SessionResponse,
  path = '/',
  phone = createTestPhone(),
) {
  await phone.services.credentials.writeCredential(
    JSON.stringify({ token, userId: user.uid, email: user.email }),
  );
  return launchApp(phone, path);
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function confirmDialog(name: string) {
  const dialog = await waitFor(() =>
    screen.UNSAFE_getByProps({ role: 'alertdialog' }),
  );
  fireEvent.press(within(dialog).getByRole('button', { name }));
}

export async function pressRadio(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

export async function pressCheckbox(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('checkbox', { name }));
}

export async function openTab(name: string) {
  fireEvent.press(await screen.findByLabelText(name));
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Opens the date or time field whose label matches, and picks `value`. */
export async function pickDateTime(label: RegExp, value: string) {
  await pressButton(label);
  fireEvent(await screen.findByTestId('date-time-picker'), 'confirm', value);
}

export async function pickTechnician(name: RegExp) {
  await pressButton(/^Technician:/);
  await pressRadio(name);
}

export async function drawSignature() {
  await screen.findByLabelText('Signature pad');
  const points = [
    { x: 40, y: 200 },
    { x: 120, y: 80 },
    { x: 300, y: 220 },
  ];
  act(() => fireGestureHandler(getByGestureTestId('signature-pad'), points));
}

export function findSyncBadge(label: string) {
  return screen.findByRole('button', { name: `Sync status: ${label}` });
}
