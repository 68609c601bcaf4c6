import { memo, useId, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import type { CoverId } from '../../domain/records';
import { SCENES } from './scenes';
import { PAINT, SCENE_HEIGHT, SCENE_WIDTH } from './shapes';

interface Props {
  coverId: CoverId;
  /** Sets the size. The scene is cropped to fill it. */
  style: StyleProp<ViewStyle>;
}

export const TankCover = memo(function TankCover({ coverId, style }: Props): ReactElement {
  const gradientId = useId();
  const { water, content } = SCENES[coverId];
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`}
        preserveAspectRatio="xMidYMax slice"
      >
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={water[0]} />
            <Stop offset={1} stopColor={water[1]} />
          </LinearGradient>
        </Defs>
        <Rect width={SCENE_WIDTH} height={SCENE_HEIGHT} fill={`url(#${gradientId})`} />
        <Path d="M110 0h36l-44 124H50zM190 0h18l-40 124h-30z" fill={PAINT.white} opacity={0.08} />
        {content}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
