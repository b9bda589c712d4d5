import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  BrandMark,
  EmptyState,
  Screen,
  ScrollContent,
  Stack,
  type LabeledAction,
} from '../../components/ui';
import {restoreSession, useAppDispatch} from '../../redux';

export function SplashScreen(): ReactElement {
  return (
    <Screen>
      <Stack fill align="center" justify="center">
        <BrandMark size={96} />
      </Stack>
    </Screen>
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
  return (
    <Screen>
      <ScrollContent contentContainerStyle={styles.content}>
        <EmptyState icon={CircleAlert} tone="danger" {...props} />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, justifyContent: 'center'},
});
