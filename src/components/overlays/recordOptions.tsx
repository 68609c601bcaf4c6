import { StyleSheet } from 'react-native';

import type { Area, Tank } from '../../domain/records';
import { radius, size } from '../../theme/tokens';
import { AreaTile } from '../AreaTile';
import { TankCover } from '../covers/TankCover';
import type { Option } from './OptionSheet';

export function toTankOption(tank: Tank): Option {
  return {
    key: tank.id,
    label: tank.name,
    description: tank.isPaused ? 'Paused' : undefined,
    leading: <TankCover coverId={tank.coverId} style={styles.thumbnail} />,
  };
}

export function toAreaOption(area: Area): Option {
  return { key: area.id, label: area.name, leading: <AreaTile areaName={area.name} /> };
}

const styles = StyleSheet.create({
  thumbnail: { width: size.areaTile, height: size.areaTile, borderRadius: radius.md },
});
