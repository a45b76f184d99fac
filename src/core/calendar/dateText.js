import { businessDay, clockTime } from './businessDay.js';

const partsOf = (day) => day.split('-').map(Number);

// Mon
export const weekdayText = (t, day) => t(`dates.weekdays.${new Date(day).getUTCDay() || 7}`);

// 6 Jan
export function dayAndMonthText(t, day) {
  const [, month, date] = partsOf(day);
  return `${date} ${t(`dates.shortMonths.${month}`)}`;
}

// 6 Jan 2027
export const dayText = (t, day) => `${dayAndMonthText(t, day)} ${partsOf(day)[0]}`;

// Hindi names the part of the day, where English has only AM and PM. Each starts at its hour.
const DAY_PARTS = { smallHours: 0, morning: 4, afternoon: 12, evening: 16, night: 20 };

// 2:05 PM
export function timeText(t, timeMs) {
  const { hour, time } = clockTime(timeMs);
  const part = Object.keys(DAY_PARTS)
    .filter((name) => DAY_PARTS[name] <= hour)
    .pop();
  return t(`dates.times.${part}`, { time });
}

// 6 Jan 2027, 2:05 PM
export const momentText = (t, timeMs) => `${dayText(t, businessDay(timeMs))}, ${timeText(t, timeMs)}`;

// January 2027
export function monthText(t, day) {
  const [year, month] = partsOf(day);
  return `${t(`dates.months.${month}`)} ${year}`;
}

export function periodText(t, { kind, from, to }) {
  if (kind === 'month') return monthText(t, from);
  if (from === to) return dayText(t, from);
  const sameYear = partsOf(from)[0] === partsOf(to)[0];
  return `${sameYear ? dayAndMonthText(t, from) : dayText(t, from)} – ${dayText(t, to)}`;
}
