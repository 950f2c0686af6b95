import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { fileTypeColors, type Palette } from '@/constants/theme';
import { type Profile, type StorageUsage, useStorageUsage } from '@/hooks/profile';
import { createStyles, usePalette } from '@/hooks/theme';
import { formatBytes } from '@/lib/formatting';

const WARNING_USAGE_RATIO = 0.9;
const MIN_LEGEND_ENTRY_WIDTH = 150;

interface Category {
  name: keyof StorageUsage;
  color: string;
}

function listCategories(palette: Palette): Category[] {
  return [
    { name: 'documentBytes', color: palette.accent },
    { name: 'photoBytes', color: fileTypeColors.image },
    { name: 'otherBytes', color: fileTypeColors.other },
    { name: 'trashBytes', color: fileTypeColors.folder },
  ];
}

function BarSegment({ ratio, color }: { ratio: number; color: string }): ReactElement | null {
  const styles = useStyles();
  return ratio > 0 ? (
    <View
      style={[styles.segment, { width: `${Math.min(ratio, 1) * 100}%`, backgroundColor: color }]}
    />
  ) : null;
}

function LegendEntry({ name, color, sizeBytes }: Category & { sizeBytes?: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const flexBasis = MIN_LEGEND_ENTRY_WIDTH * useWindowDimensions().fontScale;
  return (
    <View accessible style={[styles.legendEntry, { flexBasis }]}>
      <View style={[styles.swatch, { backgroundColor: color }]} />
      <Text variant="caption">{t(`account.storage.${name}`)}</Text>
      {sizeBytes !== undefined && (
        <Text variant="caption" color="mutedForeground" align="right" style={styles.size}>
          {formatBytes(sizeBytes)}
        </Text>
      )}
    </View>
  );
}

export function StorageCard({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const usage = useStorageUsage().data;
  const categories = listCategories(palette);
  const { storageUsedBytes: usedBytes, storageQuotaBytes: quotaBytes } = profile;
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text weight="semibold">{t('account.storage.title')}</Text>
        <Text variant="caption" color="mutedForeground">
          {t('account.storage.usage', {
            used: formatBytes(usedBytes),
            quota: formatBytes(quotaBytes),
          })}
        </Text>
      </View>
      <View style={styles.bar}>
        {usage ? (
          categories.map(({ name, color }) => (
            <BarSegment key={name} ratio={usage[name] / quotaBytes} color={color} />
          ))
        ) : (
          <BarSegment ratio={usedBytes / quotaBytes} color={palette.mutedForeground} />
        )}
      </View>
      <View style={styles.legend}>
        {categories.map((category) => (
          <LegendEntry key={category.name} {...category} sizeBytes={usage?.[category.name]} />
        ))}
      </View>
      {usedBytes >= quotaBytes * WARNING_USAGE_RATIO && (
        <Banner
          message={t(
            usedBytes < quotaBytes ? 'account.storage.almostFull' : 'account.storage.full',
          )}
        />
      )}
    </Card>
  );
}

const useStyles = createStyles((palette) => ({
  card: { gap: 10 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
  bar: {
    height: 10,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: 5,
    backgroundColor: palette.border,
  },
  segment: { minWidth: 7, flexShrink: 1, borderRightWidth: 2, borderColor: palette.surface },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 20, rowGap: 4 },
  legendEntry: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 9, height: 9, borderRadius: 5 },
  size: { flexGrow: 1 },
}));
