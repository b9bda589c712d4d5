import {useFocusEffect} from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Trash2 from 'lucide-react-native/icons/trash-2';
import UserCog from 'lucide-react-native/icons/user-cog';
import UserX from 'lucide-react-native/icons/user-x';
import {useCallback, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatPendingWork} from '../../components/sync/describeSync';
import {
  Banner,
  Button,
  EmptyState,
  Footer,
  ListGroup,
  ListRow,
  Screen,
  ScrollContent,
  SectionHeader,
  SkeletonList,
  Stack,
  TopBar,
  useConfirm,
  useErrorToast,
} from '../../components/ui';
import {translateError, useFormatters} from '../../i18n';
import {
  fetchDeletionPreview,
  requestDeletion,
  selectSyncSummary,
  toAppError,
  useAppDispatch,
  useAppSelector,
} from '../../redux';
import {createStylesHook} from '../../theme';
import type {DeletionPreview} from '../../types/api';
import type {ScreenProps} from '../../types/navigation';
import {DeletionImpactCard} from './components/DeletionImpactCard';

export function DataDeletionScreen({navigation}: ScreenProps<'DataDeletion'>): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const showError = useErrorToast();
  const pendingWork = useAppSelector(state => formatPendingWork(t, selectSyncSummary(state)));
  const [{preview, error}, setResult] = useState<{preview?: DeletionPreview; error?: unknown}>({});
  const [isRequesting, setIsRequesting] = useState(false);

  const loadPreview = useCallback(() => {
    setResult({});
    dispatch(fetchDeletionPreview()).then(
      value => setResult({preview: value}),
      cause => setResult({error: cause}),
    );
  }, [dispatch]);
  // Runs again on return from Members, where the role may have been transferred.
  useFocusEffect(loadPreview);

  const openMembers = (projectId: string) =>
    navigation.navigate('ProjectHome', {projectId, tab: 'members', isTransferringRole: true});

  async function promptRoleTransfer(projectId: string): Promise<void> {
    const name = preview?.projects.find(impact => impact.projectId === projectId)?.projectName;
    const isAccepted = await confirm({
      icon: UserCog,
      title: t('settings.deletion.rejectedTitle'),
      message: name
        ? t('settings.deletion.rejectedMessage', {name})
        : t('errors.sole_administrator'),
      confirmLabel: t('settings.deletion.goToMembers'),
    });
    if (isAccepted) {
      openMembers(projectId);
    }
  }

  async function submitRequest(): Promise<void> {
    const isConfirmed = await confirm({
      icon: Trash2,
      title: t('settings.deletion.confirmTitle'),
      message: t('settings.deletion.confirmMessage'),
      confirmLabel: t('settings.deletion.confirm'),
      destructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    setIsRequesting(true);
    try {
      await dispatch(requestDeletion());
    } catch (cause) {
      setIsRequesting(false);
      const [projectId] = toAppError(cause).problem?.projectIds ?? [];
      if (projectId) {
        await promptRoleTransfer(projectId);
      } else {
        showError(cause);
      }
    }
  }

  return (
    <Screen
      footer={
        preview && (
          <Footer>
            <Button
              size="large"
              variant="destructive"
              label={t('settings.deletion.action')}
              loading={isRequesting}
              onPress={submitRequest}
            />
          </Footer>
        )
      }
    >
      <TopBar title={t('settings.deletion.title')} onBack={navigation.goBack} />
      <ScrollContent>
        {!preview && !error && <SkeletonList rowCount={2} />}
        {error !== undefined && (
          <EmptyState
            icon={CloudOff}
            tone="warning"
            title={t('settings.deletion.loadFailed')}
            message={translateError(t, error)}
            action={{label: t('common.retry'), onPress: loadPreview}}
          />
        )}
        {preview && (
          <>
            <ListGroup>
              <ListRow
                icon={UserX}
                tone="warning"
                title={t('settings.deletion.closureTitle')}
                subtitle={t('settings.deletion.closure')}
              />
              <ListRow
                icon={Trash2}
                tone="danger"
                title={t('settings.deletion.removalTitle', {date: formatDate(preview.deletesAt)})}
                subtitle={t('settings.deletion.removal')}
              />
            </ListGroup>
            {pendingWork !== '' && (
              <Banner
                tone="warning"
                message={t('settings.deletion.pending', {items: pendingWork})}
              />
            )}
            <Stack gap="md" style={styles.impacts}>
              <SectionHeader
                title={t('settings.deletion.impact')}
                caption={
                  preview.projects.length === 0 ? t('settings.deletion.noProjects') : undefined
                }
              />
              {preview.projects.map(impact => (
                <DeletionImpactCard
                  key={impact.projectId}
                  impact={impact}
                  onOpenMembers={() => openMembers(impact.projectId)}
                />
              ))}
            </Stack>
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}

const useStyles = createStylesHook(({spacing}) => ({
  impacts: {marginTop: spacing.sm},
}));
