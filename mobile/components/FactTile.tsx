import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { IconName } from '@/constants/icons';
import { MAX_BAR_FONT_SCALE, radii } from '@/constants/theme';
import { createStyles } from '@/hooks/theme';

/** One of three tiles that share a row of a card. */
export function FactTile({ icon, label }: { icon: IconName; label: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <Icon name={icon} size={18} color="accent" />
      <Text weight="medium" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  tile: {
    flex: 1,
    gap: 4,
    padding: 10,
    paddingRight: 6,
    borderRadius: radii.input,
    borderCurve: 'continuous',
    backgroundColor: palette.controlFill,
  },
  label: { fontSize: 12, lineHeight: 16 },
}));
