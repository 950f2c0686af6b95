import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { getFileTypeTile } from '@/components/FileTypeTile';
import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryFallback } from '@/components/QueryFallback';
import { SettingsButton } from '@/components/SettingsButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { LargeHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { GUTTER } from '@/constants/theme';
import { useIsOnline } from '@/hooks/connectivity';
import { useDrivePicker } from '@/hooks/drivePicker';
import { useCreateHub, useHubs } from '@/hooks/hubs';
import { useNextPageRequest } from '@/hooks/pagination';

import { HubCard } from './HubCard';
import { HubSkeleton } from './HubSkeleton';

export function HubsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hubs = useHubs();
  const requestNextPage = useNextPageRequest(hubs);
  const createHub = useCreateHub();
  const { pickFolder } = useDrivePicker();
  const isOnline = useIsOnline();

  const addHub = async (): Promise<void> => {
    const folder = await pickFolder({
      title: t('hubs.newHub'),
      confirmLabel: t('drive.actions.makeHub'),
      getDisabledReason: ({ isHub }) => (isHub ? t('hubs.alreadyHub') : null),
    });
    if (folder) createHub.mutate(folder.id);
  };
  const addAction = { onPress: addHub, isDisabled: !isOnline, isLoading: createHub.isPending };

  const emptyState = (
    <EmptyState
      tile={{ icon: 'library' }}
      sideTiles={[getFileTypeTile('folder'), getFileTypeTile('document')]}
      title={t('hubs.emptyTitle')}
      message={t('hubs.emptyMessage')}
      action={{ label: t('hubs.chooseFolder'), icon: 'folder-outline', ...addAction }}
    />
  );

  const skeleton = (
    <View style={styles.skeletons}>
      <HubSkeleton />
      <HubSkeleton />
      <HubSkeleton />
    </View>
  );
  return (
    <Screen isGrouped>
      <LargeHeader title={t('common.hubs')}>
        <IconButton variant="header" icon="add" label={t('hubs.newHub')} {...addAction} />
        <SettingsButton />
      </LargeHeader>
      <OfflineBanner message={t('hubs.offline')} />
      <FlatList
        data={hubs.data}
        keyExtractor={(hub) => hub.id}
        renderItem={({ item: hub }) => (
          <HubCard
            hub={hub}
            onOpenDetails={() => navigation.navigate('HubDetail', { hubId: hub.id })}
          />
        )}
        ListHeaderComponent={
          <Text variant="caption" color="mutedForeground">
            {t('hubs.tagline')}
          </Text>
        }
        ListEmptyComponent={
          hubs.data ? emptyState : <QueryFallback query={hubs} skeleton={skeleton} />
        }
        refreshControl={<PullToRefresh reloadData={hubs.refetch} />}
        onEndReached={requestNextPage}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeletons: { gap: 12 },
  list: { flexGrow: 1, gap: 12, padding: GUTTER, paddingTop: 0 },
});
