import type { Page } from '@playwright/test';

import { createTank, fillField, getControls, openApp, pressControls, swipeRow } from './app';

/** A control to press, or any other interaction. */
type Step = string | RegExp | ((page: Page) => Promise<unknown>);

/** The dev scenario to open, then the steps that lead to the state. */
type State = [scenario: string, ...steps: Step[]];

/** Longer than every animation. */
const SETTLE_TIME = 900;

function fillStep(name: string, text: string): Step {
  return (page) => fillField(page, name, text);
}

const scrollToEnd: Step = async (page) => {
  await page.mouse.move(160, 400);
  for (let count = 0; count < 4; count += 1) {
    await page.mouse.wheel(0, 3000);
    await page.waitForTimeout(150);
  }
};
const addTank: Step = (page) => createTank(page, 'Office nano');
const swipeLeft: Step = async (page) => {
  await getControls(page, /^Water Change, /)
    .first()
    .waitFor();
  await swipeRow(page, /^Water Change, /, -200);
};

const TANK: Step[] = ['Tanks', /^Living room, /];
const AREA: Step[] = [...TANK, /^Filter, /];
const TASK: Step[] = [/^Filter Inspection, /];
const NEW_TASK: Step[] = [...TANK, /^Glass, /, 'Add task'];
const COMPLETE: Step[] = [/^Complete Water Change/];
const ENTRY: Step[] = ['History', /^Water Test, /];
const SELECT: Step[] = ['Select tasks', 'Select all Overdue', 'Select all Due today'];

export const STATES: Record<string, State> = {
  today: ['sample'],
  'today-loading': ['slow-read'],
  'today-no-tanks': ['empty'],
  'today-no-tasks': ['empty', addTank, 'Back'],
  'today-filtered': ['sample', 'Reef'],
  'today-many': ['many-tanks'],
  'today-swiped': ['sample', swipeLeft],
  'today-selection': ['sample', 'Select tasks', 'Select all Due today'],
  'today-undo': ['sample', ...COMPLETE, 'Confirm'],
  'today-nothing-due': ['sample', ...SELECT, 'Complete', 'Confirm'],
  'today-done': ['sample', scrollToEnd, 'Show Done today', scrollToEnd],
  'today-failed-save': ['write-error', ...SELECT, 'Skip'],
  postpone: ['sample', ...TASK, 'Postpone'],
  'postpone-date': ['sample', ...TASK, 'Postpone', 'Pick a date'],
  calendar: ['sample', 'Calendar'],
  'calendar-future': ['sample', 'Calendar', /January 20/],
  'calendar-past': ['sample', 'Calendar', /January 9/],
  'calendar-empty': ['empty', addTank, 'Back', 'Calendar'],
  tanks: ['sample', 'Tanks'],
  'tanks-loading': ['slow-read', 'Tanks'],
  'tanks-empty': ['empty', 'Tanks'],
  'tanks-compact': ['many-tanks', 'Tanks'],
  'tanks-paused': ['sample', ...TANK, 'More', 'Pause tank', 'Back'],
  'tank-form': ['empty', 'Create Tank'],
  'tank-form-invalid': [
    'empty',
    'Create Tank',
    fillStep('Description', 'Planted. '.repeat(60)),
    'Save',
  ],
  'tank-form-failed-save': [
    'write-error',
    'Tanks',
    'New tank',
    fillStep('Name', 'Office nano'),
    'Save',
  ],
  'tank-form-discard': ['empty', 'Create Tank', fillStep('Name', 'Office nano'), 'Cancel'],
  'tank-form-duplicate': ['sample', ...TANK, 'More', 'Duplicate tank'],
  'tank-detail': ['sample', ...TANK],
  'tank-detail-new': ['empty', addTank],
  'tank-detail-chart': ['sample', ...TANK, scrollToEnd],
  'tank-detail-menu': ['sample', ...TANK, 'More'],
  'tank-detail-paused': ['sample', ...TANK, 'More', 'Pause tank'],
  'tank-delete': ['sample', ...TANK, 'More', 'Delete tank'],
  'tank-delete-failed-save': ['write-error', ...TANK, 'More', 'Delete tank', 'Delete tank'],
  routines: ['empty', addTank, 'Add a starter routine'],
  'routine-form': ['empty', addTank, 'Add a starter routine', /^Freshwater community/],
  'routine-form-existing': ['sample', ...TANK, 'More', 'Add a starter routine', /^Planted, /],
  'area-form': ['sample', 'Tanks', /^Shrimp cube, /, 'Add area'],
  'area-form-invalid': ['sample', ...TANK, 'Add area', fillStep('Name', 'filter'), 'Save'],
  'area-detail': ['sample', ...AREA],
  'area-detail-empty': ['sample', ...TANK, /^Decorations, /],
  'area-detail-menu': ['sample', ...AREA, 'More'],
  'area-delete': ['sample', ...AREA, 'More', 'Delete area'],
  'task-form': [
    'empty',
    addTank,
    /^Glass, /,
    'Add task',
    'Glass Check',
    'Weekly',
    'Monday',
    'Thursday',
  ],
  'task-form-blank': ['sample', 'New task'],
  'task-form-tank': ['sample', 'New task', /^Tank, /],
  'task-form-area': ['sample', 'New task', /^Tank, /, 'Living room'],
  'task-form-interval': ['sample', ...NEW_TASK, 'Cleaning', 'Every…', 'From when I finish'],
  'task-form-invalid': ['sample', ...NEW_TASK, 'Every…', fillStep('Every', '1.5'), 'Save'],
  'task-form-date': ['sample', ...NEW_TASK, /^Start date/],
  'task-detail': ['sample', ...TASK],
  'task-detail-menu': ['sample', ...TASK, 'More'],
  'task-detail-paused': ['sample', ...TASK, 'Pause'],
  'task-detail-done': [
    'sample',
    ...NEW_TASK,
    'Cleaning',
    'One-time',
    'Save',
    'Mark complete',
    'Confirm',
  ],
  'task-delete': ['sample', ...TASK, 'More', 'Delete task'],
  complete: ['sample', ...COMPLETE, fillStep('Note', '35 L out, vacuumed the front left corner')],
  'complete-many': ['sample', ...SELECT, 'Complete'],
  'complete-due-again': [
    'sample',
    ...NEW_TASK,
    'Glass Check',
    /^Start date/,
    /January 14/,
    'Save',
    'Mark complete',
  ],
  'complete-invalid': ['sample', ...COMPLETE, /^Date, /, /January 17/, 'Confirm'],
  'complete-failed-save': [
    'write-error',
    ...COMPLETE,
    fillStep('Note', 'Rinsed sponge'),
    'Confirm',
  ],
  history: ['sample', 'History'],
  'history-loading': ['slow-read', 'History'],
  'history-empty': ['empty', 'History'],
  'history-filter': ['sample', 'History', 'Tank'],
  'history-filtered': ['sample', ...TANK, 'View history'],
  'history-search': ['sample', 'History', 'Search', fillStep('Search history', 'CORNER')],
  'history-no-matches': ['sample', 'History', 'Search', fillStep('Search history', 'octopus')],
  'history-failed-read': ['history-error', 'History'],
  'entry-detail': ['sample', ...ENTRY],
  'entry-undo': ['sample', ...ENTRY, 'Undo completion'],
  'entry-delete': ['sample', ...ENTRY, 'Delete entry'],
  'log-work': ['sample', ...AREA, 'Log work'],
  'log-work-invalid': ['sample', 'History', 'Log work', 'Save'],
  settings: ['sample', 'Settings'],
  'failed-read': ['read-error'],
  'newer-format': ['newer-format'],
  recovery: ['render-error'],
};

