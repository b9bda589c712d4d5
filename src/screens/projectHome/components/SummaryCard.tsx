import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {KilometerBadge} from '../../../components/KilometerBadge';
import {AppText, Gradient, Row, Stack, Touchable} from '../../../components/ui';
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
  statusFilter: RecordStatus[];
  onStatusFilterChange: (statuses: RecordStatus[]) => void;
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
  const records = useAppSelector(state => selectRecords(state, project.id));
  const hasLoaded = useAppSelector(state => selectHasLoadedProject(state, project.id));
  const hasOlderRecords = useAppSelector(state => selectHasOlderRecords(state, project.id));
  const counts = useMemo(
    () => countByStatus(records.filter(record => record.exclusionReason === undefined)),
    [records],
  );
  const contract = t('projects.contract', {contractNumber: project.contractNumber});

  function formatCount(status: RecordStatus): string {
    if (!hasLoaded && records.length === 0) {
      return '–';
    }
    // The device holds only the newest records of a large project; the older ones are approved.
    return formatNumber(counts[status]) + (hasOlderRecords && status === 'approved' ? '+' : '');
  }

  return (
    <View style={styles.card}>
      <Gradient stops={gradients.summary} direction="diagonal" borderRadius={radii.card} />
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
      <View style={styles.tiles}>
        {RECORD_STATUSES.map(status => {
          const label = t(`common.recordStatus.${status}`);
          const value = formatCount(status);
          const isSelected = statusFilter.includes(status);
          const color = isSelected ? 'ink' : 'onSummary';
          return (
            <Touchable
              key={status}
              role="checkbox"
              aria-checked={isSelected}
              aria-label={t('projects.statusCount', {status: label, value})}
              onPress={() => onStatusFilterChange(isSelected ? [] : [status])}
              style={[styles.tile, isSelected && styles.selectedTile]}
            >
              <AppText variant="barTitle" color={color}>
                {value}
              </AppText>
              <AppText variant="captionStrong" color={color}>
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      <CurrentKilometerPoint projectId={project.id} />
    </View>
  );
}

const useStyles = createStylesHook(({colors, radii, shadows, spacing}) => ({
  card: {
    // Covers the top edge of the sync banner.
    zIndex: 1,
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.primary,
    boxShadow: shadows.primary,
  },
  heading: {paddingHorizontal: spacing.xs, paddingTop: spacing.xxs},
  road: {flexGrow: 1, flexShrink: 1, flexBasis: 160},
  tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
  tile: {
    flexGrow: 1,
    minWidth: '22%',
    alignItems: 'center',
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.summaryTileBorder,
    backgroundColor: colors.summaryTile,
  },
  selectedTile: {backgroundColor: colors.paper},
}));
