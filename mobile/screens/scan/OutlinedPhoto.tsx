import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { darkPalette } from '@/constants/theme';
import { type Corners, WHOLE_PHOTO } from '@/lib/scan/geometry';
import type { ScanImage, Size } from '@/lib/services/scan/types';

function buildPath(corners: Corners, { width, height }: Size): string {
  return `M${corners.map(({ x, y }) => `${x * width} ${y * height}`).join('L')}Z`;
}

interface OutlinedPhotoProps {
  photo: ScanImage;
  corners?: Corners;
  contentFit?: 'contain' | 'cover';
  /** A fraction of the photo's width. */
  strokeWidth?: number;
}

/** Fills its parent with the photo, and dims what lies outside `corners`. */
export function OutlinedPhoto({
  photo,
  corners,
  contentFit = 'contain',
  strokeWidth = 0.007,
}: OutlinedPhotoProps): ReactElement {
  return (
    <View style={styles.container}>
      <Image
        source={photo.uri}
        cachePolicy="none"
        contentFit={contentFit}
        style={StyleSheet.absoluteFill}
      />
      {corners && (
        <Svg
          testID="page-outline"
          width="100%"
          height="100%"
          viewBox={`0 0 ${photo.width} ${photo.height}`}
          preserveAspectRatio={contentFit === 'cover' ? 'xMidYMid slice' : 'xMidYMid meet'}
          style={StyleSheet.absoluteFill}
        >
          <Path
            d={buildPath(WHOLE_PHOTO, photo) + buildPath(corners, photo)}
            fillRule="evenodd"
            fill={darkPalette.background}
            fillOpacity={0.35}
          />
          <Path
            d={buildPath(corners, photo)}
            fill={darkPalette.accent}
            fillOpacity={0.08}
            stroke={darkPalette.accent}
            strokeWidth={strokeWidth * photo.width}
            strokeLinejoin="round"
          />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    inset: 0,
    backgroundColor: darkPalette.background,
    pointerEvents: 'none',
  },
});
