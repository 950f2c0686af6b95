import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/ui/EmptyState';
import { CloseButton, CompactHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { useServices } from '@/hooks/services';
import { showErrorToast } from '@/hooks/toasts';
import type { RootScreenProps } from '@/lib/routes';

export function WebPageScreen({ route: { params } }: RootScreenProps<'WebPage'>): ReactElement {
  const { t } = useTranslation();
  const paddingBottom = useSafeAreaInsets().bottom;
  const { WebViewer, openUrl } = useServices();
  const [currentUrl, setCurrentUrl] = useState(params.url);
  const [progress, setProgress] = useState(0.1);
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <Screen>
      <CompactHeader
        leading={<CloseButton />}
        title={params.title}
        subtitle={new URL(currentUrl || params.url).hostname}
      >
        <IconButton
          variant="header"
          icon="open-outline"
          label={t('preview.openInBrowser')}
          onPress={() => openUrl(currentUrl).catch(showErrorToast)}
        />
      </CompactHeader>
      {hasFailed ? (
        <EmptyState
          tile={{ icon: 'globe', isWarning: true }}
          title={t('common.loadFailed')}
          message={t('preview.webPageFailed')}
          action={{ label: t('common.retry'), icon: 'refresh', onPress: () => setHasFailed(false) }}
        />
      ) : (
        <View style={[styles.page, { paddingBottom }]}>
          <WebViewer
            url={params.url}
            onUrlChange={setCurrentUrl}
            onProgress={setProgress}
            onError={() => setHasFailed(true)}
          />
          <View style={styles.progress}>
            {progress < 1 && <ProgressBar label={t('common.loading')} progress={progress} />}
          </View>
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  progress: { position: 'absolute', top: 0, left: 0, right: 0 },
});
