import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type Ref,
} from 'react';
import {ScrollView, TextInput, type ScrollViewProps} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {createStylesHook} from '../../theme';
import {useListContentStyle} from './bottomInset';
import {useIsKeyboardShown} from './useIsKeyboardShown';

interface ScrollContentProps extends ScrollViewProps {
  ref?: Ref<ScrollView | null>;
  hasFloatingButton?: boolean;
}

/** Space kept below the focused input, for its inline error. */
const INPUT_CLEARANCE = 48;

/** The scrolling body of a screen or sheet. It keeps the focused input above the keyboard. */
export function ScrollContent({
  ref,
  hasFloatingButton,
  contentContainerStyle,
  onLayout,
  onScroll,
  ...scrollViewProps
}: ScrollContentProps): ReactElement {
  const styles = useStyles();
  const listContentStyle = useListContentStyle({hasFloatingButton});
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollOffset = useRef(0);
  const isKeyboardShown = useIsKeyboardShown();
  const isMotionReduced = useReducedMotion();
  useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => scrollViewRef.current, []);

  const revealFocusedInput = useCallback(() => {
    const overflow = isKeyboardShown ? measureInputOverflow(scrollViewRef.current) : 0;
    if (overflow > 0) {
      const y = scrollOffset.current + overflow;
      scrollViewRef.current?.scrollTo({y, animated: !isMotionReduced});
    }
  }, [isKeyboardShown, isMotionReduced]);
  useEffect(revealFocusedInput, [revealFocusedInput]);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={32}
      // Lets a hardware keyboard scroll content that has no focusable control.
      tabIndex={0}
      contentContainerStyle={[listContentStyle, styles.content, contentContainerStyle]}
      onScroll={event => {
        scrollOffset.current = event.nativeEvent.contentOffset.y;
        onScroll?.(event);
      }}
      // Android shrinks the view after keyboardDidShow; iOS does so before.
      onLayout={event => {
        revealFocusedInput();
        onLayout?.(event);
      }}
      {...scrollViewProps}
    />
  );
}

/** Returns how far the focused input and its clearance extend below `scrollView`. */
function measureInputOverflow(scrollView: ScrollView | null): number {
  const viewport = scrollView?.getNativeScrollRef();
  const input = TextInput.State.currentlyFocusedInput();
  if (!viewport || !input || !viewport.contains(input)) {
    return 0;
  }
  return (
    input.getBoundingClientRect().bottom + INPUT_CLEARANCE - viewport.getBoundingClientRect().bottom
  );
}

const useStyles = createStylesHook(({spacing}) => ({
  content: {gap: spacing.lg},
}));
