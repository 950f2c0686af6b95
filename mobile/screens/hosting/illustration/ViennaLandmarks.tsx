import type { ReactElement } from 'react';
import { Circle, G, Line, Path, Rect } from 'react-native-svg';

import { usePalette } from '@/hooks/theme';

import { useSceneColors } from './colors';

const WHEEL_RADIUS = 38;
const CABIN_COUNT = 15;
const CABIN_POSITIONS = Array.from({ length: CABIN_COUNT }, (_, index) => {
  const angle = (2 * Math.PI * index) / CABIN_COUNT;
  return { x: WHEEL_RADIUS * Math.sin(angle), y: -WHEEL_RADIUS * Math.cos(angle) };
});
const ROOF_PATTERN = 'l3.5 -5 3.5 5'.repeat(5);

function FerrisWheel(): ReactElement {
  const colors = useSceneColors();
  const { accent } = usePalette();
  return (
    <G transform="translate(176 152)">
      <G fill="none" stroke={colors.landmark}>
        <Circle r={WHEEL_RADIUS} strokeWidth={1.6} />
        <Circle r={WHEEL_RADIUS - 6} strokeWidth={0.9} />
        {CABIN_POSITIONS.map(({ x, y }, index) => (
          <Line key={index} x2={x} y2={y} strokeWidth={0.6} />
        ))}
        <Path d="M-19 58 0 0l19 58M-9 27H9" strokeWidth={2.4} strokeLinejoin="round" />
      </G>
      <Circle r={3.6} fill={colors.landmark} />
      {CABIN_POSITIONS.map(({ x, y }, index) => (
        <Rect key={index} x={x - 4} y={y - 1} width={8} height={5.5} rx={1.6} fill={accent} />
      ))}
    </G>
  );
}

function Cathedral(): ReactElement {
  const colors = useSceneColors();
  return (
    <G transform="translate(306 210)">
      <Path fill={colors.landmark} d="M-20 0v-48h70V0z" />
      <Path fill={colors.roof} d="M-22-48l9-36h57l8 36z" />
      <Path
        fill="none"
        stroke={colors.window}
        strokeWidth={1.2}
        opacity={0.75}
        d={`M8-73${ROOF_PATTERN}M9.5-63${ROOF_PATTERN}M11-53${ROOF_PATTERN}`}
      />
      <Path
        fill={colors.landmark}
        d="M-13 0v-70l2-14 2 8v-18l2-15 1.5 7L-.8-168v-7h-2.4v-1.6h2.4v-4H.8v4h2.4v1.6H.8v7L5.5-102l1.5-7 2 15v18l2-8 2 14V0z"
      />
      <Path
        stroke={colors.window}
        strokeWidth={3}
        strokeLinecap="round"
        d="M0-96v10M-4-70v14M4-70v14M0-44v12M21-41v7M31-41v5M41-41v5"
      />
    </G>
  );
}

/** The Riesenrad and St. Stephen's Cathedral. */
export function ViennaLandmarks(): ReactElement {
  return (
    <G testID="vienna-landmarks">
      <FerrisWheel />
      <Cathedral />
    </G>
  );
}
