import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {BrandMark, EmptyState, Screen, Stack, type LabeledAction} from '../../components/ui';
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

function FailureScreen(props: {
  title: string;
  message: string;
  action: LabeledAction;
}): ReactElement {
  return (
    <Screen>
      <Stack fill justify="center">
        <EmptyState icon={CircleAlert} tone="danger" {...props} />
      </Stack>
    </Screen>
  );
}
