import { test } from '@playwright/test';

import { openState, SMALL_SCREEN_STATES, STATES } from './support/states';

const SCREENS = [
  {
    prefix: '',
    viewport: { width: 390, height: 844 },
    insets: { top: 47, bottom: 34 },
    states: STATES,
  },
  {
    prefix: 'small-',
    viewport: { width: 320, height: 568 },
    insets: { top: 20 },
    states: SMALL_SCREEN_STATES,
  },
];

for (const { prefix, viewport, insets, states } of SCREENS) {
  for (const [name, state] of Object.entries(states)) {
    for (const colorScheme of ['light', 'dark'] as const) {
      const fileName = `${prefix}${name}-${colorScheme}.png`;
      test(fileName, async ({ page, context }) => {
        await (
          await context.newCDPSession(page)
        ).send('Emulation.setSafeAreaInsetsOverride', { insets });
        await page.setViewportSize(viewport);
        await page.emulateMedia({ colorScheme });
        await openState(page, state);
        // The browser's focus ring does not exist on a phone.
        await page.screenshot({
          path: `dist/screenshots/${fileName}`,
          style: '* { outline: none !important }',
        });
      });
    }
  }
}
