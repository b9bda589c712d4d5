import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import type {ImageSize} from '../../platform';

interface ZoomableViewProps {
  viewport: ImageSize;
  /** The size of `children` when not zoomed. They are centered in the viewport. */
  content: ImageSize;
  /** Called for a horizontal swipe while not zoomed; 1 is a swipe to the left. */
  onSwipe: (step: -1 | 1) => void;
  children: ReactNode;
}

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;
/** A tap has no distance limit by default, so two quick swipes would count as a double tap. */
const MAX_TAP_DISTANCE = 24;
const SWIPE_DISTANCE = 64;

/** Keeps the edges of scaled content from moving inside the viewport. */
function clampOffset(offset: number, contentLength: number, viewportLength: number): number {
  'worklet';
  const limit = Math.max((contentLength - viewportLength) / 2, 0);
  return clamp(offset, -limit, limit);
}

/** Pinch or double-tap to zoom, and drag to pan. */
export function ZoomableView({
  viewport,
  content,
  onSwipe,
  children,
}: ZoomableViewProps): ReactElement {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  /** Returns the offset that keeps the content under the point (`x`, `y`) where it is. */
  function computeZoomOffset(nextScale: number, x: number, y: number) {
    'worklet';
    const ratio = nextScale / scale.get();
    const nextX = offsetX.get() * ratio + (x - viewport.width / 2) * (1 - ratio);
    const nextY = offsetY.get() * ratio + (y - viewport.height / 2) * (1 - ratio);
    return {
      x: clampOffset(nextX, content.width * nextScale, viewport.width),
      y: clampOffset(nextY, content.height * nextScale, viewport.height),
    };
  }

  const pinch = usePinchGesture({
    onUpdate: ({scaleChange, focalX, focalY}) => {
      'worklet';
      const nextScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
      const offset = computeZoomOffset(nextScale, focalX, focalY);
      offsetX.set(offset.x);
      offsetY.set(offset.y);
      scale.set(nextScale);
    },
  });

  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: ({x, y}) => {
      'worklet';
      const nextScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      const offset = computeZoomOffset(nextScale, x, y);
      offsetX.set(withTiming(offset.x));
      offsetY.set(withTiming(offset.y));
      scale.set(withTiming(nextScale));
    },
  });

  const pan = usePanGesture({
    maxPointers: 1,
    onUpdate: ({changeX, changeY}) => {
      'worklet';
      const x = offsetX.get() + changeX;
      const y = offsetY.get() + changeY;
      const isZoomed = scale.get() > 1;
      offsetX.set(isZoomed ? clampOffset(x, content.width * scale.get(), viewport.width) : x);
      offsetY.set(clampOffset(y, content.height * scale.get(), viewport.height));
    },
    onDeactivate: ({translationX, canceled}) => {
      'worklet';
      if (scale.get() > 1) {
        return;
      }
      offsetX.set(withTiming(0));
      if (!canceled && Math.abs(translationX) > SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, translationX < 0 ? 1 : -1);
      }
    },
  });

  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);
  const transformStyle = useAnimatedStyle(() => ({
    transform: [{translateX: offsetX.get()}, {translateY: offsetY.get()}, {scale: scale.get()}],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={[styles.viewport, viewport]}>
        <Animated.View style={[content, transformStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: {position: 'absolute', alignItems: 'center', justifyContent: 'center'},
});
