import { readClockState } from '../../src/store/clockState';
import { ChunkedRepository } from '../../src/storage/ChunkedRepository';
import type { Clock } from '../../src/store/state';
import { MemoryStorage } from '../MemoryStorage';
import { buildDataSet, type TankSeed } from './buildDataSet';

/** Returns in-memory storage that holds `seeds` in the stored format. */
export async function seedStorage(
  seeds: readonly TankSeed[],
  { clock, createId }: { clock: Clock; createId: () => string },
  randomSeed?: number,
): Promise<MemoryStorage> {
  const storage = new MemoryStorage();
  const repository = new ChunkedRepository(storage, createId);
  const now = clock.getNow();
  await repository.loadCollections();
  await repository.commitChangeSet(
    buildDataSet({ ...readClockState(clock, now), now, createId }, seeds, randomSeed),
  );
  return storage;
}
