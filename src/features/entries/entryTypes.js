/** The label, icon and theme colour of each entry type. Types with a runningLabel are timers. */
export const ENTRY_TYPES = {
  pee: { label: "Pee", icon: "water", color: "pee" },
  poop: { label: "Poop", icon: "emoticon-poop", color: "poop" },
  accident: { label: "Accident", icon: "liquid-spot", color: "accident" },
  meal: { label: "Meal", icon: "dog-bowl", color: "meal" },
  walk: { label: "Walk", icon: "dog-service", color: "walk", runningLabel: "On a walk" },
  play: { label: "Play", icon: "tennis-ball", color: "play", runningLabel: "Playing" },
  crate: { label: "Crate", icon: "dog-crate", color: "crate", runningLabel: "In the crate" },
  area: { label: "Area", icon: "fence", color: "area", runningLabel: "In an area" },
  sleep: { label: "Sleep", icon: "power-sleep", color: "sleep", runningLabel: "Asleep" },
  foodWait: { label: "Food wait", icon: "timer-sand", color: "foodWait", runningLabel: "Waiting for food" },
  training: { label: "Training", icon: "whistle", color: "training" },
  note: { label: "Note", icon: "note-text", color: "note" },
  pottyAttempt: { label: "Didn’t go", icon: "water-off", color: "note" },
};

/** What Log shows: the entry types, and doses that were marked given. */
export const LOG_TYPES = { ...ENTRY_TYPES, dose: { label: "Medication", icon: "pill", color: "medication" } };

export const POTTY_TYPES = ["pee", "poop", "accident"];
export const TIMER_TYPES = Object.keys(ENTRY_TYPES).filter((type) => ENTRY_TYPES[type].runningLabel);

export function isTimerType(type) {
  return TIMER_TYPES.includes(type);
}

export function isRunningTimer(entry) {
  return entry.endAt === null && isTimerType(entry.type);
}

export function isPotty(entry) {
  return POTTY_TYPES.includes(entry.type);
}

/** An accident counts as a pee unless its kind is poop. */
export function includesPee(entry) {
  return entry.type === "pee" || (entry.type === "accident" && entry.accidentKind !== "poop");
}

export function includesPoop(entry) {
  return entry.type === "poop" || entry.accidentKind === "poop" || entry.accidentKind === "both";
}
