import { sumOf } from '../money/integers.js';

const FIELDS = ['taxablePaise', 'cgstPaise', 'sgstPaise', 'igstPaise'];

// One row for each GST rate among priced lines, the lowest first.
export const taxByRate = (lines) =>
  [...new Set(lines.map((line) => line.gstRateBp))]
    .sort((a, b) => a - b)
    .map((gstRateBp) => {
      const atRate = lines.filter((line) => line.gstRateBp === gstRateBp);
      return { gstRateBp, ...Object.fromEntries(FIELDS.map((field) => [field, sumOf(atRate, field)])) };
    });
