import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FloatingBar } from '@/components/ui/FloatingBar';
import { CompactHeader } from '@/components/ui/Header';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { IconName } from '@/constants/icons';
import { DISABLED_OPACITY, GUTTER, MAX_BAR_FONT_SCALE, radii } from '@/constants/theme';
import { useIsOnline } from '@/hooks/connectivity';
import { useItemActions } from '@/hooks/itemActions';

import type { Selection } from './selection';

export function SelectionHeader({ selection }: { selection: Selection }): ReactElement {
  const { t } = useTranslation();
  const { isComplete } = selection;
  const count = selection.selectedItems.length;
  return (
    <CompactHeader
      title={count === 0 ? t('drive.selection.none') : t('drive.selection.count', { count })}
      leading={
        <IconButton
          variant="header"
          icon="close"
          label={t('common.cancel')}
          onPress={selection.endSelection}
        />
      }
    >
      <IconButton
        variant={isComplete ? 'accent' : 'header'}
        icon="checkmark-done"
        label={t(isComplete ? 'drive.selection.deselectAll' : 'drive.selection.selectAll')}
        isLoading={selection.isSelectingAll}
        onPress={isComplete ? () => selection.setSelectedItems([]) : selection.selectAll}
      />
    </CompactHeader>
  );
}

interface BarButtonProps {
  icon: IconName;
  label: string;
  isDisabled: boolean;
  onPress: () => void;
}

function BarButton({ icon, label, isDisabled, onPress }: BarButtonProps): ReactElement {
  return (
    <Touchable
      label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <Icon name={icon} />
      <Text
        variant="caption"
        weight="medium"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function SelectionBar({
  selection: { selectedItems, endSelection },
}: {
  selection: Selection;
}): ReactElement {
  const { t } = useTranslation();
  const { setStarred, moveItems, trashItems } = useItemActions();
  const isDisabled = !useIsOnline() || selectedItems.length === 0;
  const areAllStarred = selectedItems.length > 0 && selectedItems.every((item) => item.starred);
  const handleStar = (): void => {
    endSelection();
    void setStarred(selectedItems, !areAllStarred);
  };
  const handleDelete = (): void => {
    endSelection();
    void trashItems(selectedItems);
  };
  return (
    <FloatingBar role="toolbar" style={styles.bar}>
      <BarButton
        icon="folder-open-outline"
        label={t('drive.actions.move')}
        isDisabled={isDisabled}
        onPress={() => void moveItems(selectedItems, endSelection)}
      />
      <BarButton
        icon={areAllStarred ? 'star' : 'star-outline'}
        label={t(areAllStarred ? 'drive.actions.unstar' : 'drive.actions.star')}
        isDisabled={isDisabled}
        onPress={handleStar}
      />
      <BarButton
        icon="trash-outline"
        label={t('common.delete')}
        isDisabled={isDisabled}
        onPress={handleDelete}
      />
    </FloatingBar>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', left: GUTTER, right: GUTTER, bottom: GUTTER },
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radii.pill,
  },
  disabled: { opacity: DISABLED_OPACITY },
});
