import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '@/components/ui/Banner';
import { IconButton } from '@/components/ui/IconButton';
import { PlainInput } from '@/components/ui/TextField';
import { GUTTER, MIN_TOUCH_SIZE } from '@/constants/theme';
import { useAttachmentPicker } from '@/hooks/chatAttachments';
import { updateDraft, useDraft } from '@/hooks/chatDrafts';
import { useIsOnline } from '@/hooks/connectivity';
import { useAnswerMutation } from '@/hooks/messages';
import { createStyles } from '@/hooks/theme';
import { countExcessCharacters, isDraftSendable } from '@/lib/chat/drafts';
import { getErrorMessage } from '@/lib/errorMessages';

import { AttachButton } from './AttachButton';
import { DraftAttachments } from './DraftAttachments';
import { ModeToggles } from './ModeToggles';

// The placeholder of a multiline input wraps instead of being truncated.
const MAX_PLACEHOLDER_NAME_LENGTH = 12;

function StopButton({ answerId }: { answerId: string }): ReactElement {
  const { t } = useTranslation();
  const { mutate: stopAnswer, isPending } = useAnswerMutation('stop');
  return (
    <IconButton
      variant="accent"
      icon="stop"
      label={t('chat.stop')}
      isLoading={isPending}
      onPress={() => stopAnswer(answerId)}
    />
  );
}

function usePlaceholder(hubName: string | undefined): string {
  const { t } = useTranslation();
  if (!hubName) return t('chat.placeholder');
  return hubName.length > MAX_PLACEHOLDER_NAME_LENGTH
    ? t('chat.longHubPlaceholder')
    : t('chat.hubPlaceholder', { name: hubName });
}

interface ComposerProps {
  draftKey: string;
  hubName: string | undefined;
  canSend: boolean;
  /** The thread shows the draft meanwhile, so the composer appears empty. */
  isSending: boolean;
  sendError: Error | null;
  streamingAnswerId: string | undefined;
  onSend: () => void;
}

export function Composer({
  draftKey,
  hubName,
  canSend,
  isSending,
  sendError,
  streamingAnswerId,
  onSend,
}: ComposerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + 8;
  const isOnline = useIsOnline();
  const placeholder = usePlaceholder(hubName);
  const draft = useDraft(draftKey);
  const picker = useAttachmentPicker(draftKey);
  const excessCount = countExcessCharacters(draft.text);
  return (
    <View style={[styles.composer, { paddingBottom }]}>
      {sendError && (
        <Banner
          title={t('chat.notSent')}
          message={getErrorMessage(sendError)}
          style={styles.banner}
        />
      )}
      {excessCount > 0 && (
        <Banner
          message={t('chat.excessCharacters', { count: excessCount })}
          style={styles.banner}
        />
      )}
      {!isSending && draft.attachments.length > 0 && (
        <DraftAttachments draftKey={draftKey} attachments={draft.attachments} />
      )}
      <ModeToggles draftKey={draftKey} isLocked={isSending} />
      <View style={styles.inputBar}>
        <AttachButton picker={picker} isDisabled={!isOnline || isSending} />
        <PlainInput
          multiline
          label={t('chat.questionLabel')}
          placeholder={placeholder}
          value={isSending ? '' : draft.text}
          readOnly={isSending}
          onChangeText={(text) => updateDraft(draftKey, { text })}
          style={styles.input}
        />
        {streamingAnswerId && isOnline ? (
          <StopButton answerId={streamingAnswerId} />
        ) : (
          <IconButton
            variant="accent"
            icon="arrow-up"
            label={t('chat.send')}
            isDisabled={!canSend || picker.isEnqueuing || !isDraftSendable(draft)}
            onPress={onSend}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  // With the keyboard open on a small screen, the input shrinks so that Send stays visible.
  composer: { flexShrink: 1, gap: 4, paddingTop: 4 },
  banner: { marginHorizontal: GUTTER },
  inputBar: {
    flexShrink: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 10,
    marginHorizontal: GUTTER,
    padding: 5,
    borderRadius: 28,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.06)',
  },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: 132,
    paddingTop: 11,
    paddingBottom: 11,
    lineHeight: 22,
  },
}));
