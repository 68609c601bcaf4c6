import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import type { EntryLog } from '../../domain/entryLog';
import type { Plan } from '../../domain/records';
import { useAppState, usePlan } from '../../hooks/appContext';

interface VisibleRecords {
  plan: Plan;
  completions: EntryLog;
}

/**
 * Returns the records as of the last time that the screen had focus. History stays mounted behind
 * other screens, and filtering it after each of their writes would grow with its size.
 */
export function useVisibleRecords(): VisibleRecords {
  const isFocused = useIsFocused();
  const plan = usePlan();
  const completions = useAppState((state) => state.completions);
  const [records, setRecords] = useState({ plan, completions });
  if (isFocused && (records.plan !== plan || records.completions !== completions)) {
    setRecords({ plan, completions });
  }
  return records;
}
