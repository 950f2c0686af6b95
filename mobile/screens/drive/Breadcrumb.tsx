import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EndAlignedScrollView } from '@/components/ui/EndAlignedScrollView';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE } from '@/constants/theme';
import type { FolderReference } from '@/lib/drive/items';

const LABEL_PROPS = {
  variant: 'label',
  numberOfLines: 1,
  maxFontSizeMultiplier: MAX_BAR_FONT_SCALE,
} as const;

interface BreadcrumbProps {
  ancestors: FolderReference[];
  currentName: string;
  onOpenFolder: (folder: FolderReference) => void;
}

/** A path that is too long scrolls, and starts at its end. */
export function Breadcrumb({
  ancestors,
  currentName,
  onOpenFolder,
}: BreadcrumbProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EndAlignedScrollView
      role="navigation"
      aria-label={t('drive.breadcrumb')}
      contentContainerStyle={styles.path}
    >
      {ancestors.map((folder) => (
        <Fragment key={folder.id}>
          <Touchable
            role="link"
            label={folder.name}
            onPress={() => onOpenFolder(folder)}
            style={[styles.segment, styles.link]}
          >
            <Text {...LABEL_PROPS} color="mutedForeground">
              {folder.name}
            </Text>
          </Touchable>
          <Icon name="chevron-forward" size={14} color="mutedForeground" />
        </Fragment>
      ))}
      <Text {...LABEL_PROPS} weight="semibold" style={styles.segment}>
        {currentName}
      </Text>
    </EndAlignedScrollView>
  );
}

const styles = StyleSheet.create({
  path: { minHeight: MIN_TOUCH_SIZE, alignItems: 'center' },
  segment: { maxWidth: 124, paddingHorizontal: 4 },
  link: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
