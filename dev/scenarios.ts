import type { AppServices } from '../src/services';
import { ChunkedRepository } from '../src/storage/ChunkedRepository';
import type { TankSeed } from './data/buildDataSet';
import { generateLongNameTanks, generateTanks } from './data/generatedTanks';
import { createIdGenerator } from './data/random';
import { SAMPLE_TANKS } from './data/sampleTanks';
import { seedStorage } from './data/seedStorage';
import type { MemoryStorage } from './MemoryStorage';

const SLOW_READ_DELAY = 2500;

interface Scenario {
  tanks: readonly TankSeed[];
  /** Makes the seeded storage misbehave. */
  injectFault?: (storage: MemoryStorage) => void;
  services?: Partial<AppServices>;
}

function corruptFirstChunk(storage: MemoryStorage, collectionName: string): void {
  const key = [...storage.values.keys()].find((name) => name.startsWith(`${collectionName}:`));
  if (key) storage.values.set(key, '[{"id":');
}

function delayReads(storage: MemoryStorage): void {
  const getItem = storage.getItem.bind(storage);
  storage.getItem = async (key) => {
    await new Promise((resolve) => setTimeout(resolve, SLOW_READ_DELAY));
    return getItem(key);
  };
}

function rejectWrites(storage: MemoryStorage): void {
  const rejectWrite = (): Promise<void> =>
    Promise.reject(new Error('The write-error scenario rejects every write'));
  storage.setItem = rejectWrite;
  storage.multiSet = rejectWrite;
}

function throwAtStartup(): never {
  throw new Error('The render-error scenario throws in setNativeAppearance');
}

const SCENARIOS: Record<string, Scenario> = {
  empty: { tanks: [] },
  sample: { tanks: SAMPLE_TANKS },
  'many-tanks': { tanks: generateTanks(12, 10_000) },
  'large-history': { tanks: generateTanks(12, 100_000) },
  'no-history': { tanks: generateTanks(12, 0) },
  'long-names': { tanks: generateLongNameTanks() },
  'slow-read': { tanks: SAMPLE_TANKS, injectFault: delayReads },
  'read-error': {
    tanks: SAMPLE_TANKS,
    injectFault: (storage) => corruptFirstChunk(storage, 'tasks'),
  },
  'history-error': {
    tanks: SAMPLE_TANKS,
    injectFault: (storage) => corruptFirstChunk(storage, 'completions'),
  },
  'newer-format': {
    tanks: [],
    injectFault: ({ values }) => values.set('manifest', '{"formatVersion":999}'),
  },
  'write-error': { tanks: SAMPLE_TANKS, injectFault: rejectWrites },
  'render-error': { tanks: [], services: { setNativeAppearance: throwAtStartup } },
};

/** Returns `services` with a repository in memory, so that a scenario never touches stored data. */
export async function createScenarioServices(
  name: string,
  services: AppServices,
): Promise<AppServices> {
  const scenario = SCENARIOS[name];
  if (!scenario) {
    throw new RangeError(
      `scenario must be one of ${Object.keys(SCENARIOS).join(', ')}, received ${name}`,
    );
  }
  const createId = createIdGenerator();
  const storage = await seedStorage(scenario.tanks, { clock: services.clock, createId });
  scenario.injectFault?.(storage);
  return {
    ...services,
    repository: new ChunkedRepository(storage, createId),
    ...scenario.services,
  };
}
