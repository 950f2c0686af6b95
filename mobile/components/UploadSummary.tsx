import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { MAX_BAR_FONT_SCALE, tones } from '@/constants/theme';
import { usePalette } from '@/hooks/theme';
import type { SummaryStatus } from '@/lib/uploads/status';

const RING_SIZE = 40;
const RING_WIDTH = 3.5;
const RING_RADIUS = (RING_SIZE - RING_WIDTH) / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const RING_SHAPE = {
  cx: RING_SIZE / 2,
  cy: RING_SIZE / 2,
  r: RING_RADIUS,
  strokeWidth: RING_WIDTH,
  fill: 'none',
};

function ProgressRing({ status }: { status: SummaryStatus }): ReactElement {
  const palette = usePalette();
  const { icon, tone, progress } = status;
  const { content, container } = tones[tone];
  return (
    <View style={[styles.ring, progress === undefined && { backgroundColor: palette[container] }]}>
      {progress !== undefined && (
        <View style={styles.arcs}>
          <Svg width={RING_SIZE} height={RING_SIZE}>
            <Circle {...RING_SHAPE} stroke={palette.mutedForeground} strokeOpacity={0.22} />
            <Circle
              {...RING_SHAPE}
              stroke={palette[content]}
              strokeLinecap="round"
              strokeDasharray={[RING_LENGTH, RING_LENGTH]}
              strokeDashoffset={RING_LENGTH * (1 - progress)}
            />
          </Svg>
        </View>
      )}
      <Icon name={icon} size={18} color={content} />
    </View>
  );
}

/** The state of the whole queue, as a progress ring and two lines. */
export function UploadSummary({ status }: { status: SummaryStatus }): ReactElement {
  const lineProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_BAR_FONT_SCALE };
  return (
    <View style={styles.summary}>
      <ProgressRing status={status} />
      <View style={styles.lines}>
        <Text variant="label" weight="semibold" {...lineProps}>
          {status.title}
        </Text>
        <Text variant="caption" color="mutedForeground" style={styles.details} {...lineProps}>
          {status.details}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    borderRadius: RING_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  arcs: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  lines: { flex: 1 },
  details: { fontVariant: ['tabular-nums'] },
});
