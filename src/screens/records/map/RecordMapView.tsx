import MapIcon from 'lucide-react-native/icons/map';
import Scan from 'lucide-react-native/icons/scan';
import {
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, type LayoutChangeEvent} from 'react-native';
import {MapButton} from '../../../components/MapButton';
import {MapLoadNotice} from '../../../components/MapLoadNotice';
import {describeRecord} from '../../../components/records/describeRecord';
import {RecordCard} from '../../../components/records/RecordCard';
import {StatusPin} from '../../../components/records/StatusPin';
import {
  Card,
  CardSeparator,
  EmptyState,
  ListSheet,
  ScrollContent,
  Stack,
  useBottomInset,
} from '../../../components/ui';
import {useAlignmentPolylines} from '../../../components/useAlignmentPolylines';
import {useHardwareBack} from '../../../components/useHardwareBack';
import {useTimeZone} from '../../../components/useTimeZone';
import {countByStatus} from '../../../domain/recordList';
import {
  computeRegion,
  useAppConfig,
  usePlatform,
  type MapMarker,
  type MapViewHandle,
} from '../../../platform';
import {createStylesHook, useTheme} from '../../../theme';
import type {QueryFilters} from '../../../types/api';
import type {ProjectRecord} from '../../../types/entities';
import type {RecordList} from '../useRecordList';
import {ClusterPin} from './ClusterPin';
import {MapSummary} from './MapSummary';
import {
  createClusterIndex,
  isLocated,
  listClusters,
  type MapSize,
  type RecordCluster,
} from './recordClusters';

interface RecordMapViewProps {
  projectId: string;
  toolbar: ReactNode;
  list: RecordList;
  /** The filters that produced `list`. The map fits its records again when they change. */
  filters: QueryFilters;
  onOpenRecord: (record: ProjectRecord) => void;
  onClose: () => void;
}

export function RecordMapView({
  projectId,
  toolbar,
  list,
  filters,
  onOpenRecord,
  onClose,
}: RecordMapViewProps): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const {isDark, spacing} = useTheme();
  const {MapView} = usePlatform();
  const {hasMapsKey} = useAppConfig();
  const windowSize = useWindowDimensions();
  const [mapSize, setMapSize] = useState<MapSize>(windowSize);
  const bottomInset = useBottomInset();
  const timeZone = useTimeZone(projectId);
  const polylines = useAlignmentPolylines(projectId);
  useHardwareBack(onClose);

  const records = useMemo(() => list.matches.filter(isLocated), [list.matches]);
  const fittedPositions = records.length > 0 ? records : (polylines[0]?.positions ?? []);
  const mapRef = useRef<MapViewHandle>(null);
  const [initialRegion] = useState(() => computeRegion(fittedPositions));
  const [region, setRegion] = useState(initialRegion);
  const [listedIds, setListedIds] = useState<Set<string>>();
  const listedRecords = listedIds ? records.filter(record => listedIds.has(record.id)) : [];
  const index = useMemo(() => createClusterIndex(records), [records]);
  const clusters = useMemo(() => listClusters(index, region, mapSize), [index, region, mapSize]);

  function measureMap({nativeEvent: {layout}}: LayoutChangeEvent) {
    // A screen that is covered by another can report a size of zero.
    if (layout.width > 0 && layout.height > 0) {
      setMapSize(layout);
    }
  }

  function fitRecords() {
    if (fittedPositions.length > 0) {
      mapRef.current?.fitToPositions(fittedPositions);
    }
  }

  // A record that arrives by sync must not move a map that the user has panned.
  const hasRecords = records.length > 0;
  const fitAfterFilterChange = useEffectEvent(fitRecords);
  useEffect(() => fitAfterFilterChange(), [filters, hasRecords]);

  function buildMarker({position, records: members, isSeparable}: RecordCluster): MapMarker {
    const [first] = members;
    const counts = countByStatus(members);
    const id = [first?.id, ...Object.values(counts), isDark].join();
    if (first && members.length === 1) {
      return {
        id,
        position,
        content: <StatusPin status={first.status} />,
        accessibilityLabel: describeRecord(t, first),
        onPress: () => onOpenRecord(first),
      };
    }
    return {
      id,
      position,
      anchor: 'center',
      content: <ClusterPin counts={counts} />,
      accessibilityLabel: t('records.map.cluster', {count: members.length}),
      onPress: () =>
        isSeparable
          ? mapRef.current?.fitToPositions(members)
          : setListedIds(new Set(members.map(record => record.id))),
    };
  }

  return (
    <Stack fill gap="xs" style={[styles.view, {paddingBottom: bottomInset + spacing.md}]}>
      {toolbar}
      <Card style={styles.card}>
        <Stack fill onLayout={measureMap}>
          <MapView
            ref={mapRef}
            accessibilityLabel={t('records.map.label')}
            initialRegion={initialRegion}
            markers={clusters.map(buildMarker)}
            polylines={polylines}
            onRegionChange={setRegion}
            loadTimeoutContent={<MapLoadNotice />}
            unavailableContent={
              <ScrollContent>
                <EmptyState
                  icon={MapIcon}
                  tone="neutral"
                  title={t('records.map.unavailableTitle')}
                  message={t('records.map.unavailableMessage')}
                  action={{label: t('records.map.backToList'), onPress: onClose}}
                />
              </ScrollContent>
            }
            style={styles.map}
          />
          {hasMapsKey && (
            <MapButton icon={Scan} label={t('records.map.fit')} onPress={fitRecords} />
          )}
        </Stack>
        {hasMapsKey && <MapSummary list={list} locatedRecords={records} />}
      </Card>
      <ListSheet
        visible={listedRecords.length > 0}
        title={t('records.map.samePlace', {count: listedRecords.length})}
        items={listedRecords}
        getKey={record => record.id}
        renderItem={record => (
          <RecordCard record={record} timeZone={timeZone} onPress={onOpenRecord} />
        )}
        Separator={CardSeparator}
        onClose={() => setListedIds(undefined)}
      />
    </Stack>
  );
}

const useStyles = createStylesHook(({spacing}) => ({
  view: {paddingHorizontal: spacing.gutter, paddingTop: spacing.xs},
  card: {flex: 1, gap: 0, padding: 0, overflow: 'hidden'},
  map: {flex: 1},
}));
