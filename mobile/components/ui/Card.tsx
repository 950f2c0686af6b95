import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { GUTTER, radii } from '@/constants/theme';
import { createStyles } from '@/hooks/theme';

import { ControlFillContext } from './controlFill';

/** A padded surface on a grouped background. */
export function Card({ style, ...props }: ViewProps): ReactElement {
  const styles = useStyles();
  return (
    <ControlFillContext value="controlFill">
      <View {...props} style={[styles.card, style]} />
    </ControlFillContext>
  );
}

const useStyles = createStyles((palette) => ({
  card: {
    padding: GUTTER,
    borderRadius: radii.card,
    borderCurve: 'continuous',
    overflow: 'hidden',
    backgroundColor: palette.surface,
  },
}));
