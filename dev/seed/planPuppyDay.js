const COMMANDS = ["Sit", "Sit", "Down", "Place", "Place", "Heel", "Come", "Leave it"];
const AREA_NAMES = ["Playpen", "Playpen", "Kitchen", "Garden"];
const WALK_NOTES = ["Met the postman", "Calm past the café", "Pulled near the park", "Sat at every kerb"];
const NOTES = ["Chewed the hall rug", "Slept through the vacuum", "Lost a baby tooth", "First car ride"];

/**
 * Plans one puppy's day as entry fields with startMin and lengthMin, in minutes after midnight. maturity
 * runs from 0 to 1: accidents and night trips thin out, and scores and waits grow.
 */
export function planPuppyDay({ random, maturity, wakeMin, nextWakeMin }) {
  const events = [];
  const getBetween = (min, max) => min + random() * (max - min);
  const isChosen = (probability) => random() < probability;
  const pickItem = (items) => items[Math.floor(random() * items.length)];
  const addEvent = (type, startMin, fields) => events.push({ type, startMin, ...fields });

  /** Returns the timer's end. */
  function addTimer(type, startMin, lengthMin, fields) {
    addEvent(type, startMin, { lengthMin, ...fields });
    return startMin + lengthMin;
  }

  function addPee(startMin, accidentProbability = 0.02) {
    if (isChosen(accidentProbability * (1.12 - maturity)))
      addEvent("accident", startMin + 12, { accidentKind: "pee" });
    else addEvent("pee", startMin);
  }

  function addMeal(startMin, hasFoodWait) {
    const mealMin = hasFoodWait
      ? addTimer("foodWait", startMin, getBetween(0.05, 0.15) + maturity * 0.3)
      : startMin;
    addEvent("meal", mealMin + 0.1);
    if (isChosen(0.65)) addEvent("poop", mealMin + getBetween(14, 27));
  }

  function addWalk(startMin) {
    addTimer("walk", startMin, getBetween(14, 22) + maturity * 8, {
      note: isChosen(0.12) ? pickItem(WALK_NOTES) : null,
    });
  }

  function addTraining(startMin) {
    const score = Math.min(5, Math.round(getBetween(1, 3) + maturity * 2));
    addTimer("training", startMin, pickItem([2, 3, 5, 5, 8]), { command: pickItem(COMMANDS), score });
  }

  function addNight(bedtimeMin) {
    const morningMin = 24 * 60 + nextWakeMin;
    if (!isChosen(1 - maturity * 0.8)) return addTimer("sleep", bedtimeMin, morningMin - bedtimeMin);
    const nightWakeMin = addTimer("sleep", bedtimeMin, getBetween(230, 300));
    addEvent("pee", nightWakeMin + 3);
    return addTimer("sleep", nightWakeMin + 10, morningMin - nightWakeMin - 10);
  }

  addEvent("pee", wakeMin + getBetween(2, 8));
  addMeal(wakeMin + getBetween(25, 35), true);
  const morningNapEndMin = addTimer("sleep", wakeMin + 70, getBetween(40, 60));
  addPee(morningNapEndMin + getBetween(3, 9));
  addWalk(morningNapEndMin + 2);
  addTraining(getBetween(575, 595));
  addPee(getBetween(605, 618), 0.2);
  addPee(addTimer("crate", getBetween(632, 640), getBetween(55, 85)) + getBetween(2, 9));
  addMeal(getBetween(740, 760), false);
  if (isChosen(0.6))
    addTimer("area", getBetween(790, 795), getBetween(20, 35), { areaName: pickItem(AREA_NAMES) });
  addPee(getBetween(812, 835), 0.25);
  addPee(addTimer("sleep", getBetween(850, 860), getBetween(55, 75)) + getBetween(2, 9));
  if (isChosen(0.4)) addTraining(getBetween(965, 985));
  addPee(addTimer("play", getBetween(1010, 1025), getBetween(20, 35)) + getBetween(1, 10), 0.9);
  addMeal(getBetween(1095, 1110), isChosen(0.3));
  const eveningWalkMin = getBetween(1150, 1180);
  addWalk(eveningWalkMin);
  addEvent("pee", eveningWalkMin + getBetween(2, 12));
  if (isChosen(0.12)) addEvent("note", getBetween(1220, 1240), { note: pickItem(NOTES) });
  const bedtimeMin = getBetween(1300, 1335);
  addPee(bedtimeMin - 18, 0.15);
  addNight(bedtimeMin);
  return events;
}
