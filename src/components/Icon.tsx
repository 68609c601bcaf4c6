import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

import type { ColorName, ToneName } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { iconSize } from '../theme/tokens';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface Props {
  name: IconName;
  size?: keyof typeof iconSize;
  color?: ColorName;
  /** Uses the tone's text color instead of `color`. */
  tone?: ToneName;
}

/** Hidden from screen readers: the control or row that contains it has the name. */
export function Icon({ name, size = 'md', color = 'text', tone }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={iconSize[size]}
      color={tone ? colors.tones[tone].text : colors[color]}
    />
  );
}