function listLongNameStates(variant: string, phrase: string): [string, State][] {
  const row = new RegExp(`^${phrase}`);
  const states: Record<string, Step[]> = {
    today: [new RegExp(`^${phrase}[^,]*$`)],
    tanks: ['Tanks'],
    'tank-detail': ['Tanks', row],
    'tank-form': ['Tanks', row, 'Edit tank'],
    'tank-delete': ['Tanks', row, 'More', 'Delete tank'],
    'area-detail': ['Tanks', row, row],
    'task-detail': [new RegExp(`^${phrase}.*late`)],
    'task-form': [new RegExp(`^${phrase}.*late`), 'More', 'Duplicate task'],
    complete: [new RegExp(`^Complete ${phrase}`)],
    history: ['History', 'Tank', new RegExp(`^${phrase}[^,]*$`)],
    'entry-detail': ['History', row],
  };
  return Object.entries(states).map(([name, steps]) => [
    `${name}-${variant}`,
    ['long-names', ...steps],
  ]);
}

/** States for a 320 x 568 screen: the longest allowed names, and the widest rows of controls. */
export const SMALL_SCREEN_STATES: Record<string, State> = {
  ...Object.fromEntries([
    ...listLongNameStates('spaced', 'Maximum width'),
    ...listLongNameStates('unspaced', 'MaximumWidth'),
  ]),
  'today-no-tanks': ['empty'],
  'today-selection': ['sample', ...SELECT],
  calendar: ['sample', 'Calendar'],
  'task-actions': ['sample', ...TASK, scrollToEnd],
  'task-form-weekly': ['sample', ...NEW_TASK, 'Weekly', 'Monday', scrollToEnd],
  'task-form-interval': ['sample', ...NEW_TASK, 'Every…', scrollToEnd],
  'task-form-date': ['sample', ...NEW_TASK, /^Start date/],
  routines: ['empty', addTank, 'Add a starter routine'],
  settings: ['sample', 'Settings'],
};

export async function openState(page: Page, [scenario, ...steps]: State): Promise<void> {
  await openApp(page, scenario);
  await page.getByRole('heading').first().waitFor();
  for (const step of steps)
    await (typeof step === 'function' ? step(page) : pressControls(page, step));
  // Moves the pointer off the controls, because a phone has no hover state.
  await page.mouse.move(0, 0);
  await page.waitForTimeout(SETTLE_TIME);
}
