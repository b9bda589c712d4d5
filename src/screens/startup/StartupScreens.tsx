import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar, View} from 'react-native';
import {
  BrandGlyph,
  EmptyState,
  Screen,
  ScrollContent,
  type LabeledAction,
} from '../../components/ui';
import {restoreSession, useAppDispatch} from '../../redux';
import {createStylesHook} from '../../theme';

/** Matches the native launch screen, so that the start shows one picture until the data is loaded. */
export function SplashScreen(): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.splash}>
      <StatusBar barStyle="light-content" />
      <BrandGlyph size={144} />
    </View>
  );
}

export function LoadFailedScreen(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <FailureScreen
      title={t('auth.startup.loadFailedTitle')}
      message={t('auth.startup.loadFailedMessage')}
      action={{label: t('common.retry'), onPress: () => dispatch(restoreSession())}}
    />
  );
}

export function CrashScreen({onReload}: {onReload: () => void}): ReactElement {
  const {t} = useTranslation();
  return (
    <FailureScreen
      title={t('auth.startup.crashTitle')}
      message={t('auth.startup.crashMessage')}
      action={{label: t('auth.startup.reload'), onPress: onReload}}
    />
  );
}

interface FailureScreenProps {
  title: string;
  message: string;
  action: LabeledAction;
}

function FailureScreen(props: FailureScreenProps): ReactElement {
  const styles = useStyles();
  return (
    <Screen>
      <ScrollContent contentContainerStyle={styles.content}>
        <EmptyState icon={CircleAlert} tone="danger" {...props} />
      </ScrollContent>
    </Screen>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  splash: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
  },
  content: {flexGrow: 1, justifyContent: 'center'},
}));
