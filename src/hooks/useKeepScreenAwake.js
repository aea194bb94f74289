import { useEffect, useId } from "react";
import { useServices } from "./useServices";

export function useKeepScreenAwake(isEnabled) {
  const { keepScreenAwake } = useServices();
  const tag = useId();
  useEffect(() => (isEnabled ? keepScreenAwake(tag) : undefined), [isEnabled, keepScreenAwake, tag]);
}
