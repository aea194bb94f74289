export function countPotties(entries) {
  const counts = { outsideCount: 0, insideCount: 0, accidentCount: 0 };
  for (const { type, location } of entries) {
    if (type === "accident") counts.accidentCount += 1;
    else if (type === "pee" || type === "poop")
      counts[location === "outside" ? "outsideCount" : "insideCount"] += 1;
  }
  return counts;
}

/** Returns successes ÷ (successes + accidents) as a whole percentage, or null when both are zero. */
export function getSuccessRate(successCount, accidentCount) {
  const totalCount = successCount + accidentCount;
  return totalCount === 0 ? null : Math.round((100 * successCount) / totalCount);
}
