import { getDay, getInstant } from "@/features/time/calendar";
import { findActiveVersion, listVersionSpans } from "./scheduleVersions";

export function createWallClockDose(date, time, timeZone) {
  return { key: `${date}T${time}`, dueAt: getInstant(date, time, timeZone), date };
}

/**
 * Moves one of the day's doses to its new time, so that it is neither repeated nor dropped. A slot is
 * { dose, coveredDose }: the dose that counts, and the new time when the old one already stands for it.
 */
function moveSlot({ oldDose, newDose, isOldDoseSettled, editedAt }) {
  if (newDose.dueAt < editedAt || newDose.key === oldDose?.key) return { dose: oldDose };
  if (isOldDoseSettled) return { dose: oldDose, coveredDose: { ...newDose, coveredByAt: oldDose.dueAt } };
  return { dose: newDose };
}

/** A dose that would move onto the time of one that stayed keeps its old time, or the two would become one. */
function undoCollidingMoves(oldSlots, slots) {
  const collidingSlot = slots.find(
    (slot, index) =>
      slot.dose !== oldSlots[index].dose &&
      slots.some((other) => other !== slot && other.dose?.key === slot.dose.key),
  );
  if (!collidingSlot) return slots;
  const restoredSlots = slots.map((slot, index) =>
    slot === collidingSlot ? { dose: oldSlots[index].dose } : slot,
  );
  return undoCollidingMoves(oldSlots, restoredSlots);
}

/** Lists one date's doses under times-of-day schedules, applying each of that day's edits in turn. */
export function listTimesOfDayDoses({ scheduleHistory, timeZone }, date, marksByKey) {
  const day = getDay(date, timeZone);
  const earlierDoses = [];
  let slots = [];

  for (const { version } of listVersionSpans(scheduleHistory, day.startAt, day.endAt)) {
    const editedAt = version.effectiveAt;
    const newDoses = version.times.map((time) => createWallClockDose(date, time, timeZone));

    function isSettled(dose) {
      // A later mark at a time that the new schedule also has belongs to the new schedule's dose.
      const isTimeReused = newDoses.some((newDose) => newDose.key === dose.key);
      const isMarked = marksByKey.get(dose.key)?.some((mark) => !isTimeReused || mark.at < editedAt);
      return isMarked || (dose.dueAt < editedAt && findActiveVersion(scheduleHistory, dose) !== null);
    }

    // Old and new times pair in order only when their number is unchanged.
    if (newDoses.length !== slots.length) {
      earlierDoses.push(...slots.map((slot) => slot.dose).filter((dose) => dose && dose.dueAt < editedAt));
      slots = newDoses.map(() => ({ dose: null }));
    }
    const movedSlots = slots.map(({ dose: oldDose }, index) =>
      moveSlot({
        oldDose,
        newDose: newDoses[index],
        isOldDoseSettled: oldDose && isSettled(oldDose),
        editedAt,
      }),
    );
    slots = undoCollidingMoves(slots, movedSlots);
  }

  // Covered doses come last, so that a dose that counts wins when two share a key.
  return [
    ...earlierDoses,
    ...slots.map((slot) => slot.dose),
    ...slots.map((slot) => slot.coveredDose),
  ].filter(Boolean);
}
