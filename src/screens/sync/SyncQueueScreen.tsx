import {FlashList} from '@shopify/flash-list';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {shallowEqual} from 'react-redux';
import {TeamSyncList} from '../../components/members/TeamSyncList';
import {SyncBanner} from '../../components/sync/SyncBanner';
import {
  AppText,
  Banner,
  Button,
  CardSeparator,
  EmptyState,
  Footer,
  ListGroup,
  Screen,
  Stack,
  TopBar,
  useListContentStyle,
} from '../../components/ui';
import {useSyncRefresh} from '../../components/useSyncRefresh';
import {canSupervise} from '../../domain/permissions';
import {
  selectProject,
  selectProjects,
  selectSyncItems,
  selectSyncSummary,
  useAppSelector,
} from '../../redux';
import {createStylesHook} from '../../theme';
import type {ScreenProps} from '../../types/navigation';
import {ExportRow} from './components/ExportRow';
import {SyncItemCard} from './components/SyncItemCard';

export function SyncQueueScreen({navigation, route}: ScreenProps<'SyncQueue'>): ReactElement {
  const projectId = route.params?.projectId;
  const styles = useStyles();
  const {t} = useTranslation();
  const contentStyle = useListContentStyle();
  const {refreshing, onRefresh} = useSyncRefresh();
  const project = useAppSelector(state =>
    projectId ? selectProject(state, projectId) : undefined,
  );
  const items = useAppSelector(state => selectSyncItems(state, projectId));
  const {isOnline, localRecordCount} = useAppSelector(state => selectSyncSummary(state, projectId));
  const exportableProjects = useAppSelector(
    state =>
      selectProjects(state).filter(({id}) => {
        const summary = selectSyncSummary(state, id);
        const isListed = projectId === undefined || id === projectId;
        return isListed && summary.pendingRecordCount + summary.localRecordCount > 0;
      }),
    shallowEqual,
  );

  return (
    <Screen
      footer={
        isOnline && (
          <Footer>
            <Button
              size="large"
              icon={RefreshCw}
              label={t('sync.syncNow')}
              loading={refreshing}
              onPress={onRefresh}
            />
          </Footer>
        )
      }
    >
      <TopBar title={t('sync.title')} subtitle={project?.name} onBack={navigation.goBack} />
      <FlashList
        data={items}
        keyExtractor={item => item.id}
        renderItem={({item}) => <SyncItemCard item={item} />}
        ItemSeparatorComponent={CardSeparator}
        ListHeaderComponent={
          <Stack gap="md" style={styles.header}>
            <SyncBanner projectId={projectId} />
            {localRecordCount > 0 && (
              <Banner
                icon={Smartphone}
                message={t('sync.localRecords', {count: localRecordCount})}
              />
            )}
            {exportableProjects.length > 0 && (
              <ListGroup>
                {exportableProjects.map(({id, name}) => (
                  <ExportRow key={id} projectId={id} projectName={project ? undefined : name} />
                ))}
              </ListGroup>
            )}
            {items.length > 0 && (
              <AppText
                role="heading"
                variant="overline"
                color="textSecondary"
                style={styles.heading}
              >
                {t('sync.queueTitle')}
              </AppText>
            )}
          </Stack>
        }
        ListEmptyComponent={
          <EmptyState
            icon={CloudCheck}
            tone="success"
            title={t('sync.emptyTitle')}
            message={t('sync.emptyMessage')}
          />
        }
        ListFooterComponent={
          project && !project.isRemoved && canSupervise(project.role) ? (
            <TeamSyncList projectId={project.id} />
          ) : null
        }
        ListFooterComponentStyle={styles.footer}
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={contentStyle}
      />
    </Screen>
  );
}

const useStyles = createStylesHook(({spacing}) => ({
  header: {paddingBottom: spacing.sm},
  heading: {marginTop: spacing.sm, paddingHorizontal: spacing.xs},
  footer: {paddingTop: spacing.xl},
}));
