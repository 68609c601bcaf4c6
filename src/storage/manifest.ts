import * as v from 'valibot';

import type { CollectionName } from '../domain/records';
import type { KeyValueStorage } from './keyValueStorage';
import { LoadError } from './repository';

const MANIFEST_KEY = 'manifest';
const FORMAT_VERSION = 1;

/**
 * iOS keeps values of up to 1,024 characters inline, and deletes a value's file before it records
 * that the value shrank to that size. Padding keeps the manifest in a file that is replaced atomically.
 */
const MIN_MANIFEST_LENGTH = 1025;

/** The current chunk keys of each collection, oldest first. */
export type ChunkKeys = Record<CollectionName, readonly string[]>;

export const EMPTY_CHUNK_KEYS: ChunkKeys = {
  tanks: [],
  areas: [],
  tasks: [],
  completions: [],
  settings: [],
};

export const COLLECTION_NAMES = Object.keys(EMPTY_CHUNK_KEYS) as CollectionName[];

const versionSchema = v.object({ formatVersion: v.number() });
const manifestSchema = v.object({
  formatVersion: v.literal(FORMAT_VERSION),
  chunkKeys: v.object(v.entriesFromList(COLLECTION_NAMES, v.array(v.string()))),
});

export async function listStoredChunkKeys(storage: KeyValueStorage): Promise<string[]> {
  const keys = await storage.getAllKeys();
  return keys.filter((key) => COLLECTION_NAMES.some((name) => key.startsWith(`${name}:`)));
}

/** Returns null on a fresh install. Rejects with `LoadError` when the manifest is unusable. */
export async function readManifest(storage: KeyValueStorage): Promise<ChunkKeys | null> {
  try {
    const value = await storage.getItem(MANIFEST_KEY);
    // iOS returns null for a key after a failed read, so null alone does not prove a fresh install.
    if (value === null && (await listStoredChunkKeys(storage)).length === 0) return null;

    const json: unknown = JSON.parse(value ?? 'null');
    if (v.parse(versionSchema, json).formatVersion > FORMAT_VERSION) {
      throw new LoadError('newerFormat');
    }
    return v.parse(manifestSchema, json).chunkKeys;
  } catch (error) {
    throw error instanceof LoadError ? error : new LoadError('manifest', error);
  }
}

export function writeManifest(storage: KeyValueStorage, chunkKeys: ChunkKeys): Promise<void> {
  const value = JSON.stringify({ formatVersion: FORMAT_VERSION, chunkKeys });
  return storage.setItem(MANIFEST_KEY, value.padEnd(MIN_MANIFEST_LENGTH));
}
