import { DAY_MS } from '../calendar/businessDay.js';

// Such a time came from a wrong clock, and nothing is dated after it.
export const isFarAhead = (timeMs, nowMs) => timeMs > nowMs + DAY_MS;
