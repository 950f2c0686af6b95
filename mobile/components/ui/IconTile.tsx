import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { radii, TILE_SIZE } from '@/constants/theme';
import { usePalette } from '@/hooks/theme';

import { Icon } from './Icon';

export interface IconTileProps {
  icon: IconName;
  /** A six-digit hex colour. Defaults to the accent. */
  tint?: string;
  size?: number;
}

export function IconTile({ icon, tint, size = TILE_SIZE }: IconTileProps): ReactElement {
  const palette = usePalette();
  const color = tint ?? palette.accent;
  const shape = { width: size, height: size, borderRadius: (size / TILE_SIZE) * radii.tile };
  return (
    <View style={[styles.tile, shape, { backgroundColor: `${color}26` }]}>
      <Icon name={icon} size={size / 2} tint={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderCurve: 'continuous' },
});
