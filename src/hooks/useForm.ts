import { useState } from 'react';
import { shallow } from 'zustand/shallow';

import type { ChangeSet } from '../domain/changeSet';
import { findFirstError, type FieldErrors } from '../domain/validation';
import { useHaptics } from './useHaptics';
import { useSubmission, type Submission } from './useSubmission';

export interface FormStatus extends Omit<Submission, 'submitWrite'> {
  isDirty: boolean;
  /** True when a submit was refused and a field is still invalid. */
  isBlocked: boolean;
  submitForm: () => void;
}

interface Form<Values, Field extends string> extends FormStatus {
  values: Values;
  setValues: (changes: Partial<Values>) => void;
  /** Empty until the first submit, so that an untouched field shows no message. */
  errors: Partial<FieldErrors<Field>>;
}

interface FormOptions<Values, Field extends string> {
  /** Read on the first render only. */
  initialValues: Values;
  validateValues: (values: Values) => FieldErrors<Field>;
  saveValues: (values: Values) => Promise<ChangeSet>;
}

export function useForm<Values extends object, Field extends string>(
  options: FormOptions<Values, Field>,
): Form<Values, Field> {
  const playHaptic = useHaptics();
  const submission = useSubmission();
  const [initialValues] = useState(options.initialValues);
  const [values, replaceValues] = useState(initialValues);
  const [wasRefused, setWasRefused] = useState(false);
  const setValues = (changes: Partial<Values>): void =>
    replaceValues((current) => ({ ...current, ...changes }));
  // After a save the values would conflict with their own record, so validation stops.
  const errors = wasRefused && !submission.isSubmitted ? options.validateValues(values) : {};

  const submitForm = (): void => {
    if (submission.isSubmitted) return;
    if (findFirstError(options.validateValues(values))) {
      setWasRefused(true);
      playHaptic('error');
    } else {
      submission.submitWrite(() => options.saveValues(values));
    }
  };

  const fields = Object.keys(values) as (keyof Values)[];
  return {
    ...submission,
    values,
    setValues,
    errors,
    isDirty: fields.some((field) => !shallow(values[field], initialValues[field])),
    isBlocked: findFirstError(errors) !== undefined,
    submitForm,
  };
}
