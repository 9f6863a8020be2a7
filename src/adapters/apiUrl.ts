import { Platform } from 'react-native';

/** Returns the server's address from the build's `API_URL`, without a trailing slash. */
export function resolveApiUrl(configuredUrl = ''): string {
  if (__DEV__ && configuredUrl === '') {
    // 10.0.2.2 is the host computer's loopback interface, as the Android emulator sees it.
    return Platform.OS === 'android' ? 'http://10.0.2.2:8000' : 'http://127.0.0.1:8000';
  }
  if (!__DEV__ && !configuredUrl.startsWith('https://')) {
    throw new Error(`A release build needs an https API_URL, but API_URL="${configuredUrl}"`);
  }
  return configuredUrl.replace(/\/+$/, '');
}
