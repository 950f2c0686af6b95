import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createStyles } from '@/hooks/theme';

export function Separator({ inset = 0 }: { inset?: number }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.separator, { marginLeft: inset }]} />;
}

const useStyles = createStyles((palette) => ({
  separator: { height: StyleSheet.hairlineWidth, backgroundColor: palette.border },
}));
