import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { fileTypeColors, lightPalette } from '@/constants/theme';
import { usePalette } from '@/hooks/theme';

import { DistantBuildings, Sky, Townhouses } from './Backdrop';
import { useSceneColors } from './colors';
import { ViennaLandmarks } from './ViennaLandmarks';

const SCENE_WIDTH = 360;
const SCENE_HEIGHT = 210;
const CONNECTION_PATH = 'M84 122C130 30 244 34 254 150';
const FILE_ROW_COLORS = [
  fileTypeColors.folder,
  fileTypeColors.pdf,
  fileTypeColors.spreadsheet,
  fileTypeColors.document,
];

function Phone(): ReactElement {
  const palette = usePalette();
  const { phoneFrame } = useSceneColors();
  return (
    <G transform="translate(30 88)">
      <Rect
        width={60}
        height={120}
        rx={12}
        fill={palette.surface}
        stroke={phoneFrame}
        strokeWidth={3.5}
      />
      <Rect x={22} y={5} width={16} height={4.5} rx={2.25} fill={phoneFrame} />
      <Rect x={8} y={17} width={22} height={5} rx={2.5} fill={palette.foreground} />
      {FILE_ROW_COLORS.map((color, index) => (
        <G key={color} transform={`translate(8 ${30 + index * 16})`}>
          <Rect width={11} height={11} rx={3} fill={color} />
          <Path
            d={`M16.5 3h${index % 2 ? 26 : 20}M16.5 8.5h12`}
            stroke={palette.mutedForeground}
            strokeOpacity={0.35}
            strokeWidth={2.6}
            strokeLinecap="round"
          />
        </G>
      ))}
      <Circle cx={46} cy={106} r={7} fill={palette.accent} />
      <Path
        d="M43 106h6M46 103v6"
        stroke={palette.onAccent}
        strokeWidth={1.4}
        strokeLinecap="round"
      />
    </G>
  );
}

function EncryptedConnection(): ReactElement {
  const { accent, onAccent } = usePalette();
  return (
    <G>
      <G fill="none" stroke={accent} strokeLinecap="round">
        <Path d={CONNECTION_PATH} strokeWidth={12} strokeOpacity={0.14} />
        <Path d={CONNECTION_PATH} strokeWidth={3.4} strokeDasharray="0.1 8" />
      </G>
      <G transform="translate(180 57)">
        <Circle r={29} fill={accent} opacity={0.14} />
        <Circle r={21} fill={accent} />
        <Path d="M-5-2v-4a5 5 0 0 1 10 0v4" fill="none" stroke={onAccent} strokeWidth={2.4} />
        <Rect x={-8.5} y={-3} width={17} height={13.5} rx={3.2} fill={onAccent} />
        <Path d="M0 2v3.5" stroke={accent} strokeWidth={2.6} strokeLinecap="round" />
      </G>
    </G>
  );
}

/** A rack in the colours of the logo, which are the same in both colour schemes. */
function Server(): ReactElement {
  const { accent, onAccent } = lightPalette;
  return (
    <G transform="translate(226 146)">
      <Rect width={58} height={64} rx={11} fill={accent} />
      {[0.4, 1, 0.4].map((opacity, index) => (
        <G key={index} transform={`translate(7 ${8 + index * 17})`}>
          <Rect width={44} height={14} rx={4} fill={onAccent} opacity={opacity} />
          <Path d="M7 7h14M31 7h.1M37 7h.1" stroke={accent} strokeWidth={3} strokeLinecap="round" />
        </G>
      ))}
    </G>
  );
}

export function ConnectionIllustration({ isVienna }: { isVienna: boolean }): ReactElement {
  return (
    <View style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`}>
        <Sky />
        <DistantBuildings />
        {isVienna && <ViennaLandmarks />}
        <Townhouses />
        <EncryptedConnection />
        <Phone />
        <Server />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { aspectRatio: SCENE_WIDTH / SCENE_HEIGHT } });
