/** The phone's entry: the app with the real device adapters. */
// First, since uuid and the printer encoder use the globals that it defines.
import './src/adapters/polyfills';

import { API_URL } from '@env';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';

import { App } from './App';
import { name as appName } from './app.json';
import { resolveApiUrl } from './src/adapters/apiUrl';
import { backgroundScheduler } from './src/adapters/backgroundScheduler';
import { createPhoneAdapters } from './src/adapters/phoneAdapters';
import { openSocket } from './src/services/socket';
import { pollNotificationsInBackground } from './src/sync/notificationPoll';

const dependencies = { ...createPhoneAdapters(), apiUrl: resolveApiUrl(API_URL), openSocket };

AppRegistry.registerComponent(appName, () => () => createElement(App, dependencies));
backgroundScheduler.schedule(() => pollNotificationsInBackground(dependencies));
