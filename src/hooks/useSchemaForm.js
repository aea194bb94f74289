import { yupResolver } from "@hookform/resolvers/yup";
import { useForm } from "react-hook-form";

/** A form whose errors show after blur or submit. `context` reaches the yup schema's tests. */
export function useSchemaForm({ schema, defaultValues, context }) {
  return useForm({ resolver: yupResolver(schema), defaultValues, context, mode: "onTouched" });
}
