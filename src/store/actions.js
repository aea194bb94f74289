// Actions that more than one slice handles.
import { createAction } from "@reduxjs/toolkit";

/** A local write. payload: { dogId, collection, record }. */
export const recordSaved = createAction("recordSaved");

/** The server's copies replace the local ones. payload: { dogId, collection, records }. */
export const remoteRecordsAccepted = createAction("remoteRecordsAccepted");

/** Drops a record that the server never stored. payload: { dogId, collection, recordId }. */
export const recordDiscarded = createAction("recordDiscarded");

/** payload: the dog. */
export const dogCreated = createAction("dogCreated");

/**
 * Removes everything this phone holds about a dog. payload: { dogId, dog, reason }, where reason is
 * "deleted" (by this user, which queues deleteDog), "left" or "accessLost".
 */
export const dogWiped = createAction("dogWiped");

/** Resets every slice except the phone's preferences. */
export const signedOut = createAction("signedOut");
