import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FactTile } from '@/components/FactTile';
import { HostingHeadline } from '@/components/HostingHeadline';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { radii } from '@/constants/theme';
import { describeLocation, type Hosting } from '@/lib/hosting';

export function HostingCard({ hosting }: { hosting: Hosting }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { region } = describeLocation(hosting, t);
  return (
    <Touchable
      label={t('account.hosting.hostedIn', { region })}
      accessibilityHint={t('account.hosting.title')}
      onPress={() => navigation.navigate('Hosting')}
      style={styles.touchable}
    >
      <Card style={styles.card}>
        <HostingHeadline
          hosting={hosting}
          accessory={<Icon name="chevron-forward" size={18} color="mutedForeground" />}
        />
        <View style={styles.tiles}>
          <FactTile icon="key" label={t('account.hosting.highlights.fileKeys')} />
          <FactTile icon="hardware-chip" label={t('account.hosting.highlights.ownModel')} />
          <FactTile icon="eye-off" label={t('account.hosting.highlights.noTracking')} />
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchable: { borderRadius: radii.card },
  card: { gap: 14 },
  tiles: { flexDirection: 'row', gap: 8 },
});
