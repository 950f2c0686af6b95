import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';

import { darkPalette, MIN_TOUCH_SIZE, radii } from '@/constants/theme';
import {
  type Corner,
  CORNER_INDEXES,
  type CornerIndex,
  type Corners,
  fitSize,
  isValidCrop,
  moveCorner,
} from '@/lib/scan/geometry';
import type { ScanImage, Size } from '@/lib/services/scan/types';

import { OutlinedPhoto } from '../OutlinedPhoto';
import { Magnifier } from './Magnifier';

const CORNER_NAMES = ['topLeft', 'topRight', 'bottomRight', 'bottomLeft'] as const;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
// A screen reader's action moves a corner by this fraction of its distance from the centre.
const ACCESSIBILITY_STEP = 0.05;

interface CornerHandleProps {
  index: CornerIndex;
  corner: Corner;
  photoSize: Size;
  gesture: PanGesture;
  onAdjust: (offset: Corner) => void;
}

function CornerHandle({
  index,
  corner: { x, y },
  photoSize,
  gesture,
  onAdjust,
}: CornerHandleProps): ReactElement {
  const { t } = useTranslation();
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        aria-label={t(`scan.crop.${CORNER_NAMES[index]}`)}
        aria-valuetext={t('scan.crop.position', { x: Math.round(x * 100), y: Math.round(y * 100) })}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => {
          const step =
            nativeEvent.actionName === 'increment' ? ACCESSIBILITY_STEP : -ACCESSIBILITY_STEP;
          onAdjust({ x: (x - 0.5) * step, y: (y - 0.5) * step });
        }}
        style={[styles.handle, { left: x * photoSize.width, top: y * photoSize.height }]}
      >
        <View style={styles.handleRing} />
      </View>
    </GestureDetector>
  );
}

interface CropEditorProps {
  photo: ScanImage;
  bounds: Size;
  corners: Corners;
  isRectangular: boolean;
  onChange: (corners: Corners) => void;
}

export function CropEditor({
  photo,
  bounds,
  corners,
  isRectangular,
  onChange,
}: CropEditorProps): ReactElement {
  const [drag, setDrag] = useState<{ index: CornerIndex; startCorners: Corners } | null>(null);
  const size = fitSize(photo, {
    width: bounds.width - MIN_TOUCH_SIZE,
    height: bounds.height - MIN_TOUCH_SIZE,
  });

  const applyOffset = (index: CornerIndex, offset: Corner): void => {
    const movedCorners = moveCorner(drag?.startCorners ?? corners, index, offset, isRectangular);
    if (isValidCrop(movedCorners)) onChange(movedCorners);
  };
  const createGesture = (index: CornerIndex): PanGesture =>
    Gesture.Pan()
      .runOnJS(true)
      .enabled(!drag || drag.index === index)
      .minDistance(0)
      .onStart(() => setDrag({ index, startCorners: corners }))
      .onUpdate(({ translationX, translationY }) =>
        applyOffset(index, { x: translationX / size.width, y: translationY / size.height }),
      )
      .onEnd(() => setDrag(null));

  return (
    <>
      <View style={styles.editor}>
        <View style={size}>
          <OutlinedPhoto photo={photo} corners={corners} />
        </View>
        {CORNER_INDEXES.map((index) => (
          <CornerHandle
            key={index}
            index={index}
            corner={corners[index]}
            photoSize={size}
            gesture={createGesture(index)}
            onAdjust={(offset) => applyOffset(index, offset)}
          />
        ))}
      </View>
      {drag && (
        <Magnifier photo={photo} photoSize={size} corners={corners} center={corners[drag.index]} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The padding centres each handle on its corner and keeps it inside the touchable bounds.
  editor: { padding: MIN_TOUCH_SIZE / 2 },
  handle: {
    position: 'absolute',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  handleRing: {
    width: 24,
    height: 24,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: darkPalette.foreground,
    backgroundColor: darkPalette.accent,
    boxShadow: '0 1px 4px rgba(0, 0, 0, 0.4)',
  },
});
