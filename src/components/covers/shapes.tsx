import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

export const SCENE_WIDTH = 370;
export const SCENE_HEIGHT = 124;

/** Colors that several scenes share. Artwork is the same in both themes. */
export const PAINT = {
  white: '#FFFFFF',
  eye: '#0A2230',
  orange: '#FF8A5B',
  pink: '#FF7F8E',
  lemon: '#FFE08A',
  darkLeaf: '#0B6B4F',
  leaf: '#27A35E',
  lightLeaf: '#8AD96B',
};

interface PlacedShape {
  x: number;
  y: number;
  scale: number;
  color: string;
}

export function Fish({
  x,
  y,
  scale,
  color,
  facesLeft,
}: PlacedShape & { facesLeft?: boolean }): ReactElement {
  return (
    <G transform={`translate(${x} ${y}) scale(${facesLeft ? -scale : scale} ${scale})`}>
      <Path d="M-14 0L-27 -10Q-24 0 -27 10Z" fill={color} />
      <Path d="M-18 0Q-2 -17 18 0Q-2 17 -18 0Z" fill={color} />
      <Circle cx={9} cy={-1.5} r={1.8} fill={PAINT.eye} />
    </G>
  );
}

export function Coral({ x, y, scale, color }: PlacedShape): ReactElement {
  return (
    <Path
      transform={`translate(${x} ${y}) scale(${scale})`}
      d="M0 0V-46M0 -14Q-18 -16 -18 -36M0 -22Q16 -24 16 -52M-18 -26Q-30 -28 -30 -40M16 -34Q28 -34 29 -44"
      stroke={color}
      strokeWidth={8}
      strokeLinecap="round"
      fill="none"
    />
  );
}

/** The x of the root, the x and y of the tip, and the color. */
type Leaf = readonly [rootX: number, tipX: number, tipY: number, color: string];

export function Leaves({ leaves }: { leaves: readonly Leaf[] }): ReactElement {
  return (
    <>
      {leaves.map(([rootX, tipX, tipY, color]) => {
        const middleY = (SCENE_HEIGHT + tipY) / 2;
        const leftEdge = `M${rootX} ${SCENE_HEIGHT}Q${tipX - 13} ${middleY} ${tipX} ${tipY}`;
        const rightEdge = `Q${tipX + 8} ${middleY} ${rootX + 8} ${SCENE_HEIGHT}Z`;
        return <Path key={rootX} d={leftEdge + rightEdge} fill={color} />;
      })}
    </>
  );
}

export function Bubbles({ x }: { x: number }): ReactElement {
  return (
    <G fill="none" stroke={PAINT.white} strokeOpacity={0.6} strokeWidth={1.6}>
      <Circle cx={x} cy={62} r={3} />
      <Circle cx={x + 7} cy={44} r={4.5} />
      <Circle cx={x - 1} cy={24} r={6} />
    </G>
  );
}

export function Sand({ color }: { color: string }): ReactElement {
  return <Path d="M0 112Q90 100 185 112T370 108V124H0Z" fill={color} />;
}
