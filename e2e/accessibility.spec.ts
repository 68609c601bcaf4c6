import { AxeBuilder } from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

import { openState, STATES } from './support/states';

const MIN_TARGET_SIZE = 44;

async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 240)}`));
}

/** Leaves out the switch, because the labeled row around it is the touch target. */
function listSmallTargets(page: Page) {
  return page
    .locator(
      '[role=button], [role=radio], [role=checkbox], [role=tab], [role=menuitem], input:not([role=switch]), textarea',
    )
    .filter({ visible: true })
    .evaluateAll(
      (elements: HTMLElement[], minSize) =>
        elements
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
          .map(
            (element) =>
              `${element.ariaLabel ?? element.textContent}: ${element.offsetWidth} x ${element.offsetHeight}`,
          ),
      MIN_TARGET_SIZE,
    );
}

for (const [name, state] of Object.entries(STATES)) {
  test(`${name} has no serious axe violation in either theme and no small touch target`, async ({
    page,
  }) => {
    await openState(page, state);

    expect.soft(await listSmallTargets(page)).toEqual([]);
    expect.soft(await listSeriousViolations(page)).toEqual([]);
    await page.emulateMedia({ colorScheme: 'dark' });
    await page.waitForTimeout(400);
    expect.soft(await listSeriousViolations(page)).toEqual([]);
  });
}
