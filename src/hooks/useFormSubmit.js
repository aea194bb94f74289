import { useAsyncAction } from "./useAsyncAction";
import { useServices } from "./useServices";

/** Validates the form and runs onValid(values). Returns useAsyncAction's status with a `submit` function. */
export function useFormSubmit(form, onValid, messagesByCode) {
  const { haptics } = useServices();
  const { run, ...status } = useAsyncAction(onValid, messagesByCode);
  return { ...status, submit: form.handleSubmit((values) => run(values), haptics.playError) };
}
