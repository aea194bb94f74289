/** kind is "dose", "appointment", "vaccination" or "potty". `occurrence` tells one record's reminders apart. */
export function formatReminderId({ kind, dogId, recordId = "", occurrence = "" }) {
  return [kind, dogId, recordId, occurrence].join("/");
}

export function parseReminderId(id) {
  const [kind, dogId, recordId, occurrence] = id.split("/");
  return { kind, dogId, recordId, occurrence };
}
