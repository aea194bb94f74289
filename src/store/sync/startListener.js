import { getRetryDelayMs } from "@/features/records/outboxItems";

/**
 * Keeps one server subscription alive. subscribe({ onData, onError }) returns an unsubscribe function.
 * When the subscription fails or handleData rejects, it subscribes again with back-off.
 */
export function startListener({ subscribe, handleData, handleDenial }) {
  let unsubscribe = null;
  let retryTimeout = null;
  let failureCount = 0;
  let isStopped = false;

  function scheduleRetry() {
    if (isStopped || retryTimeout) return;
    unsubscribe();
    failureCount += 1;
    retryTimeout = setTimeout(openSubscription, getRetryDelayMs(failureCount));
  }

  async function receiveData(data) {
    if (isStopped) return;
    try {
      await handleData(data);
      failureCount = 0;
    } catch {
      scheduleRetry();
    }
  }

  function receiveError(error) {
    if (isStopped) return;
    scheduleRetry();
    // If handleDenial fails, the retry is denied too and calls it again.
    if (error.code === "permission-denied") handleDenial?.().catch(scheduleRetry);
  }

  function openSubscription() {
    clearTimeout(retryTimeout);
    retryTimeout = null;
    unsubscribe = subscribe({ onData: receiveData, onError: receiveError });
  }

  openSubscription();

  return {
    retryNow() {
      failureCount = 0;
      if (retryTimeout) openSubscription();
    },
    resubscribe() {
      unsubscribe();
      openSubscription();
    },
    stop() {
      isStopped = true;
      clearTimeout(retryTimeout);
      unsubscribe();
    },
  };
}
