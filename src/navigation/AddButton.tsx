import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import Animated from 'react-native-reanimated';

import { usePressScale } from '../components/controls/usePressScale';
import { Icon } from '../components/Icon';
import { useAppState } from '../hooks/appContext';
import { createThemedStyles } from '../theme/ThemeProvider';
import { interaction, radius, size } from '../theme/tokens';
import type { TabParams } from './routes';

/** The button at the end of the tab bar. What it adds depends on the active tab. */
export function AddButton({ tabName }: { tabName: keyof TabParams }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { scaleStyle, pressHandlers } = usePressScale();
  const isLoading = useAppState((state) => state.loadStatus === 'loading');
  const hasTanks = useAppState((state) => state.tanks.length > 0);

  const getAction = (): { label: string; openForm: () => void } => {
    if (!hasTanks || tabName === 'Tanks') {
      return {
        label: 'New tank',
        openForm: () => navigation.navigate('TankForm', { mode: 'create' }),
      };
    }
    if (tabName === 'History')
      return { label: 'Log work', openForm: () => navigation.navigate('LogWork', {}) };
    return {
      label: 'New task',
      openForm: () => navigation.navigate('TaskForm', { mode: 'create' }),
    };
  };
  const { label, openForm } = getAction();

  return (
    <Animated.View style={scaleStyle}>
      <Pressable
        {...pressHandlers}
        role="button"
        aria-label={label}
        disabled={isLoading}
        onPress={openForm}
        style={[styles.button, isLoading && styles.disabled]}
      >
        <Icon name="plus" size="xl" color="addIcon" />
      </Pressable>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: size.addButton,
    height: size.addButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.accent,
  },
  disabled: { opacity: interaction.disabledOpacity },
}));
