import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, View} from 'react-native';
import Animated, {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {translateError} from '../../i18n';
import {createStylesHook, type Tone} from '../../theme';
import {AppText} from './AppText';
import {TONE_ICONS, type LabeledAction} from './Banner';
import {Button} from './Button';
import type {IconComponent} from './Icon';
import {IconTile} from './IconTile';
import {Stack} from './Stack';

interface ToastOptions {
  title: string;
  message?: string;
  /** Defaults to `success`. */
  tone?: Tone;
  icon?: IconComponent;
  action?: LabeledAction;
}

type ShowToast = (toast: ToastOptions) => void;

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 7000;

const ToastContext = createContext<ShowToast | null>(null);

/** Shows one toast at a time, above every screen and overlay. */
export function ToastProvider({children}: {children: ReactNode}): ReactElement {
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const dismissToast = useCallback(() => setToast(null), []);
  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <Toast toast={toast} onDismiss={dismissToast} />}
    </ToastContext>
  );
}

export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (!showToast) {
    throw new Error('useToast must be called inside a ToastProvider.');
  }
  return showToast;
}

/** Returns a function that shows the translated `code` of a caught error. */
export function useErrorToast(): (error: unknown) => void {
  const showToast = useToast();
  const {t} = useTranslation();
  return useCallback(
    error => showToast({tone: 'danger', title: translateError(t, error)}),
    [showToast, t],
  );
}

function Toast({toast, onDismiss}: {toast: ToastOptions; onDismiss: () => void}): ReactElement {
  const {title, message, tone = 'success', icon, action} = toast;
  const styles = useStyles();
  const {top} = useSafeAreaInsets();
  const progress = useSharedValue(0);
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{translateY: (progress.get() - 1) * 24}],
  }));

  useEffect(() => {
    progress.set(0);
    progress.set(withTiming(1, {duration: 200}));
    AccessibilityInfo.announceForAccessibility([toast.title, toast.message].join(' '));
    const needsAttention = toast.action !== undefined || toast.tone === 'danger';
    const timer = setTimeout(onDismiss, needsAttention ? LONG_DURATION_MS : SHORT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, progress, onDismiss]);

  return (
    <Animated.View style={[styles.container, {top}, entranceStyle]}>
      {/* Presses pass through to the top bar, except on the action. */}
      <View role="status" style={styles.toast}>
        <View style={styles.content}>
          <IconTile icon={icon ?? TONE_ICONS[tone]} tone={tone} size={40} />
          <Stack fill gap="xxs">
            <AppText variant="label" color="heading">
              {title}
            </AppText>
            {message !== undefined && <AppText color="textSecondary">{message}</AppText>}
          </Stack>
        </View>
        {action && (
          <Button
            variant="text"
            label={action.label}
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
          />
        )}
      </View>
    </Animated.View>
  );
}

const useStyles = createStylesHook(({colors, radii, shadows, sizes, spacing}) => ({
  container: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
    pointerEvents: 'box-none',
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    pointerEvents: 'none',
  },
}));
