import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getFileTypeTile } from '@/components/FileTypeTile';
import { ListingBanner, PaginatedItemList } from '@/components/PaginatedItemList';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FloatingBar } from '@/components/ui/FloatingBar';
import { CompactHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { fileTypeColors, GUTTER, ROW_HEIGHT } from '@/constants/theme';
import { useIsOnline } from '@/hooks/connectivity';
import { useItemListing } from '@/hooks/driveListing';
import { useTrashActions } from '@/hooks/trash';
import { TRASH_RETENTION_DAYS } from '@/lib/drive/trash';
import type { RootScreenProps } from '@/lib/routes';

import { TrashRow } from './TrashRow';

export function TrashScreen({ navigation }: RootScreenProps<'Trash'>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const listing = useItemListing({ type: 'trash' });
  const actions = useTrashActions();
  const bottom = useSafeAreaInsets().bottom + GUTTER;
  const hasItems = Boolean(listing.items?.length);
  return (
    <Screen>
      <CompactHeader title={t('drive.trash.title')} />
      <ListingBanner listing={listing} offlineMessage={t('drive.trash.offline')} />
      <PaginatedItemList
        listing={listing}
        data={listing.items}
        renderItem={({ item }) => <TrashRow item={item} actions={actions} />}
        keyExtractor={(item) => item.id}
        ListHeaderComponent={
          hasItems ? (
            <Banner
              tone="neutral"
              icon="time-outline"
              message={t('drive.trash.retention', { count: TRASH_RETENTION_DAYS })}
              style={styles.retention}
            />
          ) : null
        }
        emptyState={
          <EmptyState
            tile={{ icon: 'trash', tint: fileTypeColors.other }}
            sideTiles={[getFileTypeTile('folder'), getFileTypeTile('pdf')]}
            title={t('drive.trash.emptyTitle')}
            message={t('drive.trash.emptyMessage', { count: TRASH_RETENTION_DAYS })}
            action={{
              label: t('drive.empty.backToDrive'),
              variant: 'secondary',
              onPress: () => navigation.popTo('Tabs', { screen: 'Drive' }),
            }}
          />
        }
        paddingBottom={bottom + ROW_HEIGHT}
      />
      {hasItems && (
        <FloatingBar style={[styles.bar, { bottom }]}>
          <Button
            variant="plain"
            icon="trash-outline"
            label={t('drive.trash.purgeAll')}
            isDisabled={!isOnline}
            isLoading={actions.isEmptying}
            onPress={() => void actions.emptyTrash()}
          />
        </FloatingBar>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  retention: { marginHorizontal: GUTTER, marginBottom: 6 },
  bar: { position: 'absolute', alignSelf: 'center', padding: 0 },
});
