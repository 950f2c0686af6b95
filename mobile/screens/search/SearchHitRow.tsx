import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { FileTypeTile } from '@/components/FileTypeTile';
import { FileTile } from '@/components/ItemThumbnail';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useOpenFolder } from '@/hooks/driveNavigation';
import type { SearchHit } from '@/hooks/search';
import { formatRelativeDate, joinDetails } from '@/lib/formatting';
import { splitSnippet } from '@/lib/snippets';

function Snippet({ hit }: { hit: SearchHit }): ReactNode {
  if (!hit.snippet) return null;
  return (
    <Text variant="label" color="mutedForeground" numberOfLines={3} style={styles.snippet}>
      {splitSnippet(hit.snippet, hit.snippetHighlights).map(({ text, isHighlighted }, index) =>
        isHighlighted ? (
          <Text key={index} variant="label" weight="semibold">
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

export function SearchHitRow({ hit }: { hit: SearchHit }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openFolder = useOpenFolder();
  const { fileId, kind, name, page } = hit;
  const openHit = (): void => {
    Keyboard.dismiss();
    if (kind === 'folder') openFolder({ id: fileId, name });
    else navigation.navigate('Preview', { fileId, page: page ?? undefined });
  };
  return (
    <ListRow
      leading={
        kind === 'folder' ? (
          <FileTypeTile fileType={kind} />
        ) : (
          <FileTile file={{ ...hit, id: fileId }} />
        )
      }
      title={name}
      subtitle={joinDetails(
        page ? t('common.pageNumber', { page }) : formatRelativeDate(hit.modifiedAt),
        hit.folderName,
      )}
      onPress={openHit}
    >
      <Snippet hit={hit} />
    </ListRow>
  );
}

const styles = StyleSheet.create({ snippet: { marginTop: 4 } });
