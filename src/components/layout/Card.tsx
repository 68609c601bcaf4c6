import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import type { ToneName } from '../../theme/colors';
import { createThemedStyles, useTheme } from '../../theme/ThemeProvider';
import { border, card, radius, size, spacing } from '../../theme/tokens';
import { Touchable, type TouchableProps } from '../controls/Touchable';
import { Text } from '../Text';

interface CardProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A whole card. A list draws its cards from `CardStrip` and `CardSlice` instead. */
export function Card({ style, children }: CardProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.slice, styles.top, styles.bottom, style]}>{children}</View>;
}

interface CardStripProps {
  title: string;
  tone: ToneName;
  /** A count or a date at the end of the strip. */
  detail?: string;
  /** A `StripButton` at the end of the strip. */
  children?: ReactNode;
  /** Rounds the lower corners too, for a card with no rows. */
  isLast?: boolean;
}

export function CardStrip({ title, tone, detail, children, isLast }: CardStripProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = useTheme().colors.tones[tone].background;
  return (
    <View
      style={[styles.slice, styles.top, styles.strip, isLast && styles.bottom, { backgroundColor }]}
    >
      <Text role="heading" variant="strip" tone={tone} style={styles.stripTitle}>
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="labelStrong" tone={tone}>
          {detail}
        </Text>
      )}
      {children}
    </View>
  );
}

interface StripButtonProps extends TouchableProps {
  label: string;
  tone: ToneName;
}

export function StripButton({ label, tone, ...props }: StripButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable style={styles.stripButton} {...props}>
      <Text variant="labelStrong" tone={tone}>
        {label}
      </Text>
    </Touchable>
  );
}

const DIVIDER_INSETS = {
  padding: spacing.md,
  check: spacing.md + size.check + card.rowGap,
  tile: spacing.md + size.areaTile + card.rowGap,
};

interface CardSliceProps extends CardProps {
  isLast: boolean;
  /** What precedes the row's text, where the divider below the slice starts. */
  dividerAfter?: keyof typeof DIVIDER_INSETS;
}

/** One row's part of a card. */
export function CardSlice({
  isLast,
  dividerAfter = 'tile',
  style,
  children,
}: CardSliceProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.slice, isLast && styles.bottom, style]}>
      {children}
      {!isLast && <View style={[styles.divider, { left: DIVIDER_INSETS[dividerAfter] }]} />}
    </View>
  );
}

/** A sentence in place of a card's rows. */
export function CardMessage({ children }: { children: string }): ReactElement {
  const styles = useStyles();
  return (
    <CardSlice isLast style={styles.message}>
      <Text variant="note" color="textSecondary">
        {children}
      </Text>
    </CardSlice>
  );
}

const useStyles = createThemedStyles((colors) => ({
  slice: { marginHorizontal: card.inset, backgroundColor: colors.card, overflow: 'hidden' },
  top: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  bottom: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    marginBottom: card.gap,
  },
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.smd,
    minHeight: size.strip,
    paddingHorizontal: spacing.md,
  },
  stripTitle: { flex: 1, paddingVertical: spacing.xs },
  stripButton: {
    minHeight: size.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    marginRight: -spacing.md,
  },
  divider: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    height: border.thin,
    backgroundColor: colors.divider,
  },
  message: { padding: spacing.md },
}));
