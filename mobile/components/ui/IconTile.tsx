import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { darkPalette, radii, TILE_SIZE } from '@/constants/theme';
import { usePalette } from '@/hooks/theme';

import { Icon } from './Icon';

export interface IconTileProps {
  icon: IconName;
  /** A six-digit hex colour. Defaults to the accent. */
  tint?: string;
  /** Uses the warning colours. It overrides `tint`. */
  isWarning?: boolean;
  size?: number;
}

export function IconTile({ icon, tint, isWarning, size = TILE_SIZE }: IconTileProps): ReactElement {
  const palette = usePalette();
  const color = isWarning ? palette.warning : (tint ?? palette.accent);
  // The warning colour of the light palette is a dark brown, whose translucent form looks grey.
  const fillColor = isWarning ? `${darkPalette.warning}33` : `${color}26`;
  const shape = { width: size, height: size, borderRadius: (size / TILE_SIZE) * radii.tile };
  return (
    <View style={[styles.tile, shape, { backgroundColor: fillColor }]}>
      <Icon name={icon} size={size / 2} tint={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderCurve: 'continuous' },
});
