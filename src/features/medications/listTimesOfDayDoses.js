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

/** Lists the slots' doses. siblingKeys names the doses that count, none of which stands for another. */
function listSlotDoses(slots) {
  const doses = slots.map((slot) => slot.dose).filter(Boolean);
  const siblingKeys = doses.map((dose) => dose.key);
  return doses.map((dose) => ({ ...dose, siblingKeys }));
}

const listCoveredDoses = (slots) => slots.map((slot) => slot.coveredDose).filter(Boolean);

/** A dose that was marked at its covered new time is not also owed at its old time. */
function reverseMarkedCovers(doses, coveredDoses, marksByKey) {
  const markedDoses = coveredDoses.filter(
    ({ key }) => marksByKey.has(key) && !doses.some((dose) => dose.key === key),
  );
  return doses.map((dose) => {
    const markedDose = markedDoses.find(({ coveredByAt }) => coveredByAt === dose.dueAt);
    return markedDose ? { ...dose, coveredByAt: markedDose.dueAt } : dose;
  });
}

/** Lists one date's doses under times-of-day schedules, applying each of that day's edits in turn. */
export function listTimesOfDayDoses({ scheduleHistory, timeZone }, date, marksByKey) {
  const day = getDay(date, timeZone);
  // A dose can be marked before its day, and an edit in between must still pair with it.
  const dayMarks = [...marksByKey].filter(([key]) => key.startsWith(date)).flatMap(([, marks]) => marks);
  const pairingStartAt = Math.min(day.startAt, ...dayMarks.map((mark) => mark.at));
  const earlierDoses = [];
  const earlierCoveredDoses = [];
  let slots = [];

  for (const { version } of listVersionSpans(scheduleHistory, pairingStartAt, day.endAt)) {
    const editedAt = version.effectiveAt;
    const newDoses = version.times.map((time) => createWallClockDose(date, time, timeZone));

    function isSettled(dose) {
      // Once this edit or a later one has the same time, a mark at that time belongs to that schedule's dose.
      const reusingVersion = scheduleHistory.find(
        ({ effectiveAt, times }) => effectiveAt >= editedAt && times.some((time) => dose.key.endsWith(time)),
      );
      const isMarked = marksByKey
        .get(dose.key)
        ?.some((mark) => mark.at < (reusingVersion?.effectiveAt ?? Infinity));
      return isMarked || (dose.dueAt < editedAt && findActiveVersion(scheduleHistory, dose) !== null);
    }

    const isPast = (dose) => dose.dueAt < editedAt;
    const wasMarked = (dose) => marksByKey.get(dose.key)?.some((mark) => mark.at < editedAt);
    earlierCoveredDoses.push(...listCoveredDoses(slots).filter((dose) => isPast(dose) || wasMarked(dose)));
    // Old and new times pair in order only when their number is unchanged.
    if (newDoses.length !== slots.length) {
      earlierDoses.push(...listSlotDoses(slots).filter(isPast));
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

  const doses = [...earlierDoses, ...listSlotDoses(slots)];
  const coveredDoses = [...earlierCoveredDoses, ...listCoveredDoses(slots)];
  // Covered doses come last, so that a dose that counts wins when two share a key.
  return [...reverseMarkedCovers(doses, coveredDoses, marksByKey), ...coveredDoses];
}
