import { useEffect, useMemo, type ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useStore } from 'zustand';

import { AppFrame } from './AppFrame';
import { AppSnackbar } from './components/overlays/AppSnackbar';
import { memoize } from './domain/memoize';
import { AppContext, useAppContext, useAppState } from './hooks/appContext';
import { useClockRefresh } from './hooks/useClockRefresh';
import { AppNavigator } from './navigation/AppNavigator';
import { ErrorScreen } from './screens/errors/ErrorScreen';
import { LoadErrorScreen } from './screens/errors/LoadErrorScreen';
import type { AppServices } from './services';
import { createAppStore } from './store/createAppStore';
import { ThemeProvider, useTheme } from './theme/ThemeProvider';

interface Props {
  services: AppServices;
}

/** One store per repository, also across a recovery, because two write queues would conflict. */
const getStore = memoize(createAppStore, new WeakMap());

export function App({ services }: Props): ReactElement {
  return (
    <ErrorBoundary FallbackComponent={RecoveryScreen}>
      <AppWithStore services={services} />
    </ErrorBoundary>
  );
}

function RecoveryScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <ThemeProvider appearance="system">
      <AppFrame>
        <ErrorScreen
          title="Something went wrong"
          message="Everything you saved is still on this phone."
          onRetry={() => resetErrorBoundary()}
        />
      </AppFrame>
    </ThemeProvider>
  );
}

function AppWithStore({ services }: Props): ReactElement {
  const store = getStore(services);
  const context = useMemo(() => ({ services, store }), [services, store]);
  const appearance = useStore(store, (state) => state.settings.appearance);
  useEffect(() => void store.actions.loadData(), [store]);
  return (
    <AppContext value={context}>
      <ThemeProvider appearance={appearance}>
        <AppFrame>
          <AppContent />
        </AppFrame>
      </ThemeProvider>
    </AppContext>
  );
}

function AppContent(): ReactElement {
  const { setNativeAppearance } = useAppContext().services;
  const appearance = useAppState((state) => state.settings.appearance);
  const pageColor = useTheme().colors.page;
  const loadFailure = useAppState((state) => state.loadFailure);
  useClockRefresh();
  useEffect(
    () => setNativeAppearance(appearance, pageColor),
    [setNativeAppearance, appearance, pageColor],
  );

  if (loadFailure) return <LoadErrorScreen failure={loadFailure} />;
  return (
    <>
      <AppNavigator />
      <AppSnackbar />
    </>
  );
}
