import { screen } from '@testing-library/react-native';

import { DARK_COLORS } from '../../src/theme/colors';
import { buildTask } from '../support/builders';
import { OPEN_AREA } from '../support/controlNames';
import {
  expectText,
  getControl,
  listControlNames,
  listHeadings,
  pressControls,
  renderApp,
} from '../support/renderApp';

test('the upcoming window decides what Today lists', async () => {
  await renderApp({ tasks: [buildTask({ nextDueDate: '2027-02-01' })] });
  expect(listHeadings()).not.toContain('Upcoming');

  await pressControls('Settings', '30 days', 'Today');

  expect(listHeadings()).toContain('Upcoming');
});

test('the week start orders the weekday picker', async () => {
  await renderApp();

  await pressControls('Settings', 'Sunday', ...OPEN_AREA, 'Add task', 'Weekly');

  expect(listControlNames(/^[A-Z][a-z]+day$/).slice(0, 2)).toEqual(['Sunday', 'Monday']);
});

test('the week start orders the month grid', async () => {
  await renderApp();

  await pressControls('Settings', 'Sunday', 'Today', 'Calendar');

  const initials = screen
    .getAllByText(/^[A-Z]$/, { includeHiddenElements: true })
    .map(({ props }) => props.children);
  expect(initials.join('')).toBe('SMTWTFS');
});

test('the Dark appearance applies to the native root view and survives a restart', async () => {
  const { services, restartApp } = await renderApp();

  await pressControls('Settings', 'Dark');
  await restartApp();
  await pressControls('Settings');

  expect(getControl('Dark')).toBeChecked();
  expect(services.setNativeAppearance).toHaveBeenLastCalledWith('dark', DARK_COLORS.page);
});

test.each([
  ['the version', /Version 9\.9\.9/],
  ["the app's limits", /does not monitor water, judge animal health or control equipment/],
  ['where the data is', /only on this phone.*If you delete the app, your data is deleted/],
])('About states %s', async (_name, text) => {
  await renderApp();

  await pressControls('Settings');

  expectText(text);
});
