import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '../controls/Button';
import { EmptyPage } from './EmptyState';

export function NoTanksPage(): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyPage
      coverId="planted"
      title="No tanks yet"
      message="Add a tank to plan its upkeep and keep a record of your work."
    >
      <Button
        variant="primary"
        icon="plus"
        label="Create Tank"
        onPress={() => navigation.navigate('TankForm', { mode: 'create' })}
      />
    </EmptyPage>
  );
}
