import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { size } from '../../theme/tokens';
import { Icon, type IconName } from '../Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, isDisabled }: Props): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} disabled={isDisabled} style={styles.button}>
      <Icon name={icon} size={icon.startsWith('chevron') ? 'xl' : 'lg'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.touchTarget,
    height: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
