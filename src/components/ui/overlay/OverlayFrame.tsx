import {useEffect, useRef, type ComponentRef, type ReactElement, type ReactNode} from 'react';
import {
  AccessibilityInfo,
  Keyboard,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
  type Text,
} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStylesHook} from '../../../theme';
import {KeyboardAvoider} from '../KeyboardAvoider';
import {OverlayTitleRefContext} from './OverlayTitle';

export interface OverlayContent {
  placement: 'bottom' | 'center' | 'fullScreen';
  /** The accessible name of the dialog. */
  label: string;
  /** Called on Android back, a press on the backdrop and the screen reader's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

interface OverlayFrameProps {
  entryKey: number;
  content: OverlayContent;
  isOpen: boolean;
  isOnTop: boolean;
  onExited: (entryKey: number) => void;
}

const TRANSITION_MS = 220;

/** The backdrop and transition of one overlay. Reanimated skips them when motion is reduced. */
export function OverlayFrame({
  entryKey,
  content: {placement, label, onClose, children},
  isOpen,
  isOnTop,
  onExited,
}: OverlayFrameProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {height} = useWindowDimensions();
  const progress = useSharedValue(0);
  const titleRef = useRef<ComponentRef<typeof Text>>(null);

  useEffect(() => {
    const easing = Easing.out(Easing.cubic);
    progress.set(withTiming(isOpen ? 1 : 0, {duration: TRANSITION_MS, easing}));
    if (!isOpen) {
      const timer = setTimeout(() => onExited(entryKey), TRANSITION_MS);
      return () => clearTimeout(timer);
    }
  }, [isOpen, progress, onExited, entryKey]);

  // Screen readers move to a native modal, but not to a view that is added to the screen. They
  // cannot focus a view that is still off the screen, so this waits for the transition.
  useEffect(() => {
    if (!isOnTop) {
      return;
    }
    const timer = setTimeout(() => {
      if (titleRef.current) {
        AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus');
      } else {
        AccessibilityInfo.announceForAccessibility(label);
      }
    }, TRANSITION_MS);
    return () => clearTimeout(timer);
  }, [isOnTop, label]);

  const backdropStyle = useAnimatedStyle(() => ({opacity: progress.get()}));
  const panelStyle = useAnimatedStyle(() =>
    placement === 'bottom'
      ? {transform: [{translateY: (1 - progress.get()) * height}]}
      : {opacity: progress.get()},
  );
  const safeArea = placement !== 'fullScreen' && {paddingTop: insets.top};

  return (
    <View
      aria-hidden={!isOnTop}
      collapsable={false}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, styles.frame, !isOpen && styles.closing]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          // With the keyboard up, a press outside means "hide the keyboard", not "discard my text".
          onPress={() => (Keyboard.isVisible() ? Keyboard.dismiss() : onClose())}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <KeyboardAvoider style={[styles.container, safeArea]}>
        <Animated.View
          role="dialog"
          aria-modal={isOnTop}
          aria-label={label}
          style={[styles.container, styles[placement], panelStyle]}
        >
          <OverlayTitleRefContext value={titleRef}>{children}</OverlayTitleRefContext>
        </Animated.View>
      </KeyboardAvoider>
    </View>
  );
}

const useStyles = createStylesHook(({colors, spacing}) => ({
  frame: {overflow: 'hidden'},
  closing: {pointerEvents: 'none'},
  backdrop: {backgroundColor: colors.scrim},
  container: {flex: 1, pointerEvents: 'box-none'},
  bottom: {justifyContent: 'flex-end', paddingTop: spacing.lg},
  center: {justifyContent: 'center', padding: spacing.xl},
  fullScreen: {},
}));
