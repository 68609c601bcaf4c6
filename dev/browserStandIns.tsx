import type { ReactElement } from 'react';

import type { AppServices, TimePickerProps } from '../src/services';
import { formatTime } from '../src/strings/dates';

function BrowserTimePicker({ minuteOfDay, onChange }: TimePickerProps): ReactElement {
  return (
    <input
      type="time"
      aria-label="Pick a time"
      defaultValue={formatTime(minuteOfDay, true)}
      onChange={({ target }) => {
        if (target.value) onChange(target.valueAsNumber / 60_000);
      }}
      style={{ alignSelf: 'flex-end', marginTop: 8, minHeight: 44, font: '17px system-ui' }}
    />
  );
}

/** Replaces the services that have no browser implementation. */
export const browserStandIns: Partial<AppServices> = {
  TimePicker: BrowserTimePicker,
  playHaptic: () => undefined,
  setNativeAppearance: (appearance, backgroundColor) => {
    document.body.style.backgroundColor = backgroundColor;
    document.body.style.colorScheme = appearance === 'system' ? 'light dark' : appearance;
  },
};
