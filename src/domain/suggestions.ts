import { compareStrings, groupBy } from './collections';
import {
  COVER_IDS,
  PRESET_ACTIONS,
  PRESET_AREA_NAMES,
  type Area,
  type CoverId,
  type Tank,
  type Task,
} from './records';
import { getNameKey } from './text';

const MAX_CUSTOM_SUGGESTION_COUNT = 8;

/** Returns the distinct `names`, most used first, each in its first spelling. */
function rankNames(names: readonly string[]): string[] {
  return [...groupBy(names, getNameKey)]
    .sort(([leftKey, left], [rightKey, right]) => {
      return right.length - left.length || compareStrings(leftKey, rightKey);
    })
    .flatMap(([, spellings]) => spellings.slice(0, 1))
    .slice(0, MAX_CUSTOM_SUGGESTION_COUNT);
}

/** Returns the preset area names, then the user's own, without the names of `excludedAreas`. */
export function suggestAreaNames(areas: readonly Area[], excludedAreas: readonly Area[]): string[] {
  const excludedKeys = new Set(excludedAreas.map((area) => getNameKey(area.name)));
  const isAvailable = (name: string): boolean => !excludedKeys.has(getNameKey(name));
  const customNames = areas.filter((area) => !area.isPreset).map((area) => area.name);
  return [...PRESET_AREA_NAMES.filter(isAvailable), ...rankNames(customNames.filter(isAvailable))];
}

/** Returns the preset actions, then the user's own. */
export function suggestActions(tasks: readonly Task[]): string[] {
  const customActions = tasks.filter((task) => !task.isPresetAction).map((task) => task.action);
  return [...PRESET_ACTIONS, ...rankNames(customActions)];
}

/** Returns the least used cover. */
export function suggestCover(tanks: readonly Tank[]): CoverId {
  const tanksByCover = groupBy(tanks, (tank) => tank.coverId);
  const countUses = (coverId: CoverId): number => tanksByCover.get(coverId)?.length ?? 0;
  return COVER_IDS.reduce((best, other) => (countUses(other) < countUses(best) ? other : best));
}
