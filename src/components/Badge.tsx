import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Badge as PaperBadge } from 'react-native-paper';

import type { TaskStatus } from '../domain/taskStatus';
import type { ToneName } from '../theme/colors';
import { textStyles } from '../theme/textStyles';
import { useTheme } from '../theme/ThemeProvider';
import { maxFontScale, radius, spacing } from '../theme/tokens';

export interface BadgeProps {
  label: string;
  tone: ToneName;
}

export const STATUS_BADGES: Record<TaskStatus, BadgeProps> = {
  overdue: { label: 'Overdue', tone: 'overdue' },
  dueToday: { label: 'Due today', tone: 'dueToday' },
  upcoming: { label: 'Upcoming', tone: 'upcoming' },
  later: { label: 'Later', tone: 'neutral' },
  paused: { label: 'Paused', tone: 'paused' },
  done: { label: 'Done', tone: 'done' },
};

export function Badge({ label, tone }: BadgeProps): ReactElement {
  const { background, text } = useTheme().colors.tones[tone];
  return (
    <PaperBadge
      maxFontSizeMultiplier={maxFontScale.control}
      style={[styles.badge, { backgroundColor: background, color: text }]}
    >
      {label}
    </PaperBadge>
  );
}

const styles = StyleSheet.create({
  badge: {
    ...textStyles.badge,
    alignSelf: 'auto',
    height: 'auto',
    borderRadius: radius.md,
    paddingHorizontal: spacing.smd,
    paddingVertical: spacing.xs,
  },
});
