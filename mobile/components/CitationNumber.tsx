import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { createStyles } from '@/hooks/theme';

export const CITATION_NUMBER_SIZE = 20;

export function CitationNumber({ number }: { number: number }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.circle}>
      <Text weight="bold" color="accent" allowFontScaling={false} style={styles.number}>
        {number}
      </Text>
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  circle: {
    minWidth: CITATION_NUMBER_SIZE,
    height: CITATION_NUMBER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CITATION_NUMBER_SIZE / 2,
    backgroundColor: palette.accentContainer,
  },
  number: { fontSize: 12, lineHeight: 16 },
}));
