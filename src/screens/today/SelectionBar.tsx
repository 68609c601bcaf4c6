import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '../../components/controls/Button';
import { ButtonRow } from '../../components/controls/ButtonRow';
import { Footer } from '../../components/layout/Footer';
import { useActions } from '../../hooks/appContext';
import { useInlineWrite } from '../../hooks/useInlineWrite';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { border, card, size, spacing } from '../../theme/tokens';

interface Props {
  taskIds: readonly string[];
  onPostpone: (taskIds: readonly string[]) => void;
}

export function SelectionBar({ taskIds, onPostpone }: Props): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { skipTasks } = useActions();
  const runWrite = useInlineWrite();
  const isDisabled = taskIds.length === 0;
  return (
    <Footer style={styles.bar}>
      <ButtonRow>
        <Button
          variant="accent"
          icon="check-bold"
          label="Complete"
          isDisabled={isDisabled}
          onPress={() => navigation.navigate('CompleteTask', { taskIds })}
        />
        <Button
          label="Skip"
          isDisabled={isDisabled}
          onPress={() => runWrite('skip', () => skipTasks(taskIds))}
        />
        <Button label="Postpone" isDisabled={isDisabled} onPress={() => onPostpone(taskIds)} />
      </ButtonRow>
    </Footer>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    minHeight: size.tabBar,
    paddingTop: spacing.smd,
    paddingHorizontal: card.inset,
    borderTopWidth: border.thin,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
}));
