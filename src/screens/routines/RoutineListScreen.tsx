import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { TankCover } from '../../components/covers/TankCover';
import { Card } from '../../components/layout/Card';
import { BackBar, Screen, ScreenHeader, useScrollEndPadding } from '../../components/layout/Screen';
import { Row } from '../../components/rows/Row';
import { Text } from '../../components/Text';
import { findRecord } from '../../domain/records';
import { ROUTINES } from '../../domain/routines';
import { useAppState } from '../../hooks/appContext';
import type { ScreenProps } from '../../navigation/routes';
import { formatCount } from '../../strings/phrases';
import { card, radius, size, spacing } from '../../theme/tokens';

export function RoutineListScreen({ navigation, route }: ScreenProps<'RoutineList'>): ReactElement {
  const { tankId } = route.params;
  const endPadding = useScrollEndPadding();
  const tankName = useAppState((state) => findRecord(state.tanks, tankId)?.name);
  return (
    <Screen>
      <BackBar />
      <ScrollView contentContainerStyle={endPadding}>
        <ScreenHeader
          title="Starter routines"
          subtitle={`A starting point for ${tankName}. You can change every task afterward.`}
        />
        {ROUTINES.map(({ id, name, summary, coverId, tasks }) => (
          <Card key={id} style={styles.card}>
            <Row
              aria-label={`${name}, ${formatCount(tasks.length, 'task')}, ${summary}`}
              onPress={() => navigation.navigate('RoutineForm', { tankId, routineId: id })}
              leading={<TankCover coverId={coverId} style={styles.thumbnail} />}
              style={styles.row}
            >
              <Text variant="strip">{name}</Text>
              <Text variant="meta" color="textSecondary">
                {summary}
              </Text>
              <Text variant="label" color="link">
                {formatCount(tasks.length, 'task')}
              </Text>
            </Row>
          </Card>
        ))}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.xs, marginBottom: spacing.xs },
  row: { paddingLeft: card.rowPadding },
  thumbnail: { width: size.thumbnailWidth, height: size.thumbnailWidth, borderRadius: radius.md },
});
