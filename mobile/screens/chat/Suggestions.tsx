import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { GUTTER, MIN_TOUCH_SIZE, radii } from '@/constants/theme';
import { updateDraft, useDraft } from '@/hooks/chatDrafts';
import { createStyles } from '@/hooks/theme';
import { resolveQuestionScope, SUGGESTIONS_BY_SCOPE } from '@/lib/chat/suggestions';

import { EdgeFade } from './EdgeFade';

interface SuggestionsProps {
  draftKey: string;
  isHubChat: boolean;
  onSend: () => void;
}

/** The content of an empty chat. */
export function Suggestions({ draftKey, isHubChat, onSend }: SuggestionsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const draft = useDraft(draftKey);
  const scope = resolveQuestionScope(isHubChat, draft.attachments);
  // A suggestion would overwrite what the user has typed.
  const suggestions = draft.text ? [] : SUGGESTIONS_BY_SCOPE[scope];

  function sendSuggestion(text: string): void {
    updateDraft(draftKey, { text });
    onSend();
  }

  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      >
        <View style={styles.introduction}>
          <IconTile icon={scope === 'hub' ? 'library' : 'sparkles'} size={60} />
          <Text role="heading" variant="heading" align="center" style={styles.title}>
            {t(`chat.welcome.${scope}.title`)}
          </Text>
          <Text variant="label" color="mutedForeground" align="center" style={styles.message}>
            {t(`chat.welcome.${scope}.message`)}
          </Text>
        </View>
        {suggestions.map(([icon, key]) => {
          const text = t(`chat.suggestions.${key}`);
          return (
            <Touchable
              key={key}
              label={text}
              onPress={() => sendSuggestion(text)}
              style={styles.suggestion}
            >
              <Icon name={icon} size={18} color="accent" />
              <Text variant="label" weight="medium" style={styles.suggestionText}>
                {text}
              </Text>
            </Touchable>
          );
        })}
      </ScrollView>
      <EdgeFade />
    </>
  );
}

const useStyles = createStyles((palette) => ({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
  },
  introduction: { alignItems: 'center', gap: 6, marginBottom: 14 },
  title: { marginTop: 8 },
  message: { maxWidth: 290 },
  suggestion: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 13,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: palette.border,
  },
  suggestionText: { flex: 1 },
}));
