import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { CardMessage, CardSlice, CardStrip } from '../../components/layout/Card';
import { SplitLine } from '../../components/rows/SplitLine';
import { Text } from '../../components/Text';
import {
  ACTIVITY_WEEK_COUNT,
  computeTankActivity,
  type TankActivity,
} from '../../domain/statistics';
import { useAppState, useToday } from '../../hooks/appContext';
import { formatShortDate } from '../../strings/dates';
import { formatCount, LOADING_HISTORY } from '../../strings/phrases';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { border, size, spacing } from '../../theme/tokens';

const NO_ACTIVITY = 'No completed work in these weeks. The chart appears once there is some.';

function WeekChart({ weeks }: Pick<TankActivity, 'weeks'>): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const counts = weeks.map((week) => week.entryCount);
  const maxCount = Math.max(...counts);
  return (
    <View
      accessible
      role="img"
      aria-label={`Work done each week, oldest first: ${counts.join(', ')}`}
    >
      <View style={styles.bars}>
        {weeks.map(({ startDate, entryCount }, index) => (
          <View
            key={startDate}
            style={[
              styles.bar,
              index === weeks.length - 1 && styles.currentBar,
              entryCount === 0 ? styles.emptyBar : { height: (size.chart * entryCount) / maxCount },
            ]}
          />
        ))}
      </View>
      <View style={styles.axis}>
        <Text variant="caption" color="textTertiary">
          {formatShortDate(weeks[0]?.startDate ?? today, today)}
        </Text>
        <Text variant="caption" color="textTertiary">
          This week
        </Text>
      </View>
    </View>
  );
}

export function ActivityCard({ tankId }: { tankId: string }): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const completions = useAppState((state) => state.completions);
  const isHistoryLoaded = useAppState((state) => state.isHistoryLoaded);
  const timeZone = useAppState((state) => state.timeZone);
  const weekStart = useAppState((state) => state.settings.weekStart);
  const { weeks, entryCount, onTimePercent } = useMemo(
    () => computeTankActivity(completions, { tankId, today, timeZone, weekStart }),
    [completions, tankId, today, timeZone, weekStart],
  );
  return (
    <>
      <CardStrip title={`Last ${ACTIVITY_WEEK_COUNT} weeks`} tone="neutral" />
      {entryCount === 0 || !isHistoryLoaded ? (
        <CardMessage>{isHistoryLoaded ? NO_ACTIVITY : LOADING_HISTORY}</CardMessage>
      ) : (
        <CardSlice isLast style={styles.body}>
          <SplitLine
            end={
              <Text variant="label" color="textSecondary">
                {onTimePercent === null
                  ? 'Too few to show how many were on time'
                  : `${onTimePercent}% on time`}
              </Text>
            }
          >
            <Text variant="heading">{`${formatCount(entryCount, 'task')} done`}</Text>
          </SplitLine>
          <WeekChart weeks={weeks} />
        </CardSlice>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  body: { padding: spacing.md, gap: spacing.smd },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xsm, height: size.chart },
  bar: {
    flex: 1,
    minHeight: spacing.xs,
    borderRadius: spacing.xs,
    borderWidth: border.thin,
    borderColor: colors.doneOutline,
    backgroundColor: colors.done,
  },
  currentBar: { backgroundColor: colors.tones.dueToday.background },
  emptyBar: { borderWidth: 0, backgroundColor: colors.divider },
  axis: { flexDirection: 'row', justifyContent: 'space-between', paddingTop: spacing.xs },
}));
