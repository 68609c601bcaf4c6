import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { card } from '../../theme/tokens';
import { AreaTile } from '../AreaTile';
import { Text } from '../Text';

interface Props {
  areaName: string;
  title: string;
  subtitle: string;
  style?: StyleProp<ViewStyle>;
}

/** A screen's subject, beside the tile of its area. */
export function AreaHeading({ areaName, title, subtitle, style }: Props): ReactElement {
  return (
    <View style={[styles.row, style]}>
      <AreaTile areaName={areaName} />
      <View style={styles.text}>
        <Text role="heading" variant="detailTitle">
          {title}
        </Text>
        <Text variant="meta" color="textSecondary">
          {subtitle}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: card.rowGap },
  text: { flex: 1 },
});
