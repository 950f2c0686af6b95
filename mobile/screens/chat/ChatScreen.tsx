import { type ReactElement, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OfflineBanner } from '@/components/OfflineBanner';
import { EmptyState } from '@/components/ui/EmptyState';
import { CompactHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { addDraftAttachments, getDraft, useDraftKey } from '@/hooks/chatDrafts';
import { useChat } from '@/hooks/chats';
import { useIsOnline } from '@/hooks/connectivity';
import { useHub } from '@/hooks/hubs';
import { useMessages } from '@/hooks/messages';
import { useQuestionSender } from '@/hooks/questions';
import { hasErrorCode } from '@/lib/api/errors';
import { isDraftSendable } from '@/lib/chat/drafts';
import { playLightHaptic } from '@/lib/haptics';
import type { RootScreenProps } from '@/lib/routes';

import { ChatHeader } from './ChatHeader';
import { Composer } from './composer/Composer';
import { HubBanner, RemovedHubBanner } from './HubBanner';
import { Suggestions } from './Suggestions';
import { Thread } from './Thread';
import { ThreadFallback } from './ThreadFallback';

function DeletedChat({ onNewChat }: { onNewChat: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <CompactHeader title="" />
      <EmptyState
        tile={{ icon: 'trash' }}
        title={t('chat.goneTitle')}
        message={t('chat.goneMessage')}
        action={{ label: t('chat.newChat'), icon: 'create-outline', onPress: onNewChat }}
      />
    </Screen>
  );
}

export function ChatScreen({ navigation, route }: RootScreenProps<'Chat'>): ReactElement {
  const { t } = useTranslation();
  const bottomInset = useSafeAreaInsets().bottom;
  const isOnline = useIsOnline();
  const { chatId, attachmentFileIds } = route.params;
  const { data: chat, error: chatError } = useChat(chatId);
  const hubId = chat?.hubId ?? route.params.hubId;
  const hubQuery = useHub(hubId);
  const messagesQuery = useMessages(chatId);
  const messages = messagesQuery.data ?? [];
  const draftKey = useDraftKey({ chatId, hubId, attachmentFileIds });
  const sender = useQuestionSender({
    chatId,
    hubId,
    draftKey,
    messages,
    onChatCreated: (newChatId) => navigation.setParams({ chatId: newChatId }),
  });

  useLayoutEffect(() => {
    if (chatId || !attachmentFileIds) return;
    addDraftAttachments(
      draftKey,
      attachmentFileIds.map((id) => ({ kind: 'file', id })),
    );
  }, [chatId, draftKey, attachmentFileIds]);

  if (hasErrorCode(chatError, 'not_found')) {
    return <DeletedChat onNewChat={() => navigation.replace('Chat', {})} />;
  }

  const isHubRemoved = chat?.hubRemoved || hasErrorCode(hubQuery.error, 'not_found');
  const hub = isHubRemoved ? undefined : hubQuery.data;
  const isHubUnavailable = isHubRemoved || hub?.state === 'indexing' || hub?.state === 'failed';
  const streamingAnswer = messages.find((message) => message.state === 'streaming');
  const canStartAnswer =
    isOnline && !isHubUnavailable && !streamingAnswer && !sender.pendingQuestion;

  function handleSend(): void {
    if (!canStartAnswer || !isDraftSendable(getDraft(draftKey))) return;
    Keyboard.dismiss();
    playLightHaptic();
    sender.sendDraft();
  }

  function renderContent(): ReactElement {
    if (messages.length > 0 || sender.pendingQuestion) {
      return (
        <Thread
          messages={messages}
          query={messagesQuery}
          pendingQuestion={sender.pendingQuestion}
          chatTitle={chat?.title ?? ''}
          canRegenerate={canStartAnswer}
        />
      );
    }
    if (chatId && !messagesQuery.data) return <ThreadFallback query={messagesQuery} />;
    return <Suggestions draftKey={draftKey} isHubChat={hubId !== undefined} onSend={handleSend} />;
  }

  return (
    <Screen>
      <ChatHeader chat={chat} hub={hub} isLoading={chatId !== undefined && !chat} />
      <OfflineBanner message={t('chat.offline')} />
      {isHubRemoved && <RemovedHubBanner />}
      {hub && isOnline && <HubBanner hub={hub} />}
      {/* The keyboard covers the bottom inset of the composer. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottomInset}
        style={styles.body}
      >
        <View style={styles.body}>{renderContent()}</View>
        <Composer
          draftKey={draftKey}
          hubName={hub?.name}
          canSend={canStartAnswer}
          isSending={sender.pendingQuestion !== null}
          sendError={sender.error}
          streamingAnswerId={streamingAnswer?.id}
          onSend={handleSend}
        />
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { flex: 1 } });
