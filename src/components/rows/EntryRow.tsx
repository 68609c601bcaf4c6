import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CompletionEntry } from '../../domain/records';
import { extractExcerpt } from '../../domain/search';
import { toLocalDateTime } from '../../domain/timeZone';
import { useAppState } from '../../hooks/appContext';
import { formatTime } from '../../strings/dates';
import { formatLocation } from '../../strings/phrases';
import { useTheme } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { AreaTile } from '../AreaTile';
import { CardSlice } from '../layout/Card';
import { Text } from '../Text';
import { Row } from './Row';

interface Props {
  entry: CompletionEntry;
  isLast: boolean;
  /** The note is shown from the first of these that it contains. */
  searchWords?: readonly string[];
}

export const EntryRow = memo(function EntryRow({
  entry,
  isLast,
  searchWords = [],
}: Props): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const time = useAppState(({ timeZone, uses24HourClock }) =>
    formatTime(toLocalDateTime(entry.completedAt, timeZone).minuteOfDay, uses24HourClock),
  );
  const location = formatLocation(entry.areaNameSnapshot, entry.tankNameSnapshot);
  const excerpt = entry.note === null ? null : extractExcerpt(entry.note, searchWords);
  return (
    <CardSlice isLast={isLast}>
      <Row
        aria-label={[entry.actionSnapshot, location, time, entry.note].filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('EntryDetail', { entryId: entry.id })}
        leading={<AreaTile areaName={entry.areaNameSnapshot} />}
      >
        <View style={styles.titleLine}>
          <Text variant="rowTitle" style={styles.title}>
            {entry.actionSnapshot}
          </Text>
          <Text variant="meta" color="textSecondary">
            {time}
          </Text>
        </View>
        <Text variant="meta" color="textSecondary">
          {location}
        </Text>
        {excerpt && (
          <Text variant="meta" color="textTertiary" numberOfLines={1}>
            {excerpt.before}
            {excerpt.match !== '' && (
              <Text
                variant="labelStrong"
                tone="preview"
                style={{ backgroundColor: colors.tones.preview.background }}
              >
                {excerpt.match}
              </Text>
            )}
            {excerpt.after}
          </Text>
        )}
      </Row>
    </CardSlice>
  );
});

const styles = StyleSheet.create({
  titleLine: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  title: { flex: 1 },
});
