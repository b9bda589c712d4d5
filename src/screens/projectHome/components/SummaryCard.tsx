import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {KilometerBadge} from '../../../components/KilometerBadge';
import {AppText, Gradient, Row, Stack, Touchable} from '../../../components/ui';
import {useIsWindowShort} from '../../../components/useIsWindowShort';
import {countByStatus, RECORD_STATUSES} from '../../../domain/recordList';
import {useFormatters} from '../../../i18n';
import {
  selectHasLoadedProject,
  selectHasOlderRecords,
  selectRecords,
  useAppSelector,
} from '../../../redux';
import {createStylesHook, useTheme} from '../../../theme';
import type {RecordStatus} from '../../../types/api';
import type {UserProject} from '../../../types/entities';
import {CurrentKilometerPoint} from './CurrentKilometerPoint';

export interface SummaryCardProps {
  project: UserProject;
  /** Undefined means all statuses. */
  statusFilter: RecordStatus[] | undefined;
  onStatusFilterChange: (statuses: RecordStatus[] | undefined) => void;
}

/** The road, its km range, and record counts that filter the Records tab. */
export function SummaryCard({
  project,
  statusFilter,
  onStatusFilterChange,
}: SummaryCardProps): ReactElement {
  const styles = useStyles();
  const {gradients, radii} = useTheme();
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  const isWindowShort = useIsWindowShort();
  const records = useAppSelector(state => selectRecords(state, project.id));
  const hasLoaded = useAppSelector(state => selectHasLoadedProject(state, project.id));
  const hasOlderRecords = useAppSelector(state => selectHasOlderRecords(state, project.id));
  const counts = useMemo(
    () => countByStatus(records.filter(record => record.exclusionReason === undefined)),
    [records],
  );

  function formatCount(status: RecordStatus): string {
    if (!hasLoaded && records.length === 0) {
      return '–';
    }
    // The device holds only the newest records of a large project; the older ones are approved.
    return formatNumber(counts[status]) + (hasOlderRecords && status === 'approved' ? '+' : '');
  }

  function renderTile(status: RecordStatus): ReactElement {
    const value = formatCount(status);
    const isSelected = statusFilter?.includes(status) ?? false;
    const color = isSelected ? 'ink' : 'onSummary';
    return (
      <Touchable
        key={status}
        role="checkbox"
        aria-checked={isSelected}
        aria-label={t('projects.statusCount', {status: t(`common.recordStatus.${status}`), value})}
        onPress={() => onStatusFilterChange(isSelected ? undefined : [status])}
        style={[styles.tile, isSelected && styles.selectedTile]}
      >
        <AppText variant="barTitle" color={color}>
          {value}
        </AppText>
        <AppText variant="captionStrong" color={color} align="center" style={styles.tileLabel}>
          {t(`records.statusGroup.${status}`, {count: counts[status]})}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View style={styles.card}>
      <Gradient stops={gradients.summary} direction="diagonal" borderRadius={radii.card} />
      {!isWindowShort && <RoadHeading project={project} />}
      {/* In pairs, so that large text wraps them into two equal rows. */}
      <View style={styles.tiles}>
        <View style={styles.tilePair}>{RECORD_STATUSES.slice(0, 2).map(renderTile)}</View>
        <View style={styles.tilePair}>{RECORD_STATUSES.slice(2).map(renderTile)}</View>
      </View>
      <CurrentKilometerPoint projectId={project.id} />
    </View>
  );
}

function RoadHeading({project}: {project: UserProject}): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const contract = t('projects.contract', {contractNumber: project.contractNumber});
  return (
    <Row wrap style={styles.heading}>
      <Stack style={styles.road}>
        <AppText variant="cardTitle" color="onSummary" numberOfLines={2}>
          {project.roadName || contract}
        </AppText>
        {Boolean(project.roadName) && (
          <AppText variant="captionStrong" color="onSummary" numberOfLines={1}>
            {contract}
          </AppText>
        )}
      </Stack>
      {project.kmStart !== undefined && (
        <KilometerBadge km={project.kmStart} kmEnd={project.kmEnd} />
      )}
    </Row>
  );
}

const TILE_GAP = 6;

const useStyles = createStylesHook(({colors, radii, shadows, spacing}) => ({
  card: {
    // Covers the top edge of the sync banner.
    zIndex: 1,
    gap: TILE_GAP,
    padding: 10,
    borderRadius: radii.card,
    backgroundColor: colors.primary,
    boxShadow: shadows.primary,
  },
  heading: {paddingHorizontal: TILE_GAP, paddingVertical: spacing.xs},
  road: {flexGrow: 1, flexShrink: 1, flexBasis: 160},
  tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP},
  tilePair: {flexGrow: 1, flexDirection: 'row', gap: TILE_GAP},
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: TILE_GAP,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.summaryTileBorder,
    backgroundColor: colors.summaryTile,
  },
  // Gives tiles with short and long labels about the same width.
  tileLabel: {minWidth: 56},
  selectedTile: {backgroundColor: colors.paper},
}));
