import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '../../App';
import { startSession } from '../../src/features/sessionSlice';
import { createAppStore } from '../../src/features/store';
import { InMemoryApi } from '../api/InMemoryApi';
import { API_URL } from '../api/InMemoryRouter';
import { FakeDevices } from '../fakes/FakeDevices';
import { buildLabelPattern } from './labels';

const SCREEN_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

/** Mounts the app on `devices` as they are, as after a cold start. */
export async function startApp({ api = new InMemoryApi(), devices = new FakeDevices() } = {}) {
  onlineManager.setOnline(true);
  render(
    <SafeAreaProvider initialMetrics={SCREEN_METRICS}>
      <App
        {...devices}
        // A new object with the same values, as a new process has.
        storage={{ ...devices.storage }}
        apiUrl={API_URL}
        httpAdapter={api.httpAdapter}
        openSocket={api.sockets.open}
      />
    </SafeAreaProvider>,
  );
  await flushEffects();
  return { api, devices };
}

/** Mounts the app on Home, signed in as the member of `api`. */
export async function renderApp(api = new InMemoryApi(), devices = new FakeDevices()) {
  const { store, persistor } = createAppStore(devices.storage);
  await flushEffects();
  store.dispatch(startSession({ memberId: api.member.id }));
  await persistor.flush();
  await devices.secureStorage.setItem('refreshToken', 'refresh-0');
  const app = await startApp({ api, devices });
  await findControl('button', 'Scan');
  await flushEffects();
  return app;
}

export async function restartApp(app) {
  await flushEffects();
  screen.unmount();
  return startApp(app);
}

/** Lets pending requests and storage writes finish. */
export async function flushEffects() {
  await act(async () => {
    for (let tick = 0; tick < 10; tick++) await new Promise(resolve => setTimeout(resolve, 1));
  });
}

/** A sheet appears after a short delay, during which a control beneath it could be found. */
async function waitForSheets() {
  while (screen.UNSAFE_queryAllByType(Modal).some(modal => !modal.props.visible))
    await flushEffects();
}

export async function findControl(role, name) {
  await waitForSheets();
  return (await screen.findAllByRole(role, { name: buildLabelPattern(name) })).at(-1);
}

async function tapControl(role, name) {
  fireEvent.press(await findControl(role, name));
  await flushEffects();
  await waitForSheets();
}

export const tapButton = name => tapControl('button', name);
export const tapChoice = name => tapControl('radio', name);

export async function fillField(label, text) {
  await waitForSheets();
  fireEvent.changeText((await screen.findAllByLabelText(label)).at(-1), text);
  await flushEffects();
}

export async function typeDigits(digits) {
  for (const digit of digits) fireEvent.press(await findControl('button', digit));
}

/** Enters `code` as a handheld scanner does. */
export async function scanCode(code) {
  await waitForSheets();
  const input = (await screen.findAllByLabelText('Handheld scanner')).at(-1);
  fireEvent(input, 'submitEditing', { nativeEvent: { text: code } });
  await flushEffects();
}
