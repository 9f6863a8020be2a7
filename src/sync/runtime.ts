import type { AxiosInstance } from 'axios';
import type { Persistor } from 'redux-persist';

import type { Dependencies } from '../context/DependenciesContext';
import { expireSession } from '../features/sessionSlice';
import { type AppStore, createAppStore } from '../features/store';
import type { AppDependencies } from '../services/dependencies';
import { configureHttpClient } from '../services/httpClient';
import { TokenManager } from '../services/tokens';

interface Runtime {
  store: AppStore;
  persistor: Persistor;
  http: AxiosInstance;
  dependencies: Dependencies;
}

/** Creates what lives as long as the app: the store, the tokens and the HTTP client. */
export function createRuntime(dependencies: AppDependencies): Runtime {
  const { store, persistor } = createAppStore(dependencies.storage);
  const tokens = new TokenManager(dependencies.secureStorage, () =>
    store.dispatch(expireSession()),
  );
  const http = configureHttpClient(dependencies, tokens, () => store.getState().session.memberId);
  return { store, persistor, http, dependencies: { ...dependencies, tokens } };
}
