import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getFileTypeTile } from '@/components/FileTypeTile';
import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryFallback } from '@/components/QueryFallback';
import { ToggleChip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { BackButton, HeaderBar } from '@/components/ui/Header';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { RecyclingList } from '@/components/ui/RecyclingList';
import { Screen } from '@/components/ui/Screen';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { PlainInput } from '@/components/ui/TextField';
import { GUTTER, MIN_TOUCH_SIZE, radii } from '@/constants/theme';
import { useIsOnline } from '@/hooks/connectivity';
import { SEARCH_RESULT_LIMIT, useSearch } from '@/hooks/search';
import { useAccount } from '@/hooks/session';
import { createStyles } from '@/hooks/theme';
import type { RootScreenProps } from '@/lib/routes';

import { SearchHitRow } from './SearchHitRow';

const MAX_QUERY_LENGTH = 500;

interface SearchFieldProps {
  text: string;
  isSearching: boolean;
  onChangeText: (text: string) => void;
}

function SearchField({ text, isSearching, onChangeText }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.field}>
      {isSearching ? <Spinner /> : <Icon name="search" size={20} color="mutedForeground" />}
      <PlainInput
        autoFocus
        label={t('search.label')}
        placeholder={t('search.placeholder')}
        value={text}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        onChangeText={onChangeText}
        style={styles.input}
      />
      {text !== '' && (
        <IconButton
          icon="close-circle"
          color="mutedForeground"
          label={t('search.clear')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

export function SearchScreen({ route }: RootScreenProps<'Search'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { rootFolderId } = useAccount();
  const isOnline = useIsOnline();
  const paddingBottom = useSafeAreaInsets().bottom;
  const subfolderId = route.params?.folderId === rootFolderId ? undefined : route.params?.folderId;
  const [scopeFolderId, setScopeFolderId] = useState(subfolderId);
  const [text, setText] = useState('');
  const query = text.trim();
  const search = useSearch(query, scopeFolderId);
  // Offline, the placeholder would show the previous query's hits indefinitely.
  const hits = search.isPlaceholderData && !search.isFetching ? undefined : search.data;

  function renderPlaceholder(): ReactElement {
    if (!isOnline) {
      return (
        <EmptyState
          tile={{ icon: 'cloud-offline', isWarning: true }}
          title={t('common.offlineTitle')}
          message={t('search.offline')}
        />
      );
    }
    if (query === '') {
      return (
        <EmptyState
          tile={{ icon: 'search' }}
          sideTiles={[getFileTypeTile('image'), getFileTypeTile('document')]}
          title={t('search.idleTitle')}
          message={t('search.idleMessage')}
        />
      );
    }
    if (!hits) return <QueryFallback query={search} />;
    const action = scopeFolderId
      ? { label: t('search.searchEverywhere'), onPress: () => setScopeFolderId(undefined) }
      : undefined;
    return (
      <EmptyState
        tile={{ icon: 'search' }}
        title={t('search.emptyTitle')}
        message={t('search.emptyMessage')}
        action={action}
      />
    );
  }

  return (
    <Screen>
      <HeaderBar>
        <BackButton />
        <SearchField text={text} isSearching={search.isFetching} onChangeText={setText} />
      </HeaderBar>
      {Boolean(hits?.length) && <OfflineBanner message={t('search.offline')} />}
      {subfolderId && (
        <View style={styles.filters}>
          <ToggleChip
            icon="folder-outline"
            label={t('search.thisFolder')}
            isSelected={scopeFolderId !== undefined}
            onPress={() => setScopeFolderId(scopeFolderId ? undefined : subfolderId)}
          />
        </View>
      )}
      {hits?.length ? (
        <RecyclingList
          data={hits}
          keyExtractor={(hit) => `${hit.fileId}:${hit.page}`}
          renderItem={({ item }) => <SearchHitRow hit={item} />}
          ListFooterComponent={
            hits.length < SEARCH_RESULT_LIMIT ? null : (
              <Text
                variant="caption"
                color="mutedForeground"
                align="center"
                style={styles.limitNotice}
              >
                {t('search.limitReached', { limit: SEARCH_RESULT_LIMIT })}
              </Text>
            )
          }
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingBottom }}
        />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.placeholder}>
          {renderPlaceholder()}
        </ScrollView>
      )}
    </Screen>
  );
}

const useStyles = createStyles((palette) => ({
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 14,
    borderRadius: radii.pill,
    backgroundColor: palette.controlFill,
  },
  input: { flex: 1, minHeight: MIN_TOUCH_SIZE },
  placeholder: { paddingTop: 20 },
  limitNotice: { padding: GUTTER },
  filters: { flexDirection: 'row', paddingHorizontal: GUTTER },
}));
