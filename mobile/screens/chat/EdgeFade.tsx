import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/hooks/theme';

/** Fades the scrolling content of its parent at the top and bottom edge. */
export function EdgeFade(): ReactElement {
  return <View style={useStyles().fade} />;
}

const useStyles = createStyles(({ background }) => ({
  fade: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    boxShadow: `inset 0 8px 6px -4px ${background}, inset 0 -14px 10px -6px ${background}`,
  },
}));
