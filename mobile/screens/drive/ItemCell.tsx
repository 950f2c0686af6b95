import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getFileTypeTile } from '@/components/FileTypeTile';
import { ThumbnailImage } from '@/components/ItemThumbnail';
import { Icon } from '@/components/ui/Icon';
import { MenuButton } from '@/components/ui/IconButton';
import { LONG_PRESS_DELAY_MILLISECONDS } from '@/components/ui/ListRow';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { fileTypeColors, GUTTER, radii } from '@/constants/theme';
import { useServices } from '@/hooks/services';
import { createStyles } from '@/hooks/theme';
import { type DriveItem, formatItemSize, getItemType } from '@/lib/drive/items';
import {
  formatItemState,
  formatSizeAndDate,
  getItemWarning,
  getProcessingLabel,
} from '@/lib/drive/itemStatus';
import { playLightHaptic } from '@/lib/haptics';

import { CheckMark, HubBadge, StarIndicator, WarningLine } from './ItemIndicators';
import type { ItemViewProps } from './ItemRow';

export const GRID_COLUMN_COUNT = 2;
const COLUMN_GAP = 12;
const SKELETON_TITLE_WIDTHS = ['70%', '50%', '60%', '80%', '45%', '65%'] as const;

function CellPreview({ item }: { item: DriveItem }): ReactElement {
  const styles = useStyles();
  const fileType = getItemType(item);
  const tint = fileTypeColors[fileType];
  const icon = (
    <Icon
      name={getFileTypeTile(fileType).icon}
      size={fileType === 'folder' ? 64 : 44}
      tint={tint}
    />
  );
  return (
    <View style={[styles.preview, { backgroundColor: `${tint}22` }]}>
      {item.kind === 'file' && item.hasThumbnail ? (
        <ThumbnailImage
          fileId={item.id}
          fallback={icon}
          contentPosition={fileType === 'image' ? 'center' : 'top left'}
          style={fileType === 'image' ? StyleSheet.absoluteFill : styles.page}
        />
      ) : (
        icon
      )}
      <View style={styles.indicators}>
        <HubBadge item={item} />
        {item.starred && (
          <View style={styles.star}>
            <StarIndicator size={14} />
          </View>
        )}
      </View>
    </View>
  );
}

/** `index` is the cell's position among the cells of the grid. */
export function ItemCell({
  item,
  index,
  isChecked,
  menuActions,
  onPress,
}: ItemViewProps & { index: number }): ReactElement {
  const { t } = useTranslation();
  const { Menu } = useServices();
  const styles = useStyles();
  const warning = getItemWarning(item);
  const processingLabel = getProcessingLabel(item);
  const subtitle =
    item.kind === 'folder' ? formatItemSize(item) : (processingLabel ?? formatSizeAndDate(item));
  return (
    <View style={index % GRID_COLUMN_COUNT === 0 ? styles.leftCell : styles.rightCell}>
      <Menu trigger="longPress" actions={menuActions ?? []}>
        <Touchable
          label={item.name}
          accessibilityHint={subtitle}
          accessibilityValue={{ text: formatItemState(item) }}
          role={isChecked === undefined ? 'button' : 'checkbox'}
          aria-checked={isChecked}
          onPress={() => onPress()}
          onLongPress={menuActions && playLightHaptic}
          delayLongPress={LONG_PRESS_DELAY_MILLISECONDS}
        >
          <CellPreview item={item} />
          <View style={styles.labels}>
            <Text variant="label" weight="medium" numberOfLines={1} ellipsizeMode="middle">
              {item.name}
            </Text>
            <View style={styles.details}>
              {warning ? (
                <WarningLine warning={warning} />
              ) : (
                <Text
                  variant="caption"
                  color="mutedForeground"
                  numberOfLines={processingLabel ? 2 : 1}
                >
                  {subtitle}
                </Text>
              )}
            </View>
          </View>
          {isChecked !== undefined && (
            <View style={styles.checkMark}>
              <CheckMark isChecked={isChecked} />
            </View>
          )}
        </Touchable>
      </Menu>
      {menuActions && (
        <View style={styles.menuButton}>
          <MenuButton
            label={t('drive.actions.label', { name: item.name })}
            color="mutedForeground"
            actions={menuActions}
          />
        </View>
      )}
    </View>
  );
}

export function SkeletonCells(): ReactElement {
  const styles = useStyles();
  return (
    <Skeleton style={styles.skeleton}>
      {SKELETON_TITLE_WIDTHS.map((width) => (
        <View key={width} style={styles.skeletonCell}>
          <View style={styles.preview}>
            <SkeletonBlock width="100%" height="100%" />
          </View>
          <SkeletonBlock width={width} height={12} />
          <SkeletonBlock width="35%" height={10} />
        </View>
      ))}
    </Skeleton>
  );
}

const useStyles = createStyles((palette) => ({
  leftCell: { marginTop: 4, marginLeft: GUTTER, marginRight: COLUMN_GAP / 2 },
  rightCell: { marginTop: 4, marginLeft: COLUMN_GAP / 2, marginRight: GUTTER },
  preview: {
    aspectRatio: 4 / 3,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.input,
    borderCurve: 'continuous',
  },
  page: {
    position: 'absolute',
    top: 14,
    left: 18,
    right: 18,
    bottom: 0,
    borderTopLeftRadius: 6,
    borderTopRightRadius: 6,
  },
  indicators: { position: 'absolute', top: 8, right: 8, flexDirection: 'row', gap: 4 },
  star: {
    padding: 5,
    borderRadius: radii.pill,
    backgroundColor: palette.raisedSurface,
    boxShadow: '0 1px 4px rgba(0, 0, 0, 0.16)',
  },
  checkMark: {
    position: 'absolute',
    top: 8,
    left: 8,
    borderRadius: radii.pill,
    backgroundColor: palette.raisedSurface,
  },
  labels: { paddingTop: 8, paddingBottom: 12, paddingHorizontal: 2 },
  details: { paddingRight: 26 },
  menuButton: { position: 'absolute', right: -COLUMN_GAP / 2, bottom: 0 },
  skeleton: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: GUTTER - COLUMN_GAP / 2 },
  skeletonCell: {
    width: '50%',
    gap: 9,
    paddingHorizontal: COLUMN_GAP / 2,
    paddingTop: 4,
    paddingBottom: 18,
  },
}));
