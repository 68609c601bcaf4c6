import { expect, test, type Page } from '@playwright/test';

import {
  createTank,
  fillField,
  getControls,
  openApp,
  pressControls,
  START_TIME,
  swipeRow,
} from './support/app';

const MS_PER_DAY = 86_400_000;

/** Returns a function that reads how many clicks the page has received since this call. */
async function startCountingTaps(page: Page) {
  const counter = await page.evaluateHandle(() => {
    const state = { count: 0 };
    document.addEventListener('pointerup', () => (state.count += 1), true);
    return state;
  });
  return () => counter.evaluate((state) => state.count);
}

test('a noted completion is in History after a reload, with no console error and no request to another origin', async ({
  page,
  baseURL,
}) => {
  const problems: string[] = [];
  page.on('console', (message) => message.type() === 'error' && problems.push(message.text()));
  page.on('pageerror', (error) => problems.push(error.message));
  page.on(
    'request',
    (request) => !request.url().startsWith(`${baseURL}/`) && problems.push(request.url()),
  );
  await openApp(page);

  await createTank(page, 'Living room 120L');
  await pressControls(page, /^Filter, /, 'Add task', 'Filter Inspection', 'Save', 'Mark complete');
  await fillField(page, 'Note', 'Rinsed sponge');
  await pressControls(page, 'Confirm');
  await expect(getControls(page, 'Undo')).toBeVisible();
  await page.reload();
  await pressControls(page, 'History');

  await expect(
    getControls(page, /^Filter Inspection, Filter in Living room 120L, .*Rinsed sponge$/),
  ).toBeVisible();
  expect(problems).toEqual([]);
});

test('a scenario leaves stored data alone', async ({ page }) => {
  await openApp(page, 'sample');

  await pressControls(page, /^Complete Water Change/, 'Confirm', 'Undo');

  expect(await page.evaluate(() => localStorage.length)).toBe(0);
});

test('72 tasks are completed in 5 taps and undone in 1', async ({ page }) => {
  await openApp(page, 'many-tanks');
  const readTapCount = await startCountingTaps(page);

  await pressControls(page, 'Select tasks', 'Select all Overdue');
  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(getControls(page, 'Select all Due today')).toBeAttached({ timeout: 500 });
  }).toPass();
  await pressControls(page, 'Select all Due today', 'Complete', 'Confirm');
  await expect(page.getByText('72 of 72 done')).toBeVisible();
  expect(await readTapCount()).toBe(5);

  await pressControls(page, 'Undo');
  await expect(page.getByText('0 of 72 done')).toBeVisible();
});

test('a first tank gets a full routine in 5 taps and is duplicated in 3', async ({ page }) => {
  await openApp(page);
  const readTapCount = await startCountingTaps(page);

  await pressControls(page, 'Create Tank');
  await expect(page.getByRole('textbox', { name: 'Name' })).toBeFocused();
  await page.keyboard.type('Hallway');
  await pressControls(
    page,
    'Save',
    'Add a starter routine',
    /^Freshwater community/,
    'Add 12 tasks',
  );
  await expect(getControls(page, /^Water, 2 tasks/)).toBeVisible();
  expect(await readTapCount()).toBe(5);

  await pressControls(page, 'More', 'Duplicate tank', 'Save');
  await expect(page.getByRole('heading', { name: 'Hallway copy' })).toBeVisible();
  await expect(getControls(page, /^Water, 2 tasks/)).toBeVisible();
  expect(await readTapCount()).toBe(5 + 3);
});

test.describe('swiping a Today row', () => {
  test.beforeEach(({ page }) => openApp(page, 'sample'));

  test('to the right completes it', async ({ page }) => {
    await swipeRow(page, /^Water Change, /, 160);

    await expect(page.getByText(/^Completed Water Change/)).toBeVisible();
    await expect(page.getByText('4 of 7 done')).toBeVisible();
  });

  test('to the left reveals Skip', async ({ page }) => {
    await swipeRow(page, /^Water Change, /, -200);
    await pressControls(page, 'Skip');

    await expect(page.getByText(/^Skipped Water Change/)).toBeVisible();
    await expect(page.getByText('3 of 6 done')).toBeVisible();
  });

  test('to the left reveals Postpone', async ({ page }) => {
    await swipeRow(page, /^Water Change, /, -200);
    await pressControls(page, 'Postpone', /^Tomorrow/);

    await expect(page.getByText(/^Postponed Water Change/)).toBeVisible();
    await expect(page.getByText('3 of 6 done')).toBeVisible();
  });
});

test('pressing the active tab scrolls to the top', async ({ page }) => {
  await openApp(page, 'sample');
  await getControls(page, 'Show Done today').scrollIntoViewIfNeeded();
  await expect(getControls(page, 'All tanks')).not.toBeInViewport();

  await pressControls(page, 'Today');

  await expect(getControls(page, 'All tanks')).toBeInViewport();
});

test('History mounts a bounded number of rows at any scroll depth', async ({ page }) => {
  await openApp(page, 'many-tanks');
  await pressControls(page, 'History');
  const list = page.getByTestId('history-list');

  const rowCounts: number[] = [];
  while ((await list.evaluate((element) => element.scrollTop)) < 40_000) {
    await list.evaluate((element) => element.scrollBy(0, 1500));
    rowCounts.push(await list.locator('[role=button]').count());
  }

  expect(Math.max(...rowCounts)).toBeLessThan(200);
});

test("a week of upkeep from a routine, with one day missed, leaves the week's record", async ({
  page,
}) => {
  await openApp(page);
  await createTank(page, 'Hallway');
  await pressControls(page, 'Add a starter routine', /^Freshwater community/, 'Add 12 tasks');
  await expect(getControls(page, /^Water, 2 tasks/)).toBeVisible();

  for (const dayIndex of [0, 1, 2, 4, 5, 6, 7]) {
    await page.clock.setSystemTime(START_TIME.getTime() + dayIndex * MS_PER_DAY);
    await page.reload();
    const isLate = dayIndex === 4;
    await pressControls(
      page,
      'Select tasks',
      isLate ? 'Select all Overdue' : 'Select all Due today',
      'Complete',
    );
    if (isLate) await pressControls(page, 'Also count for today');
    await pressControls(page, 'Confirm');
    await expect(page.getByRole('heading', { name: 'Nothing due' })).toBeVisible();
  }
  await pressControls(page, 'History');

  // 2 daily tasks on 7 days, 5 weekly tasks on 2 Saturdays, and 2 longer ones on the second.
  await expect(page.getByText('26 entries')).toBeVisible();
});
