import { focusManager, onlineManager } from '@tanstack/react-query';
import { type AxiosInstance, isAxiosError, isCancel } from 'axios';
import { AppState } from 'react-native';

import type { NetworkMonitor } from '../services/devices/network';
import { getHealth } from '../services/generated';

const PROBE_INTERVAL_MS = 3000;
const UNREACHABLE_STATUSES = [undefined, 502, 503, 504];

/** The interceptors of `monitorConnectivity` record the outcome. */
export function probeServer(): void {
  getHealth().catch(() => undefined);
}

/**
 * Keeps react-query's online state equal to whether the API answers, which connected Wi-Fi does
 * not imply. Returns the function that stops monitoring.
 */
export function monitorConnectivity(http: AxiosInstance, network: NetworkMonitor): () => void {
  const interceptorId = http.interceptors.response.use(
    response => {
      onlineManager.setOnline(true);
      return response;
    },
    (error: unknown) => {
      if (!isCancel(error) && isAxiosError(error)) {
        onlineManager.setOnline(!UNREACHABLE_STATUSES.includes(error.response?.status));
      }
      throw error;
    },
  );
  const unsubscribeFromNetwork = network.subscribe(isConnected => {
    if (isConnected) probeServer();
    else onlineManager.setOnline(false);
  });
  const probeTimer = setInterval(() => {
    if (!onlineManager.isOnline()) probeServer();
  }, PROBE_INTERVAL_MS);
  const appStateSubscription = AppState.addEventListener('change', state =>
    focusManager.setFocused(state === 'active'),
  );

  return () => {
    http.interceptors.response.eject(interceptorId);
    unsubscribeFromNetwork();
    clearInterval(probeTimer);
    appStateSubscription.remove();
  };
}
