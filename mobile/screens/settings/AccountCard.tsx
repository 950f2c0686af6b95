import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { TILE_SIZE } from '@/constants/theme';
import type { Profile } from '@/hooks/profile';
import { createStyles } from '@/hooks/theme';

export function AccountCard({ profile }: { profile: Profile }): ReactElement {
  const styles = useStyles();
  const [initial] = profile.displayName.toUpperCase();
  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.avatar}>
        <Text weight="semibold" color="accent" allowFontScaling={false}>
          {initial}
        </Text>
      </View>
      <View style={styles.labels}>
        <Text weight="semibold" numberOfLines={1}>
          {profile.displayName}
        </Text>
        <Text variant="caption" color="mutedForeground" numberOfLines={1} ellipsizeMode="middle">
          {profile.email}
        </Text>
      </View>
    </Card>
  );
}

const useStyles = createStyles((palette) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
  avatar: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: TILE_SIZE / 2,
    backgroundColor: palette.accentContainer,
  },
  labels: { flex: 1 },
}));
