import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { GUTTER, radii } from '@/constants/theme';
import { createStyles } from '@/hooks/theme';
import { playLightHaptic } from '@/lib/haptics';
import { clampValue } from '@/lib/numbers';
import type { ScanPage } from '@/lib/scan/pages';

import { PageImage } from '../PageImage';
import type { PageSelectionProps } from './PageCarousel';

const IMAGE_BOUNDS = { width: 44, height: 60 };
const CELL_SIZE = { width: 56, height: 72 };
const CELL_GAP = 4;
const CELL_STRIDE = CELL_SIZE.width + CELL_GAP;
const LONG_PRESS_MILLISECONDS = 250;

interface Drag {
  index: number;
  offset: number;
}

/** Returns the offset at which the cell at `index` makes way for the dragged cell. */
function computeDisplacement(index: number, drag: Drag): number {
  'worklet';
  const targetIndex = drag.index + Math.round(drag.offset / CELL_STRIDE);
  if (drag.index < index && index <= targetIndex) return -CELL_STRIDE;
  return targetIndex <= index && index < drag.index ? CELL_STRIDE : 0;
}

interface ThumbnailProps {
  page: ScanPage;
  index: number;
  isSelected: boolean;
  activeDrag: SharedValue<Drag | null>;
  onPress: () => void;
  onDrop: (targetIndex: number) => void;
}

function Thumbnail({
  page,
  index,
  isSelected,
  activeDrag,
  onPress,
  onDrop,
}: ThumbnailProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .activateAfterLongPress(LONG_PRESS_MILLISECONDS)
    .onStart(() => {
      playLightHaptic();
      activeDrag.set({ index, offset: 0 });
    })
    .onUpdate(({ translationX }) => activeDrag.set({ index, offset: translationX }))
    .onEnd(({ translationX }, isCompleted) => {
      activeDrag.set(null);
      if (isCompleted) onDrop(index + Math.round(translationX / CELL_STRIDE));
    });
  const dragStyle = useAnimatedStyle(() => {
    const drag = activeDrag.get();
    if (drag?.index === index) {
      return { zIndex: 1, transform: [{ translateX: drag.offset }, { scale: 1.12 }] };
    }
    const translateX = drag ? withTiming(computeDisplacement(index, drag), { duration: 120 }) : 0;
    return { zIndex: 0, transform: [{ translateX }, { scale: 1 }] };
  });
  return (
    <GestureDetector gesture={gesture}>
      <Animated.View style={dragStyle}>
        <Touchable
          role="tab"
          label={t('common.pageNumber', { page: index + 1 })}
          aria-selected={isSelected}
          onPress={onPress}
          style={[styles.cell, isSelected && styles.selectedCell]}
        >
          <PageImage page={page} bounds={IMAGE_BOUNDS} />
          <View style={[styles.number, isSelected && styles.selectedNumber]}>
            <Text
              weight="semibold"
              color={isSelected ? 'onAccent' : 'onInverseSurface'}
              align="center"
              maxFontSizeMultiplier={1}
              style={styles.numberText}
            >
              {index + 1}
            </Text>
          </View>
        </Touchable>
      </Animated.View>
    </GestureDetector>
  );
}

interface ThumbnailListProps extends PageSelectionProps {
  onMove: (fromIndex: number, toIndex: number) => void;
  onAdd: () => void;
}

/** A tap selects a page, and a long press drags it to another position. */
export function ThumbnailList({
  pages,
  selectedIndex,
  onSelect,
  onMove,
  onAdd,
}: ThumbnailListProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const scrollView = useRef<ScrollView>(null);
  const activeDrag = useSharedValue<Drag | null>(null);
  useEffect(() => {
    scrollView.current?.scrollTo({ x: Math.max(selectedIndex - 2, 0) * CELL_STRIDE });
  }, [selectedIndex]);
  return (
    <ScrollView
      ref={scrollView}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    >
      {pages.map((page, index) => (
        <Thumbnail
          key={page.id}
          page={page}
          index={index}
          isSelected={index === selectedIndex}
          activeDrag={activeDrag}
          onPress={() => onSelect(index)}
          onDrop={(targetIndex) => onMove(index, clampValue(targetIndex, 0, pages.length - 1))}
        />
      ))}
      <Touchable label={t('scan.review.addPage')} onPress={onAdd} style={styles.cell}>
        <View style={styles.addTile}>
          <Icon name="add" color="accent" />
        </View>
      </Touchable>
    </ScrollView>
  );
}

const useStyles = createStyles((palette) => ({
  list: { flexGrow: 0, flexShrink: 0 },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: CELL_GAP,
    paddingHorizontal: GUTTER,
    paddingVertical: 6,
  },
  cell: {
    ...CELL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selectedCell: { borderColor: palette.accent },
  number: {
    position: 'absolute',
    bottom: 7,
    minWidth: 18,
    paddingHorizontal: 4,
    borderRadius: radii.pill,
    backgroundColor: palette.inverseSurface,
  },
  selectedNumber: { backgroundColor: palette.accent },
  numberText: { fontSize: 11, lineHeight: 18 },
  addTile: {
    ...IMAGE_BOUNDS,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.accent,
    backgroundColor: palette.accentContainer,
  },
}));
