import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { GUTTER } from '@/constants/theme';

export function DeletionHeading({
  title,
  message,
}: {
  title: string;
  message: string;
}): ReactElement {
  return (
    <View style={styles.heading}>
      <IconTile icon="trash" size={56} />
      <Text role="heading" variant="heading" align="center" style={styles.title}>
        {title}
      </Text>
      <Text variant="label" color="mutedForeground" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: 4, paddingHorizontal: GUTTER },
  title: { marginTop: 8 },
});
