import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, {
  SwipeDirection,
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Touchable } from '../../components/controls/Touchable';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import type { ToneName } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeProvider';
import { maxFontScale, size, spacing } from '../../theme/tokens';

export interface RowAction {
  label: string;
  icon: IconName;
  tone: ToneName;
  runAction: () => void;
}

function ActionButton({
  action,
  onPress,
}: {
  action: RowAction;
  onPress: () => void;
}): ReactElement {
  const backgroundColor = useTheme().colors.tones[action.tone].background;
  return (
    <Touchable
      aria-label={action.label}
      onPress={onPress}
      style={[styles.action, { backgroundColor }]}
    >
      <Icon name={action.icon} size="lg" tone={action.tone} />
      <Text variant="labelStrong" tone={action.tone} maxFontSizeMultiplier={maxFontScale.compact}>
        {action.label}
      </Text>
    </Touchable>
  );
}

interface Props {
  /** Runs as soon as a swipe to the right is released. */
  immediateAction: RowAction;
  /** Revealed by a swipe to the left. */
  revealedActions: readonly RowAction[];
  isEnabled: boolean;
  /** `isSwiped` is true from the start of a drag until the row has closed. */
  children: (isSwiped: boolean) => ReactNode;
}

export function SwipeableRow({
  immediateAction,
  revealedActions,
  isEnabled,
  children,
}: Props): ReactElement {
  const swipeable = useRef<SwipeableMethods>(null);
  // The buttons mount only during a swipe, so screen readers do not meet them behind the row.
  const [isSwiped, setIsSwiped] = useState(false);

  const closeAndRun = (action: RowAction): void => {
    swipeable.current?.close();
    action.runAction();
  };
  const renderActions = (actions: readonly RowAction[]): ReactElement => (
    <View style={[styles.panel, { width: actions.length * size.swipeAction }]}>
      {isSwiped &&
        actions.map((action) => (
          <ActionButton key={action.label} action={action} onPress={() => closeAndRun(action)} />
        ))}
    </View>
  );

  return (
    <Swipeable
      ref={swipeable}
      enabled={isEnabled}
      overshootLeft={false}
      overshootRight={false}
      leftThreshold={size.swipeAction - spacing.md}
      renderLeftActions={() => renderActions([immediateAction])}
      renderRightActions={() => renderActions(revealedActions)}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      onSwipeableWillOpen={(direction) => {
        if (direction === SwipeDirection.RIGHT) closeAndRun(immediateAction);
      }}
    >
      {children(isSwiped)}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row' },
  action: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xxs },
});
