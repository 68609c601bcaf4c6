import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import type { CoverId } from '../../domain/records';
import { Bubbles, Coral, Fish, Leaves, PAINT, Sand } from './shapes';

interface Scene {
  name: string;
  /** The water's gradient, from the surface down. */
  water: readonly [top: string, bottom: string];
  content: ReactElement;
}

export const SCENES: Record<CoverId, Scene> = {
  planted: {
    name: 'Planted',
    water: ['#5ED6C0', '#0E8F86'],
    content: (
      <>
        <Leaves
          leaves={[
            [24, 20, 46, PAINT.darkLeaf],
            [40, 52, 26, PAINT.leaf],
            [56, 74, 60, PAINT.lightLeaf],
            [72, 88, 80, PAINT.darkLeaf],
            [292, 284, 72, PAINT.lightLeaf],
            [310, 306, 36, PAINT.darkLeaf],
            [326, 338, 54, PAINT.leaf],
            [342, 352, 28, PAINT.lightLeaf],
          ]}
        />
        <Path d="M224 116q4-30 26-30t26 30z" fill="#3C6A70" />
        <Fish x={150} y={48} scale={1} color={PAINT.orange} />
        <Fish x={196} y={68} scale={0.62} color={PAINT.lemon} />
        <Fish x={208} y={34} scale={0.55} color={PAINT.lemon} />
        <Bubbles x={270} />
        <Sand color="#EBD9A8" />
      </>
    ),
  },
  reef: {
    name: 'Reef',
    water: ['#4FA8FF', '#1C3FAE'],
    content: (
      <>
        <Path d="M14 118q8-34 44-30t46 30zM250 118q12-26 50-24t56 24z" fill="#1A2F7A" />
        <Coral x={58} y={116} scale={1.25} color={PAINT.pink} />
        <Coral x={292} y={116} scale={0.95} color="#FFC05C" />
        <Coral x={336} y={116} scale={0.7} color="#C9A2FF" />
        <Fish x={190} y={52} scale={1.1} color="#FFD23F" facesLeft />
        <Fish x={140} y={78} scale={0.6} color={PAINT.orange} facesLeft />
        <Bubbles x={240} />
        <Sand color="#F4E7CE" />
      </>
    ),
  },
  stones: {
    name: 'Stones',
    water: ['#B79CFF', '#5B43C4'],
    content: (
      <>
        <Path
          d="M60 118l20-62 28 18 14 44zM118 118l14-32 24 32zM262 118l18-40 30 40z"
          fill="#3A2C8C"
        />
        <Leaves
          leaves={[
            [26, 24, 78, '#7BE0B0'],
            [40, 52, 90, '#3FBF8F'],
            [320, 318, 68, '#7BE0B0'],
            [336, 348, 84, '#3FBF8F'],
          ]}
        />
        <Fish x={200} y={50} scale={0.7} color={PAINT.pink} />
        <Fish x={232} y={68} scale={0.55} color={PAINT.pink} />
        <Bubbles x={160} />
        <Sand color="#2F2670" />
      </>
    ),
  },
  driftwood: {
    name: 'Driftwood',
    water: ['#F5C873', '#B8702E'],
    content: (
      <>
        <Leaves
          leaves={[
            [18, 14, 56, PAINT.darkLeaf],
            [34, 42, 38, PAINT.leaf],
            [314, 306, 62, PAINT.leaf],
            [330, 334, 34, PAINT.darkLeaf],
            [346, 358, 66, PAINT.lightLeaf],
          ]}
        />
        <G fill="none" stroke="#57321A" strokeLinecap="round">
          <Path d="M62 118Q84 84 128 88T204 114" strokeWidth={15} />
          <Path d="M92 92Q88 62 112 40M126 88Q140 72 136 58" strokeWidth={8} />
          <Path d="M96 64Q82 56 78 40M112 40Q118 34 130 32" strokeWidth={5} />
        </G>
        <Fish x={190} y={46} scale={0.85} color="#14608F" facesLeft />
        <Fish x={228} y={70} scale={0.62} color="#FFF4DC" facesLeft />
        <Fish x={244} y={34} scale={0.5} color="#FFF4DC" facesLeft />
        <Bubbles x={280} />
        <Sand color="#6E4322" />
      </>
    ),
  },
  bare: {
    name: 'Bare tank',
    water: ['#B5E6F2', '#4FA3C2'],
    content: (
      <>
        <Rect x={58} y={88} width={74} height={28} rx={6} fill="#F2F8FA" />
        <Circle cx={128} cy={102} r={14} fill="#D3E3E9" />
        <Circle cx={128} cy={102} r={9} fill="#2E6178" />
        <Rect x={286} y={66} width={8} height={20} rx={2} fill="#F2F8FA" />
        <Rect x={270} y={80} width={40} height={36} rx={8} fill="#24495A" />
        <Path d="M272 92h36M272 104h36" stroke="#3C6A7E" strokeWidth={3} />
        <Rect x={42} y={-6} width={10} height={74} rx={5} fill="#24495A" />
        <Circle cx={47} cy={20} r={2.5} fill={PAINT.orange} />
        <Fish x={190} y={56} scale={1.05} color={PAINT.orange} />
        <G transform="translate(0 -6)">
          <Bubbles x={290} />
        </G>
        <Rect y={116} width={370} height={8} fill="#2E6178" />
      </>
    ),
  },
  night: {
    name: 'Night',
    water: ['#27407F', '#0B1738'],
    content: (
      <>
        <Path d="M288 12a19 19 0 1 0 17 28a16 16 0 0 1-17-28z" fill="#FFF1BF" />
        <Leaves
          leaves={[
            [22, 18, 52, '#1C5A78'],
            [38, 50, 32, '#2A86A0'],
            [54, 72, 68, '#1C5A78'],
            [318, 312, 76, '#2A86A0'],
            [336, 348, 62, '#1C5A78'],
          ]}
        />
        <Path d="M226 116q6-22 26-22t26 22z" fill="#22386E" />
        <Fish x={160} y={56} scale={0.85} color="#5FE3D3" />
        <Fish x={206} y={38} scale={0.55} color="#8FB8FF" />
        <Fish x={210} y={76} scale={0.5} color="#8FB8FF" />
        <Bubbles x={244} />
        <Sand color="#34498A" />
      </>
    ),
  },
};
