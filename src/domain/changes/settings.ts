import type { AppData, WriteContext } from '../appData';
import type { ChangeSet } from '../changeSet';
import type { Settings } from '../records';

export function updateSettings(
  { settings }: AppData,
  _context: WriteContext,
  fields: Partial<Omit<Settings, 'id'>>,
): ChangeSet {
  // `remove` is empty because the default settings are not stored.
  return { settings: { save: [{ ...settings, ...fields }], remove: [] } };
}
