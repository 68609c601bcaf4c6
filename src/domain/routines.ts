import type { CoverId } from './records';
import type { IntervalUnit } from './schedule';

export type Cadence =
  | { type: 'daily' }
  /** Without `weekdays`, the task falls on the maintenance day. */
  | { type: 'weekly'; weekdays?: readonly number[] }
  | { type: 'interval'; count: number; unit: IntervalUnit };

export interface RoutineTask {
  areaName: string;
  action: string;
  instructions: string;
  cadence: Cadence;
}

export interface Routine {
  id: string;
  name: string;
  summary: string;
  coverId: CoverId;
  tasks: readonly RoutineTask[];
}

const DAILY: Cadence = { type: 'daily' };
const WEEKLY: Cadence = { type: 'weekly' };
const THREE_WEEKDAYS: Cadence = { type: 'weekly', weekdays: [1, 3, 5] };
const EVERY_3_DAYS: Cadence = { type: 'interval', count: 3, unit: 'day' };
const EVERY_2_WEEKS: Cadence = { type: 'interval', count: 2, unit: 'week' };
const EVERY_3_WEEKS: Cadence = { type: 'interval', count: 3, unit: 'week' };
const MONTHLY: Cadence = { type: 'interval', count: 1, unit: 'month' };
const EVERY_3_MONTHS: Cadence = { type: 'interval', count: 3, unit: 'month' };
const EVERY_6_MONTHS: Cadence = { type: 'interval', count: 6, unit: 'month' };

/** Area name, action and instructions. Instructions give no doses, target values or health advice. */
const TEMPLATES = {
  feed: ['Feeding', 'Feed', 'Give the usual food and remove what is left over.'],
  testWater: ['Water', 'Water Test', 'Run your usual tests and put the readings in the note.'],
  changeWater: ['Water', 'Water Change', 'Replace your usual amount with prepared water.'],
  fertilize: ['Plants', 'Add Fertilizer', 'Follow the directions on your product.'],
  cleanGlass: ['Glass', 'Cleaning', 'Scrape the inside, then wipe the outside and the rim.'],
  vacuum: ['Substrate', 'Gravel Vacuum', 'Siphon debris from the open parts of the bottom.'],
  checkFilter: ['Filter', 'Filter Inspection', 'Clear the intake and check the flow.'],
  rinseMedia: ['Filter', 'Media Rinse', 'Rinse the media in a bucket of old tank water.'],
  rinseSponge: ['Filter', 'Sponge Rinse', 'Squeeze the sponge out in old tank water.'],
  changeSocks: ['Filter', 'Filter Sock Change', 'Put in clean socks and wash the used ones.'],
  changeCarbon: ['Filter', 'Carbon Change', 'Rinse fresh carbon and swap it for the old.'],
  cleanDecor: ['Decorations', 'Decoration Maintenance', 'Brush off rocks, wood and ornaments.'],
  trimPlants: ['Plants', 'Plant Trimming', 'Cut back overgrowth and net out loose leaves.'],
  cleanLight: ['Lighting', 'Cleaning', 'Unplug the light, then wipe the lens and the lid.'],
  checkGear: ['Equipment', 'Equipment Check', 'Check that everything runs and nothing leaks.'],
  cleanGear: ['Equipment', 'Cleaning', 'Unplug, then clean the heater, hoses and outlets.'],
  checkCo2: ['Equipment', 'CO2 Check', 'Look over the cylinder, tubing and diffuser.'],
  checkTopOff: ['Water', 'Top-Off Check', 'Check the water level and fill the reservoir.'],
  emptySkimmer: ['Equipment', 'Skimmer Cup Cleaning', 'Empty the cup and wipe the neck.'],
  refillDosers: ['Equipment', 'Doser Refill', 'Refill the containers and check the lines.'],
  cleanPumps: ['Equipment', 'Pump Cleaning', 'Unplug each pump, open it and scrub the parts.'],
  cleanSump: ['Sump', 'Cleaning', 'Turn off the return and siphon out the sediment.'],
} as const;

function listTasks(cadences: Partial<Record<keyof typeof TEMPLATES, Cadence>>): RoutineTask[] {
  return Object.entries(cadences).map(([key, cadence]) => {
    const [areaName, action, instructions] = TEMPLATES[key as keyof typeof TEMPLATES];
    return { areaName, action, instructions, cadence };
  });
}

const COMMUNITY_CADENCES = {
  feed: DAILY,
  testWater: WEEKLY,
  changeWater: WEEKLY,
  cleanGlass: WEEKLY,
  vacuum: WEEKLY,
  checkFilter: WEEKLY,
  rinseMedia: MONTHLY,
  trimPlants: EVERY_2_WEEKS,
  cleanDecor: EVERY_2_WEEKS,
  checkGear: DAILY,
  cleanGear: MONTHLY,
  cleanLight: MONTHLY,
};

export const ROUTINES: readonly Routine[] = [
  {
    id: 'community',
    name: 'Freshwater community',
    summary: 'Daily feeding, a weekly water change and monthly filter care',
    coverId: 'driftwood',
    tasks: listTasks(COMMUNITY_CADENCES),
  },
  {
    id: 'planted',
    name: 'Planted',
    summary: 'The community routine with weekly trimming, fertilizer and CO2',
    coverId: 'planted',
    tasks: listTasks({
      ...COMMUNITY_CADENCES,
      trimPlants: WEEKLY,
      fertilize: THREE_WEEKDAYS,
      checkCo2: WEEKLY,
    }),
  },
  {
    id: 'reef',
    name: 'Reef',
    summary: 'Top-off, skimmer, socks and dosers, with pumps and sump now and then',
    coverId: 'reef',
    tasks: listTasks({
      feed: DAILY,
      checkTopOff: DAILY,
      testWater: WEEKLY,
      changeWater: WEEKLY,
      cleanGlass: EVERY_3_DAYS,
      changeSocks: WEEKLY,
      changeCarbon: MONTHLY,
      checkGear: DAILY,
      emptySkimmer: WEEKLY,
      refillDosers: WEEKLY,
      cleanPumps: EVERY_3_MONTHS,
      cleanSump: EVERY_6_MONTHS,
    }),
  },
  {
    id: 'nano',
    name: 'Shrimp or nano',
    summary: 'A light routine for a small tank with a sponge filter',
    coverId: 'stones',
    tasks: listTasks({
      feed: THREE_WEEKDAYS,
      testWater: WEEKLY,
      changeWater: WEEKLY,
      cleanGlass: WEEKLY,
      rinseSponge: EVERY_3_WEEKS,
      trimPlants: EVERY_3_WEEKS,
    }),
  },
  {
    id: 'quarantine',
    name: 'Quarantine',
    summary: 'Daily checks and frequent water changes while the tank is in use',
    coverId: 'bare',
    tasks: listTasks({
      feed: DAILY,
      testWater: DAILY,
      changeWater: EVERY_3_DAYS,
      checkFilter: WEEKLY,
      checkGear: DAILY,
    }),
  },
];
