/** The browser preview's entry: the real app and the real server, with fake devices. */
import axios from 'axios';
import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { App } from '../../App';
import { openSocket } from '../../src/services/socket';
import type { AppDependencies } from '../../src/services/dependencies';
import { FakeDevices } from '../fakes/FakeDevices';
import { browserFilePicker, createBrowserStorage } from './browserDevices';

const devices = new FakeDevices();
const dependencies: AppDependencies = {
  ...devices,
  apiUrl: `${location.origin}/api`,
  httpAdapter: axios.getAdapter('xhr'),
  openSocket,
  storage: createBrowserStorage('storage/'),
  secureStorage: createBrowserStorage('keychain/'),
  filePicker: browserFilePicker,
};

// End-to-end tests read and drive the fakes through this.
Object.assign(window, { devices });
addEventListener('online', () => devices.network.emit(true));
addEventListener('offline', () => devices.network.emit(false));

/** react-native-web takes the layout direction from `dir`, where a phone takes it from a style. */
function Preview(): ReactNode {
  const { i18n } = useTranslation();
  document.body.dir = i18n.dir();
  return (
    <View style={{ flex: 1 }} {...{ dir: i18n.dir() }}>
      <App {...dependencies} />
    </View>
  );
}

createRoot(document.getElementById('root')!).render(<Preview />);
