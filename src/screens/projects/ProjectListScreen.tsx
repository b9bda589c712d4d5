import {FlashList} from '@shopify/flash-list';
import Settings from 'lucide-react-native/icons/settings';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ConnectionStatus} from '../../components/ConnectionStatus';
import {SyncBanner} from '../../components/sync/SyncBanner';
import {
  AppText,
  BrandMark,
  CardSeparator,
  FloatingButton,
  IconButton,
  Row,
  Screen,
  SearchField,
  Stack,
  useListContentStyle,
} from '../../components/ui';
import {useSyncRefresh} from '../../components/useSyncRefresh';
import {containsAllWords, normalizeSearchText, splitSearchWords} from '../../domain/searchText';
import {selectProjects, selectSyncSummary, selectUser, useAppSelector} from '../../redux';
import {createStylesHook} from '../../theme';
import type {UserProject} from '../../types/entities';
import type {ScreenProps} from '../../types/navigation';
import {ProjectCard} from './components/ProjectCard';
import {ProjectListPlaceholder} from './components/ProjectListPlaceholder';

const MIN_SEARCHABLE_PROJECT_COUNT = 6;

function filterProjects(projects: UserProject[], query: string): UserProject[] {
  const words = splitSearchWords(query);
  return projects.filter(({name, contractNumber, roadName}) =>
    containsAllWords(normalizeSearchText([name, contractNumber, roadName].join(' ')), words),
  );
}

export function ProjectListScreen({navigation}: ScreenProps<'ProjectList'>): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const contentStyle = useListContentStyle({hasFloatingButton: true});
  const refreshProps = useSyncRefresh();
  const displayName = useAppSelector(state => selectUser(state)?.displayName);
  const projects = useAppSelector(selectProjects);
  const needsSyncBanner = useAppSelector(state => {
    const {pendingItemCount, isWaitingForWifi} = selectSyncSummary(state);
    return pendingItemCount > 0 || isWaitingForWifi;
  });
  const [query, setQuery] = useState('');
  const openProjectForm = () => navigation.navigate('ProjectForm');

  return (
    <Screen>
      <Row gap="md" style={styles.bar}>
        <BrandMark size={44} />
        <Stack fill>
          <AppText variant="cardTitle" numberOfLines={1}>
            {displayName}
          </AppText>
          <ConnectionStatus />
        </Stack>
        <IconButton
          icon={Settings}
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      </Row>
      <FlashList
        {...refreshProps}
        data={filterProjects(projects, query)}
        keyExtractor={project => project.id}
        renderItem={({item}) => (
          <ProjectCard
            project={item}
            onPress={() => navigation.navigate('ProjectHome', {projectId: item.id})}
          />
        )}
        ItemSeparatorComponent={CardSeparator}
        ListHeaderComponent={
          <Stack gap="md" style={styles.header}>
            <AppText role="heading" variant="pageTitle">
              {t('projects.title')}
            </AppText>
            {(projects.length >= MIN_SEARCHABLE_PROJECT_COUNT || query !== '') && (
              <SearchField
                placeholder={t('projects.search')}
                value={query}
                onChangeText={setQuery}
              />
            )}
          </Stack>
        }
        ListEmptyComponent={
          <ProjectListPlaceholder isFiltered={query !== ''} onCreate={openProjectForm} />
        }
        // Below the cards, so that its appearance never moves a card from under a finger.
        ListFooterComponent={
          needsSyncBanner ? (
            <SyncBanner onPress={() => navigation.navigate('SyncQueue')} style={styles.banner} />
          ) : null
        }
        maintainVisibleContentPosition={{disabled: true}}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentStyle}
      />
      <FloatingButton label={t('projects.create')} onPress={openProjectForm} />
    </Screen>
  );
}

const useStyles = createStylesHook(({spacing}) => ({
  bar: {paddingHorizontal: spacing.gutter, paddingTop: spacing.sm, paddingBottom: spacing.md},
  header: {paddingTop: spacing.xs, paddingBottom: spacing.lg},
  banner: {marginTop: spacing.xxl},
}));
