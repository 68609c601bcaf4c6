import type { ReactElement } from 'react';

import { BackBar, Screen } from '../../components/layout/Screen';
import { EMPTY_FILTER } from '../../domain/historyFilter';
import type { ScreenProps } from '../../navigation/routes';
import { HistoryView } from './HistoryView';

export function HistoryScreen(): ReactElement {
  return (
    <Screen>
      <HistoryView initialFilter={EMPTY_FILTER} />
    </Screen>
  );
}

export function FilteredHistoryScreen({ route }: ScreenProps<'FilteredHistory'>): ReactElement {
  return (
    <Screen>
      <BackBar />
      <HistoryView initialFilter={route.params.filter} />
    </Screen>
  );
}
