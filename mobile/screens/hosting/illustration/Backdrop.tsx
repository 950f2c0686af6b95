import { type ReactElement, useId } from 'react';
import { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { useSceneColors } from './colors';

const CLOUD_PATH = 'M0 0a6 6 0 0 1 3-11.5 10 10 0 0 1 19-2.5 7.2 7.2 0 0 1 9 4A5 5 0 0 1 32 0z';
const STARS_PATH =
  'M22 50h.1M70 18h.1M108 44h.1M142 16h.1M214 22h.1M240 40h.1M268 12h.1M346 20h.1M12 96h.1';

export function Sky(): ReactElement {
  const colors = useSceneColors();
  const gradientId = useId();
  return (
    <G>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.skyTop} />
          <Stop offset="1" stopColor={colors.skyBottom} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      <Path d={STARS_PATH} stroke={colors.star} strokeWidth={1.8} strokeLinecap="round" />
      <Circle cx={276} cy={48} r={14} fill={colors.sun} />
      <G fill={colors.cloud} opacity={0.8}>
        <Path d={CLOUD_PATH} transform="translate(40 48) scale(1.2)" />
        <Path d={CLOUD_PATH} transform="translate(324 78) scale(0.8)" />
      </G>
    </G>
  );
}

/** Roofs that could belong to any city. */
export function DistantBuildings(): ReactElement {
  return (
    <Path
      fill={useSceneColors().distantBuilding}
      d="M0 210v-52h12l6-8 6 8h20v14h50v-18h22v10h16l8-9 8 9v10h22v-8h24v6h18v-20l9-8 9 8v12h30v-24h30v14h36v-10h34v66z"
    />
  );
}

export function Townhouses(): ReactElement {
  const colors = useSceneColors();
  return (
    <G>
      <Path
        fill={colors.building}
        d="M0 210v-30h20l6 7v5h66v-6l5-7h18l5 7v4h6l9-8 9 8v6h62v-8l5-7h19l5 7v8h50v-6h32l9-8 9 8v-4l5-7h20v31z"
      />
      <Path
        stroke={colors.window}
        strokeWidth={4.5}
        strokeDasharray="3 4"
        d="M4 190h17M4 200h17M98 191h17M98 201h17M130 198h10M211 193h17M211 202h17M294 200h38M341 192h17M341 201h17"
      />
    </G>
  );
}
