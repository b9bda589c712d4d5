import {useNavigation} from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import SearchX from 'lucide-react-native/icons/search-x';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {RefreshControl, View} from 'react-native';
import {NewCatalogSheet} from '../../components/editors/NewCatalogSheet';
import {usePendingIds} from '../../components/editors/usePendingIds';
import {
  createOptionFilter,
  EmptyState,
  FloatingButton,
  ScrollContent,
  SearchField,
  SectionHeader,
  SkeletonList,
  Stack,
} from '../../components/ui';
import {useSyncRefresh} from '../../components/useSyncRefresh';
import {selectCatalogs, selectHasLoadedProject, useAppSelector} from '../../redux';
import type {ProjectTabProps} from '../../types/navigation';
import {CatalogCard} from './components/CatalogCard';

const MIN_SEARCHABLE_COUNT = 6;

export function CatalogsTab({projectId, header}: ProjectTabProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const refreshProps = useSyncRefresh();
  const catalogs = useAppSelector(state => selectCatalogs(state, projectId));
  const hasLoaded = useAppSelector(state => selectHasLoadedProject(state, projectId));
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
        {catalogs.length === 0 && !hasLoaded && <SkeletonList rowCount={3} />}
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
