import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path, Svg } from 'react-native-svg';
import { ARTWORK } from '../theme';
import { BUBBLE_PATH } from '../theme/mark';

export type Pose = 'waving' | 'cheering' | 'thinking' | 'resting' | 'worried';

const { blush, brightGreen, gold, green, ink, sky, white } = ARTWORK;

function Line({ d, color = ink, width = 3.4 }: { d: string; color?: string; width?: number }): ReactElement {
  return (
    <Path d={d} fill="none" stroke={color} strokeWidth={width} strokeLinecap="round" strokeLinejoin="round" />
  );
}

function OpenEyes({ lookX = 0, lookY = 0 }: { lookX?: number; lookY?: number }): ReactElement {
  return (
    <>
      {[35, 65].map((x) => (
        <G key={x}>
          <Ellipse cx={x} cy={40} rx={9} ry={10} fill={white} />
          <Circle cx={x + lookX} cy={41 + lookY} r={5.2} fill={ink} />
          <Circle cx={x + lookX + 1.8} cy={39 + lookY} r={1.7} fill={white} />
        </G>
      ))}
    </>
  );
}

const sparkle = (x: number, y: number): string => `M${x} ${y - 7}q1 6 7 7q-6 1-7 7q-1-6-7-7q6-1 7-7Z`;

const POSES: Record<Pose, { arms: string; face: ReactElement }> = {
  waving: {
    arms: 'M8 54q-9 5-9 14M92 48q13-4 14-20',
    face: (
      <>
        <OpenEyes />
        <Line d="M41 57q9 9 18 0" />
        <Line d="M111 16l4-4M103 14v-6" color={gold} />
      </>
    ),
  },
  cheering: {
    arms: 'M8 48q-13-4-14-20M92 48q13-4 14-20',
    face: (
      <>
        <Line d="M28 43q7-10 14 0M58 43q7-10 14 0" />
        <Path d="M39 52h22q-1 15-11 15t-11-15Z" fill={ink} />
        <Ellipse cx={50} cy={63} rx={5.5} ry={3.2} fill={blush} />
        <Path d={sparkle(0, 6) + sparkle(102, 4) + sparkle(94, 84)} fill={gold} />
      </>
    ),
  },
  thinking: {
    arms: 'M8 54q-9 5-9 14M92 54q9 5 9 14',
    face: (
      <>
        <OpenEyes lookX={2.6} lookY={-3.4} />
        <Line d="M44 61q7 1 13-2" />
        <Line d="M99 5q1-8 8-7t4 9q-2 3-5 4v3M106 21v.2" color={gold} width={4} />
      </>
    ),
  },
  resting: {
    arms: 'M8 56q-6 6-4 14M92 56q6 6 4 14',
    face: (
      <>
        <Line d="M28 41q7 7 14 0M58 41q7 7 14 0M45 58q5 4 10 0" />
        <Line d="M96 13h7l-7 8h7M106-3h10l-10 11h10" color={sky} width={2.8} />
      </>
    ),
  },
  worried: {
    arms: 'M8 54q-10 2-14-6M92 54q10 2 14-6',
    face: (
      <>
        <OpenEyes lookY={1.5} />
        <Line d="M42 63q8-7 16 0" />
        <Path d="M98 8q7 10 7 14a7 7 0 0 1-14 0q0-4 7-14Z" fill={sky} />
      </>
    ),
  },
};

/** The mark's speech bubble with a face and a nurse's cap. */
export function GuideFigure({ pose, size }: { pose: Pose; size: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size * 0.8} viewBox="-20 -12 140 112">
      <Line d={POSES[pose].arms} color={green} width={8} />
      <Path d={BUBBLE_PATH} fill={green} transform="translate(0 4)" />
      <Path d={BUBBLE_PATH} fill={brightGreen} />
      <Path
        d="M34 18 30 1q20-9 40 0l-4 17q-16-4-32 0Z"
        fill={white}
        stroke={green}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Line d="M39 7h6l3-5 4 9 3-4h6" color={green} width={2.2} />
      <Ellipse cx={22} cy={55} rx={6} ry={4} fill={blush} />
      <Ellipse cx={78} cy={55} rx={6} ry={4} fill={blush} />
      {POSES[pose].face}
    </Svg>
  );
}
