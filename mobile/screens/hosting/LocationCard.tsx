import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HostingHeadline } from '@/components/HostingHeadline';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { GUTTER } from '@/constants/theme';
import { createStyles } from '@/hooks/theme';
import { describeLocation, type Hosting } from '@/lib/hosting';

import { ConnectionIllustration } from './illustration/ConnectionIllustration';

export function LocationCard({ hosting }: { hosting: Hosting }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { city, isVienna } = describeLocation(hosting, t);
  const captions = [t('account.hosting.phone'), t('account.hosting.connection'), city];
  return (
    <Card style={styles.card}>
      <View accessible role="img" aria-label={t('account.hosting.illustration', { city })}>
        <ConnectionIllustration isVienna={isVienna} />
        <View style={styles.captions}>
          {captions.map((caption) => (
            <Text
              key={caption}
              variant="caption"
              weight="semibold"
              color="accent"
              align="center"
              allowFontScaling={false}
              style={styles.caption}
            >
              {caption}
            </Text>
          ))}
        </View>
      </View>
      <View style={styles.summary}>
        <HostingHeadline hosting={hosting} />
        <Text variant="label" color="mutedForeground">
          {t('account.hosting.summary', { city, operator: hosting.operatorName })}
        </Text>
      </View>
    </Card>
  );
}

const useStyles = createStyles((palette) => ({
  card: { padding: 0 },
  captions: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 9,
    backgroundColor: palette.accentContainer,
  },
  caption: { flex: 1 },
  summary: { gap: 12, padding: GUTTER },
}));
