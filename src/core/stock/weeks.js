import { DAY_MS, dayStartMs } from '../calendar/businessDay.js';

export const WEEK_MS = 7 * DAY_MS;
export const FIRST_MONDAY_MS = dayStartMs('1970-01-05');

// Sales are tallied by these numbers, so they must never change.
export const weekNumber = (timeMs) => Math.floor((timeMs - FIRST_MONDAY_MS) / WEEK_MS);

export const weekStartMs = (week) => FIRST_MONDAY_MS + week * WEEK_MS;
