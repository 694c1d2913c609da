import { hasYear, type Stamp } from './stamps.ts';

/** Where the year, the month and the day stand among a date's three numbers. */
type Order = readonly [year: number, month: number, day: number];
const DAY_FIRST: Order = [2, 1, 0];
const MONTH_FIRST: Order = [2, 0, 1];
const YEAR_FIRST: Order = [0, 1, 2];

/** Years outside these belong to other calendars. */
const FIRST_YEAR = 2000;
const LAST_YEAR = 2060;

/** Each stamp as a local ISO time, if every date order that fits the whole paste agrees on it. */
export function resolveTimes(stamps: readonly (Stamp | undefined)[]): (string | undefined)[] {
  const whole = stamps.map((stamp) => (stamp?.clock && hasYear(stamp) ? stamp : undefined));
  const readings = [DAY_FIRST, MONTH_FIRST, YEAR_FIRST]
    .map((order) => whole.map((stamp) => stamp && readDate(stamp, order)))
    .filter((dates) => !dates.includes(null));

  return whole.map((stamp, index) => {
    const date = readings[0]?.[index];
    if (!date || !stamp?.clock || stamp.hasOtherWords || stamp.clock.hour > 23) return undefined;
    if (readings.some((dates) => dates[index] !== date)) return undefined;
    const { hour, minute, second = 0 } = stamp.clock;
    return `${date}T${[hour, minute, second].map(twoDigits).join(':')}`;
  });
}

/** Null when the stamp cannot be in this order. */
function readDate({ numbers, month, separator }: Stamp, order: Order): string | null {
  if (month)
    return formatDate(Math.max(...numbers) > 31 ? Math.max(...numbers) : 0, month, Math.min(...numbers));

  const [year = 0, monthNumber = 0, day = 0] = order.map((place) => numbers[place]);
  // No locale writes the month first with dots, or a short year first without dashes.
  if (order === MONTH_FIRST && separator === '.') return null;
  if (order === YEAR_FIRST && year < 100 && separator !== '-') return null;
  return formatDate(year < 100 ? year + FIRST_YEAR : year, monthNumber, day);
}

function formatDate(year: number, month: number, day: number): string | null {
  const exists = day <= 31 && new Date(Date.UTC(year, month - 1, day)).getUTCMonth() === month - 1;
  return exists && year >= FIRST_YEAR && year <= LAST_YEAR
    ? [year, month, day].map(twoDigits).join('-')
    : null;
}

function twoDigits(value: number): string {
  return String(value).padStart(2, '0');
}
