import LogOut from 'lucide-react-native/icons/log-out';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PrivacyNotice} from '../../components/PrivacyNotice';
import {formatPendingWork} from '../../components/sync/describeSync';
import {
  AppText,
  ListGroup,
  ListRow,
  Screen,
  ScrollContent,
  Stack,
  TopBar,
  useConfirm,
  useErrorToast,
} from '../../components/ui';
import {useAppConfig} from '../../platform';
import {selectSyncSummary, selectUser, signOut, useAppDispatch, useAppSelector} from '../../redux';
import {createStylesHook} from '../../theme';
import type {ScreenProps} from '../../types/navigation';
import {AccountSection} from './components/AccountSection';
import {PreferencesSection} from './components/PreferencesSection';
import {StorageSection} from './components/StorageSection';

export function SettingsScreen({navigation}: ScreenProps<'Settings'>): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const {appVersion} = useAppConfig();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const showError = useErrorToast();
  const user = useAppSelector(selectUser);
  const summary = useAppSelector(state => selectSyncSummary(state));

  async function confirmSignOut(): Promise<void> {
    // Unfinished records are not queued, but they too exist only on this device.
    const items = formatPendingWork(t, {
      ...summary,
      pendingItemCount: summary.pendingItemCount + summary.localRecordCount,
      pendingRecordCount: summary.pendingRecordCount + summary.localRecordCount,
    });
    const isConfirmed = await confirm({
      icon: LogOut,
      title: t('settings.signOut.title'),
      message: items
        ? t('settings.signOut.pending', {items})
        : t('settings.signOut.nothingPending'),
      confirmLabel: t('settings.signOut.action'),
      destructive: items !== '',
    });
    if (isConfirmed) {
      await dispatch(signOut()).catch(showError);
    }
  }

  return (
    <Screen>
      <TopBar title={t('settings.title')} onBack={navigation.goBack} />
      <ScrollContent contentContainerStyle={styles.content}>
        {user && <AccountSection user={user} />}
        <PreferencesSection />
        <StorageSection />
        <ListGroup title={t('settings.privacy.title')}>
          <Stack style={styles.notice}>
            <PrivacyNotice />
          </Stack>
        </ListGroup>
        <ListGroup>
          <ListRow
            icon={LogOut}
            title={t('settings.signOut.action')}
            trailing={null}
            onPress={confirmSignOut}
          />
          <ListRow
            icon={Trash2}
            tone="danger"
            title={t('settings.deletion.action')}
            onPress={() => navigation.navigate('DataDeletion')}
          />
        </ListGroup>
        <AppText variant="caption" color="textSecondary" align="center">
          {t('settings.version', {version: appVersion})}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}

const useStyles = createStylesHook(({spacing}) => ({
  content: {gap: spacing.xl},
  notice: {paddingVertical: spacing.lg},
}));
