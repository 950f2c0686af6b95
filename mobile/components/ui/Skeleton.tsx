import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type DimensionValue,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { GUTTER, radii, ROW_HEIGHT, TILE_SIZE } from '@/constants/theme';
import { usePalette } from '@/hooks/theme';

const TITLE_WIDTHS = ['55%', '40%', '68%', '48%', '60%', '35%'] as const;

const PULSE_ANIMATION = {
  animationName: { from: { opacity: 0.9 }, to: { opacity: 0.45 } },
  animationDuration: 900,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

interface SkeletonProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Animates its `SkeletonBlock`s and announces them as one loading indicator. */
export function Skeleton({ style, children }: SkeletonProps): ReactElement {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[style, !isMotionReduced && PULSE_ANIMATION]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height: DimensionValue;
  borderRadius?: number;
}

export function SkeletonBlock({
  width,
  height,
  borderRadius = 6,
}: SkeletonBlockProps): ReactElement {
  return <View style={{ width, height, borderRadius, backgroundColor: usePalette().border }} />;
}

/** The loading state of a list of `ListRow`s. */
export function SkeletonRows(): ReactElement {
  return (
    <Skeleton>
      {TITLE_WIDTHS.map((width) => (
        <View key={width} style={styles.row}>
          <SkeletonBlock width={TILE_SIZE} height={TILE_SIZE} borderRadius={radii.tile} />
          <View style={styles.lines}>
            <SkeletonBlock width={width} height={14} />
            <SkeletonBlock width="28%" height={10} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: {
    height: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: GUTTER,
  },
  lines: { flex: 1, gap: 8 },
});
