import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import type { ToneName } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { card, radius, spacing } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

interface CalloutProps extends ViewProps {
  /** Without a tone the box has the field color. */
  tone?: ToneName;
}

export function Callout({ tone, style, ...props }: CalloutProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = tone ? colors.tones[tone].background : colors.field;
  return <View style={[styles.callout, { backgroundColor }, style]} {...props} />;
}

interface AlertCalloutProps extends Pick<CalloutProps, 'tone' | 'style'> {
  message: string;
}

/** A problem that screen readers announce when it appears. */
export function AlertCallout({ message, tone = 'error', style }: AlertCalloutProps): ReactElement {
  useAnnouncement(message);
  return (
    <Callout accessible role="alert" aria-live="polite" tone={tone} style={[styles.alert, style]}>
      <Icon name="alert-circle-outline" tone={tone} />
      <Text variant="label" tone={tone} style={styles.message}>
        {message}
      </Text>
    </Callout>
  );
}

const styles = StyleSheet.create({
  callout: {
    borderRadius: radius.md,
    paddingHorizontal: card.rowGap,
    paddingVertical: card.rowPadding,
  },
  alert: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  message: { flex: 1 },
});
