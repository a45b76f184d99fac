// India keeps one offset all year, so a business day needs no time zone database.
const IST_OFFSET_MS = 330 * 60_000;
export const DAY_MS = 86_400_000;

const istStamp = (timeMs) => new Date(timeMs + IST_OFFSET_MS).toISOString();

// A day is its date in Asia/Kolkata, as YYYY-MM-DD.
export const businessDay = (timeMs) => istStamp(timeMs).slice(0, 10);

export const dayStartMs = (day) => Date.parse(`${day}T00:00:00Z`) - IST_OFFSET_MS;

export const addDays = (day, count) => businessDay(dayStartMs(day) + count * DAY_MS);

// 06/01/2027
export const formatDay = (day) => day.split('-').reverse().join('/');

// { hour: 14, time: '2:05' }
export function clockTime(timeMs) {
  const [hour, minute] = istStamp(timeMs).slice(11, 16).split(':');
  return { hour: Number(hour), time: `${hour % 12 || 12}:${minute}` };
}

// 2:05 PM, for a spreadsheet to read. People get dateText.js.
export function formatTime(timeMs) {
  const { hour, time } = clockTime(timeMs);
  return `${time} ${hour < 12 ? 'AM' : 'PM'}`;
}
