import X from 'lucide-react-native/icons/x';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {scheduleOnRN} from 'react-native-worklets';
import {createStylesHook} from '../../../theme';
import {AppText} from '../AppText';
import {HasBottomBarContext} from '../bottomInset';
import {Icon} from '../Icon';
import {ScrollContent} from '../ScrollContent';
import {Touchable} from '../Touchable';
import {Overlay} from './Overlay';
import {OverlayTitle} from './OverlayTitle';

export interface SheetProps {
  visible: boolean;
  title: string;
  subtitle?: string;
  onClose: () => void;
  children: ReactNode;
  /** Pinned below the content and above the keyboard, usually a `ButtonRow`. */
  footer?: ReactNode;
  /** Takes the full height and leaves scrolling to the children, for a virtualized list. */
  fullHeight?: boolean;
}

const DISMISS_DISTANCE = 96;
/** A release counts as far as its velocity carries it in this time, so that a flick dismisses. */
const PROJECTION_SECONDS = 0.1;

export function Sheet({visible, ...panelProps}: SheetProps): ReactElement {
  return (
    <Overlay
      visible={visible}
      placement="bottom"
      label={panelProps.title}
      onClose={panelProps.onClose}
    >
      <SheetPanel {...panelProps} />
    </Overlay>
  );
}

function SheetPanel({
  title,
  subtitle,
  onClose,
  children,
  footer,
  fullHeight,
}: Omit<SheetProps, 'visible'>): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const {bottom} = useSafeAreaInsets();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({transform: [{translateY: dragOffset.get()}]}));
  const pan = usePanGesture({
    onUpdate: ({translationY}) => {
      'worklet';
      dragOffset.set(Math.max(translationY, 0));
    },
    onDeactivate: ({translationY, velocityY, canceled}) => {
      'worklet';
      // Also after a dismissal: `onClose` may ask first, and leave the sheet open.
      dragOffset.set(withTiming(0));
      if (!canceled && translationY + velocityY * PROJECTION_SECONDS > DISMISS_DISTANCE) {
        scheduleOnRN(onClose);
      }
    },
  });

  return (
    <Animated.View
      style={[styles.panel, fullHeight && styles.fill, {paddingBottom: bottom}, dragStyle]}
    >
      <GestureDetector gesture={pan}>
        <View collapsable={false} style={styles.header}>
          <View style={styles.handle} />
          <OverlayTitle variant="sectionTitle" align="center" numberOfLines={2}>
            {title}
          </OverlayTitle>
          {subtitle !== undefined && (
            <AppText color="textSecondary" align="center" numberOfLines={2}>
              {subtitle}
            </AppText>
          )}
        </View>
      </GestureDetector>
      <Touchable aria-label={t('common.close')} onPress={onClose} style={styles.closeButton}>
        <View style={styles.closeCircle}>
          <Icon icon={X} size={16} tone="neutral" />
        </View>
      </Touchable>
      <HasBottomBarContext value>
        {fullHeight ? (
          <View style={styles.fill}>{children}</View>
        ) : (
          <ScrollContent style={styles.scroll} contentContainerStyle={styles.scrollContent}>
            {children}
          </ScrollContent>
        )}
      </HasBottomBarContext>
      {footer && <View style={styles.footer}>{footer}</View>}
    </Animated.View>
  );
}

const useStyles = createStylesHook(({colors, radii, sizes, spacing, tones}) => ({
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  fill: {flex: 1},
  header: {paddingHorizontal: sizes.mainButton, paddingBottom: spacing.md},
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginTop: spacing.sm,
    marginBottom: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: tones.neutral.border,
  },
  closeButton: {position: 'absolute', top: spacing.lg, right: spacing.sm, padding: spacing.sm},
  closeCircle: {
    padding: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: tones.neutral.background,
  },
  scroll: {flexGrow: 0},
  scrollContent: {paddingBottom: spacing.lg},
  footer: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
