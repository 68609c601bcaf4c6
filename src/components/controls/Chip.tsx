import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip as PaperChip } from 'react-native-paper';
import Animated from 'react-native-reanimated';

import { textStyles } from '../../theme/textStyles';
import { useTheme } from '../../theme/ThemeProvider';
import { card, interaction, maxFontScale, radius, size, spacing } from '../../theme/tokens';
import { Icon } from '../Icon';
import { usePressScale } from './usePressScale';

const MAX_CHIP_WIDTH = 280;

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** The unselected fill: 'card' on the page, 'field' in a form. */
  fill: 'card' | 'field';
  /** Shows a trailing arrow instead of the leading check mark. */
  opensSheet?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

export function Chip(props: ChipProps): ReactElement {
  const { label, isSelected, onPress, fill, opensSheet, isDisabled, accessibilityLabel } = props;
  const { colors } = useTheme();
  const { scaleStyle, pressHandlers } = usePressScale();
  const labelColor = isSelected ? 'onAccent' : 'text';
  const hasCheck = isSelected && !opensSheet;
  return (
    <Animated.View style={[styles.container, scaleStyle, isDisabled && styles.disabled]}>
      {/* The visible pill is lower than the chip, which keeps the full touch target. */}
      <View style={[styles.pill, { backgroundColor: colors[isSelected ? 'accent' : fill] }]}>
        {opensSheet && <Icon name="menu-down" color={labelColor} />}
      </View>
      <PaperChip
        {...pressHandlers}
        accessibilityLabel={accessibilityLabel ?? label}
        selected={isSelected}
        showSelectedCheck={false}
        disabled={isDisabled}
        onPress={onPress}
        icon={hasCheck ? () => <Icon name="check" size="sm" color={labelColor} /> : undefined}
        rippleColor={colors.transparent}
        maxFontSizeMultiplier={maxFontScale.control}
        style={[styles.chip, { backgroundColor: colors.transparent }]}
        textStyle={[
          styles.label,
          hasCheck && styles.labelAfterCheck,
          opensSheet && styles.labelBeforeArrow,
          { color: colors[labelColor] },
        ]}
      >
        {label}
      </PaperChip>
    </Animated.View>
  );
}

/** One line of chips that scrolls sideways. */
export function ChipBar({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.barContent}
    >
      {children}
    </ScrollView>
  );
}

/** Chips that wrap onto further lines. */
export function ChipGroup({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.group}>{children}</View>;
}

const PILL_INSET = (size.touchTarget - size.chip) / 2;

const styles = StyleSheet.create({
  container: { maxWidth: MAX_CHIP_WIDTH },
  disabled: { opacity: interaction.disabledOpacity },
  pill: {
    position: 'absolute',
    top: PILL_INSET,
    bottom: PILL_INSET,
    left: 0,
    right: 0,
    borderRadius: radius.full,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: spacing.sm,
  },
  chip: { borderWidth: 0, borderRadius: radius.full },
  label: {
    ...textStyles.label,
    lineHeight: size.touchTarget - 2 * spacing.smd,
    flexShrink: 1,
    marginVertical: spacing.smd,
    marginLeft: spacing.smd,
    marginRight: spacing.smd,
  },
  labelAfterCheck: { marginLeft: spacing.xs },
  labelBeforeArrow: { marginRight: spacing.xl },
  bar: { flexGrow: 0, flexShrink: 0 },
  barContent: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: card.inset },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
