import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useHaptics } from '../../hooks/useHaptics';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { maxFontScale, radius, size, spacing } from '../../theme/tokens';
import { Text } from '../Text';
import { Touchable } from './Touchable';

export interface Segment<Value> {
  value: Value;
  label: string;
}

interface Props<Value> {
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  segments,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  const playHaptic = useHaptics();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => {
              playHaptic('selection');
              onChange(segment.value);
            }}
            style={styles.segment}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <Text
                variant="label"
                color={isSelected ? 'onAccent' : 'text'}
                maxFontSizeMultiplier={maxFontScale.control}
              >
                {segment.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.md,
    backgroundColor: colors.field,
  },
  segment: { flexGrow: 1, minHeight: size.touchTarget, padding: spacing.xs },
  thumb: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xsm,
    borderRadius: radius.sm,
  },
  selectedThumb: { backgroundColor: colors.accent },
}));
