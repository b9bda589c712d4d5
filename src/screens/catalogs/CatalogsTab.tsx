import {useNavigation} from '@react-navigation/native';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import ListChecks from 'lucide-react-native/icons/list-checks';
import SearchX from 'lucide-react-native/icons/search-x';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {RefreshControl, View} from 'react-native';
import {NewCatalogSheet} from '../../components/editors/NewCatalogSheet';
import {usePendingIds} from '../../components/editors/usePendingIds';
import {FirstSyncState} from '../../components/sync/FirstSyncState';
import {
  Banner,
  createOptionFilter,
  EmptyState,
  FloatingButton,
  ScrollContent,
  SearchField,
  SectionHeader,
  Stack,
} from '../../components/ui';
import {useSyncRefresh} from '../../components/useSyncRefresh';
import {selectCatalogs, selectHasLoadedProject, selectTemplates, useAppSelector} from '../../redux';
import type {ProjectTabProps} from '../../types/navigation';
import {CatalogCard} from './components/CatalogCard';

const MIN_SEARCHABLE_COUNT = 6;

export function CatalogsTab({projectId, header, onSelectTab}: ProjectTabProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const refreshProps = useSyncRefresh();
  const catalogs = useAppSelector(state => selectCatalogs(state, projectId));
  const hasLoaded = useAppSelector(state => selectHasLoadedProject(state, projectId));
  const hasTemplates = useAppSelector(state => selectTemplates(state, projectId).length > 0);
  const pendingIds = usePendingIds(projectId);
  const [query, setQuery] = useState('');
  const [isCreating, setIsCreating] = useState(false);

  const options = catalogs.map(catalog => ({value: catalog.id, label: catalog.name, catalog}));
  const matches = createOptionFilter(options)(query);
  const openEditor = (catalogId: string) =>
    navigation.navigate('CatalogEditor', {projectId, catalogId});

  return (
    <>
      <ScrollContent hasFloatingButton refreshControl={<RefreshControl {...refreshProps} />}>
        <View>
          {header}
          <SectionHeader title={t('catalogs.title')} caption={t('catalogs.caption')} />
        </View>
        {catalogs.length >= MIN_SEARCHABLE_COUNT && (
          <SearchField placeholder={t('catalogs.search')} value={query} onChangeText={setQuery} />
        )}
        {catalogs.length === 0 && !hasLoaded && <FirstSyncState projectId={projectId} />}
        {catalogs.length === 0 && hasLoaded && (
          <EmptyState
            icon={ListChecks}
            title={t('catalogs.emptyTitle')}
            message={t('catalogs.emptyMessage')}
            action={{label: t('catalogs.emptyAction'), onPress: () => setIsCreating(true)}}
          />
        )}
        {catalogs.length > 0 && matches.length === 0 && (
          <EmptyState
            icon={SearchX}
            title={t('common.noMatchTitle')}
            message={t('common.noMatchMessage')}
          />
        )}
        <Stack gap="md">
          {matches.map(({catalog}) => (
            <CatalogCard
              key={catalog.id}
              catalog={catalog}
              isPending={pendingIds.has(catalog.id)}
              onPress={() => openEditor(catalog.id)}
            />
          ))}
        </Stack>
        {hasLoaded && catalogs.length > 0 && !hasTemplates && (
          <Banner
            icon={LayoutTemplate}
            title={t('catalogs.nextStep.title')}
            message={t('catalogs.nextStep.message')}
            action={{label: t('catalogs.nextStep.action'), onPress: () => onSelectTab('templates')}}
          />
        )}
      </ScrollContent>
      <FloatingButton label={t('catalogs.create')} onPress={() => setIsCreating(true)} />
      {isCreating && (
        <NewCatalogSheet
          projectId={projectId}
          onCreated={openEditor}
          onClose={() => setIsCreating(false)}
        />
      )}
    </>
  );
}
