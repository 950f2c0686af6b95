import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from './Button';
import { IconTile, type IconTileProps } from './IconTile';
import { Text } from './Text';

interface EmptyStateProps {
  /** The illustration: a large tile, and optionally a tilted tile on each side. */
  tile: IconTileProps;
  sideTiles?: [IconTileProps, IconTileProps];
  title: string;
  message: string;
  action?: ButtonProps;
  children?: ReactNode;
}

export function EmptyState({
  tile,
  sideTiles,
  title,
  message,
  action,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.illustration}>
        {sideTiles && (
          <View style={styles.leftTile}>
            <IconTile {...sideTiles[0]} size={52} />
          </View>
        )}
        <IconTile {...tile} size={76} />
        {sideTiles && (
          <View style={styles.rightTile}>
            <IconTile {...sideTiles[1]} size={52} />
          </View>
        )}
      </View>
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <Text variant="label" color="mutedForeground" align="center" style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 28,
    paddingVertical: 20,
  },
  illustration: { flexDirection: 'row', alignItems: 'flex-end', gap: 8, marginBottom: 20 },
  leftTile: { transform: [{ translateY: 4 }, { rotate: '-12deg' }] },
  rightTile: { transform: [{ translateY: 4 }, { rotate: '12deg' }] },
  message: { maxWidth: 300, marginBottom: 14 },
});
