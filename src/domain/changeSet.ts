import type { CollectionName, RecordTypes } from './records';

/**
 * The changes to one collection. An edit lists the old version in `remove` and the new version in
 * `save`, so swapping the two lists inverts the change.
 */
export interface Changes<T> {
  save: readonly T[];
  remove: readonly T[];
}

/** Everything that one action changes. It is committed whole or not at all. */
export type ChangeSet = { [Name in CollectionName]?: Changes<RecordTypes[Name]> };

export function insertRecords<T>(records: readonly T[]): Changes<T> {
  return { save: records, remove: [] };
}

export function removeRecords<T>(records: readonly T[]): Changes<T> {
  return { save: [], remove: records };
}

export function updateRecords<T>(
  records: readonly T[],
  getUpdatedFields: (record: T) => Partial<T>,
): Changes<T> {
  return {
    save: records.map((record) => ({ ...record, ...getUpdatedFields(record) })),
    remove: records,
  };
}

export function invertChangeSet(changeSet: ChangeSet): ChangeSet {
  return Object.fromEntries(
    Object.entries(changeSet).map(([name, { save, remove }]) => [
      name,
      { save: remove, remove: save },
    ]),
  );
}

export function isEmptyChangeSet(changeSet: ChangeSet): boolean {
  return Object.values(changeSet).every(({ save, remove }) => save.length + remove.length === 0);
}

/** Returns `records` with edits applied at their index and insertions appended. */
export function applyChanges<T extends { id: string }>(
  records: readonly T[],
  changes: Changes<T> | undefined,
): readonly T[] {
  if (!changes) return records;
  const pendingSaves = new Map(changes.save.map((record) => [record.id, record]));
  const removedIds = new Set(changes.remove.map((record) => record.id));
  const result: T[] = [];
  for (const record of records) {
    const saved = pendingSaves.get(record.id);
    if (saved) {
      result.push(saved);
      pendingSaves.delete(record.id);
    } else if (!removedIds.has(record.id)) {
      result.push(record);
    }
  }
  return result.concat([...pendingSaves.values()]);
}
