import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CitationNumber } from '@/components/CitationNumber';
import { FloatingBar } from '@/components/ui/FloatingBar';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { MAX_BAR_FONT_SCALE } from '@/constants/theme';
import { useMessage } from '@/hooks/messages';
import { joinDetails } from '@/lib/formatting';
import type { RootStackParams } from '@/lib/routes';

interface SourceStepperProps {
  messageId: string;
  citationId: string;
  onSelect: (params: RootStackParams['Preview']) => void;
}

/** Steps through the file citations of an answer. */
export function SourceStepper({
  messageId,
  citationId,
  onSelect,
}: SourceStepperProps): ReactElement | null {
  const { t } = useTranslation();
  const { data: message } = useMessage(messageId);
  const sources = message?.citations.filter(({ fileId, fileGone }) => fileId && !fileGone) ?? [];
  const index = sources.findIndex(({ id }) => id === citationId);
  const currentSource = sources[index];
  if (!currentSource) return null;

  const selectSource = (sourceIndex: number): void => {
    const source = sources[sourceIndex];
    if (!source?.fileId) return;
    onSelect({
      fileId: source.fileId,
      page: source.page ?? 1,
      citation: { messageId, citationId: source.id },
    });
  };

  return (
    <FloatingBar style={styles.bar}>
      <CitationNumber number={currentSource.number} />
      <Text
        variant="label"
        weight="semibold"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.label}
      >
        {joinDetails(
          t('preview.source', { position: index + 1, sourceCount: sources.length }),
          currentSource.sheetRange,
        )}
      </Text>
      <IconButton
        icon="chevron-back"
        label={t('preview.previousSource')}
        isDisabled={index === 0}
        onPress={() => selectSource(index - 1)}
      />
      <IconButton
        icon="chevron-forward"
        label={t('preview.nextSource')}
        isDisabled={index === sources.length - 1}
        onPress={() => selectSource(index + 1)}
      />
    </FloatingBar>
  );
}

const styles = StyleSheet.create({
  bar: { paddingVertical: 0, paddingLeft: 14 },
  label: { flex: 1, marginLeft: 10 },
});
