import type { ReactElement } from 'react';

import { useActions } from '../../hooks/appContext';
import type { LoadFailure } from '../../storage/repository';
import { ErrorScreen } from './ErrorScreen';

export function LoadErrorScreen({ failure }: { failure: LoadFailure }): ReactElement {
  const { loadData } = useActions();
  const retryLoad = (): void => void loadData();
  if (failure === 'newerFormat') {
    return (
      <ErrorScreen
        title="Update Tankwell"
        message="Your data was saved by a newer version of Tankwell. Nothing has been changed. Update the app to open it."
        onRetry={retryLoad}
      />
    );
  }
  return (
    <ErrorScreen
      title={`Couldn't read your ${failure === 'manifest' ? 'saved data' : failure}`}
      message="Nothing has been changed. Try again, or restart your phone. Don't delete the app, because that deletes your data too."
      onRetry={retryLoad}
    />
  );
}
