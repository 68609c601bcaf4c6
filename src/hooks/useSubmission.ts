import { useRef, useState } from 'react';

import type { ChangeSet } from '../domain/changeSet';
import { formatWriteError } from '../strings/phrases';
import { useHaptics } from './useHaptics';

export interface Submission {
  /** True from the first `submitWrite` until it fails. It stays true after a success. */
  isSubmitted: boolean;
  /** What was committed, or null before a success. */
  result: ChangeSet | null;
  failureMessage: string | undefined;
  submitWrite: (write: () => Promise<ChangeSet>) => void;
}

/** Runs a write that succeeds at most once, however often `submitWrite` is called. */
export function useSubmission(): Submission {
  const playHaptic = useHaptics();
  // A ref, because two presses can arrive before the next render.
  const isLocked = useRef(false);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [result, setResult] = useState<ChangeSet | null>(null);
  const [failureMessage, setFailureMessage] = useState<string>();

  const submitWrite: Submission['submitWrite'] = (write) => {
    if (isLocked.current) return;
    isLocked.current = true;
    setIsSubmitted(true);
    setFailureMessage(undefined);
    write().then(setResult, (error: unknown) => {
      isLocked.current = false;
      setIsSubmitted(false);
      setFailureMessage(formatWriteError(error));
      playHaptic('error');
    });
  };

  return { isSubmitted, result, failureMessage, submitWrite };
}
