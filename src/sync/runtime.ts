import type { AxiosInstance } from 'axios';
import type { Persistor } from 'redux-persist';

import type { Dependencies } from '../context/DependenciesContext';
import { expireSession } from '../features/sessionSlice';
import { type AppStore, createAppStore } from '../features/store';
import type { AppDependencies } from '../services/dependencies';
import type { KeyValueStorage } from '../services/devices/storage';
import { configureHttpClient } from '../services/httpClient';
import { TokenManager } from '../services/tokens';

interface Runtime {
  store: AppStore;
  persistor: Persistor;
  http: AxiosInstance;
  dependencies: Dependencies;
}

const runtimesByStorage = new WeakMap<KeyValueStorage, Runtime>();

/**
 * Returns the store, the tokens and the HTTP client. The screens and the background task share
 * them: two stores would overwrite each other, and two token managers would race to refresh.
 */
export function getRuntime(dependencies: AppDependencies): Runtime {
  const runtime = runtimesByStorage.get(dependencies.storage) ?? createRuntime(dependencies);
  runtimesByStorage.set(dependencies.storage, runtime);
  return runtime;
}

function createRuntime(dependencies: AppDependencies): Runtime {
  const { store, persistor } = createAppStore(dependencies.storage);
  const tokens = new TokenManager(dependencies.secureStorage, () =>
    store.dispatch(expireSession()),
  );
  const http = configureHttpClient(dependencies, tokens, () => store.getState().session.memberId);
  return { store, persistor, http, dependencies: { ...dependencies, tokens } };
}
