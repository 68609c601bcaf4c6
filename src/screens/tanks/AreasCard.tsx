import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AreaTile } from '../../components/AreaTile';
import { Icon } from '../../components/Icon';
import { CardMessage, CardSlice, CardStrip } from '../../components/layout/Card';
import { Row } from '../../components/rows/Row';
import { SplitLine } from '../../components/rows/SplitLine';
import { Text } from '../../components/Text';
import type { AreaSummary } from '../../domain/summaries';
import { useToday } from '../../hooks/appContext';
import { formatDueDate } from '../../strings/dates';
import { formatCount } from '../../strings/phrases';

function AreaRow({ area, taskCount, nextDueDate }: AreaSummary): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const taskLabel = taskCount === 0 ? 'No tasks' : formatCount(taskCount, 'task');
  const dueLabel = nextDueDate && formatDueDate(nextDueDate, today);
  return (
    <Row
      aria-label={[area.name, taskLabel, dueLabel].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('AreaDetail', { areaId: area.id })}
      leading={<AreaTile areaName={area.name} />}
      trailing={<Icon name="chevron-right" color="textTertiary" />}
    >
      <SplitLine
        end={
          nextDueDate && (
            <Text variant="label" color={nextDueDate < today ? 'error' : 'textSecondary'}>
              {dueLabel}
            </Text>
          )
        }
      >
        <Text variant="rowTitle">{area.name}</Text>
        <Text variant="meta" color="textSecondary">
          {taskLabel}
        </Text>
      </SplitLine>
    </Row>
  );
}

export function AreasCard({ summaries }: { summaries: readonly AreaSummary[] }): ReactElement {
  return (
    <>
      <CardStrip title="Areas" tone="neutral" detail={String(summaries.length)} />
      {summaries.length === 0 && (
        <CardMessage>No areas yet. Add an area, then plan its tasks.</CardMessage>
      )}
      {summaries.map((summary, index) => (
        <CardSlice key={summary.area.id} isLast={index === summaries.length - 1}>
          <AreaRow {...summary} />
        </CardSlice>
      ))}
    </>
  );
}
