import { object, string } from "yup";
import { createRuleTest } from "@/features/forms/createRuleTest";
import { createDecimalSchema, createIntegerSchema } from "@/features/forms/numberSchemas";
import { createOptionalTextSchema, createRequiredTextSchema } from "@/features/forms/textSchemas";
import { convertFromKg, convertToKg } from "./dogProfile";

const MAX_WEIGHT_KG = 150;
export const MIN_POTTY_INTERVAL_MIN = 30;
export const MAX_POTTY_INTERVAL_MIN = 480;

function getWeightError({ weight, weightUnit }) {
  if (weight === null || (weight > 0 && convertToKg(weight, weightUnit) <= MAX_WEIGHT_KG)) return null;
  return `Enter a weight above 0 and up to ${Math.floor(convertFromKg(MAX_WEIGHT_KG, weightUnit))} ${weightUnit}.`;
}

function getBirthDateError({ birthDate }, { todayDate }) {
  return birthDate && birthDate > todayDate ? "The birth date can’t be in the future." : null;
}

/** Context: { todayDate }. */
export const dogFormSchema = object({
  name: createRequiredTextSchema(40, "Enter your dog’s name."),
  birthDate: string().nullable().test(createRuleTest(getBirthDateError)),
  breed: createOptionalTextSchema(60),
  weight: createDecimalSchema("Enter a number, such as 4.5.").test(createRuleTest(getWeightError)),
});

export const pottyRoutineSchema = object({
  pottyIntervalMin: createIntegerSchema(MIN_POTTY_INTERVAL_MIN, MAX_POTTY_INTERVAL_MIN),
});

export const careNotesSchema = object({ careNotes: createOptionalTextSchema(2000) });
