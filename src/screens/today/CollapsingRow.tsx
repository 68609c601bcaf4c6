import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { duration } from '../../theme/tokens';

/** The filled check is visible for `duration.slow`, then the row collapses. */
export const COMPLETION_ANIMATION_DURATION = duration.slow + duration.normal;

/** An animated style cannot unset `maxHeight`, so the resting value exceeds any row's height. */
const RESTING_MAX_HEIGHT = 10_000;

interface Props {
  isCollapsed: boolean;
  children: ReactNode;
}

export function CollapsingRow({ isCollapsed, children }: Props): ReactElement {
  const contentHeight = useSharedValue(0);
  const visibleFraction = useSharedValue(1);
  useEffect(() => {
    visibleFraction.set(
      isCollapsed ? withDelay(duration.slow, withTiming(0, { duration: duration.normal })) : 1,
    );
  }, [isCollapsed, visibleFraction]);
  const animatedStyle = useAnimatedStyle(() => {
    const fraction = visibleFraction.get();
    return {
      opacity: fraction,
      maxHeight: fraction === 1 ? RESTING_MAX_HEIGHT : contentHeight.get() * fraction,
    };
  });
  return (
    <Animated.View style={[styles.clip, isCollapsed && styles.inert, animatedStyle]}>
      <View
        onLayout={({ nativeEvent }) => {
          if (visibleFraction.get() === 1) contentHeight.set(nativeEvent.layout.height);
        }}
      >
        {children}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  inert: { pointerEvents: 'none' },
});
