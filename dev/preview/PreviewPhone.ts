import { jwtDecode } from 'jwt-decode';

import { endSession, startSession } from '../../src/features/sessionSlice';
import type { AppDependencies } from '../../src/services/dependencies';
import { logIn, type LoginRequest } from '../../src/services/generated';
import { getRuntime } from '../../src/sync/runtime';
import { FakeDevices } from '../fakes/FakeDevices';
import { browserFilePicker, captureBrowserView } from './browserDevices';
import { createAppStorage, createLocalStorage } from './browserStorage';
import { SwitchableNetwork } from './SwitchableNetwork';

declare global {
  interface Window {
    /** The panel drives the app in its frame through this. */
    phone?: PreviewPhone;
    /** End-to-end tests read and drive the fakes through this. */
    devices?: FakeDevices;
  }
}

/** Long enough for the app's hidden scanner field to take the focus back from the panel. */
const REFOCUS_DELAY_MS = 250;

/** The phone that the preview runs on: the real server, with fake devices. */
export class PreviewPhone {
  readonly devices = new FakeDevices();
  readonly network = new SwitchableNetwork(this.devices.network);
  readonly dependencies: AppDependencies = {
    ...this.devices,
    apiUrl: `${location.origin}/api`,
    httpAdapter: this.network.httpAdapter,
    openSocket: this.network.openSocket,
    storage: createAppStorage(),
    secureStorage: createLocalStorage('keychain/'),
    filePicker: browserFilePicker,
    captureView: captureBrowserView,
  };

  async signIn({ email, password }: LoginRequest): Promise<void> {
    const { store, dependencies } = getRuntime(this.dependencies);
    const { data: tokenPair } = await logIn({ body: { email, password } });
    await dependencies.tokens.revokeTokens();
    store.dispatch(endSession());
    await dependencies.tokens.saveTokens(tokenPair);
    store.dispatch(
      startSession({ memberId: jwtDecode<{ sub: string }>(tokenPair.accessToken).sub }),
    );
  }

  /** Shows `code` to the camera if it is open, and otherwise types it as a handheld scanner does. */
  async scanCode(code: string): Promise<void> {
    const { codes } = this.devices.camera;
    if (codes.hasListeners()) return codes.emit(code);
    await new Promise(resolve => setTimeout(resolve, REFOCUS_DELAY_MS));
    const field = document.activeElement;
    if (!(field instanceof HTMLInputElement)) throw new Error('This screen takes no scans.');
    field.setRangeText(code);
    field.dispatchEvent(new InputEvent('input', { bubbles: true }));
    field.dispatchEvent(new KeyboardEvent('keydown', { key: 'Enter', bubbles: true }));
  }
}
