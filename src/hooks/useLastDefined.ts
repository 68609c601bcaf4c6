import { useState } from 'react';

/** Returns `value`, or its last defined value. `value` must keep its identity between renders. */
export function useLastDefined<T>(value: T | undefined): T | undefined {
  const [lastValue, setLastValue] = useState(value);
  if (value !== undefined && value !== lastValue) setLastValue(value);
  return value ?? lastValue;
}
