import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radii } from '@/constants/theme';

import { Skeleton, SkeletonBlock } from './Skeleton';

/** The loading state of a column of `Card`s. */
export function SkeletonCards({ heights }: { heights: number[] }): ReactElement {
  return (
    <Skeleton style={styles.column}>
      {heights.map((height, index) => (
        <SkeletonBlock key={index} height={height} borderRadius={radii.card} />
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({ column: { gap: 12 } });
