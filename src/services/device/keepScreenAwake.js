import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

/** Keeps the screen on until the returned function is called. */
export function keepScreenAwake(tag) {
  const activation = activateKeepAwakeAsync(tag);
  return () => {
    activation.then(() => deactivateKeepAwake(tag));
  };
}
