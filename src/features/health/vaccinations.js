import { max, rollup, sort } from "d3-array";
import { object, string } from "yup";
import { createRuleTest } from "@/features/forms/createRuleTest";
import { createOptionalTextSchema, createRequiredTextSchema } from "@/features/forms/textSchemas";
import { countDaysBetween } from "@/features/time/calendar";
import { getNameKey } from "@/utils/text";

const COMING_UP_DAY_COUNT = 30;

/** Shots belong to one series when their names match up to a comma or bracket: "DHPP, second dose" and "dhpp". */
export function getSeriesName(name) {
  return name.split(/[,(]/)[0].trim() || name;
}

export const getSeriesKey = (vaccination) => getNameKey(getSeriesName(vaccination.name));

/** The vaccinations with a due date that no later shot of their series has settled, soonest first. */
export function listOpenVaccinations(vaccinations) {
  const lastGivenOnBySeries = rollup(
    vaccinations,
    (series) => max(series, (shot) => shot.givenOn),
    getSeriesKey,
  );
  const isOpen = (shot) => shot.dueOn && shot.givenOn === lastGivenOnBySeries.get(getSeriesKey(shot));
  return sort(vaccinations.filter(isOpen), (shot) => shot.dueOn);
}

export function groupVaccinations(vaccinations, todayDate) {
  const openShots = listOpenVaccinations(vaccinations);
  const countDaysLeft = (shot) => countDaysBetween(todayDate, shot.dueOn);
  return {
    overdue: openShots.filter((shot) => countDaysLeft(shot) < 0),
    comingUp: openShots.filter(
      (shot) => countDaysLeft(shot) >= 0 && countDaysLeft(shot) <= COMING_UP_DAY_COUNT,
    ),
    later: openShots.filter((shot) => countDaysLeft(shot) > COMING_UP_DAY_COUNT),
    done: sort(
      vaccinations.filter((shot) => !openShots.includes(shot)),
      (shot) => shot.givenOn,
    ).reverse(),
  };
}

/** Context: { todayDate }. */
export const vaccinationSchema = object({
  name: createRequiredTextSchema(80, "Enter the vaccine’s name."),
  givenOn: string().test(
    createRuleTest(({ givenOn }, { todayDate }) =>
      givenOn > todayDate ? "That day hasn’t happened yet." : null,
    ),
  ),
  dueOn: string()
    .nullable()
    .test(
      createRuleTest(({ givenOn, dueOn }) =>
        dueOn && dueOn < givenOn ? "The due date can’t be before the date given." : null,
      ),
    ),
  note: createOptionalTextSchema(500),
});
