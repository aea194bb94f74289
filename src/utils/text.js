/** "1 day" or "3 days". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Joins the non-empty parts with a middle dot. */
export function joinDetails(parts) {
  return parts.filter(Boolean).join(" · ");
}

export function capitalizeFirstLetter(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function collapseWhitespace(text) {
  return text.trim().replace(/\s+/g, " ");
}

/** Returns the key under which typed names match: "Sit", "sit" and " sit " share one. */
export function getNameKey(name) {
  return collapseWhitespace(name).toLowerCase();
}

/** The displayed form of a typed name: " sit " becomes "Sit". */
export function normalizeName(name) {
  return capitalizeFirstLetter(collapseWhitespace(name));
}

/** "A", "A and B" or "A, B and C". */
export function joinWithAnd(parts) {
  return parts.length > 1 ? `${parts.slice(0, -1).join(", ")} and ${parts.at(-1)}` : parts.join("");
}

/** A member's name inside a sentence, as in "Given by you". */
export function formatInlineName(memberName) {
  if (memberName === "You") return "you";
  return memberName === "Former member" ? "a former member" : memberName;
}
