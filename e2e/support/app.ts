import type { Locator, Page } from '@playwright/test';

/** Saturday, January 16, 2027 at 10:42 in the configured time zone. */
export const START_TIME = new Date('2027-01-16T10:42:00-05:00');

type Name = string | RegExp;

/** Opens the preview at `START_TIME`. Without `scenario` it uses the browser's real storage. */
export async function openApp(page: Page, scenario?: string): Promise<void> {
  await page.clock.setSystemTime(START_TIME);
  await page.goto(scenario ? `/?scenario=${scenario}` : '/');
}

/** Returns the visible controls named `name`, of any role that can be pressed. */
export function getControls(page: Page, name: Name): Locator {
  const options = { name, exact: true };
  return (['radio', 'checkbox', 'tab', 'menuitem', 'switch'] as const).reduce(
    (locator, role) => locator.or(page.getByRole(role, options)),
    page.getByRole('button', options),
  );
}

/** Presses the first control with each of `names`, in order. */
export async function pressControls(page: Page, ...names: Name[]): Promise<void> {
  for (const name of names) await getControls(page, name).first().click();
}

export async function fillField(page: Page, name: string, text: string): Promise<void> {
  await page.getByRole('textbox', { name, exact: true }).fill(text);
}

/** Drags the row named `name` sideways by `distance` points. */
export async function swipeRow(page: Page, name: Name, distance: number): Promise<void> {
  const box = await getControls(page, name).first().boundingBox();
  if (!box) throw new Error(`No visible row is named ${name}`);
  const startX = box.x + box.width / 2 - distance / 2;
  const y = box.y + box.height / 2;
  await page.mouse.move(startX, y);
  await page.mouse.down();
  await page.mouse.move(startX + distance, y, { steps: 12 });
  await page.mouse.up();
}

export async function createTank(page: Page, name: string): Promise<void> {
  await pressControls(page, 'Create Tank');
  await fillField(page, 'Name', name);
  await pressControls(page, 'Save');
}
