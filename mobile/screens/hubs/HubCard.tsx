import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, type BadgeProps } from '@/components/ui/Badge';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, radii } from '@/constants/theme';
import { useIsOnline } from '@/hooks/connectivity';
import { useOpenFolder } from '@/hooks/driveNavigation';
import { type Hub, useRetryHub } from '@/hooks/hubs';
import { createStyles } from '@/hooks/theme';
import { joinDetails } from '@/lib/formatting';

const MIN_NOTICE_MESSAGE_WIDTH = 190;
const NOTICE_MESSAGE_GROW_FACTOR = 1000;

const STATE_BADGES: Record<Hub['state'], Omit<BadgeProps, 'label'>> = {
  ready: { tone: 'success', icon: 'checkmark-circle' },
  indexing: { tone: 'accent' },
  stale: { tone: 'warning', icon: 'sync' },
  failed: { tone: 'warning', icon: 'warning' },
};

interface HubProps {
  hub: Hub;
}

function HubSummary({ hub }: HubProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <IconTile icon="library" />
      <View style={styles.flexible}>
        <View style={styles.row}>
          <Text weight="semibold" numberOfLines={1} style={styles.flexible}>
            {hub.name}
          </Text>
          <Badge label={t(`hubs.state.${hub.state}`)} {...STATE_BADGES[hub.state]} />
        </View>
        <Text variant="caption" color="mutedForeground">
          {joinDetails(
            t('common.fileCount', { count: hub.totalFiles }),
            t('common.pageCount', { count: hub.pageCount }),
          )}
        </Text>
        {hub.skippedFileCount > 0 && (
          <Text variant="caption" color="mutedForeground">
            {t('hubs.skipped', { count: hub.skippedFileCount })}
          </Text>
        )}
      </View>
    </View>
  );
}

function HubProgress({ hub }: HubProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const readCount = hub.indexedFiles + hub.skippedFileCount;
  const label = t('hubs.progress', { readCount, totalCount: hub.totalFiles });
  return (
    <View style={styles.progress}>
      <ProgressBar label={label} progress={readCount / Math.max(hub.totalFiles, 1)} />
      <Text variant="caption" color="mutedForeground">
        {label}
      </Text>
    </View>
  );
}

function HubNotice({ message, ...buttonProps }: ButtonProps & { message: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.row, styles.notice]}>
      <Text variant="caption" color="mutedForeground" style={styles.noticeMessage}>
        {message}
      </Text>
      <Button isCompact variant="secondary" {...buttonProps} style={styles.noticeButton} />
    </View>
  );
}

function HubFailure({ hub }: HubProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const retryHub = useRetryHub(hub.id);
  return (
    <HubNotice
      message={
        hub.excessPageCount
          ? t('hubs.tooLarge', { count: hub.excessPageCount })
          : t('hubs.noReadableFiles')
      }
      icon="refresh"
      label={t('common.retry')}
      isDisabled={!isOnline}
      isLoading={retryHub.isPending}
      onPress={retryHub.mutate}
    />
  );
}

function EmptyHubNotice({ hub }: HubProps): ReactElement {
  const { t } = useTranslation();
  const openFolder = useOpenFolder();
  return (
    <HubNotice
      message={t('hubs.noFiles')}
      icon="folder-outline"
      label={t('hubs.openFolder')}
      onPress={() => openFolder({ id: hub.folderId, name: hub.name })}
    />
  );
}

function AskHubButton({ hub, onPress }: HubProps & { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t('hubs.ask', { name: hub.name });
  return (
    <Touchable label={label} onPress={onPress} style={styles.askButton}>
      <Icon name="sparkles" size={17} color="accent" />
      <Text variant="label" color="mutedForeground" numberOfLines={1} style={styles.flexible}>
        {label}
      </Text>
      <Icon name="chevron-forward" size={16} color="mutedForeground" />
    </Touchable>
  );
}

export function HubCard({
  hub,
  onOpenDetails,
}: HubProps & { onOpenDetails?: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isEmpty = hub.state === 'ready' && hub.totalFiles === 0;
  const canChat = (hub.state === 'ready' && !isEmpty) || hub.state === 'stale';
  const openChat = (): void => navigation.navigate('Chat', { hubId: hub.id });
  return (
    <Card style={styles.card}>
      {onOpenDetails ? (
        <Touchable
          label={hub.name}
          accessibilityHint={t(`hubs.state.${hub.state}`)}
          onPress={canChat ? openChat : onOpenDetails}
        >
          <HubSummary hub={hub} />
        </Touchable>
      ) : (
        <HubSummary hub={hub} />
      )}
      {hub.state === 'indexing' && <HubProgress hub={hub} />}
      {hub.state === 'failed' && <HubFailure hub={hub} />}
      {isEmpty && <EmptyHubNotice hub={hub} />}
      {hub.state === 'stale' && (
        <Text variant="caption" color="mutedForeground">
          {t('hubs.staleMessage')}
        </Text>
      )}
      {canChat && (
        <View style={styles.actions}>
          <AskHubButton hub={hub} onPress={openChat} />
          {onOpenDetails && (
            <IconButton
              variant="filled"
              icon="ellipsis-horizontal"
              label={t('hubs.details', { name: hub.name })}
              onPress={onOpenDetails}
            />
          )}
        </View>
      )}
    </Card>
  );
}

const useStyles = createStyles((palette) => ({
  card: { gap: 12 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  flexible: { flex: 1 },
  progress: { gap: 6 },
  // Beside the message the button keeps its width. Wrapped below it, it fills the row.
  notice: { flexWrap: 'wrap' },
  noticeMessage: { flexGrow: NOTICE_MESSAGE_GROW_FACTOR, flexBasis: MIN_NOTICE_MESSAGE_WIDTH },
  noticeButton: { flexGrow: 1 },
  actions: { flexDirection: 'row', gap: 8 },
  askButton: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    backgroundColor: palette.controlFill,
  },
}));
