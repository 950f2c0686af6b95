import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MenuChip, ToggleChip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { GUTTER, MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, radii } from '@/constants/theme';
import { useDrivePreferences } from '@/hooks/drivePreferences';
import { useAccount } from '@/hooks/session';
import { createStyles } from '@/hooks/theme';
import { SORTINGS } from '@/lib/drive/sorting';

function SearchField({ folderId }: { folderId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const isRoot = folderId === useAccount().rootFolderId;
  const label = t(isRoot ? 'drive.searchPlaceholder' : 'drive.searchFolder');
  return (
    <Touchable
      label={label}
      onPress={() => navigation.navigate('Search', isRoot ? undefined : { folderId })}
      style={styles.searchField}
    >
      <Icon name="search" size={18} color="mutedForeground" />
      <Text
        color="mutedForeground"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.searchLabel}
      >
        {label}
      </Text>
    </Touchable>
  );
}

function SortChip(): ReactElement {
  const { t } = useTranslation();
  const { sort, order } = useDrivePreferences((preferences) => preferences.sorting);
  return (
    <MenuChip
      icon={order === 'asc' ? 'arrow-up' : 'arrow-down'}
      label={t(`drive.sorting.fields.${sort}`)}
      menuLabel={t('drive.sorting.label', { order: t(`drive.sorting.${sort}.${order}`) })}
      actions={SORTINGS.map((sorting) => ({
        title: t(`drive.sorting.${sorting.sort}.${sorting.order}`),
        isSelected: sorting.sort === sort && sorting.order === order,
        onSelect: () => void useDrivePreferences.setState({ sorting }),
      }))}
    />
  );
}

export interface ListControlsProps {
  folderId: string;
  isStarredOnly: boolean;
  onStarredOnlyChange: (isStarredOnly: boolean) => void;
}

export function ListControls({
  folderId,
  isStarredOnly,
  onStarredOnlyChange,
}: ListControlsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isGrid = useDrivePreferences((preferences) => preferences.isGrid);
  return (
    <>
      <SearchField folderId={folderId} />
      <View style={styles.toolbar}>
        <View style={styles.chips}>
          <SortChip />
          <ToggleChip
            icon={isStarredOnly ? 'star' : 'star-outline'}
            label={t('drive.starred')}
            isSelected={isStarredOnly}
            onPress={() => onStarredOnlyChange(!isStarredOnly)}
          />
        </View>
        <IconButton
          icon={isGrid ? 'list-outline' : 'grid-outline'}
          color="mutedForeground"
          label={t(isGrid ? 'drive.showList' : 'drive.showGrid')}
          onPress={() => void useDrivePreferences.setState({ isGrid: !isGrid })}
        />
      </View>
      {isStarredOnly && (
        <Text variant="caption" color="mutedForeground" style={styles.scope}>
          {t('drive.starredScope')}
        </Text>
      )}
    </>
  );
}

const useStyles = createStyles((palette) => ({
  searchField: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginTop: 2,
    marginHorizontal: GUTTER,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    backgroundColor: palette.controlFill,
  },
  searchLabel: { flex: 1 },
  toolbar: {
    flexDirection: 'row',
    paddingTop: 7,
    paddingBottom: 2,
    paddingLeft: GUTTER,
    paddingRight: 4,
  },
  chips: { flex: 1, flexDirection: 'row', gap: 8 },
  scope: { paddingHorizontal: GUTTER, paddingTop: 4 },
}));
