import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { App } from '../../src/App';
import type { AppServices, TimePickerProps } from '../../src/services';
import {
  buildInsertion,
  createId,
  getTimestamp,
  PROCESS_TIME_ZONE,
  TODAY,
  type Records,
} from './builders';
import { FakeRepository } from './FakeRepository';

type Name = string | RegExp;

/** Longer than every animation, and shorter than the snackbar. */
const SETTLE_TIME = 700;
const PRESSABLE_ROLES = /^(button|radio|checkbox|tab|menuitem)$/;

/** Takes a time typed as HH:MM. */
function FakeTimePicker({ onChange }: TimePickerProps) {
  const parseTime = (text: string) =>
    onChange(Number(text.slice(0, 2)) * 60 + Number(text.slice(3)));
  return <TextInput aria-label="Time picker" onChangeText={parseTime} />;
}

export async function advanceTime(milliseconds = SETTLE_TIME) {
  // Effects run when `act` ends, so a second round runs the timers that the first one's effects set.
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

interface Options {
  now?: number;
  /** Configures the repository before the app reads it. */
  prepare?: (repository: FakeRepository) => void;
  services?: Partial<AppServices>;
}

/** Renders the whole app. Only the repository and the phone's services are replaced. */
export async function renderApp(records: Records = {}, options: Options = {}) {
  jest.setSystemTime(options.now ?? getTimestamp(TODAY));
  const repository = new FakeRepository(buildInsertion(records));
  options.prepare?.(repository);
  const phone = { timeZone: PROCESS_TIME_ZONE, uses24HourClock: false };
  const services = {
    repository,
    createId,
    clock: {
      getNow: () => Date.now(),
      getTimeZone: () => phone.timeZone,
      uses24HourClock: () => phone.uses24HourClock,
    },
    appVersion: '9.9.9',
    playHaptic: jest.fn(),
    setNativeAppearance: jest.fn(),
    TimePicker: FakeTimePicker,
    ...options.services,
  };
  const launchApp = async () => {
    render(<App services={{ ...services }} />);
    await advanceTime();
  };
  await launchApp();
  const restartApp = async () => {
    screen.unmount();
    await launchApp();
  };
  return { repository, services, phone, restartApp };
}

export function queryControls(name: Name) {
  return screen.queryAllByRole(PRESSABLE_ROLES, { name });
}

/** Returns the last match, which is the one in a dialog if a dialog repeats the name. */
export function getControl(name: Name) {
  return screen.getAllByRole(PRESSABLE_ROLES, { name }).at(-1)!;
}

/** Presses the control with each of `names`, in order. */
export async function pressControls(...names: Name[]) {
  for (const name of names) {
    fireEvent.press(getControl(name));
    await advanceTime();
  }
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function pickTime(time: string) {
  await pressControls(/^Time, /);
  await fillField('Time picker', time);
}

/** Runs one of a row's screen reader actions, which are the same as its swipe actions. */
export async function runRowAction(rowName: Name, actionName: string) {
  fireEvent(getControl(rowName), 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime();
}

/** Returns the accessible names of the matching controls, from top to bottom. */
export function listControlNames(name: RegExp) {
  return queryControls(name).map(({ props }) => props.accessibilityLabel ?? props['aria-label']);
}

export function listHeadings() {
  return screen.getAllByRole('heading').map(({ props }) => props.children);
}

export function expectText(text: Name) {
  expect(screen.queryAllByText(text)).not.toHaveLength(0);
}

export function expectNoText(text: Name) {
  expect(screen.queryAllByText(text)).toHaveLength(0);
}
