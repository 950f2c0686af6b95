import { Fragment, type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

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
  const scrollRef = useRef<ScrollView>(null);
  const scrollToEnd = (): void => scrollRef.current?.scrollToEnd({ animated: false });
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="navigation"
      aria-label={t('drive.breadcrumb')}
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      scrollsToTop={false}
      onLayout={scrollToEnd}
      onContentSizeChange={scrollToEnd}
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
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  path: { minHeight: MIN_TOUCH_SIZE, alignItems: 'center' },
  segment: { maxWidth: 124, paddingHorizontal: 4 },
  link: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
