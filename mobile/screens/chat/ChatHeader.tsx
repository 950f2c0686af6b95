import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CompactHeader } from '@/components/ui/Header';
import { MenuButton } from '@/components/ui/IconButton';
import { MENU_ICONS } from '@/constants/icons';
import { useChatMenuActions } from '@/hooks/chats';
import type { Hub } from '@/hooks/hubs';
import { formatChatTitle } from '@/lib/chat/chatList';
import type { Chat } from '@/lib/chat/types';
import { joinDetails } from '@/lib/formatting';
import type { MenuAction } from '@/lib/services/system/types';

function ChatMenu({ chat, hubId }: { chat: Chat; hubId: string | undefined }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const editActions = useChatMenuActions(chat, () => navigation.goBack());
  const navigationActions: MenuAction[] = [
    {
      title: t('chat.newChat'),
      icon: { name: 'create-outline', symbol: 'square.and.pencil' },
      onSelect: () => navigation.dispatch(StackActions.replace('Chat', { hubId })),
    },
  ];
  if (hubId) {
    navigationActions.push({
      title: t('chat.hubDetails'),
      icon: MENU_ICONS.hub,
      onSelect: () => navigation.navigate('HubDetail', { hubId }),
    });
  }
  return (
    <MenuButton
      variant="header"
      label={t('common.more')}
      actions={[...navigationActions, ...editActions]}
    />
  );
}

interface ChatHeaderProps {
  chat: Chat | undefined;
  hub: Hub | undefined;
  isLoading: boolean;
}

export function ChatHeader({ chat, hub, isLoading }: ChatHeaderProps): ReactElement {
  const { t } = useTranslation();
  const subtitle = joinDetails(
    hub?.name ?? chat?.hubName,
    hub && t('common.fileCount', { count: hub.totalFiles }),
  );
  return (
    <CompactHeader title={isLoading ? '' : formatChatTitle(chat)} subtitle={subtitle}>
      {chat && <ChatMenu chat={chat} hubId={hub?.id} />}
    </CompactHeader>
  );
}
