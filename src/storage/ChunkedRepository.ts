import type { ChangeSet } from '../domain/changeSet';
import type { CollectionName, RecordTypes } from '../domain/records';
import { ChunkedCollection, type Chunk } from './ChunkedCollection';
import type { KeyValueStorage } from './keyValueStorage';
import {
  COLLECTION_NAMES,
  EMPTY_CHUNK_KEYS,
  listStoredChunkKeys,
  readManifest,
  writeManifest,
  type ChunkKeys,
} from './manifest';
import { LoadError, type EntryBatch, type Repository, type StartupRecords } from './repository';
import { parseChunk } from './schemas';

/** Bounds the time that parsing one batch blocks input. */
const CHUNKS_PER_BATCH = 2;
/** The last 16 hexadecimal digits of a version 4 UUID hold 62 random bits. */
const CHUNK_ID_LENGTH = 16;

type Collections = Record<CollectionName, ChunkedCollection>;

function mapCollections<T>(compute: (name: CollectionName) => T): Record<CollectionName, T> {
  const pairs = COLLECTION_NAMES.map((name) => [name, compute(name)]);
  return Object.fromEntries(pairs) as Record<CollectionName, T>;
}

/** Stores records in write-once chunks that a manifest lists. See docs/storage.md. */
export class ChunkedRepository implements Repository {
  /** Null until a load succeeds, which prevents every write after a load error. */
  private collections: Collections | null = null;
  private unreadEntryChunks: Chunk[] = [];
  private hasManifest = false;
  /** True while storage may hold chunks from an earlier process or from a failed commit. */
  private mayHaveLeftoverKeys = true;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly createId: () => string,
  ) {}

  async loadCollections(): Promise<StartupRecords> {
    this.collections = null;
    const storedKeys = await readManifest(this.storage);
    const collections = mapCollections(
      (name) => new ChunkedCollection(storedKeys?.[name] ?? [], () => this.createChunkKey(name)),
    );
    const [tanks, areas, tasks, settings] = await Promise.all([
      this.loadCollection(collections, 'tanks'),
      this.loadCollection(collections, 'areas'),
      this.loadCollection(collections, 'tasks'),
      this.loadCollection(collections, 'settings'),
    ]);
    this.collections = collections;
    this.unreadEntryChunks = [...collections.completions.chunks];
    this.hasManifest = storedKeys !== null;
    return { tanks, areas, tasks, settings };
  }

  async loadEntryBatch(): Promise<EntryBatch> {
    const collections = this.getCollections();
    const chunks = this.unreadEntryChunks.splice(-CHUNKS_PER_BATCH);
    // One `getItem` per chunk, because `multiGet` rejects as a whole when one key fails.
    const results = await Promise.allSettled(
      chunks.map((chunk) => this.loadChunk(collections, 'completions', chunk)),
    );
    return {
      entries: results.flatMap((result) => (result.status === 'fulfilled' ? result.value : [])),
      unreadableChunkCount: results.filter((result) => result.status === 'rejected').length,
      isLast: this.unreadEntryChunks.length === 0,
    };
  }

  async commitChangeSet(changeSet: ChangeSet): Promise<void> {
    const collections = this.getCollections();
    const writes = mapCollections((name) => collections[name].prepareWrite(changeSet[name]));
    const chunkKeys = mapCollections((name) => writes[name].keys);
    const writeList = Object.values(writes);

    try {
      if (!this.hasManifest) await writeManifest(this.storage, EMPTY_CHUNK_KEYS);
      this.hasManifest = true;
      await this.writeChunks(writeList.flatMap((write) => write.pairs));
      // The commit point. A rejection may still have taken effect, so both sets of chunks stay.
      await writeManifest(this.storage, chunkKeys);
    } catch (error) {
      this.mayHaveLeftoverKeys = true;
      throw error;
    }

    writeList.forEach((write) => write.applyToMemory());
    const obsoleteKeys = writeList.flatMap((write) => write.obsoleteKeys);
    await this.removeUnreferencedChunks(chunkKeys, obsoleteKeys);
  }

  private getCollections(): Collections {
    if (!this.collections) throw new Error('loadCollections has not resolved');
    return this.collections;
  }

  private createChunkKey(name: CollectionName): string {
    return `${name}:${this.createId().replaceAll('-', '').slice(-CHUNK_ID_LENGTH)}`;
  }

  private async loadChunk<Name extends CollectionName>(
    collections: Collections,
    name: Name,
    chunk: Chunk,
  ): Promise<RecordTypes[Name][]> {
    const records = parseChunk(name, await this.storage.getItem(chunk.key));
    collections[name].setRecords(chunk, records);
    return records;
  }

  private async loadCollection<Name extends keyof StartupRecords>(
    collections: Collections,
    name: Name,
  ): Promise<RecordTypes[Name][]> {
    try {
      const { chunks } = collections[name];
      const loaded = await Promise.all(
        chunks.map((chunk) => this.loadChunk(collections, name, chunk)),
      );
      return loaded.flat();
    } catch (error) {
      throw new LoadError(name, error);
    }
  }

  private async writeChunks(pairs: [key: string, value: string][]): Promise<void> {
    // AsyncStorage rejects an empty `multiSet`.
    if (pairs.length === 0) return;
    try {
      await this.storage.multiSet(pairs);
    } catch (error) {
      // No manifest lists these keys. On a full device they would take the space that a retry needs.
      await this.storage.multiRemove(pairs.map(([key]) => key)).catch(() => undefined);
      throw error;
    }
  }

  /** Never rejects: the commit has succeeded, and the next one retries the removal. */
  private async removeUnreferencedChunks(
    chunkKeys: ChunkKeys,
    obsoleteKeys: string[],
  ): Promise<void> {
    try {
      let keys = obsoleteKeys;
      if (this.mayHaveLeftoverKeys) {
        const referencedKeys = new Set(Object.values(chunkKeys).flat());
        keys = (await listStoredChunkKeys(this.storage)).filter((key) => !referencedKeys.has(key));
      }
      if (keys.length > 0) await this.storage.multiRemove(keys);
      this.mayHaveLeftoverKeys = false;
    } catch {
      this.mayHaveLeftoverKeys = true;
    }
  }
}
