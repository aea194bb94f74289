import { ServiceError } from "@/features/errors/ServiceError";

/** A connection that a test can cut. While it is cut, requests fail and snapshots wait. */
export function createFakeNetwork(isInitiallyOnline = true) {
  const listeners = new Set();
  let isOnline = isInitiallyOnline;
  let heldDeliveries = [];

  function wrapRequest(sendRequest) {
    return async (...args) => {
      if (!isOnline) throw new ServiceError("unavailable", "The fake network is offline");
      return sendRequest(...args);
    };
  }

  function wrapSubscription(subscribe) {
    return (query, { onData, onError }) =>
      subscribe(query, {
        onError,
        onData: (data) => (isOnline ? onData(data) : heldDeliveries.push(() => onData(data))),
      });
  }

  return {
    setOnline(value) {
      isOnline = value;
      listeners.forEach((listener) => listener(isOnline));
      if (!isOnline) return;
      heldDeliveries.forEach((deliver) => deliver());
      heldDeliveries = [];
    },
    /** Routes the remote services through this connection. */
    wrapServices: ({ database, callFunction, auth }) => ({
      auth,
      callFunction: wrapRequest(callFunction),
      database: {
        pushRecord: wrapRequest(database.pushRecord),
        getRecord: wrapRequest(database.getRecord),
        hasMembership: wrapRequest(database.hasMembership),
        subscribeToDogs: wrapSubscription(database.subscribeToDogs),
        subscribeToRecords: wrapSubscription(database.subscribeToRecords),
        close: database.close,
      },
      subscribeToNetwork(listener) {
        listeners.add(listener);
        listener(isOnline);
        return () => listeners.delete(listener);
      },
    }),
  };
}
