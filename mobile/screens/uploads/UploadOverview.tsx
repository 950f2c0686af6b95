import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { OfflineBanner } from '@/components/OfflineBanner';
import { Card } from '@/components/ui/Card';
import { Separator } from '@/components/ui/Separator';
import { Text } from '@/components/ui/Text';
import { UploadSummary } from '@/components/UploadSummary';
import { GUTTER } from '@/constants/theme';
import { useIsOnline } from '@/hooks/connectivity';
import { useUploadSummary } from '@/hooks/uploads';
import { describeSummary } from '@/lib/uploads/status';

export function UploadOverview(): ReactElement {
  const { t } = useTranslation();
  const summary = useUploadSummary();
  const status = describeSummary(summary, useIsOnline());
  return (
    <>
      <OfflineBanner message={t('uploads.offlineMessage')} />
      <Card style={styles.card}>
        <UploadSummary status={status} />
        {summary.activeCount > 0 && (
          <>
            <Separator />
            <Text variant="caption" color="mutedForeground">
              {t('uploads.suspensionNotice')}
            </Text>
          </>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: 12, marginHorizontal: GUTTER, marginTop: 4 } });
