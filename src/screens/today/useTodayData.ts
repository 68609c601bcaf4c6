import { useEffect, useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { buildAgenda, computeProgress, type Agenda, type Progress } from '../../domain/agenda';
import { applyChanges, invertChangeSet } from '../../domain/changeSet';
import { listEntriesInRange } from '../../domain/entryLog';
import type { CompletionEntry } from '../../domain/records';
import { useAppState, usePlan, useToday } from '../../hooks/appContext';
import type { UndoOffer } from '../../store/state';
import { useTheme } from '../../theme/ThemeProvider';
import { COMPLETION_ANIMATION_DURATION } from './CollapsingRow';

interface TodayData {
  /** Shows the tasks in `completedIds` as they were before their completion. */
  agenda: Agenda;
  /** The tasks whose rows are playing the completion animation. */
  completedIds: ReadonlySet<string>;
  todayEntries: readonly CompletionEntry[];
  progress: Progress;
}

/** Returns the latest completion for as long as its animation runs. */
function useAnimatingCompletion(): UndoOffer | null {
  const { isMotionReduced } = useTheme();
  const offer = useAppState(({ undoOffer }) => (undoOffer?.kind === 'complete' ? undoOffer : null));
  const [finishedOffer, setFinishedOffer] = useState(offer);
  useEffect(() => {
    if (!offer) return undefined;
    const timer = setTimeout(() => setFinishedOffer(offer), COMPLETION_ANIMATION_DURATION);
    return () => clearTimeout(timer);
  }, [offer]);
  return isMotionReduced || offer === finishedOffer ? null : offer;
}

export function useTodayData(tankId: string | null): TodayData {
  const plan = usePlan();
  const today = useToday();
  const upcomingDays = useAppState((state) => state.settings.upcomingDays);
  const todayEntries = useAppState(
    useShallow(({ completions, timeZone }) =>
      listEntriesInRange(completions, { firstDate: today, lastDate: today, timeZone, tankId }),
    ),
  );
  const completion = useAnimatingCompletion();

  return useMemo(() => {
    const options = { today, upcomingDays, tankId };
    const agenda = buildAgenda(plan, options);
    const progress = computeProgress(agenda, todayEntries);
    if (!completion) return { agenda, completedIds: new Set(), todayEntries, progress };

    const reversal = invertChangeSet(completion.changeSet).tasks;
    return {
      agenda: buildAgenda({ ...plan, tasks: applyChanges(plan.tasks, reversal) }, options),
      completedIds: new Set(reversal?.save.map((task) => task.id)),
      todayEntries,
      progress,
    };
  }, [plan, today, upcomingDays, tankId, todayEntries, completion]);
}
