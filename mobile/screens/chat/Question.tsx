import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { GUTTER, radii } from '@/constants/theme';
import { createStyles } from '@/hooks/theme';
import type { Schemas } from '@/lib/api/types';
import { formatSkipReason } from '@/lib/chat/attachments';
import type { Draft } from '@/lib/chat/drafts';
import type { Message } from '@/lib/chat/types';

import { AttachmentChip } from './AttachmentChip';
import { showFileGoneToast } from './sources';

function SentAttachment({
  attachment,
}: {
  attachment: Schemas['AttachmentResponse'];
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { fileId, name, mimeType, fileGone, skipReason } = attachment;
  const errorMessage = fileGone ? t('chat.fileGone') : formatSkipReason(skipReason);
  return (
    <Touchable
      label={name}
      accessibilityHint={errorMessage}
      onPress={() =>
        fileGone ? showFileGoneToast(name) : navigation.navigate('Preview', { fileId })
      }
      style={styles.attachment}
    >
      <AttachmentChip name={name} mimeType={mimeType} errorMessage={errorMessage} />
    </Touchable>
  );
}

function QuestionLayout({ text, children }: { text: string; children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.question}>
      {children}
      <View style={styles.bubble}>
        <Text selectable>{text}</Text>
      </View>
    </View>
  );
}

export function Question({ question }: { question: Message }): ReactElement {
  return (
    <QuestionLayout text={question.text}>
      {question.attachments.map((attachment) => (
        <SentAttachment key={attachment.fileId} attachment={attachment} />
      ))}
    </QuestionLayout>
  );
}

export function UnsentQuestion({ question }: { question: Draft }): ReactElement {
  return (
    <QuestionLayout text={question.text.trim()}>
      {question.attachments.map(({ id, name, mimeType }) => (
        <AttachmentChip key={id} name={name} mimeType={mimeType} />
      ))}
    </QuestionLayout>
  );
}

const useStyles = createStyles((palette) => ({
  question: {
    alignItems: 'flex-end',
    gap: 6,
    paddingTop: 8,
    paddingBottom: 4,
    paddingLeft: 56,
    paddingRight: GUTTER,
  },
  attachment: { borderRadius: radii.input },
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: 16,
    paddingVertical: 10,
    borderRadius: 22,
    borderBottomRightRadius: 6,
    backgroundColor: palette.controlFill,
  },
}));
