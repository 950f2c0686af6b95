import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getFileTypeTile } from '@/components/FileTypeTile';
import { EmptyState } from '@/components/ui/EmptyState';
import { SheetHeader } from '@/components/ui/Header';
import { MenuButton } from '@/components/ui/IconButton';
import { RecyclingList } from '@/components/ui/RecyclingList';
import { UploadRow } from '@/components/UploadRow';
import { GUTTER } from '@/constants/theme';
import { useBulkUploadActions } from '@/hooks/uploadActions';
import { useUploadIds } from '@/hooks/uploads';
import type { RootScreenProps } from '@/lib/routes';
import { isDone, isFailed, isPending } from '@/lib/uploads/states';

import { UploadOverview } from './UploadOverview';
import { type UploadSection, UploadSectionHeader } from './UploadSectionHeader';

export function UploadsSheet({ navigation }: RootScreenProps<'UploadsSheet'>): ReactElement {
  const { t } = useTranslation();
  const paddingBottom = useSafeAreaInsets().bottom + GUTTER;
  const bulkActions = useBulkUploadActions();
  const menuActions = Object.values(bulkActions).filter(({ isDisabled }) => !isDisabled);
  const sections: UploadSection[] = [
    {
      title: t('uploads.needsAttention'),
      uploadIds: useUploadIds(isFailed),
      actions: [bulkActions.retry, bulkActions.keepBoth],
    },
    {
      title: t('uploads.remaining'),
      uploadIds: useUploadIds(isPending),
      actions: [bulkActions.pause, bulkActions.resume],
    },
    { title: t('uploads.uploaded'), uploadIds: useUploadIds(isDone), actions: [] },
  ];
  // An item is a section header or an upload id.
  const items = sections
    .filter(({ uploadIds }) => uploadIds.length > 0)
    .flatMap((section) => [section, ...section.uploadIds]);
  const openFile = useCallback(
    (fileId: string) => navigation.replace('Preview', { fileId }),
    [navigation],
  );

  return (
    <>
      <SheetHeader title={t('uploads.title')}>
        {menuActions.length > 0 && (
          <MenuButton variant="header" label={t('uploads.bulkActions')} actions={menuActions} />
        )}
      </SheetHeader>
      {items.length === 0 ? (
        <EmptyState
          tile={{ icon: 'cloud-upload' }}
          sideTiles={[getFileTypeTile('image'), getFileTypeTile('document')]}
          title={t('uploads.emptyTitle')}
          message={t('uploads.emptyMessage')}
          action={{ label: t('uploads.backToDrive'), onPress: () => navigation.goBack() }}
        />
      ) : (
        <RecyclingList
          data={items}
          keyExtractor={(item) => (typeof item === 'string' ? item : item.title)}
          getItemType={(item) => typeof item}
          renderItem={({ item }) =>
            typeof item === 'string' ? (
              <UploadRow uploadId={item} onOpenFile={openFile} />
            ) : (
              <UploadSectionHeader {...item} />
            )
          }
          ListHeaderComponent={UploadOverview}
          contentContainerStyle={{ paddingBottom }}
        />
      )}
    </>
  );
}
