import type { ReactElement, Ref } from 'react';
import { View, type TextInput as NativeTextInput } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';

import { countCodePoints, normalizeText } from '../../domain/text';
import { validateLength } from '../../domain/validation';
import { formatNumber } from '../../strings/phrases';
import { DISPLAY_FONT, textStyles } from '../../theme/textStyles';
import { createThemedStyles, useTheme } from '../../theme/ThemeProvider';
import { card, maxFontScale, radius, size, spacing } from '../../theme/tokens';
import { Text } from '../Text';
import { FieldError } from './FieldError';

/** The counter appears when the text reaches this fraction of its limit. */
const COUNTER_THRESHOLD = 0.8;

interface Props extends Omit<TextInputProps, 'label' | 'error' | 'maxLength' | 'ref'> {
  /** The accessible name. The form shows the same words above the field. */
  label: string;
  value: string;
  error?: string;
  /** Marks the field when the form shows its message elsewhere. */
  isInvalid?: boolean;
  /** The limit in code points. Longer text is kept and reported, never cut. */
  maxCodePoints?: number;
  /** Sets the text in the display face, with an underline instead of a box. */
  isTitle?: boolean;
  ref?: Ref<NativeTextInput>;
}

export function TextField(props: Props): ReactElement {
  const {
    label,
    error,
    isInvalid,
    maxCodePoints = Infinity,
    isTitle = false,
    ...inputProps
  } = props;
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const length = countCodePoints(normalizeText(props.value));
  const message = validateLength(props.value, maxCodePoints) ?? error;
  return (
    <View>
      <TextInput
        dense
        aria-label={label}
        error={isInvalid || message !== undefined}
        mode={isTitle ? 'flat' : 'outlined'}
        returnKeyType={props.multiline ? 'default' : 'done'}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={isTitle ? maxFontScale.display : maxFontScale.body}
        placeholderTextColor={colors.textTertiary}
        outlineColor={colors.transparent}
        underlineColor={colors.outline}
        activeOutlineColor={colors.link}
        activeUnderlineColor={colors.link}
        outlineStyle={styles.outline}
        style={isTitle ? styles.title : styles.box}
        contentStyle={isTitle ? styles.titleText : props.multiline ? styles.textArea : styles.line}
        {...inputProps}
      />
      <View style={styles.footer}>
        <View style={styles.error}>
          <FieldError message={message} />
        </View>
        {length >= maxCodePoints * COUNTER_THRESHOLD && (
          <Text
            variant="meta"
            color={length > maxCodePoints ? 'error' : 'textTertiary'}
            style={styles.counter}
          >
            {`${formatNumber(length)} of ${formatNumber(maxCodePoints)}`}
          </Text>
        )}
      </View>
    </View>
  );
}

// No style here sets `lineHeight`, which shifts the text of an iOS input off its baseline.
const useStyles = createThemedStyles((colors) => ({
  outline: { borderRadius: radius.md },
  box: { backgroundColor: colors.field, fontSize: textStyles.body.fontSize },
  line: { minHeight: size.touchTarget },
  textArea: { minHeight: size.textArea, paddingTop: card.rowGap, paddingBottom: card.rowGap },
  title: {
    backgroundColor: colors.transparent,
    fontSize: textStyles.detailTitle.fontSize,
    paddingHorizontal: 0,
  },
  titleText: { fontFamily: DISPLAY_FONT, fontWeight: 'normal', minHeight: size.fieldRow },
  footer: { flexDirection: 'row', gap: spacing.sm },
  error: { flex: 1 },
  counter: { paddingTop: spacing.xsm },
}));
