import fc from 'fast-check';
import { expect, test } from 'vitest';
import { currentCounts, nextMidnight } from './periods.ts';

const zone = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
const instant = fc.date({ min: new Date('2026-01-01'), max: new Date('2031-01-01'), noInvalidDate: true });
const dayOf = (time: number, timeZone: string) => new Date(time).toLocaleDateString('sv', { timeZone });

test.each([
  ['a short day', 'Europe/London', '2027-03-28T00:30Z', '2027-03-28T23:00Z'],
  ['a long day', 'Europe/London', '2027-10-30T23:00Z', '2027-11-01T00:00Z'],
  ['a midnight that is skipped', 'America/Santiago', '2027-09-04T12:00Z', '2027-09-05T04:00Z'],
])('the end of %s', (_, timeZone, now, end) => {
  expect(nextMidnight(new Date(now), timeZone)).toEqual(new Date(end));
});

test('the next midnight is the instant at which the local date changes', () => {
  fc.assert(
    fc.property(instant, zone, (now, timeZone) => {
      const midnight = +nextMidnight(now, timeZone);
      expect(dayOf(midnight - 1, timeZone)).toBe(dayOf(+now, timeZone));
      expect(dayOf(midnight, timeZone) > dayOf(+now, timeZone)).toBe(true);
    }),
    { seed: 1 },
  );
});

test('no change of zone ends a day sooner than staying would have', () => {
  fc.assert(
    fc.property(instant, zone, zone, (now, home, away) => {
      const today = currentCounts(undefined, now, home);
      const endIn = (timeZone: string) => +currentCounts(today, today.resetsAt, timeZone).resetsAt;
      expect(endIn(home)).toBe(+nextMidnight(today.resetsAt, home));
      expect(endIn(away)).toBeGreaterThanOrEqual(endIn(home));
    }),
    { seed: 1 },
  );
});
