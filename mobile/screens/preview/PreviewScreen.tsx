import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryFallback } from '@/components/QueryFallback';
import { EmptyState } from '@/components/ui/EmptyState';
import { BackButton, CompactHeader, HeaderBar } from '@/components/ui/Header';
import { MenuButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { MENU_ICONS } from '@/constants/icons';
import { useIsOnline } from '@/hooks/connectivity';
import { useShareDownload } from '@/hooks/downloads';
import { useFile } from '@/hooks/drive';
import { useOpenFolder } from '@/hooks/driveNavigation';
import { useItemActions } from '@/hooks/itemActions';
import { buildDetailsAction } from '@/hooks/itemDetails';
import { useApi } from '@/hooks/session';
import { hasErrorCode } from '@/lib/api/errors';
import type { DriveFile } from '@/lib/drive/items';
import { formatBytes, joinDetails } from '@/lib/formatting';
import type { RootScreenProps } from '@/lib/routes';

import { DocumentViewer, PageSkeleton } from './DocumentViewer';
import { NotSearchableBanner, PreviewPlaceholder } from './PreviewPlaceholder';
import { DownloadBar, PreviewToolbar } from './PreviewToolbar';
import { SourceStepper } from './SourceStepper';

const BAR_MARGIN = 12;

function PreviewHeader({ file }: { file: DriveFile }): ReactElement {
  const { t } = useTranslation();
  const { renameItem, moveItems } = useItemActions();
  const openFolder = useOpenFolder();
  const isDisabled = !useIsOnline();
  const { name, sizeBytes, pageCount, previewState, folderId } = file;
  const pages =
    previewState === 'pdf' && pageCount !== null && t('common.pageCount', { count: pageCount });
  return (
    <CompactHeader title={name} subtitle={joinDetails(formatBytes(sizeBytes), pages)}>
      <MenuButton
        variant="header"
        label={t('common.more')}
        actions={[
          {
            title: t('common.rename'),
            icon: MENU_ICONS.rename,
            isDisabled,
            onSelect: () => renameItem(file),
          },
          {
            title: t('drive.actions.move'),
            icon: MENU_ICONS.move,
            isDisabled,
            onSelect: () => moveItems([file]),
          },
          buildDetailsAction(file),
          {
            title: t('drive.actions.showInFolder'),
            icon: MENU_ICONS.showInFolder,
            onSelect: () => folderId && openFolder({ id: folderId }),
          },
        ]}
      />
    </CompactHeader>
  );
}

function FilePreview({
  file,
  route,
  navigation,
}: RootScreenProps<'Preview'> & { file: DriveFile }): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, BAR_MARGIN);
  const download = useShareDownload();
  const { page = 1, citation } = route.params;
  const path = { file_id: file.id };
  const previewUrl = citation
    ? api.buildUrl('/citations/{citation_id}/preview', {
        path: { citation_id: citation.citationId },
      })
    : api.buildUrl('/files/{file_id}/preview', { path });
  const downloadFile = (): void => {
    if (download.isPending) return;
    download.mutate({
      url: api.buildUrl('/files/{file_id}/content', { path }),
      fileName: file.name,
      mimeType: file.mimeType,
    });
  };

  return (
    <Screen isGrouped>
      <PreviewHeader file={file} />
      <OfflineBanner message={t('preview.offline')} />
      {file.previewState === 'pdf' || file.previewState === 'image' ? (
        <>
          <NotSearchableBanner file={file} />
          <DocumentViewer key={previewUrl} file={file} previewUrl={previewUrl} initialPage={page} />
        </>
      ) : (
        <PreviewPlaceholder file={file} onDownload={downloadFile} />
      )}
      <View style={[styles.bars, { paddingBottom }]}>
        {citation && <SourceStepper {...citation} onSelect={navigation.setParams} />}
        {download.isPending ? (
          <DownloadBar progress={download.progress} onCancel={download.cancelDownload} />
        ) : (
          <PreviewToolbar file={file} onDownload={downloadFile} />
        )}
      </View>
    </Screen>
  );
}

export function PreviewScreen({ route, navigation }: RootScreenProps<'Preview'>): ReactElement {
  const { t } = useTranslation();
  const file = useFile(route.params.fileId);
  const isGone = hasErrorCode(file.error, 'not_found');
  if (file.data && !isGone)
    return <FilePreview file={file.data} route={route} navigation={navigation} />;
  return (
    <Screen isGrouped>
      <HeaderBar>
        <BackButton />
      </HeaderBar>
      {isGone ? (
        <EmptyState
          tile={{ icon: 'trash' }}
          title={t('preview.goneTitle')}
          message={t('preview.goneMessage')}
          action={{ label: t('preview.openTrash'), onPress: () => navigation.navigate('Trash') }}
        />
      ) : (
        <QueryFallback query={file} skeleton={<PageSkeleton progress={0} />} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  bars: { gap: 8, paddingTop: 8, paddingHorizontal: BAR_MARGIN },
});
