import { object } from "yup";
import { createOptionalTextSchema, createRequiredTextSchema } from "@/features/forms/textSchemas";

export const medicalRecordSchema = object({
  title: createRequiredTextSchema(120, "Give this record a title."),
  notes: createOptionalTextSchema(2000),
});
