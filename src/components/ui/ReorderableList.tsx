import GripVertical from 'lucide-react-native/icons/grip-vertical';
import {useEffect, useMemo, useState, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {createStylesHook} from '../../theme';
import {useListContentStyle} from './bottomInset';
import {Icon} from './Icon';
import {computeRowLayout, useListDrag, type ListDrag} from './useListDrag';

interface ReorderableListProps<Item extends {key: string}> {
  items: readonly Item[];
  /** `dragHandle` goes inside the row. Screen readers skip it, so offer move actions as well. */
  renderItem: (item: Item, index: number, dragHandle: ReactElement) => ReactElement;
  /** Resolves to false to return the row to its index. */
  onMove: (key: string, toIndex: number) => Promise<boolean>;
  /** A change scrolls the row with this key into view. */
  revealedKey?: string;
  header?: ReactNode;
  footer?: ReactNode;
}

const MOVE_TIMING = {duration: 160};

/**
 * A scrolling list whose rows, of any height, are dragged by a handle. Rows are positioned from a
 * shared value instead of by layout, so a drop does not flicker while React reorders them.
 */
export function ReorderableList<Item extends {key: string}>({
  items,
  renderItem,
  onMove,
  revealedKey,
  header,
  footer,
}: ReorderableListProps<Item>): ReactElement {
  const styles = useStyles();
  const contentStyle = useListContentStyle();
  const keys = useMemo(() => items.map(item => item.key), [items]);
  const [heights, setHeights] = useState<Record<string, number>>({});
  const drag = useListDrag(keys, heights, onMove);
  const layout = computeRowLayout(keys, heights);

  const {revealRow} = drag;
  const isRevealedRowMeasured = revealedKey !== undefined && revealedKey in heights;
  useEffect(() => {
    if (isRevealedRowMeasured) {
      revealRow(revealedKey);
    }
  }, [revealedKey, isRevealedRowMeasured, revealRow]);

  return (
    <Animated.ScrollView
      ref={drag.scrollViewRef}
      scrollEnabled={!drag.isDragging}
      contentContainerStyle={[contentStyle, styles.content]}
      onScroll={drag.onScroll}
      scrollEventThrottle={16}
      onLayout={event => drag.viewportHeight.set(event.nativeEvent.layout.height)}
    >
      <View style={styles.header} onLayout={drag.onHeaderLayout}>
        {header}
      </View>
      <View role="list" style={{height: layout.height}}>
        {items.map((item, index) => (
          <DraggableRow
            key={item.key}
            rowKey={item.key}
            initialTop={layout.tops[item.key] ?? 0}
            drag={drag}
            onHeightChange={height => setHeights(current => ({...current, [item.key]: height}))}
            renderContent={dragHandle => renderItem(item, index, dragHandle)}
          />
        ))}
      </View>
      {footer}
    </Animated.ScrollView>
  );
}

interface DraggableRowProps {
  rowKey: string;
  initialTop: number;
  drag: ListDrag;
  onHeightChange: (height: number) => void;
  renderContent: (dragHandle: ReactElement) => ReactElement;
}

function DraggableRow({
  rowKey,
  initialTop,
  drag: {draggedKey, draggedTop, layout, startDrag, updateDrag, endDrag},
  onHeightChange,
  renderContent,
}: DraggableRowProps): ReactElement {
  const styles = useStyles();
  const pan = usePanGesture({
    // Below the scroll view's own threshold, so that the handle wins.
    minDistance: 1,
    onActivate: () => {
      'worklet';
      startDrag(rowKey);
    },
    onUpdate: ({translationY}) => {
      'worklet';
      updateDrag(rowKey, translationY);
    },
    onDeactivate: ({canceled}) => {
      'worklet';
      endDrag(rowKey, canceled);
    },
  });
  const rowStyle = useAnimatedStyle(() => {
    const isDragged = draggedKey.get() === rowKey;
    const top = layout.get().tops[rowKey] ?? initialTop;
    return {
      zIndex: isDragged ? 1 : 0,
      transform: [{translateY: isDragged ? draggedTop.get() : withTiming(top, MOVE_TIMING)}],
    };
  });
  const liftStyle = useAnimatedStyle(() => ({opacity: draggedKey.get() === rowKey ? 1 : 0}));

  return (
    <Animated.View
      role="listitem"
      style={[styles.row, rowStyle]}
      // A covered screen can report a height of 0.
      onLayout={({nativeEvent}) =>
        nativeEvent.layout.height > 0 && onHeightChange(nativeEvent.layout.height)
      }
    >
      <Animated.View style={[styles.lift, liftStyle]} />
      {renderContent(
        <GestureDetector gesture={pan}>
          <View aria-hidden testID="drag-handle" collapsable={false} style={styles.handle}>
            <Icon icon={GripVertical} color="textSecondary" />
          </View>
        </GestureDetector>,
      )}
    </Animated.View>
  );
}

const useStyles = createStylesHook(({colors, radii, shadows, sizes, spacing}) => ({
  content: {paddingTop: 0},
  header: {gap: spacing.sm, paddingBottom: spacing.sm},
  row: {position: 'absolute', top: 0, left: 0, right: 0},
  // An opaque backing, so that a translucent card hides the rows that it passes over.
  lift: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: `0px 0px 0px 2px ${colors.accent}, ${shadows.raised}`,
    pointerEvents: 'none',
  },
  handle: {
    width: sizes.touchTarget,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
