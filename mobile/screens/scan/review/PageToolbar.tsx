import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { IconName } from '@/constants/icons';
import { MAX_BAR_FONT_SCALE, radii } from '@/constants/theme';
import { useServices } from '@/hooks/services';

interface ToolLabelProps {
  icon: IconName;
  label: string;
}

function ToolLabel({ icon, label }: ToolLabelProps): ReactElement {
  return (
    <View style={styles.label}>
      <Icon name={icon} size={24} />
      <Text
        weight="medium"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.text}
      >
        {label}
      </Text>
    </View>
  );
}

function ToolButton({ onPress, ...props }: ToolLabelProps & { onPress: () => void }): ReactElement {
  return (
    <Touchable label={props.label} onPress={onPress} style={styles.tool}>
      <ToolLabel {...props} />
    </Touchable>
  );
}

interface ReorderMenuProps {
  pageIndex: number;
  pageCount: number;
  onMove: (toIndex: number) => void;
}

function ReorderMenu({ pageIndex, pageCount, onMove }: ReorderMenuProps): ReactElement {
  const { t } = useTranslation();
  const { Menu } = useServices();
  const lastIndex = pageCount - 1;
  const moves = [
    ['moveToStart', 0, 'play-skip-back-outline', 'arrow.left.to.line'],
    ['moveEarlier', Math.max(pageIndex - 1, 0), 'arrow-back', 'arrow.left'],
    ['moveLater', Math.min(pageIndex + 1, lastIndex), 'arrow-forward', 'arrow.right'],
    ['moveToEnd', lastIndex, 'play-skip-forward-outline', 'arrow.right.to.line'],
  ] as const;
  const actions = moves.map(([titleKey, toIndex, name, symbol]) => ({
    title: t(`scan.review.${titleKey}`),
    icon: { name, symbol },
    isDisabled: toIndex === pageIndex,
    onSelect: () => onMove(toIndex),
  }));
  return (
    <Menu trigger="press" label={t('scan.review.reorder')} actions={actions} style={styles.tool}>
      <ToolLabel icon="swap-horizontal" label={t('scan.review.reorder')} />
    </Menu>
  );
}

interface PageToolbarProps extends ReorderMenuProps {
  onCrop: () => void;
  onRotate: () => void;
  onRetake: () => void;
  onDelete: () => void;
}

export function PageToolbar({
  onCrop,
  onRotate,
  onRetake,
  onDelete,
  ...reorderProps
}: PageToolbarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.toolbar}>
      <ToolButton icon="crop" label={t('scan.review.crop')} onPress={onCrop} />
      <ToolButton icon="refresh" label={t('scan.review.rotate')} onPress={onRotate} />
      {reorderProps.pageCount > 1 && <ReorderMenu {...reorderProps} />}
      <ToolButton icon="camera-outline" label={t('scan.review.retake')} onPress={onRetake} />
      <ToolButton icon="trash-outline" label={t('common.delete')} onPress={onDelete} />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', paddingHorizontal: 8 },
  tool: { flex: 1, borderRadius: radii.tile },
  label: { alignItems: 'center', gap: 2, paddingVertical: 8 },
  text: { fontSize: 12, lineHeight: 16 },
});
