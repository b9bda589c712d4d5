import {FlashList} from '@shopify/flash-list';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TeamSyncList} from '../../components/members/TeamSyncList';
import {SyncBanner} from '../../components/sync/SyncBanner';
import {
  Banner,
  Button,
  CardSeparator,
  EmptyState,
  Footer,
  Screen,
  SectionHeader,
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
import {ExportButton} from './components/ExportButton';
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
  const exportableProjects = useAppSelector(selectProjects).filter(({id}) =>
    items.some(item => item.kind === 'record' && item.projectId === id),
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
          <Stack gap="lg" style={styles.header}>
            <SyncBanner projectId={projectId} />
            {localRecordCount > 0 && (
              <Banner
                icon={Smartphone}
                message={t('sync.localRecords', {count: localRecordCount})}
              />
            )}
            {exportableProjects.map(({id, name}) => (
              <ExportButton key={id} projectId={id} projectName={project ? undefined : name} />
            ))}
            {items.length > 0 && <SectionHeader title={t('sync.queueTitle')} />}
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
  header: {paddingBottom: spacing.md},
  footer: {paddingTop: spacing.xl},
}));
