import * as fc from 'fast-check';

import { shiftDays } from '../../src/domain/localDate';
import { parseSchedule } from '../../src/domain/validation';

export const PROPERTY_SEED = 20_270_109;

/** Dates from 2026-01-01 through the leap day of 2028, with month ends overrepresented. */
export const dateArbitrary = fc.oneof(
  { weight: 3, arbitrary: fc.nat(800).map((dayCount) => shiftDays('2026-01-01', dayCount)) },
  {
    weight: 1,
    arbitrary: fc.constantFrom(
      '2026-08-31',
      '2027-01-29',
      '2027-01-30',
      '2027-01-31',
      '2028-02-29',
    ),
  },
);

export const scheduleInputArbitrary = fc.record({
  scheduleType: fc.constantFrom('once', 'daily', 'weekly', 'interval', 'interval'),
  startDate: dateArbitrary,
  weekdays: fc.uniqueArray(fc.nat(6), { minLength: 1 }),
  intervalText: fc
    .oneof(fc.integer({ min: 1, max: 4 }), fc.integer({ min: 1, max: 365 }))
    .map(String),
  intervalUnit: fc.constantFrom('day', 'week', 'month'),
  repeatFrom: fc.constantFrom('dueDate', 'completion'),
});

export const scheduleArbitrary = scheduleInputArbitrary.map(parseSchedule);
