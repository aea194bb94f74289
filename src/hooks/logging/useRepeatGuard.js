import { useRef } from "react";
import { useServices } from "@/hooks/useServices";

const REPEAT_INTERVAL_MS = 600;

/** Wraps a press handler so that a second press within 600 ms is ignored. */
export function useRepeatGuard(onPress) {
  const { getNow } = useServices();
  const lastPressAt = useRef(-Infinity);

  return function handlePress(...args) {
    if (Math.abs(getNow() - lastPressAt.current) < REPEAT_INTERVAL_MS) return;
    lastPressAt.current = getNow();
    onPress(...args);
  };
}
