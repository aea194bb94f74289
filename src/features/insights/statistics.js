import { bisectRight, sum } from "d3-array";

/** No statement about a habit rests on fewer occurrences than this. */
export const MIN_OCCURRENCE_COUNT = 5;

/** The probability of at least matchCount matches in trialCount trials that each match with probability `chance`. */
export function getBinomialTail(matchCount, trialCount, chance) {
  if (chance >= 1) return 1;
  // Logarithms keep the terms from underflowing when there are many trials.
  let logProbability = trialCount * Math.log(1 - chance);
  let lowerTail = 0;
  for (let count = 0; count < matchCount; count += 1) {
    lowerTail += Math.exp(logProbability);
    logProbability += Math.log(((trialCount - count) / (count + 1)) * (chance / (1 - chance)));
  }
  return Math.max(0, 1 - lowerTail);
}

/** Returns a function that interpolates a quantile of samples ({ value, weight }), which must be in value order. */
export function createWeightedQuantile(samples) {
  const totalWeight = sum(samples, (sample) => sample.weight);
  let cumulativeWeight = 0;
  const positions = samples.map(({ weight }) => {
    cumulativeWeight += weight;
    return (cumulativeWeight - weight / 2) / totalWeight;
  });

  return function getQuantile(fraction) {
    const upperIndex = bisectRight(positions, fraction);
    if (upperIndex === 0) return samples[0].value;
    if (upperIndex === samples.length) return samples.at(-1).value;
    const lowerIndex = upperIndex - 1;
    const share = (fraction - positions[lowerIndex]) / (positions[upperIndex] - positions[lowerIndex]);
    return samples[lowerIndex].value + share * (samples[upperIndex].value - samples[lowerIndex].value);
  };
}

/** Kish's effective sample size: how many equally weighted samples carry the same information. */
export function getEffectiveSampleCount(samples) {
  return sum(samples, (sample) => sample.weight) ** 2 / sum(samples, (sample) => sample.weight ** 2);
}
