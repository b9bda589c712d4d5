import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStylesHook} from '../../theme';
import {HasBottomBarContext} from './bottomInset';
import {PageBackground} from './Gradient';
import {KeyboardAvoider} from './KeyboardAvoider';

interface ScreenProps {
  children: ReactNode;
  /** A `Footer` or `TabBar`, pinned below the content and above the keyboard. */
  footer?: ReactNode;
}

/** The root of every screen: page background, safe areas and keyboard avoidance. */
export function Screen({children, footer}: ScreenProps): ReactElement {
  const styles = useStyles();
  const {top, left, right} = useSafeAreaInsets();
  return (
    <View role="main" style={styles.screen}>
      <PageBackground />
      <KeyboardAvoider
        style={[styles.fill, {paddingTop: top, paddingLeft: left, paddingRight: right}]}
      >
        <View style={styles.content}>
          <HasBottomBarContext value={Boolean(footer)}>{children}</HasBottomBarContext>
        </View>
        {footer}
      </KeyboardAvoider>
    </View>
  );
}

/** The bar that holds a screen's main actions. */
export function Footer({children}: {children: ReactNode}): ReactElement {
  const styles = useStyles();
  const {bottom} = useSafeAreaInsets();
  return (
    <View style={[styles.footer, {paddingBottom: bottom}]}>
      <View style={styles.footerContent}>{children}</View>
    </View>
  );
}

const useStyles = createStylesHook(({colors, radii, shadows, sizes, spacing}) => ({
  screen: {flex: 1, backgroundColor: colors.background, overflow: 'hidden'},
  fill: {flex: 1},
  content: {flex: 1, width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center'},
  footer: {
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.bar,
    borderTopRightRadius: radii.bar,
    boxShadow: shadows.raised,
  },
  footerContent: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
  },
}));
