import { applyChanges, type Changes } from '../domain/changeSet';
import { groupBy } from '../domain/collections';

const MAX_CHUNK_SIZE = 100;

interface StoredRecord {
  id: string;
}

export interface Chunk {
  key: string;
  /** Null while the chunk is not loaded or is unreadable. Such a chunk is never rewritten. */
  records: readonly StoredRecord[] | null;
}

/** A prepared change to one collection. Nothing in memory changes until `applyToMemory` is called. */
interface PendingWrite {
  /** The new chunks, serialized, under keys that were never used before. */
  pairs: [key: string, value: string][];
  /** The collection's chunk keys after the change. */
  keys: readonly string[];
  obsoleteKeys: string[];
  applyToMemory: () => void;
}

/** Tracks which chunk holds each record of one collection, as of the last resolved manifest. */
export class ChunkedCollection {
  chunks: readonly Chunk[];
  private readonly chunkByRecordId = new Map<string, Chunk>();

  constructor(
    keys: readonly string[],
    private readonly createKey: () => string,
  ) {
    this.chunks = keys.map((key) => ({ key, records: null }));
  }

  setRecords(chunk: Chunk, records: readonly StoredRecord[]): void {
    chunk.records = records;
    records.forEach(({ id }) => this.chunkByRecordId.set(id, chunk));
  }

  prepareWrite(changes: Changes<StoredRecord> = { save: [], remove: [] }): PendingWrite {
    const contents = this.computeChunkContents(changes);
    const chunks = [...this.chunks];
    const keys = chunks.map((chunk) => chunk.key);
    const obsoleteKeys: string[] = [];
    const writes: { chunk: Chunk; key: string; records: readonly StoredRecord[] }[] = [];
    for (const [chunk, records] of contents) {
      const storedIndex = chunks.lastIndexOf(chunk);
      if (storedIndex >= 0) obsoleteKeys.push(chunk.key);
      const index = storedIndex >= 0 ? storedIndex : chunks.length;
      if (records.length === 0) {
        chunks.splice(index, 1);
        keys.splice(index, 1);
      } else {
        const key = this.createKey();
        chunks[index] = chunk;
        keys[index] = key;
        writes.push({ chunk, key, records });
      }
    }
    return {
      pairs: writes.map(({ key, records }) => [key, JSON.stringify(records)]),
      keys,
      obsoleteKeys,
      applyToMemory: () => {
        changes.remove.forEach(({ id }) => this.chunkByRecordId.delete(id));
        // Only saved records can be new to their chunk, so the others keep their index entries.
        const savedRecords = new Set(changes.save);
        for (const { chunk, key, records } of writes) {
          chunk.key = key;
          chunk.records = records;
          for (const record of records) {
            if (savedRecords.has(record)) this.chunkByRecordId.set(record.id, chunk);
          }
        }
        this.chunks = chunks;
      },
    };
  }

  /** Returns the new records of each chunk that `changes` touches, including added chunks. */
  private computeChunkContents(
    changes: Changes<StoredRecord>,
  ): Map<Chunk, readonly StoredRecord[]> {
    const findChunk = ({ id }: StoredRecord): Chunk | undefined => this.chunkByRecordId.get(id);
    const savedByChunk = groupBy(changes.save, findChunk);
    const removedByChunk = groupBy(changes.remove, findChunk);
    const unknownRecord = removedByChunk.get(undefined)?.[0];
    if (unknownRecord) throw new RangeError(`Record ${unknownRecord.id} in remove is not loaded`);

    const contents = new Map<Chunk, readonly StoredRecord[]>();
    for (const chunk of new Set([...savedByChunk.keys(), ...removedByChunk.keys()])) {
      if (!chunk?.records) continue;
      const save = savedByChunk.get(chunk) ?? [];
      const remove = removedByChunk.get(chunk) ?? [];
      contents.set(chunk, applyChanges(chunk.records, { save, remove }));
    }

    // Inserted records fill the last chunk, then new ones.
    const inserted = savedByChunk.get(undefined) ?? [];
    let insertedCount = 0;
    const lastChunk = this.chunks.at(-1);
    if (inserted.length > 0 && lastChunk?.records) {
      const records = contents.get(lastChunk) ?? lastChunk.records;
      insertedCount = Math.max(0, MAX_CHUNK_SIZE - records.length);
      if (insertedCount > 0) {
        contents.set(lastChunk, [...records, ...inserted.slice(0, insertedCount)]);
      }
    }
    for (let start = insertedCount; start < inserted.length; start += MAX_CHUNK_SIZE) {
      contents.set({ key: '', records: [] }, inserted.slice(start, start + MAX_CHUNK_SIZE));
    }
    return contents;
  }
}
