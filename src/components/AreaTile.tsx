import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getNameKey } from '../domain/text';
import type { ToneName } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { radius, size } from '../theme/tokens';
import { Icon, type IconName } from './Icon';

interface AreaStyle {
  icon: IconName;
  tone: ToneName;
}

/** Keyed by `getNameKey` of the area's name. */
const AREA_STYLES = new Map<string, AreaStyle>([
  ['glass', { icon: 'mirror-rectangle', tone: 'glass' }],
  ['filter', { icon: 'air-filter', tone: 'filter' }],
  ['lighting', { icon: 'lightbulb-outline', tone: 'lighting' }],
  ['decorations', { icon: 'castle', tone: 'decorations' }],
  ['plants', { icon: 'sprout-outline', tone: 'plants' }],
  ['equipment', { icon: 'power-plug-outline', tone: 'neutral' }],
  ['water', { icon: 'water-outline', tone: 'water' }],
  ['feeding', { icon: 'fish', tone: 'feeding' }],
  ['substrate', { icon: 'grain', tone: 'substrate' }],
  ['sump', { icon: 'water-pump', tone: 'filter' }],
  ['heater', { icon: 'thermometer', tone: 'neutral' }],
  ['co2', { icon: 'molecule-co2', tone: 'plants' }],
]);

const CUSTOM_AREA_STYLE: AreaStyle = { icon: 'shape-outline', tone: 'neutral' };

export function AreaTile({ areaName }: { areaName: string }): ReactElement {
  const { icon, tone } = AREA_STYLES.get(getNameKey(areaName)) ?? CUSTOM_AREA_STYLE;
  const { background } = useTheme().colors.tones[tone];
  return (
    <View style={[styles.tile, { backgroundColor: background }]}>
      <Icon name={icon} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: size.areaTile,
    height: size.areaTile,
    borderRadius: radius.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
