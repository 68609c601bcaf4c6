import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';

import type { ColorName, ToneName } from '../theme/colors';
import { textStyles, type TextVariant } from '../theme/textStyles';
import { useTheme } from '../theme/ThemeProvider';
import { maxFontScale } from '../theme/tokens';

const DISPLAY_MAX_SCALES: Partial<Record<TextVariant, number>> = {
  title: maxFontScale.display,
  detailTitle: maxFontScale.control,
  heading: maxFontScale.control,
  strip: maxFontScale.control,
};

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Uses the tone's text color instead of `color`. */
  tone?: ToneName;
}

export function Text({
  variant = 'body',
  color = 'text',
  tone,
  style,
  ...props
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={DISPLAY_MAX_SCALES[variant] ?? maxFontScale.body}
      style={[
        styles.text,
        textStyles[variant],
        { color: tone ? colors.tones[tone].text : colors[color] },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // Lets a long word break inside a row instead of widening it.
  text: { minWidth: 0 },
});
