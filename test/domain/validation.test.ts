import {
  parseSchedule,
  validateArea,
  validateEntry,
  validateTank,
  validateTask,
} from '../../src/domain/validation';
import { buildArea, buildContext, buildTaskInput, TODAY } from '../support/builders';

test.each(['', '   ', '\n\t', '\u200B'])('the tank name %j is empty', (name) => {
  expect(validateTank({ name, description: '' }).name).toBe('Enter a name');
});

test.each([
  ['60 emoji', '🐠'.repeat(60), undefined],
  ['61 emoji', '🐠'.repeat(61), 'Use 60 characters or fewer'],
  ['60 decomposed letters', 'e\u0301'.repeat(60), undefined],
  ['60 letters between spaces', ` ${'a'.repeat(60)} `, undefined],
])('the length of a tank name of %s counts normalized code points', (_name, name, expected) => {
  expect(validateTank({ name, description: '' }).name).toBe(expected);
});

test.each([
  [500, (text: string) => validateTank({ name: 'A', description: text }).description],
  [40, (text: string) => validateArea(text, []).name],
  [60, (text: string) => validateTask(buildTaskInput({ action: text })).action],
  [500, (text: string) => validateTask(buildTaskInput({ instructions: text })).instructions],
  [1000, (text: string) => validateEntry({ dateTime: null, note: text }, buildContext()).note],
])('a field with limit %i accepts that length and no more', (limit, validate) => {
  expect(validate('a'.repeat(limit))).toBeUndefined();
  expect(validate('a'.repeat(limit + 1))).toMatch(/characters or fewer$/);
});

test.each([
  ['Filter', ' fILTER '],
  ['Фильтр', 'ФИЛЬТР'],
  ['Große Pumpe', 'GROSSE  PUMPE'],
  ['Éclairage', 'e\u0301clairage'],
  ['ΣΩΛΗΝΑΣ', 'σωληνας'],
])('the area name %s conflicts with %s', (name, typedName) => {
  expect(validateArea(typedName, [buildArea({ name })]).name).toBe(
    `This tank already has an area named ${name}`,
  );
});

test('an area name is not a regular expression', () => {
  expect(validateArea('.*', [buildArea()]).name).toBeUndefined();
});

test.each(['14', ' 14 ', '014', '１４'])('the interval %j is 14', (intervalText) => {
  expect(parseSchedule(buildTaskInput({ scheduleType: 'interval', intervalText })).intervalN).toBe(
    14,
  );
});

test.each(['0', '366', '1.5', '1,5', '-1', '', '1e2', '0x10'])(
  'the interval %j gets a message that names the range',
  (intervalText) => {
    expect(
      validateTask(buildTaskInput({ scheduleType: 'interval', intervalText })).intervalText,
    ).toBe('Enter a whole number from 1 to 365');
  },
);

test('a weekly task needs a weekday', () => {
  expect(validateTask(buildTaskInput({ scheduleType: 'weekly' })).weekdays).toBe(
    'Pick at least one weekday',
  );
});

test('fields of other schedule types are not stored', () => {
  const schedule = parseSchedule(
    buildTaskInput({ weekdays: [1], intervalText: 'x', repeatFrom: 'completion' }),
  );

  expect(schedule).toMatchObject({
    weekdays: [],
    intervalN: null,
    intervalUnit: null,
    repeatFrom: 'dueDate',
  });
});

test.each([
  ['10:00', 600, undefined],
  ['10:05', 605, "The date and time can't be in the future"],
])('at 10:00, today at %s is checked against the present', (_time, minuteOfDay, expected) => {
  expect(
    validateEntry({ dateTime: { date: TODAY, minuteOfDay }, note: '' }, buildContext()).dateTime,
  ).toBe(expected);
});
