import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { TILE_SIZE } from '@/constants/theme';
import { createStyles } from '@/hooks/theme';
import { describeLocation, type Hosting } from '@/lib/hosting';

interface HostingHeadlineProps {
  hosting: Hosting;
  accessory?: ReactNode;
}

export function HostingHeadline({ hosting, accessory }: HostingHeadlineProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isAustria, city, region } = describeLocation(hosting, t);
  return (
    <View style={styles.headline}>
      {isAustria ? (
        <View style={styles.flag}>
          <View style={styles.redStripe} />
          <View style={styles.redStripe} />
        </View>
      ) : (
        <IconTile icon="location" />
      )}
      <View style={styles.titles}>
        <Text variant="heading">{t('account.hosting.hostedIn', { region })}</Text>
        <Text variant="caption" color="mutedForeground">
          {isAustria
            ? t('account.hosting.operatedFrom', { city })
            : t('account.hosting.operatedBy', { operator: hosting.operatorName })}
        </Text>
      </View>
      {accessory}
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  headline: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  titles: { flex: 1 },
  flag: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    justifyContent: 'space-between',
    overflow: 'hidden',
    borderRadius: TILE_SIZE / 2,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: '#FFFFFF',
  },
  redStripe: { height: '33.3%', backgroundColor: '#C8102E' },
}));
