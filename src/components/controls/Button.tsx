import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';
import Animated from 'react-native-reanimated';

import type { ColorName } from '../../theme/colors';
import { textStyles } from '../../theme/textStyles';
import { useTheme } from '../../theme/ThemeProvider';
import { maxFontScale, radius, size, spacing } from '../../theme/tokens';
import { Icon, type IconName } from '../Icon';
import { usePressScale } from './usePressScale';

const VARIANTS = {
  primary: { fill: 'accent', label: 'onAccent', isStrong: true },
  accent: { fill: 'accent', label: 'onAccent', isStrong: true },
  save: { fill: 'done', label: 'onDone', isStrong: true },
  danger: { fill: 'error', label: 'card', isStrong: true },
  tonal: { fill: 'field', label: 'text', isStrong: false },
  tonalDanger: { fill: 'field', label: 'error', isStrong: false },
  card: { fill: 'card', label: 'text', isStrong: false },
  plain: { fill: 'transparent', label: 'text', isStrong: false },
  link: { fill: 'transparent', label: 'link', isStrong: true },
} as const satisfies Record<string, { fill: ColorName; label: ColorName; isStrong: boolean }>;

interface Props {
  label: string;
  onPress: () => void;
  /** 'primary' is the one large button of a screen, and 'accent' is its regular-size form. */
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: Props): ReactElement {
  const { label, onPress, variant = 'tonal', icon, isDisabled = false, style } = props;
  const { colors } = useTheme();
  const { scaleStyle, pressHandlers } = usePressScale();
  const { fill, label: labelColor, isStrong } = VARIANTS[variant];
  const isLarge = variant === 'primary';
  return (
    <Animated.View style={[style, scaleStyle]}>
      <PaperButton
        {...pressHandlers}
        compact
        mode={fill === 'transparent' ? 'text' : 'contained'}
        accessibilityLabel={label}
        onPress={onPress}
        disabled={isDisabled}
        icon={icon && (() => <Icon name={icon} color={isDisabled ? 'outline' : labelColor} />)}
        buttonColor={colors[fill]}
        textColor={colors[labelColor]}
        rippleColor={colors.pressed}
        maxFontSizeMultiplier={maxFontScale.control}
        style={isLarge ? styles.largeShape : styles.shape}
        contentStyle={isLarge ? styles.largeContent : styles.content}
        labelStyle={[
          styles.label,
          isStrong && (isLarge ? textStyles.bodyStrong : textStyles.noteStrong),
        ]}
      >
        {label}
      </PaperButton>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  shape: { borderRadius: radius.md },
  largeShape: { borderRadius: radius.lg },
  content: { minHeight: size.touchTarget, paddingHorizontal: spacing.xs },
  largeContent: { minHeight: size.primaryButton, paddingHorizontal: spacing.md },
  label: {
    ...textStyles.button,
    flexShrink: 1,
    marginVertical: spacing.xs,
    marginHorizontal: spacing.xsm,
  },
});
