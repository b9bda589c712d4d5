import {FlashList} from '@shopify/flash-list';
import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {QueryFilterChips} from '../../components/filters/QueryFilterChips';
import {RecordCard} from '../../components/records/RecordCard';
import {useOpenRecord} from '../../components/records/useOpenRecord';
import type {QueryPages} from '../../components/records/useQueryPages';
import {FirstSyncState} from '../../components/sync/FirstSyncState';
import {Banner, SkeletonList, Stack, useListContentStyle} from '../../components/ui';
import {useSyncRefresh} from '../../components/useSyncRefresh';
import {useTimeZone} from '../../components/useTimeZone';
import {translateError} from '../../i18n';
import {selectHasLoadedProject, useAppSelector} from '../../redux';
import {createStylesHook} from '../../theme';
import type {QueryFilters, QuerySort} from '../../types/api';
import type {ProjectTabProps} from '../../types/navigation';
import {QueryHeading} from './components/QueryHeading';
import {QueryResults, type ResultView} from './components/QueryResults';
import {SaveQueryButton} from './components/SaveQueryButton';
import {useQueryResult} from './useQueryResult';

export function QueriesTab({
  projectId,
  header,
  onSelectTab,
  queryDraft,
  onQueryDraftChange,
}: ProjectTabProps): ReactElement {
  const styles = useStyles();
  const timeZone = useTimeZone(projectId);
  const hasLoaded = useAppSelector(state => selectHasLoadedProject(state, projectId));
  const [view, setView] = useState<ResultView>('overview');
  const [sort, setSort] = useState<QuerySort>('newest');
  const {filters} = queryDraft;
  const scope = useMemo(() => ({filters, sort}), [filters, sort]);
  const result = useQueryResult(projectId, scope);
  const openRecord = useOpenRecord(scope);
  const syncRefresh = useSyncRefresh();

  const {pages} = result;
  const hasList = hasLoaded && view === 'overview' && Boolean(result.summary?.count);
  const clearQuery = () => onQueryDraftChange({filters: {}});
  const draftProps = {projectId, draft: queryDraft, onChange: onQueryDraftChange};
  const chipProps = {
    projectId,
    filters,
    onChange: (nextFilters: QueryFilters) =>
      onQueryDraftChange({...queryDraft, filters: nextFilters}),
  };

  const query = (
    <Stack gap="md" style={styles.row}>
      <Stack gap="xs">
        <QueryHeading {...draftProps} onClear={clearQuery} />
        <QueryFilterChips {...chipProps} />
      </Stack>
      <QueryResults
        {...chipProps}
        result={result}
        view={view}
        onViewChange={setView}
        sort={sort}
        onSortChange={setSort}
        onClear={clearQuery}
        onOpenRecords={() => onSelectTab('records')}
        saveButton={<SaveQueryButton {...draftProps} />}
      />
    </Stack>
  );

  return (
    <FlashList
      refreshing={syncRefresh.refreshing}
      onRefresh={() => {
        syncRefresh.onRefresh();
        result.retry();
      }}
      data={hasList ? result.records : []}
      keyExtractor={record => record.id}
      renderItem={({item}) => (
        <View style={styles.row}>
          <RecordCard record={item} timeZone={timeZone} onPress={openRecord} />
        </View>
      )}
      ListHeaderComponent={
        <>
          {header}
          {hasLoaded ? query : <FirstSyncState projectId={projectId} />}
        </>
      }
      ListFooterComponent={hasList && pages.hasMore ? <NextPageState pages={pages} /> : null}
      onEndReached={hasList && !pages.error ? pages.loadMore : undefined}
      // With it, new results would scroll the filters away.
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={useListContentStyle()}
    />
  );
}

function NextPageState({pages}: {pages: QueryPages}): ReactElement {
  const {t} = useTranslation();
  return pages.error ? (
    <Banner
      tone="warning"
      title={t('queries.results.pageFailed')}
      message={translateError(t, pages.error)}
      action={{label: t('common.retry'), onPress: pages.loadMore}}
    />
  ) : (
    <SkeletonList rowCount={1} />
  );
}

const useStyles = createStylesHook(({spacing}) => ({
  row: {paddingBottom: spacing.sm},
}));
