import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { Icon } from '../Icon';
import { Text } from '../Text';

interface Props {
  dateLabel: string | null;
  isOverdue?: boolean;
  scheduleLabel: string;
  repeats: boolean;
}

/** A task row's date and recurrence. */
export function ScheduleLine({
  dateLabel,
  isOverdue,
  scheduleLabel,
  repeats,
}: Props): ReactElement {
  return (
    <View style={styles.line}>
      {dateLabel !== null && (
        <Text variant="label" color={isOverdue ? 'error' : 'textSecondary'} style={styles.text}>
          {dateLabel}
        </Text>
      )}
      <View style={[styles.schedule, styles.text]}>
        {repeats && <Icon name="repeat" size="xs" color="textTertiary" />}
        <Text variant="meta" color="textTertiary" style={styles.text}>
          {scheduleLabel}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.smd },
  schedule: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
});
