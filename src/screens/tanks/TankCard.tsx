import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, STATUS_BADGES, type BadgeProps } from '../../components/Badge';
import { Touchable } from '../../components/controls/Touchable';
import { TankCover } from '../../components/covers/TankCover';
import { Card } from '../../components/layout/Card';
import { Row } from '../../components/rows/Row';
import { SplitLine } from '../../components/rows/SplitLine';
import { Text } from '../../components/Text';
import type { Tank } from '../../domain/records';
import { formatCount } from '../../strings/phrases';
import { card, radius, size, spacing } from '../../theme/tokens';

interface Props {
  tank: Tank;
  areaCount: number;
  overdueCount: number;
  /** Shows the cover as a thumbnail. */
  isCompact: boolean;
}

function getBadge(tank: Tank, overdueCount: number): BadgeProps {
  if (tank.isPaused) return STATUS_BADGES.paused;
  if (overdueCount > 0) return { label: `${overdueCount} overdue`, tone: 'overdue' };
  return { label: 'Nothing overdue', tone: 'dueToday' };
}

export const TankCard = memo(function TankCard({
  tank,
  areaCount,
  overdueCount,
  isCompact,
}: Props): ReactElement {
  const navigation = useNavigation();
  const badge = getBadge(tank, overdueCount);
  const areaLabel = formatCount(areaCount, 'area');
  const pressProps = {
    'aria-label': [tank.name, areaLabel, badge.label].join(', '),
    onPress: () => navigation.navigate('TankDetail', { tankId: tank.id }),
  };
  const summary = (
    <SplitLine end={<Badge {...badge} />}>
      <Text variant={isCompact ? 'strip' : 'heading'}>{tank.name}</Text>
      <Text variant="meta" color="textSecondary">
        {areaLabel}
      </Text>
    </SplitLine>
  );

  if (isCompact) {
    return (
      <Card style={styles.compactCard}>
        <Row
          {...pressProps}
          leading={<TankCover coverId={tank.coverId} style={styles.thumbnail} />}
          style={styles.compactRow}
        >
          {summary}
        </Row>
      </Card>
    );
  }
  return (
    <Card>
      <Touchable {...pressProps}>
        <TankCover coverId={tank.coverId} style={styles.cover} />
        <View style={styles.summary}>{summary}</View>
      </Touchable>
    </Card>
  );
});

const styles = StyleSheet.create({
  cover: { height: size.cover },
  summary: { paddingHorizontal: spacing.md, paddingVertical: spacing.smd },
  compactCard: { marginBottom: spacing.sm },
  compactRow: { paddingLeft: card.rowPadding },
  thumbnail: { width: size.thumbnailWidth, height: size.thumbnailHeight, borderRadius: radius.md },
});
