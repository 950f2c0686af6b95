import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import type { IconName } from '@/constants/icons';
import { GUTTER } from '@/constants/theme';
import { useAnswerMutation, useStreamedAnswer } from '@/hooks/messages';
import { formatPartialCoverage } from '@/lib/chat/answerStatus';
import type { Message } from '@/lib/chat/types';
import { translateErrorCode } from '@/lib/errorMessages';

import { AnswerActions } from './AnswerActions';
import { SourceCards } from './SourceCards';
import { StatusLine } from './StatusLine';
import { AnswerMarkdown } from '../markdown/AnswerMarkdown';

function Note({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View style={styles.note}>
      <Icon name={icon} size={16} color="mutedForeground" />
      <Text variant="caption" color="mutedForeground" style={styles.noteText}>
        {text}
      </Text>
    </View>
  );
}

interface AnswerOptions {
  chatTitle: string;
  canRegenerate: boolean;
  /** Called before the answer grows because the user opened a part of it. */
  onExpand: () => void;
}

function AnswerFooter({
  answer,
  chatTitle,
  canRegenerate,
  onExpand,
}: AnswerOptions & { answer: Message }): ReactElement {
  const { t } = useTranslation();
  const regeneration = useAnswerMutation('regenerate');
  const regenerateProps = {
    isDisabled: !canRegenerate,
    isLoading: regeneration.isPending,
    onPress: () => regeneration.mutate(answer.id),
  };
  const hasText = answer.text !== '';
  const partialCoverage = hasText ? formatPartialCoverage(answer) : null;
  return (
    <View style={[styles.footer, hasText && styles.footerBelowText]}>
      {answer.state === 'stopped' && <Note icon="stop-circle-outline" text={t('chat.stopped')} />}
      {answer.truncated && <Banner message={t('chat.truncated')} />}
      {answer.webSearchFailed && (
        <Banner icon="globe-outline" message={t('chat.webSearchFailed')} />
      )}
      {partialCoverage && <Note icon="documents-outline" text={partialCoverage} />}
      <SourceCards citations={answer.citations} onExpand={onExpand} />
      {answer.state === 'error' && (
        <Banner message={translateErrorCode(answer.errorCode ?? 'model_failed')} />
      )}
      {hasText && answer.state !== 'error' ? (
        <View style={styles.actions}>
          <AnswerActions answer={answer} chatTitle={chatTitle} />
          <IconButton
            {...regenerateProps}
            icon="refresh-outline"
            color="mutedForeground"
            label={t('chat.regenerate')}
          />
        </View>
      ) : (
        <Button
          {...regenerateProps}
          isCompact
          variant="secondary"
          icon="refresh"
          label={t('common.retry')}
          style={styles.retryButton}
        />
      )}
    </View>
  );
}

export const Answer = memo(function Answer({
  cachedAnswer,
  ...options
}: AnswerOptions & { cachedAnswer: Message }): ReactElement {
  const answer = useStreamedAnswer(cachedAnswer);
  const isStreaming = answer.state === 'streaming';
  return (
    <View aria-busy={isStreaming} style={styles.answer}>
      <StatusLine answer={answer} onExpand={options.onExpand} />
      <AnswerMarkdown text={answer.text} citations={answer.citations} isStreaming={isStreaming} />
      {!isStreaming && <AnswerFooter answer={answer} {...options} />}
    </View>
  );
});

const styles = StyleSheet.create({
  answer: { paddingHorizontal: GUTTER, paddingBottom: 12 },
  footer: { gap: 8 },
  footerBelowText: { marginTop: 12 },
  note: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  noteText: { flex: 1 },
  // Aligns the icons, not their touch targets, with the text.
  actions: { flexDirection: 'row', marginLeft: -10, marginTop: -6 },
  retryButton: { alignSelf: 'flex-start' },
});
