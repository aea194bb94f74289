import { addCalendarDays, getLocalDate } from "@/features/time/calendar";
import { DAY_MS } from "@/features/time/timeUnits";
import { seedDog, seedUser } from "./emulatorAdmin";
import { generateCareRecords } from "./generateCareRecords";
import { generateRoutine } from "./generateRoutine";
import { TEST_USERS } from "./testLogins";

const CARE_NOTES = `Meals at 07:00, 12:30 and 18:30: one level scoop, after a short wait.
Straight outside after every nap. Say “be quick” and give a treat when she goes.
The lead and bags hang by the back door.`;

/** Seeds two dogs for an owner and a caregiver: a puppy with six weeks of records, and an adult dog with two days. */
export async function seedHousehold({ owner, caregiver, now, timeZone }) {
  const todayDate = getLocalDate(now, timeZone);
  const createdAt = now - 42 * DAY_MS;
  const commonFields = { defaultPottyLocation: "outside", createdAt, updatedAt: createdAt, deleted: false };
  const members = [owner, caregiver];
  const context = { authorIds: members.map((member) => member.id), now, timeZone };

  const biscuit = {
    ...commonFields,
    id: `${owner.id}-biscuit`,
    ownerId: owner.id,
    name: "Biscuit",
    breed: "Golden retriever",
    sex: "female",
    birthDate: addCalendarDays(todayDate, -100),
    weightKg: 9.4,
    pottyIntervalMin: 150,
    careNotes: CARE_NOTES,
  };
  const juno = {
    ...commonFields,
    id: `${caregiver.id}-juno`,
    ownerId: caregiver.id,
    name: "Juno",
    breed: "Border collie",
    sex: "female",
    birthDate: addCalendarDays(todayDate, -1200),
    weightKg: 17,
    pottyIntervalMin: 300,
    careNotes: null,
    createdAt: now - 2 * DAY_MS,
  };

  const routine = generateRoutine({
    ...context,
    dogId: biscuit.id,
    dayCount: 42,
    unloggedDayIndexes: [16, 17, 29],
  });
  await seedDog({
    dog: biscuit,
    members,
    records: { ...routine, ...generateCareRecords({ ...context, dog: biscuit }) },
  });
  await seedDog({
    dog: juno,
    members,
    records: generateRoutine({ ...context, dogId: juno.id, dayCount: 2, seed: 0.7 }),
  });
}

export async function seedDemoData({ now, timeZone }) {
  await Promise.all(Object.values(TEST_USERS).map(seedUser));
  await seedHousehold({ ...TEST_USERS, now, timeZone });
}
