import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { darkPalette, FLOATING_SHADOW, radii } from '@/constants/theme';
import type { Corner, Corners } from '@/lib/scan/geometry';
import type { ScanImage, Size } from '@/lib/services/scan/types';

import { OutlinedPhoto } from '../OutlinedPhoto';

const DIAMETER = 104;
const BORDER_WIDTH = 3;
const ZOOM_FACTOR = 2.5;

interface MagnifierProps {
  photo: ScanImage;
  photoSize: Size;
  corners: Corners;
  center: Corner;
}

/** Enlarges the corner that the finger covers, on the opposite side of the editor. */
export function Magnifier({ photo, photoSize, corners, center }: MagnifierProps): ReactElement {
  const width = photoSize.width * ZOOM_FACTOR;
  const height = photoSize.height * ZOOM_FACTOR;
  const radius = DIAMETER / 2 - BORDER_WIDTH;
  const position = { left: radius - center.x * width, top: radius - center.y * height };
  return (
    <View style={[styles.magnifier, center.x < 0.5 ? styles.right : styles.left]}>
      <View style={[styles.photo, position, { width, height }]}>
        <OutlinedPhoto photo={photo} corners={corners} strokeWidth={0.002} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  magnifier: {
    position: 'absolute',
    top: 0,
    width: DIAMETER,
    height: DIAMETER,
    borderRadius: radii.pill,
    borderWidth: BORDER_WIDTH,
    borderColor: darkPalette.foreground,
    overflow: 'hidden',
    backgroundColor: darkPalette.background,
    boxShadow: FLOATING_SHADOW,
    pointerEvents: 'none',
  },
  left: { left: 0 },
  right: { right: 0 },
  photo: { position: 'absolute' },
});
