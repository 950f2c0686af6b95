import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { clampOffset, scaleAroundPoint } from '@/lib/zoom';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;

interface ZoomableImageProps {
  uri: string;
  label: string;
  onError: () => void;
}

export function ZoomableImage({ uri, label, onError }: ZoomableImageProps): ReactElement {
  const frame = useSharedValue({ width: 0, height: 0 });
  const zoom = useSharedValue({ scale: 1, x: 0, y: 0 });

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const scale = clamp(zoom.get().scale * scaleChange, 1, MAX_SCALE);
    zoom.set(scaleAroundPoint(zoom.get(), scale, { x: focalX, y: focalY }, frame.get()));
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      zoom.set(clampOffset({ scale, x: x + changeX, y: y + changeY }, frame.get()));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }) => {
      const scale = zoom.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE;
      zoom.set(withTiming(scaleAroundPoint(zoom.get(), scale, { x, y }, frame.get())));
    });

  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent: { layout } }) =>
          frame.set({ width: layout.width, height: layout.height })
        }
        style={styles.frame}
      >
        <Animated.View style={[styles.image, animatedStyle]}>
          <Image
            source={{ uri }}
            accessibilityLabel={label}
            contentFit="contain"
            cachePolicy="none"
            allowDownscaling={false}
            onError={onError}
            style={styles.image}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  image: { flex: 1, pointerEvents: 'none' },
});
