import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryFallback } from '@/components/QueryFallback';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { RecyclingList, type RecyclingListProps } from '@/components/ui/RecyclingList';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { GUTTER } from '@/constants/theme';
import { useIsOnline } from '@/hooks/connectivity';
import type { ItemListing } from '@/hooks/driveListing';
import { useNextPageRequest } from '@/hooks/pagination';

const PREFETCH_SCREEN_COUNT = 3;

/** Says that the list comes from the cache, because the phone is offline or a reload failed. */
export function ListingBanner({
  listing: { items, query },
  offlineMessage,
}: {
  listing: ItemListing;
  offlineMessage: string;
}): ReactElement | null {
  const { t } = useTranslation();
  if (!useIsOnline()) return <OfflineBanner message={offlineMessage} />;
  if (!items || !query.isError || query.isFetchNextPageError) return null;
  return (
    <Banner
      icon="cloud-offline"
      title={t('common.offline')}
      message={t('drive.staleList')}
      action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
      style={styles.banner}
    />
  );
}

function NextPageStatus({ query }: Pick<ItemListing, 'query'>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline && (query.isFetching || !query.isError)) return <Spinner />;
  return (
    <View style={styles.nextPageError}>
      <Text variant="label" color="mutedForeground" align="center">
        {t(isOnline ? 'drive.nextPageFailed' : 'drive.nextPageOffline')}
      </Text>
      {isOnline && (
        <Button
          isCompact
          variant="secondary"
          icon="refresh"
          label={t('common.retry')}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </View>
  );
}

interface PaginatedItemListProps<Entry> extends RecyclingListProps<Entry> {
  listing: ItemListing;
  emptyState: ReactElement;
  skeleton?: ReactElement;
  paddingBottom?: number;
}

export function PaginatedItemList<Entry>({
  listing: { items, query },
  emptyState,
  skeleton,
  paddingBottom,
  ...props
}: PaginatedItemListProps<Entry>): ReactElement {
  const requestNextPage = useNextPageRequest(query);
  return (
    <RecyclingList
      {...props}
      ListEmptyComponent={
        items ? (
          query.hasNextPage ? null : (
            emptyState
          )
        ) : (
          <QueryFallback query={query} skeleton={skeleton} />
        )
      }
      ListFooterComponent={query.hasNextPage ? <NextPageStatus query={query} /> : null}
      ListFooterComponentStyle={styles.footer}
      refreshControl={<PullToRefresh reloadData={query.refetch} />}
      onEndReached={requestNextPage}
      onEndReachedThreshold={PREFETCH_SCREEN_COUNT}
      contentContainerStyle={{ flexGrow: 1, paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: GUTTER, marginBottom: 8 },
  footer: { padding: GUTTER },
  nextPageError: { alignItems: 'center', gap: 8 },
});
