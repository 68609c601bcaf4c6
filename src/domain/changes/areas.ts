import type { AppData, WriteContext } from '../appData';
import { insertRecords, removeRecords, updateRecords, type ChangeSet } from '../changeSet';
import { filterEntries } from '../entryLog';
import { isEntryInArea } from '../historyFilter';
import { getRecord, PRESET_AREA_NAMES, type Area, type Plan } from '../records';
import { listTankAreas } from '../summaries';
import { resolveName } from '../text';
import { assertValid, assertWithinLimit, validateArea } from '../validation';

/** Validates `names` and returns their areas, ordered after the tank's `existingAreas`. */
export function buildAreas(
  context: WriteContext,
  tankId: string,
  names: readonly string[],
  existingAreas: readonly Area[],
): Area[] {
  assertWithinLimit('areasPerTank', existingAreas.length + names.length);
  const areas = [...existingAreas];
  for (const name of names) {
    assertValid(validateArea(name, areas));
    areas.push({
      id: context.createId(),
      tankId,
      ...resolveName(name, PRESET_AREA_NAMES),
      sortOrder: (areas.at(-1)?.sortOrder ?? -1) + 1,
      createdAt: context.now,
    });
  }
  return areas.slice(existingAreas.length);
}

export function createArea(
  plan: Plan,
  context: WriteContext,
  tankId: string,
  name: string,
): ChangeSet {
  const tank = getRecord(plan.tanks, tankId);
  const areas = buildAreas(context, tank.id, [name], listTankAreas(plan.areas, tank.id));
  return { areas: insertRecords(areas) };
}

export function renameArea(
  plan: Plan,
  _context: WriteContext,
  areaId: string,
  name: string,
): ChangeSet {
  const area = getRecord(plan.areas, areaId);
  const otherAreas = listTankAreas(plan.areas, area.tankId).filter((other) => other !== area);
  assertValid(validateArea(name, otherAreas));
  return { areas: updateRecords([area], () => resolveName(name, PRESET_AREA_NAMES)) };
}

export function deleteArea(data: AppData, _context: WriteContext, areaId: string): ChangeSet {
  const area = getRecord(data.areas, areaId);
  return {
    areas: removeRecords([area]),
    tasks: removeRecords(data.tasks.filter((task) => task.areaId === areaId)),
    completions: removeRecords(
      filterEntries(data.completions, (entry) => isEntryInArea(entry, area)),
    ),
  };
}
