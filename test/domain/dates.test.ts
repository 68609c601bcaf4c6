import * as fc from 'fast-check';

import { getWeekday, listMonthWeeks } from '../../src/domain/localDate';
import { toLocalDate, toLocalDateTime, toTimestamp } from '../../src/domain/timeZone';
import { PROPERTY_SEED } from '../support/arbitraries';
import { PROCESS_TIME_ZONE, SATURDAY } from '../support/builders';

test('2027-01-09 is a Saturday', () => {
  expect(getWeekday('2027-01-09')).toBe(SATURDAY);
});

test.each([
  [1, [null, null, null, null, '2027-01-01', '2027-01-02', '2027-01-03'], 5],
  [0, [null, null, null, null, null, '2027-01-01', '2027-01-02'], 6],
])('the month grid follows weekStart %i', (weekStart, firstWeek, weekCount) => {
  const weeks = listMonthWeeks('2027-01-20', weekStart);

  expect(weeks[0]).toEqual(firstWeek);
  expect(weeks).toHaveLength(weekCount);
});

test.each([
  ['America/New_York', '2027-01-11'],
  ['Pacific/Kiritimati', '2027-01-12'],
  ['Asia/Kathmandu', '2027-01-12'],
])(
  'an instant has its local date in %s, whatever the zone of the process',
  (timeZone, expected) => {
    expect(toLocalDate(Date.parse('2027-01-12T01:25Z'), timeZone)).toBe(expected);
  },
);

test("toLocalDateTime agrees with Date's getters in the zone of the process", () => {
  fc.assert(
    fc.property(
      fc.integer({ min: Date.parse('2020-01-01'), max: Date.parse('2035-01-01') }),
      (timestamp) => {
        const expected = new Date(timestamp);
        const { date, minuteOfDay } = toLocalDateTime(timestamp, PROCESS_TIME_ZONE);

        expect([Number(date.slice(-2)), minuteOfDay]).toEqual([
          expected.getDate(),
          expected.getHours() * 60 + expected.getMinutes(),
        ]);
      },
    ),
    { seed: PROPERTY_SEED, numRuns: 500 },
  );
});

test.each([
  ['before a transition', '2027-03-14T06:59Z', 119],
  ['after a transition', '2027-03-14T07:00Z', 180],
])('the wall clock is exact in the minute %s', (_name, instant, minuteOfDay) => {
  expect(toLocalDateTime(Date.parse(instant), 'America/New_York')).toEqual({
    date: '2027-03-14',
    minuteOfDay,
  });
});

test('a skipped midnight resolves to the first instant of that day', () => {
  expect(toTimestamp({ date: '2026-09-06', minuteOfDay: 0 }, 'America/Santiago')).toBe(
    Date.parse('2026-09-06T01:00-03:00'),
  );
});

test('a repeated time resolves to its first instance', () => {
  expect(toTimestamp({ date: '2026-11-01', minuteOfDay: 90 }, 'America/New_York')).toBe(
    Date.parse('2026-11-01T01:30-04:00'),
  );
});

test('an engine that formats midnight as hour 24 gives the same date', () => {
  const { DateTimeFormat } = Intl;
  const spy = jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation(
      (locale, options) => new DateTimeFormat(locale, { ...options, hourCycle: 'h24' }),
    );

  const date = toLocalDate(Date.parse('2027-01-11T12:00Z'), 'Europe/London');
  spy.mockRestore();

  expect(date).toBe('2027-01-11');
});
