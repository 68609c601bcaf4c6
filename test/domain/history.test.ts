import {
  createFilterPredicate,
  resolveFilter,
  type HistoryFilter,
} from '../../src/domain/historyFilter';
import { extractExcerpt, parseSearchWords, searchEntries } from '../../src/domain/search';
import {
  buildData,
  buildEntry,
  buildLog,
  buildTask,
  REEF,
  TODAY,
  TWO_TANKS,
} from '../support/builders';

describe('filter', () => {
  const data = buildData({
    ...TWO_TANKS,
    tasks: [buildTask()],
    entries: [
      buildEntry('2027-01-10', { id: 'old-name', actionSnapshot: 'Scrubbing' }),
      buildEntry('2027-01-09', { id: 'orphan', taskId: null, actionSnapshot: 'cleaning' }),
      buildEntry('2027-01-08', { id: 'polish', taskId: null, actionSnapshot: 'Polish' }),
      buildEntry('2027-01-07', {
        id: 'no-area',
        taskId: null,
        areaId: null,
        actionSnapshot: 'Polish',
      }),
      buildEntry('2027-01-06', { id: 'reef', taskId: null, ...REEF }),
    ],
  });
  const resolveFields = (fields: Partial<HistoryFilter>) =>
    resolveFilter(
      { tankId: 'tank', areaId: 'area', taskKey: null, ...fields },
      data,
      data.completions,
    );
  const listMatchingIds = (fields: Partial<HistoryFilter>) =>
    searchEntries(data.completions, createFilterPredicate(resolveFields(fields)), []).map(
      ({ id }) => id,
    );

  test('a tank matches by id', () => {
    expect(listMatchingIds({ tankId: 'reef', areaId: null })).toEqual(['reef']);
  });

  test('a task matches by id, and by snapshot within the area for entries with no task', () => {
    expect(listMatchingIds({ taskKey: 'task' })).toEqual(['old-name', 'orphan']);
  });

  test('a snapshot that no current task has is its own option', () => {
    expect(resolveFields({}).taskOptions.map(({ action }) => action)).toEqual([
      'Cleaning',
      'Polish',
    ]);
  });

  test("a snapshot option matches the area's entries with that action", () => {
    expect(listMatchingIds({ taskKey: resolveFields({}).taskOptions[1]!.key })).toEqual([
      'polish',
      'no-area',
    ]);
  });

  test.each([
    [{ tankId: 'deleted' }, 5],
    [{ areaId: 'deleted' }, 4],
    [{ taskKey: 'deleted' }, 4],
  ])('the level %j resets', (fields, entryCount) => {
    expect(listMatchingIds(fields)).toHaveLength(entryCount);
  });
});

describe('search', () => {
  const log = buildLog([
    buildEntry('2027-01-10', { id: 'a', note: "Changed 30% (left), Søren's CO₂ café" }),
    buildEntry('2027-01-09', {
      id: 'b',
      note: '300 left',
      actionSnapshot: 'Carbon Change',
      tankNameSnapshot: 'Récif',
    }),
  ]);

  test.each([
    ['30%', ['a']],
    ['(left)', ['a']],
    ['.*', []],
    ['CAFE', ['a']],
    ['cafe\u0301', ['a']],
    ['soren’s co2', ['a']],
    ['  recif   CARBON ', ['b']],
    ['glass left', ['a', 'b']],
    ['carbon cafe', []],
    ['   ', ['a', 'b']],
  ])('%j finds %j', (query, expectedIds) => {
    expect(searchEntries(log, () => true, parseSearchWords(query)).map(({ id }) => id)).toEqual(
      expectedIds,
    );
  });

  test('applies within the filter', () => {
    const entries = searchEntries(buildLog([buildEntry(TODAY)]), () => false, ['glass']);

    expect(entries).toEqual([]);
  });

  test('the excerpt starts near the match and keeps its spelling', () => {
    expect(
      extractExcerpt('🐠 Straße was swept, then\nI moved to the Café table', ['cafe']),
    ).toEqual({ before: '…I moved to the ', match: 'Café', after: ' table' });
  });

  test('the excerpt of a note without a match is its start', () => {
    expect(extractExcerpt('Rinsed', ['glass'])).toEqual({ before: '', match: '', after: 'Rinsed' });
  });
});
