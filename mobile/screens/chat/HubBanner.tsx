import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { GUTTER } from '@/constants/theme';
import type { Hub } from '@/hooks/hubs';

/** Renders nothing for a hub that is ready. */
export function HubBanner({ hub }: { hub: Hub }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: hubId, state, indexedFiles, totalFiles } = hub;
  if (state === 'ready') return null;
  const detailsAction = {
    label: t('chat.details'),
    onPress: () => navigation.navigate('HubDetail', { hubId }),
  };
  return (
    <Banner
      icon={state === 'failed' ? 'warning' : 'sync'}
      title={t(`chat.hubBanners.${state}.title`)}
      message={t(`chat.hubBanners.${state}.message`, { indexedFiles, totalFiles })}
      action={state === 'failed' ? detailsAction : undefined}
      style={styles.banner}
    />
  );
}

export function RemovedHubBanner(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openNewChat = (): void => navigation.dispatch(StackActions.replace('Chat', {}));
  return (
    <Banner
      tone="neutral"
      icon="library"
      title={t('chat.hubBanners.removed.title')}
      message={t('chat.hubBanners.removed.message')}
      action={{ label: t('chat.newChat'), onPress: openNewChat }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({ banner: { marginHorizontal: GUTTER, marginBottom: 8 } });
