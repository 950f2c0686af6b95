import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { createStyles, usePalette } from '@/hooks/theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
  color?: ColorName;
}

export function ProgressBar({ label, progress, color = 'accent' }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View
        style={[styles.track, { width: `${percent}%`, backgroundColor: usePalette()[color] }]}
      />
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  track: { height: 4, borderRadius: 2, overflow: 'hidden', backgroundColor: palette.progressTrack },
}));
