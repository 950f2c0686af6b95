import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SettingsButton } from '@/components/SettingsButton';
import { BackButton, HeaderBar, LargeHeader } from '@/components/ui/Header';
import { IconButton, MenuButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { GUTTER, MAX_BAR_FONT_SCALE } from '@/constants/theme';
import type { FolderDetails } from '@/lib/drive/items';

import { Breadcrumb } from './Breadcrumb';
import { useNavigateToFolder } from './folderStack';
import { ItemIndicators } from './ItemIndicators';
import { useItemMenu } from './itemMenu';
import type { Selection } from './selection';
import { SelectionHeader } from './SelectionControls';

const MAX_LARGE_TITLE_LENGTH = 16;

export function RootHeader({ selection }: { selection: Selection }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (selection.isActive) return <SelectionHeader selection={selection} />;
  return (
    <LargeHeader title={t('common.drive')}>
      <IconButton
        variant="header"
        icon="trash-outline"
        label={t('drive.trash.title')}
        onPress={() => navigation.navigate('Trash')}
      />
      <SettingsButton />
    </LargeHeader>
  );
}

interface SubfolderHeaderProps {
  /** Undefined while it loads. */
  folder: FolderDetails | undefined;
  name: string;
  hasItems: boolean;
  selection: Selection;
}

export function SubfolderHeader({
  folder,
  name,
  hasItems,
  selection,
}: SubfolderHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const navigateToFolder = useNavigateToFolder();
  const buildItemMenu = useItemMenu();
  const hasLongName = name.length > MAX_LARGE_TITLE_LENGTH;
  const menuOptions = {
    onSelect: hasItems ? () => selection.setSelectedItems([]) : undefined,
    onDelete: () => navigation.goBack(),
  };
  return (
    <>
      {selection.isActive ? (
        <SelectionHeader selection={selection} />
      ) : (
        <HeaderBar>
          <BackButton />
          <Breadcrumb
            ancestors={folder?.ancestors ?? []}
            currentName={folder?.name ?? ''}
            onOpenFolder={navigateToFolder}
          />
          <MenuButton
            variant="header"
            label={t('common.more')}
            isDisabled={!folder}
            actions={folder ? buildItemMenu(folder, menuOptions) : []}
          />
        </HeaderBar>
      )}
      <View style={styles.titleRow}>
        <Text
          role="heading"
          variant={hasLongName ? 'heading' : 'title'}
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.title}
        >
          {name}
        </Text>
        {folder && <ItemIndicators item={folder} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: GUTTER,
    paddingBottom: 10,
  },
  title: { flexShrink: 1, minWidth: 0 },
});
