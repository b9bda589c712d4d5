import {useNavigation} from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileDown from 'lucide-react-native/icons/file-down';
import SearchX from 'lucide-react-native/icons/search-x';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {FilterChipProps} from '../../../components/filters/FilterChips';
import {SortButton} from '../../../components/filters/SortButton';
import {RecordCount} from '../../../components/records/RecordCount';
import {
  Banner,
  Button,
  Card,
  EmptyState,
  Row,
  SectionHeader,
  SegmentedTabs,
  Skeleton,
  Stack,
} from '../../../components/ui';
import {hasFilters} from '../../../domain/queries/queryFilters';
import {translateError} from '../../../i18n';
import {selectHasOlderRecords, useAppSelector} from '../../../redux';
import {createStylesHook} from '../../../theme';
import type {QuerySort} from '../../../types/api';
import {CatalogChart} from '../charts/CatalogChart';
import {KilometerChart} from '../charts/KilometerChart';
import {StatusChart} from '../charts/StatusChart';
import {WeekChart} from '../charts/WeekChart';
import {TotalsView} from '../totals/TotalsView';
import type {QueryResultState} from '../useQueryResult';

const RESULT_VIEWS = ['overview', 'trends', 'totals'] as const;
export type ResultView = (typeof RESULT_VIEWS)[number];

interface QueryResultsProps extends FilterChipProps {
  result: QueryResultState;
  view: ResultView;
  onViewChange: (view: ResultView) => void;
  sort: QuerySort;
  onSortChange: (sort: QuerySort) => void;
  onClear: () => void;
  onOpenRecords: () => void;
  saveButton: ReactNode;
}

/** Everything between the filters and the list of records. */
export function QueryResults({
  result,
  view,
  onViewChange,
  sort,
  onSortChange,
  onClear,
  onOpenRecords,
  saveButton,
  ...chipProps
}: QueryResultsProps): ReactElement {
  const {projectId, filters} = chipProps;
  const styles = useStyles();
  const {t} = useTranslation();
  const navigation = useNavigation();

  if (!result.summary) {
    return <ResultsSkeleton />;
  }
  const {count, aggregates} = result.summary;
  const localBanner = result.isLocal && <LocalBanner projectId={projectId} result={result} />;
  if (count === 0 && !hasFilters(filters) && !result.isStale) {
    return (
      <>
        {localBanner}
        <EmptyState
          icon={ChartColumn}
          title={t('queries.empty.title')}
          message={t('queries.empty.message')}
          action={{label: t('common.openRecords'), onPress: onOpenRecords}}
        />
      </>
    );
  }

  return (
    <>
      {localBanner}
      <Card style={styles.countCard}>
        <Row wrap>
          <View style={styles.count}>
            <RecordCount count={count} isStale={result.isStale} />
          </View>
          <Row style={styles.grow}>
            {saveButton}
            <Button
              icon={FileDown}
              label={t('queries.export')}
              disabled={count === 0 || result.isLocal}
              onPress={() => navigation.navigate('NewDeliverable', {projectId, filters})}
              style={styles.grow}
            />
          </Row>
        </Row>
        {count > 0 && <StatusChart counts={aggregates.statusCounts} />}
      </Card>
      {count === 0 ? (
        <EmptyState
          icon={SearchX}
          title={t('records.empty.noMatchTitle')}
          message={t('queries.empty.noMatchMessage')}
          action={{label: t('filters.clear'), onPress: onClear}}
        />
      ) : (
        <>
          <View style={styles.tabs}>
            <SegmentedTabs
              label={t('queries.views.label')}
              tabs={RESULT_VIEWS.map(value => ({value, label: t(`queries.views.${value}`)}))}
              value={view}
              onSelect={onViewChange}
            />
          </View>
          {view === 'overview' && (
            <>
              <CatalogChart {...chipProps} counts={aggregates.catalogCounts} />
              <SectionHeader
                title={t('queries.results.title')}
                caption={t(`filters.sort.${sort}`)}
                action={<SortButton sort={sort} onChange={onSortChange} />}
              />
            </>
          )}
          {view === 'trends' && (
            <>
              <KilometerChart {...chipProps} bins={aggregates.kmBins} recordCount={count} />
              <WeekChart weeks={aggregates.weekCounts} />
            </>
          )}
          {view === 'totals' && <TotalsView projectId={projectId} aggregates={aggregates} />}
        </>
      )}
    </>
  );
}

function LocalBanner({
  projectId,
  result: {serverError, retry},
}: Pick<QueryResultsProps, 'projectId' | 'result'>): ReactElement {
  const {t} = useTranslation();
  const hasOlderRecords = useAppSelector(state => selectHasOlderRecords(state, projectId));
  const reason = serverError ? translateError(t, serverError) : t('queries.local.offline');
  return (
    <Banner
      tone="warning"
      icon={CloudOff}
      title={t('queries.local.title')}
      message={hasOlderRecords ? `${reason} ${t('queries.local.olderMissing')}` : reason}
      action={serverError && {label: t('common.retry'), onPress: retry}}
    />
  );
}

function ResultsSkeleton(): ReactElement {
  const {t} = useTranslation();
  return (
    <Stack accessible role="progressbar" aria-label={t('common.loading')} gap="md">
      <Card>
        <Skeleton width="45%" height={40} />
        <Skeleton height={10} />
      </Card>
      <Skeleton height={48} borderRadius={16} />
      <Card>
        <Skeleton width="35%" height={18} />
        <Skeleton width="95%" height={22} />
        <Skeleton width="70%" height={22} />
        <Skeleton width="40%" height={22} />
      </Card>
    </Stack>
  );
}

const useStyles = createStylesHook(({spacing}) => ({
  countCard: {gap: spacing.md},
  // The count takes the free space. The buttons grow only when they wrap to their own line.
  count: {flexGrow: 100},
  grow: {flexGrow: 1},
  // Cancels the margins that the control has for its usual place below a TopBar.
  tabs: {marginHorizontal: -spacing.gutter, marginBottom: -spacing.sm},
}));
