import { type ReactNode, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';

import { ErrorBoundary } from './src/components/ErrorBoundary';
import { ToastHost } from './src/components/ToastHost';
import { AppThemeProvider } from './src/context/AppThemeContext';
import { DependenciesContext } from './src/context/DependenciesContext';
import { SessionRoot } from './src/navigation/SessionRoot';
import type { AppDependencies } from './src/services/dependencies';
import { monitorConnectivity } from './src/sync/connectivity';
import { getRuntime } from './src/sync/runtime';

export function App(appDependencies: AppDependencies): ReactNode {
  const { store, persistor, http, dependencies } = getRuntime(appDependencies);

  useEffect(() => monitorConnectivity(http, dependencies.network), [http, dependencies]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <DependenciesContext value={dependencies}>
          <StoreProvider store={store}>
            <PersistGate persistor={persistor}>
              <AppThemeProvider>
                <ErrorBoundary crashReporter={dependencies.crashReporter}>
                  <ToastHost>
                    <SessionRoot />
                  </ToastHost>
                </ErrorBoundary>
              </AppThemeProvider>
            </PersistGate>
          </StoreProvider>
        </DependenciesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
