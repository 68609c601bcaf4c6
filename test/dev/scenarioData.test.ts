import { generateTanks } from '../../dev/data/generatedTanks';
import { SAMPLE_TANKS } from '../../dev/data/sampleTanks';
import { seedStorage } from '../../dev/data/seedStorage';
import { buildAgenda } from '../../src/domain/agenda';
import { createId, TODAY } from '../support/builders';
import { FIXED_CLOCK, getSnapshot, loadStore } from '../support/stores';

async function loadSeeds(seeds: Parameters<typeof seedStorage>[0]) {
  return getSnapshot(await loadStore(await seedStorage(seeds, { clock: FIXED_CLOCK, createId })));
}

test('many-tanks has 12 tanks, 120 tasks, 72 of them due, and 10,000 entries', async () => {
  const snapshot = await loadSeeds(generateTanks(12, 10_000));

  const { overdue, dueToday } = buildAgenda(snapshot, {
    today: TODAY,
    upcomingDays: 14,
    tankId: null,
  });
  expect(
    [snapshot.tanks, snapshot.tasks, [...overdue, ...dueToday], snapshot.entries].map(
      ({ length }) => length,
    ),
  ).toEqual([12, 120, 72, 10_000]);
});

test('sample has no entry in the future', async () => {
  const { entries } = await loadSeeds(SAMPLE_TANKS);

  expect(entries[0]!.completedAt).toBeLessThanOrEqual(FIXED_CLOCK.getNow());
});
