import { combineReducers, configureStore } from "@reduxjs/toolkit";
import { persistReducer, persistStore } from "redux-persist";
import { signedOut } from "./actions";
import { startReminders } from "./reminders/startReminders";
import { cursorsReducer } from "./slices/cursorsSlice";
import { errorLogReducer } from "./slices/errorLogSlice";
import { localDogStateReducer } from "./slices/localDogStateSlice";
import { outboxReducer } from "./slices/outboxSlice";
import { pendingRouteReducer } from "./slices/pendingRouteSlice";
import { preferencesReducer } from "./slices/preferencesSlice";
import { recordsReducer } from "./slices/recordsSlice";
import { remindersReducer } from "./slices/remindersSlice";
import { sessionReducer } from "./slices/sessionSlice";
import { syncReducer, syncStatusChanged } from "./slices/syncSlice";
import { createSyncEngine } from "./sync/createSyncEngine";
import { restoreSession } from "./thunks/sessionThunks";

const combinedReducer = combineReducers({
  session: sessionReducer,
  preferences: preferencesReducer,
  localDogState: localDogStateReducer,
  errorLog: errorLogReducer,
  records: recordsReducer,
  outbox: outboxReducer,
  cursors: cursorsReducer,
  sync: syncReducer,
  reminders: remindersReducer,
  pendingRoute: pendingRouteReducer,
});

function rootReducer(state, action) {
  return combinedReducer(signedOut.match(action) ? { preferences: state.preferences } : state, action);
}

/**
 * Creates the store and restores the stored session. Thunks receive the services, syncEngine, persistor
 * and reconcileReminders.
 */
export function createAppStore(services) {
  // redux-persist keeps the small slices in one key. The sync engine saves records, outbox and cursors.
  const persistConfig = {
    key: "wagday",
    version: 1,
    storage: services.storage,
    whitelist: ["session", "preferences", "localDogState", "errorLog"],
    // The default timeout rehydrates empty state after 5 s, which then overwrites the stored session.
    timeout: 0,
    writeFailHandler: () => store.dispatch(syncStatusChanged({ hasStorageError: true })),
  };
  const extraArgument = { ...services };
  const store = configureStore({
    reducer: persistReducer(persistConfig, rootReducer),
    // Both development checks walk the whole state on every action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument }, immutableCheck: false, serializableCheck: false }),
  });
  extraArgument.syncEngine = createSyncEngine(store, services);
  extraArgument.persistor = persistStore(store, null, () => store.dispatch(restoreSession()));
  extraArgument.reconcileReminders = startReminders(store, services);
  return store;
}
