import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { GUTTER } from '@/constants/theme';
import { useIsOnline } from '@/hooks/connectivity';

/** `message` says what being offline means on this screen. Renders nothing while online. */
export function OfflineBanner({ message }: { message: string }): ReactElement | null {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <Banner
      icon="cloud-offline"
      title={t('common.offline')}
      message={message}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({ banner: { marginHorizontal: GUTTER, marginBottom: 8 } });
