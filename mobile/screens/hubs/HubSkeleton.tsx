import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { MIN_TOUCH_SIZE, radii, TILE_SIZE } from '@/constants/theme';

export function HubSkeleton(): ReactElement {
  return (
    <Card>
      <Skeleton style={styles.column}>
        <View style={styles.row}>
          <SkeletonBlock width={TILE_SIZE} height={TILE_SIZE} borderRadius={radii.tile} />
          <SkeletonBlock width="45%" height={14} />
        </View>
        <SkeletonBlock height={MIN_TOUCH_SIZE} borderRadius={radii.pill} />
      </Skeleton>
    </Card>
  );
}

const styles = StyleSheet.create({
  column: { gap: 12 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
});
