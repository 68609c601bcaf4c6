import { useMemo, type ReactElement } from 'react';

import { suggestActions } from '../../domain/suggestions';
import { MAX_LENGTH } from '../../domain/validation';
import { useAppContext } from '../../hooks/appContext';
import { SuggestedNameField } from './SuggestedNameField';

interface Props {
  caption?: string;
  value: string;
  error: string | undefined;
  onChange: (action: string) => void;
}

export function ActionField(props: Props): ReactElement {
  const { store } = useAppContext();
  // Read once, so that the chips do not move while the form saves and closes.
  const suggestions = useMemo(() => suggestActions(store.getState().tasks), [store]);
  return (
    <SuggestedNameField
      {...props}
      label="Action"
      placeholder="e.g. Water Change"
      suggestions={suggestions}
      maxCodePoints={MAX_LENGTH.action}
    />
  );
}
