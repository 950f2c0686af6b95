import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { FloatingBar } from '@/components/ui/FloatingBar';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { UploadSummary } from '@/components/UploadSummary';
import { DISPLAY_MILLISECONDS } from '@/constants/durations';
import { radii } from '@/constants/theme';
import { useIsOnline } from '@/hooks/connectivity';
import { useCountdown } from '@/hooks/countdown';
import { useUploadSummary } from '@/hooks/uploads';
import { describeSummary } from '@/lib/uploads/status';

/** Opens the Uploads sheet. Visible while an upload is unfinished, and briefly after the last. */
export function UploadSummaryBar({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const summary = useUploadSummary();
  const status = describeSummary(summary, useIsOnline());
  const isConfirming =
    useCountdown(summary.lastFinishedAt + DISPLAY_MILLISECONDS.uploadConfirmation) > 0;
  const unfinishedCount = summary.activeCount + summary.pausedCount + summary.failedCount;
  if (unfinishedCount === 0 && !isConfirming) return null;
  return (
    <FloatingBar style={[styles.bar, style]}>
      <Touchable
        label={t('uploads.showUploads')}
        accessibilityHint={status.title}
        onPress={() => navigation.navigate('UploadsSheet')}
        style={styles.button}
      >
        <UploadSummary status={status} />
        <Icon name="chevron-up" size={16} color="mutedForeground" />
      </Touchable>
    </FloatingBar>
  );
}

const styles = StyleSheet.create({
  bar: { padding: 0 },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    padding: 8,
    paddingRight: 14,
    borderRadius: radii.pill,
  },
});
