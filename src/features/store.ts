import { combineSlices, configureStore, createSelector, type Store } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { FLUSH, PERSIST, type Persistor, persistReducer, persistStore } from 'redux-persist';

import type { KeyValueStorage } from '../services/devices/storage';
import { outboxSlice } from './outboxSlice';
import { preferencesSlice } from './preferencesSlice';
import { savedEntriesSlice } from './savedEntriesSlice';
import { sessionSlice } from './sessionSlice';
import { slipDraftSlice } from './slipDraftSlice';

/** Raise it, with a redux-persist migration and its test, when a stored shape changes. */
const STORE_FORMAT_VERSION = 1;

const rootReducer = combineSlices(
  sessionSlice,
  preferencesSlice,
  slipDraftSlice,
  outboxSlice,
  savedEntriesSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = Store<RootState>;

export function createAppStore(storage: KeyValueStorage): {
  store: AppStore;
  persistor: Persistor;
} {
  // Without `timeout: 0`, a slow read would start from an empty state and overwrite the outbox.
  const persistConfig = { key: 'store', version: STORE_FORMAT_VERSION, storage, timeout: 0 };
  const store = configureStore({
    reducer: persistReducer<RootState>(persistConfig, rootReducer),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({ serializableCheck: { ignoredActions: [FLUSH, PERSIST] } }),
  });
  return { store, persistor: persistStore(store) };
}

export const useAppSelector = useSelector.withTypes<RootState>();

export const selectOwnOutbox = createSelector(
  [(state: RootState) => state.outbox.entries, (state: RootState) => state.session.memberId],
  (entries, memberId) => entries.filter(entry => entry.memberId === memberId),
);

export const selectUnsentSlips = createSelector([selectOwnOutbox], entries =>
  entries.filter(entry => entry.result.status === 'queued'),
);
