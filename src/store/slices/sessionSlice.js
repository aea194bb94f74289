import { createSlice } from "@reduxjs/toolkit";
import { dogWiped } from "@/store/actions";
import { syncStatusChanged } from "./syncSlice";

const sessionSlice = createSlice({
  name: "session",
  initialState: {
    user: null,
    selectedDogId: null,
    hasDogList: false,
    lostDogNames: [],
    codeRequest: null,
    passwordPrompt: null,
  },
  reducers: {
    /** payload: { id, email, displayName }. */
    signedIn(state, { payload: user }) {
      state.user = user;
    },
    /** payload: { email, sentAt }. */
    codeRequested(state, { payload }) {
      state.codeRequest = payload;
    },
    /** payload: "forgotten", "replaced" or null. */
    passwordPromptChanged(state, { payload }) {
      state.passwordPrompt = payload;
    },
    displayNameChanged(state, { payload: displayName }) {
      state.user.displayName = displayName;
    },
    dogSelected(state, { payload: dogId }) {
      state.selectedDogId = dogId;
    },
    dogListReceived(state) {
      state.hasDogList = true;
    },
    lostDogNoticeDismissed(state) {
      state.lostDogNames = [];
    },
  },
  extraReducers(builder) {
    builder.addCase(dogWiped, (state, { payload: { dogId, dog, reason } }) => {
      if (state.selectedDogId === dogId) state.selectedDogId = null;
      if (reason === "accessLost" && dog) state.lostDogNames.push(dog.name);
    });
    // redux-persist does not retry a failed write. A new session object makes it write its whole key again.
    builder.addCase(syncStatusChanged, (state, { payload }) =>
      payload.hasStorageError === false ? { ...state } : state,
    );
  },
});

export const {
  signedIn,
  codeRequested,
  passwordPromptChanged,
  displayNameChanged,
  dogSelected,
  dogListReceived,
  lostDogNoticeDismissed,
} = sessionSlice.actions;
export const sessionReducer = sessionSlice.reducer;
