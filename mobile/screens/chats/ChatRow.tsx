import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { MenuButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useDraftField, useDraftKey } from '@/hooks/chatDrafts';
import { useChatMenuActions } from '@/hooks/chats';
import { usePalette } from '@/hooks/theme';
import { formatChatTitle } from '@/lib/chat/chatList';
import type { Chat } from '@/lib/chat/types';

export function ChatRow({ chat }: { chat: Chat }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const palette = usePalette();
  const actions = useChatMenuActions(chat);
  const draftText = useDraftField(useDraftKey({ chatId: chat.id }), 'text').trim();
  const title = formatChatTitle(chat);
  const hasHub = chat.hubId !== null && !chat.hubRemoved;
  return (
    <ListRow
      leading={
        <IconTile
          icon="chatbubble-ellipses"
          tint={hasHub ? palette.accent : palette.mutedForeground}
        />
      }
      title={title}
      ellipsizeMode="tail"
      subtitle={
        draftText ? t('chat.draft', { text: draftText }) : chat.preview || t('chat.noMessages')
      }
      controls={
        <MenuButton
          label={t('chat.chatActions', { title })}
          color="mutedForeground"
          actions={actions}
        />
      }
      longPressActions={actions}
      onPress={() => navigation.navigate('Chat', { chatId: chat.id })}
    >
      {chat.hubName && (
        <View style={styles.badge}>
          <Badge icon="library" label={chat.hubName} tone={hasHub ? 'accent' : 'neutral'} />
        </View>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', alignSelf: 'flex-start', marginTop: 6 },
});
