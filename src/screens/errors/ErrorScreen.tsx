import type { ReactElement } from 'react';

import { Button } from '../../components/controls/Button';
import { EmptyPage } from '../../components/layout/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { useAnnouncement } from '../../hooks/useAnnouncement';

interface Props {
  title: string;
  message: string;
  onRetry: () => void;
}

/** Uses neither the store nor navigation, so it renders when those have failed. */
export function ErrorScreen({ title, message, onRetry }: Props): ReactElement {
  useAnnouncement(title);
  return (
    <Screen>
      <EmptyPage coverId="night" title={title} message={message}>
        <Button variant="primary" icon="refresh" label="Try again" onPress={onRetry} />
      </EmptyPage>
    </Screen>
  );
}
