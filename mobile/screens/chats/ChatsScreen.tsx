import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getFileTypeTile } from '@/components/FileTypeTile';
import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryFallback } from '@/components/QueryFallback';
import { SettingsButton } from '@/components/SettingsButton';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { LargeHeader } from '@/components/ui/Header';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { RecyclingList } from '@/components/ui/RecyclingList';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { FLOATING_SHADOW, GUTTER } from '@/constants/theme';
import { useStartedChats } from '@/hooks/chatDrafts';
import { useChats } from '@/hooks/chats';
import { useNextPageRequest } from '@/hooks/pagination';
import { insertSectionTitles } from '@/lib/chat/chatList';
import type { Chat } from '@/lib/chat/types';

import { ChatRow } from './ChatRow';

function renderItem({ item }: { item: Chat | string }): ReactElement {
  if (typeof item !== 'string') return <ChatRow chat={item} />;
  return (
    <Text
      role="heading"
      variant="caption"
      weight="semibold"
      color="mutedForeground"
      style={styles.sectionTitle}
    >
      {item}
    </Text>
  );
}

function ChatList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useChats();
  const chats = useStartedChats(query.data ?? []);
  const requestNextPage = useNextPageRequest(query);
  const newChatButton: ButtonProps = {
    label: t('chat.newChat'),
    icon: 'create-outline',
    onPress: () => navigation.navigate('Chat', {}),
  };

  if (!query.data) return <QueryFallback query={query} />;
  if (chats.length === 0) {
    return (
      <EmptyState
        tile={{ icon: 'chatbubble-ellipses' }}
        sideTiles={[getFileTypeTile('spreadsheet'), getFileTypeTile('document')]}
        title={t('chat.emptyListTitle')}
        message={t('chat.emptyListMessage')}
        action={newChatButton}
      />
    );
  }
  return (
    <>
      <RecyclingList
        data={insertSectionTitles(chats)}
        renderItem={renderItem}
        keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
        getItemType={(item) => typeof item}
        onEndReached={requestNextPage}
        refreshControl={<PullToRefresh reloadData={query.refetch} />}
        contentContainerStyle={styles.listContent}
      />
      <Button {...newChatButton} style={styles.newChatButton} />
    </>
  );
}

export function ChatsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <LargeHeader title={t('common.chats')}>
        <SettingsButton />
      </LargeHeader>
      <OfflineBanner message={t('chat.listOffline')} />
      <ChatList />
    </Screen>
  );
}

const styles = StyleSheet.create({
  sectionTitle: { paddingHorizontal: GUTTER, paddingTop: 14, paddingBottom: 2 },
  listContent: { paddingBottom: 84 },
  newChatButton: {
    position: 'absolute',
    right: GUTTER,
    bottom: GUTTER,
    boxShadow: FLOATING_SHADOW,
  },
});
