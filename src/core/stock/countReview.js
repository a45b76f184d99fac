import { totalValue } from './valuation.js';

// The lines of a count that differ, the dearest first, and what they come to at cost.
export function reviewCount(lines) {
  const different = lines
    .filter(({ differenceMilli }) => differenceMilli !== 0)
    .sort((a, b) => Math.abs(b.valuePaise) - Math.abs(a.valuePaise));
  return {
    different,
    matchCount: lines.length - different.length,
    shortPaise: totalValue(different.filter((line) => line.differenceMilli < 0)).valuePaise,
    extraPaise: totalValue(different.filter((line) => line.differenceMilli > 0)).valuePaise,
    ...totalValue(different),
  };
}
