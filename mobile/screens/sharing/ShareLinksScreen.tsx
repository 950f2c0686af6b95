import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getFileTypeTile } from '@/components/FileTypeTile';
import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryFallback } from '@/components/QueryFallback';
import { EmptyState } from '@/components/ui/EmptyState';
import { CompactHeader } from '@/components/ui/Header';
import { MenuButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { RecyclingList } from '@/components/ui/RecyclingList';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { MENU_ICONS } from '@/constants/icons';
import { useIsOnline } from '@/hooks/connectivity';
import { useNextPageRequest } from '@/hooks/pagination';
import { useServices } from '@/hooks/services';
import { type ShareLink, useShareLinks } from '@/hooks/shareLinks';
import { showErrorToast } from '@/hooks/toasts';
import { formatDate } from '@/lib/formatting';
import type { RootScreenProps } from '@/lib/routes';
import type { MenuAction } from '@/lib/services/system/types';

import { describeExpiry, useCopyLink, useRevokeConfirmation } from './linkActions';
import { ShareTargetTile } from './ShareTargetTile';

function ShareLinkRow({ link }: { link: ShareLink }): ReactElement {
  const { t } = useTranslation();
  const { shareUrl } = useServices();
  const copyLink = useCopyLink();
  const { confirmRevocation, isRevoking } = useRevokeConfirmation(link);
  const isOnline = useIsOnline();
  const creationText = t('sharing.createdOn', { date: formatDate(link.createdAt) });
  const handleCopy = (): void => void copyLink(link.url).catch(showErrorToast);
  const actions: MenuAction[] = [
    {
      title: t('sharing.copy'),
      icon: { name: 'link-outline', symbol: 'link' },
      onSelect: handleCopy,
    },
    {
      title: t('sharing.share'),
      icon: MENU_ICONS.share,
      onSelect: () => shareUrl(link.url).catch(showErrorToast),
    },
    {
      title: t('sharing.revoke'),
      icon: { name: 'close-circle-outline', symbol: 'xmark.circle' },
      isDestructive: true,
      isDisabled: !isOnline,
      onSelect: confirmRevocation,
    },
  ];
  return (
    <ListRow
      leading={<ShareTargetTile targetType={link.targetType} mimeType={link.targetMimeType} />}
      title={link.targetName}
      subtitle={describeExpiry(link)}
      controls={
        <MenuButton
          label={t('drive.actions.label', { name: link.targetName })}
          color="mutedForeground"
          actions={actions}
          isLoading={isRevoking}
        />
      }
      longPressActions={actions}
      stateLabel={creationText}
      onPress={handleCopy}
    >
      <Text variant="caption" color="mutedForeground">
        {creationText}
      </Text>
    </ListRow>
  );
}

export function ShareLinksScreen({ navigation }: RootScreenProps<'ShareLinks'>): ReactElement {
  const { t } = useTranslation();
  const paddingBottom = useSafeAreaInsets().bottom;
  const links = useShareLinks();
  const requestNextPage = useNextPageRequest(links);
  return (
    <Screen>
      <CompactHeader title={t('sharing.listTitle')} />
      {links.data && <OfflineBanner message={t('sharing.listOffline')} />}
      {!links.data && <QueryFallback query={links} />}
      {links.data?.length === 0 && (
        <EmptyState
          tile={{ icon: 'link' }}
          sideTiles={[getFileTypeTile('folder'), getFileTypeTile('document')]}
          title={t('sharing.emptyTitle')}
          message={t('sharing.emptyMessage')}
          action={{
            label: t('sharing.openDrive'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Drive' }),
          }}
        />
      )}
      {Boolean(links.data?.length) && (
        <RecyclingList
          data={links.data}
          keyExtractor={(link) => link.id}
          renderItem={({ item }) => <ShareLinkRow key={item.id} link={item} />}
          refreshControl={<PullToRefresh reloadData={links.refetch} />}
          onEndReached={requestNextPage}
          contentContainerStyle={{ paddingBottom }}
        />
      )}
    </Screen>
  );
}
