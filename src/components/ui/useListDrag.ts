import {useCallback, useEffect, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import type Animated from 'react-native-reanimated';
import {
  clamp,
  scrollTo,
  useAnimatedReaction,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useDerivedValue,
  useFrameCallback,
  useReducedMotion,
  useSharedValue,
  type AnimatedRef,
  type DerivedValue,
  type ScrollHandlerProcessed,
  type SharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

type RowHeights = Record<string, number>;

interface RowLayout {
  tops: Record<string, number>;
  height: number;
}

export interface ListDrag {
  scrollViewRef: AnimatedRef<Animated.ScrollView>;
  onScroll: ScrollHandlerProcessed;
  viewportHeight: SharedValue<number>;
  onHeaderLayout: (event: LayoutChangeEvent) => void;
  isDragging: boolean;
  draggedKey: SharedValue<string | null>;
  draggedTop: DerivedValue<number>;
  /** The layout of the order that a drop would give now. */
  layout: DerivedValue<RowLayout>;
  startDrag: (key: string) => void;
  updateDrag: (key: string, translationY: number) => void;
  endDrag: (key: string, isCanceled: boolean) => void;
  revealRow: (key: string) => void;
}

const ROW_GAP = 8;
const ESTIMATED_ROW_HEIGHT = 68;
/** A dragged row scrolls the list when it is this close to an edge of the viewport. */
const AUTOSCROLL_DISTANCE = 56;
const AUTOSCROLL_POINTS_PER_MS = 0.7;

function getRowHeight(heights: RowHeights, key: string): number {
  'worklet';
  return (heights[key] ?? ESTIMATED_ROW_HEIGHT) + ROW_GAP;
}

export function computeRowLayout(keys: readonly string[], heights: RowHeights): RowLayout {
  'worklet';
  const layout: RowLayout = {tops: {}, height: 0};
  for (const key of keys) {
    layout.tops[key] = layout.height;
    layout.height += getRowHeight(heights, key);
  }
  return layout;
}

/** Returns the index whose position among `otherKeys` is nearest to `top`. */
function findDropIndex(otherKeys: readonly string[], heights: RowHeights, top: number): number {
  'worklet';
  const {tops} = computeRowLayout(otherKeys, heights);
  return otherKeys.filter(key => (tops[key] ?? 0) + getRowHeight(heights, key) / 2 < top).length;
}

/** The state of a drag in `ReorderableList`. It runs on the UI thread until the drop. */
export function useListDrag(
  keys: readonly string[],
  heights: RowHeights,
  onMove: (key: string, toIndex: number) => Promise<boolean>,
): ListDrag {
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useSharedValue(0);
  const onScroll = useAnimatedScrollHandler(event => scrollOffset.set(event.contentOffset.y));
  const viewportHeight = useSharedValue(0);
  const headerHeight = useSharedValue(0);
  const order = useSharedValue(keys);
  const draggedKey = useSharedValue<string | null>(null);
  /** The row's top at the start of the drag, less the scroll offset at that time. */
  const dragOrigin = useSharedValue(0);
  const translation = useSharedValue(0);
  const [isDragging, setIsDragging] = useState(false);
  const isMotionReduced = useReducedMotion();

  useEffect(() => order.set(keys), [order, keys]);

  const layout = useDerivedValue(() => computeRowLayout(order.get(), heights));
  const draggedTop = useDerivedValue(() => {
    const key = draggedKey.get();
    const top = dragOrigin.get() + translation.get() + scrollOffset.get();
    return key === null ? 0 : clamp(top, 0, layout.get().height - getRowHeight(heights, key));
  });

  useAnimatedReaction(
    () => draggedTop.get(),
    top => {
      const key = draggedKey.get();
      if (key === null) {
        return;
      }
      const otherKeys = order.get().filter(other => other !== key);
      const index = findDropIndex(otherKeys, heights, top);
      if (order.get()[index] !== key) {
        order.set([...otherKeys.slice(0, index), key, ...otherKeys.slice(index)]);
      }
    },
  );

  const autoscroll = useFrameCallback(({timeSincePreviousFrame}) => {
    const key = draggedKey.get();
    if (key === null) {
      return;
    }
    const top = headerHeight.get() + draggedTop.get() - scrollOffset.get();
    const spaceBelow = viewportHeight.get() - top - getRowHeight(heights, key);
    const step = (timeSincePreviousFrame ?? 0) * AUTOSCROLL_POINTS_PER_MS;
    const isMovingDown = translation.get() > 0;
    if (isMovingDown && spaceBelow < AUTOSCROLL_DISTANCE) {
      scrollTo(scrollViewRef, 0, scrollOffset.get() + step, false);
    } else if (!isMovingDown && top < AUTOSCROLL_DISTANCE && scrollOffset.get() > 0) {
      scrollTo(scrollViewRef, 0, Math.max(scrollOffset.get() - step, 0), false);
    }
  }, false);
  useEffect(() => autoscroll.setActive(isDragging), [autoscroll, isDragging]);

  async function dropRow(key: string, toIndex: number) {
    setIsDragging(false);
    if (toIndex === keys.indexOf(key) || !(await onMove(key, toIndex))) {
      order.set(keys);
    }
  }

  const revealRow = useCallback(
    (key: string) => {
      const y = (layout.get().tops[key] ?? layout.get().height) - viewportHeight.get() / 2;
      scrollViewRef.current?.scrollTo({
        y: Math.max(y + headerHeight.get(), 0),
        animated: !isMotionReduced,
      });
    },
    [layout, viewportHeight, headerHeight, scrollViewRef, isMotionReduced],
  );

  return {
    scrollViewRef,
    onScroll,
    viewportHeight,
    onHeaderLayout: event => headerHeight.set(event.nativeEvent.layout.height),
    isDragging,
    draggedKey,
    draggedTop,
    layout,
    revealRow,
    startDrag: key => {
      'worklet';
      if (draggedKey.get() === null) {
        dragOrigin.set((layout.get().tops[key] ?? 0) - scrollOffset.get());
        translation.set(0);
        draggedKey.set(key);
        scheduleOnRN(setIsDragging, true);
      }
    },
    updateDrag: (key, translationY) => {
      'worklet';
      if (draggedKey.get() === key) {
        translation.set(translationY);
      }
    },
    endDrag: (key, isCanceled) => {
      'worklet';
      if (draggedKey.get() === key) {
        draggedKey.set(null);
        scheduleOnRN(dropRow, key, (isCanceled ? keys : order.get()).indexOf(key));
      }
    },
  };
}
