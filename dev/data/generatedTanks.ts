import { COVER_IDS } from '../../src/domain/records';
import { MAX_LENGTH } from '../../src/domain/validation';
import type { TankSeed, TaskSeed } from './buildDataSet';

const NOTES = [
  'Rinsed the sponge in old tank water',
  'Fresh carbon in the second basket',
  'Changed 30%, wiped the rim (left side)',
  'Flow was low, cleaned the intake',
  'Moved the Anubias to the café table side',
  'Ordered a spare impeller and new tubing',
];

/** Of these 10 tasks, 2 are overdue and 4 are due today. */
const TASKS: readonly Omit<TaskSeed, 'entryCount'>[] = [
  { areaName: 'Glass', action: 'Glass Check', cadence: 'daily', dueInDays: 0 },
  { areaName: 'Glass', action: 'Cleaning', cadence: [3, 'day'], dueInDays: 2 },
  { areaName: 'Feeding', action: 'Feed', cadence: 'daily', dueInDays: 0 },
  { areaName: 'Water', action: 'Water Change', cadence: 'weekly', dueInDays: 0 },
  { areaName: 'Water', action: 'Water Test', cadence: 'weekly', dueInDays: 0 },
  { areaName: 'Filter', action: 'Filter Inspection', cadence: 'weekly', dueInDays: -3 },
  { areaName: 'Plants', action: 'Plant Trimming', cadence: [2, 'week'], dueInDays: -1 },
  { areaName: 'Equipment', action: 'Equipment Check', cadence: [2, 'day'], dueInDays: 1 },
  { areaName: 'Lighting', action: 'Cleaning', cadence: [1, 'month'], dueInDays: 12 },
  {
    areaName: 'Decorations',
    action: 'Decoration Maintenance',
    cadence: [1, 'month'],
    dueInDays: 20,
  },
];

function getOccurrencesPerDay({ cadence }: Pick<TaskSeed, 'cadence'>): number {
  if (typeof cadence === 'string') return cadence === 'daily' ? 1 : 1 / 7;
  return 1 / (cadence[0] * { day: 1, week: 7, month: 30 }[cadence[1]]);
}

/** Returns `tankCount` tanks of 10 tasks each, with exactly `entryCount` entries among them. */
export function generateTanks(tankCount: number, entryCount: number): TankSeed[] {
  const totalRate = tankCount * TASKS.reduce((sum, task) => sum + getOccurrencesPerDay(task), 0);
  let cumulativeRate = 0;
  let assignedCount = 0;
  // Each task's share follows its frequency, so that all tasks cover about the same period.
  const assignEntryCount = (task: Pick<TaskSeed, 'cadence'>): number => {
    cumulativeRate += getOccurrencesPerDay(task);
    const count = Math.round((entryCount * cumulativeRate) / totalRate) - assignedCount;
    assignedCount += count;
    return count;
  };
  return Array.from({ length: tankCount }, (_, index) => ({
    name: `Rack ${Math.floor(index / 4) + 1}${'ABCD'.charAt(index % 4)}`,
    description: null,
    coverId: COVER_IDS[index % COVER_IDS.length] ?? 'planted',
    tasks: TASKS.map((task) => ({ ...task, notes: NOTES, entryCount: assignEntryCount(task) })),
  }));
}

/** Returns two tanks whose texts all have the maximum length, one with spaces and one without. */
export function generateLongNameTanks(): TankSeed[] {
  return ['Maximum width wording ', 'MaximumWidthWording'].map((phrase) => {
    const fillText = (length: number): string => `${''.padEnd(length - 1, phrase)}W`;
    const task = {
      areaName: fillText(MAX_LENGTH.areaName),
      action: fillText(MAX_LENGTH.action),
      instructions: fillText(MAX_LENGTH.instructions),
      notes: [fillText(MAX_LENGTH.note)],
    };
    return {
      name: fillText(MAX_LENGTH.tankName),
      description: fillText(MAX_LENGTH.description),
      coverId: 'driftwood',
      tasks: [{ ...task, cadence: [365, 'day'], dueInDays: -400, entryCount: 3 }],
    };
  });
}
