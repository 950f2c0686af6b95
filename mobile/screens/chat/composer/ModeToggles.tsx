import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ToggleChip } from '@/components/ui/Chip';
import { GUTTER } from '@/constants/theme';
import { updateDraft, useDraft } from '@/hooks/chatDrafts';
import { useProfile } from '@/hooks/profile';
import { showToast } from '@/hooks/toasts';
import { playLightHaptic } from '@/lib/haptics';

export function ModeToggles({
  draftKey,
  isLocked,
}: {
  draftKey: string;
  isLocked: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const draft = useDraft(draftKey);
  const hosting = useProfile().data?.hosting;
  // A mode that is already on can always be turned off.
  const isWebSearchUnavailable = hosting?.webSearchAvailable === false && !draft.webSearch;

  function toggleMode(mode: 'deepThink' | 'webSearch'): void {
    if (isLocked) return;
    playLightHaptic();
    updateDraft(draftKey, { [mode]: !draft[mode] });
  }

  function toggleWebSearch(): void {
    if (isWebSearchUnavailable)
      showToast({ message: t('chat.webSearchUnavailable'), isError: true });
    else toggleMode('webSearch');
  }

  return (
    <View style={styles.row}>
      <ToggleChip
        icon={draft.deepThink ? 'bulb' : 'bulb-outline'}
        label={t('chat.deepThink')}
        isSelected={draft.deepThink}
        onPress={() => toggleMode('deepThink')}
      />
      <ToggleChip
        icon="globe-outline"
        label={t('chat.webSearch')}
        isSelected={draft.webSearch}
        isUnavailable={isWebSearchUnavailable}
        onPress={toggleWebSearch}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8, paddingHorizontal: GUTTER },
});
