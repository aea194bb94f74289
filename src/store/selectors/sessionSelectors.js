const EMPTY_LOCAL_DOG_STATE = {};

export const selectIsRehydrated = (state) => state._persist.rehydrated;
export const selectUser = (state) => state.session.user;
export const selectUserId = (state) => state.session.user?.id ?? null;
export const selectPreferences = (state) => state.preferences;
export const selectLocalDogState = (state, dogId) => state.localDogState[dogId] ?? EMPTY_LOCAL_DOG_STATE;
export const selectSelectedDogId = (state) => state.session.selectedDogId;
export const selectCodeRequest = (state) => state.session.codeRequest;
export const selectPasswordPrompt = (state) => state.session.passwordPrompt;
export const selectPendingRoute = (state) => state.pendingRoute;
export const selectErrorLog = (state) => state.errorLog;
