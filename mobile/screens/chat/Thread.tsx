import type { FlashListRef } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { type ReactElement, useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FloatingBar } from '@/components/ui/FloatingBar';
import { IconButton } from '@/components/ui/IconButton';
import { RecyclingList } from '@/components/ui/RecyclingList';
import { GUTTER } from '@/constants/theme';
import { useIsOnline } from '@/hooks/connectivity';
import { useNextPageRequest } from '@/hooks/pagination';
import type { PendingQuestion } from '@/hooks/questions';
import type { Message } from '@/lib/chat/types';

import { Answer } from './answer/Answer';
import { StatusLabel } from './answer/StatusLine';
import { useAutoScroll } from './autoScroll';
import { EdgeFade } from './EdgeFade';
import { Question, UnsentQuestion } from './Question';

// FlashList aligns a list that starts at its end to the bottom. That must not affect a thread that
// fits on the screen.
const MIN_MESSAGE_COUNT_TO_START_AT_END = 10;

interface ThreadProps {
  messages: Message[];
  query: UseInfiniteQueryResult<Message[]>;
  pendingQuestion: PendingQuestion | null;
  chatTitle: string;
  canRegenerate: boolean;
}

export function Thread({
  messages,
  query,
  pendingQuestion,
  chatTitle,
  canRegenerate,
}: ThreadProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const listRef = useRef<FlashListRef<Message>>(null);
  const isStreaming = pendingQuestion !== null || messages.at(-1)?.state === 'streaming';
  const { scrollProps, isFarFromEnd, pauseAutoScroll, resumeAutoScroll } = useAutoScroll(
    listRef,
    isStreaming,
  );
  const loadOlderMessages = useNextPageRequest(query);

  useEffect(() => {
    if (pendingQuestion) resumeAutoScroll();
  }, [pendingQuestion, resumeAutoScroll]);

  // The keys keep a recycled cell from inheriting the state of another message.
  const renderMessage = useCallback(
    ({ item }: { item: Message }) =>
      item.role === 'user' ? (
        <Question key={item.id} question={item} />
      ) : (
        <Answer
          key={item.id}
          cachedAnswer={item}
          chatTitle={chatTitle}
          canRegenerate={canRegenerate}
          onExpand={pauseAutoScroll}
        />
      ),
    [chatTitle, canRegenerate, pauseAutoScroll],
  );

  return (
    <View style={styles.container}>
      <RecyclingList
        {...scrollProps}
        ref={listRef}

        data={messages}
        renderItem={renderMessage}
        keyExtractor={(message) => message.id}
        getItemType={(message) => message.role}
        maintainVisibleContentPosition={{
          startRenderingFromBottom: messages.length >= MIN_MESSAGE_COUNT_TO_START_AT_END,
        }}
        onStartReached={loadOlderMessages}
        onStartReachedThreshold={1}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          query.hasNextPage ? (
            <Button
              isCompact
              variant="plain"
              label={t('chat.loadOlder')}
              isLoading={query.isFetchingNextPage}
              isDisabled={!isOnline}
              onPress={loadOlderMessages}
            />
          ) : null
        }
        ListFooterComponent={
          pendingQuestion && (
            <>
              <UnsentQuestion question={pendingQuestion} />
              <View style={styles.status}>
                <StatusLabel isActive text={t('chat.sending')} />
              </View>
            </>
          )
        }
      />
      <EdgeFade />
      {isFarFromEnd && (
        <FloatingBar style={styles.scrollButton}>
          <IconButton icon="arrow-down" label={t('chat.scrollToEnd')} onPress={resumeAutoScroll} />
        </FloatingBar>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  status: { paddingHorizontal: GUTTER },
  scrollButton: { position: 'absolute', bottom: 8, alignSelf: 'center', padding: 0 },
});
