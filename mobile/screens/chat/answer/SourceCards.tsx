import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CitationNumber } from '@/components/CitationNumber';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE } from '@/constants/theme';
import { createStyles } from '@/hooks/theme';
import { parseWebHost } from '@/lib/chat/markdown';
import type { Citation } from '@/lib/chat/types';
import { joinDetails } from '@/lib/formatting';

import { useOpenCitation } from '../sources';

const COLLAPSED_CARD_COUNT = 3;

function SourceCard({ citation }: { citation: Citation }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const openCitation = useOpenCitation();
  const { number, title, page, url, sheetRange, snippet, fileGone } = citation;
  const pageLabel = page === null || sheetRange ? null : t('common.pageNumber', { page });
  const location = fileGone ? t('chat.fileGone') : (sheetRange ?? (url ? parseWebHost(url) : null));
  const locationIcon = url ? 'globe-outline' : 'grid-outline';
  const locationColor = fileGone ? 'warning' : 'mutedForeground';
  return (
    <Touchable
      label={joinDetails(title, pageLabel, location)}
      accessibilityHint={snippet}
      onPress={() => openCitation(citation)}
      style={styles.card}
    >
      <View style={styles.row}>
        <CitationNumber number={number} />
        <Text
          variant="label"
          weight="medium"
          numberOfLines={1}
          ellipsizeMode={url ? 'tail' : 'middle'}
          style={styles.flexible}
        >
          {title}
        </Text>
        {pageLabel && (
          <Text variant="caption" color="mutedForeground">
            {pageLabel}
          </Text>
        )}
        {!fileGone && <Icon name="chevron-forward" size={16} color="mutedForeground" />}
      </View>
      {snippet !== '' && (
        <Text variant="caption" color="mutedForeground" numberOfLines={4}>
          {sheetRange ? snippet : t('chat.quotation', { text: snippet })}
        </Text>
      )}
      {location && (
        <View style={styles.location}>
          <Icon name={fileGone ? 'warning' : locationIcon} size={14} color={locationColor} />
          <Text
            variant="caption"
            weight="medium"
            color={locationColor}
            numberOfLines={1}
            style={styles.flexible}
          >
            {location}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

export function SourceCards({
  citations,
  onExpand,
}: {
  citations: Citation[];
  onExpand: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  // The button is never shown in place of a single card.
  const isCollapsed = !isExpanded && citations.length > COLLAPSED_CARD_COUNT + 1;

  function expandCards(): void {
    onExpand();
    setIsExpanded(true);
  }

  return (
    <>
      {citations.slice(0, isCollapsed ? COLLAPSED_CARD_COUNT : undefined).map((citation) => (
        <SourceCard key={citation.id} citation={citation} />
      ))}
      {isCollapsed && (
        <Button
          isCompact
          variant="secondary"
          label={t('chat.allSources', { count: citations.length })}
          onPress={expandCards}
        />
      )}
    </>
  );
}

const useStyles = createStyles((palette) => ({
  card: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: 18,
    borderCurve: 'continuous',
    borderWidth: 1,
    borderColor: palette.border,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  location: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  flexible: { flex: 1 },
}));
