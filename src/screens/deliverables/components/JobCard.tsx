import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import FileX from 'lucide-react-native/icons/file-x';
import LoaderCircle from 'lucide-react-native/icons/loader-circle';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFilterDescriptions} from '../../../components/filters/useFilterDescriptions';
import {
  AppText,
  Badge,
  Card,
  IconTile,
  Row,
  Stack,
  type IconComponent,
} from '../../../components/ui';
import {useNow} from '../../../components/useNow';
import {useTimeZone} from '../../../components/useTimeZone';
import {DEFAULT_DELIVERABLE_FILTERS, getLinkState} from '../../../domain/deliverables';
import {isSameFilters} from '../../../domain/queries/queryFilters';
import {useFormatters} from '../../../i18n';
import {createStylesHook, type Tone} from '../../../theme';
import type {DeliverableJob, DeliverableStatus} from '../../../types/api';
import {FORMAT_APPEARANCE} from '../formatAppearance';
import {useJobActions} from '../useJobActions';
import {FileActions} from './FileActions';
import {JobMenu} from './JobMenu';
import {JobState} from './JobState';

const STATUS_BADGES: Record<DeliverableStatus | 'withdrawn', {tone: Tone; icon: IconComponent}> = {
  queued: {tone: 'neutral', icon: Clock},
  running: {tone: 'info', icon: LoaderCircle},
  done: {tone: 'success', icon: Check},
  failed: {tone: 'danger', icon: CircleAlert},
  withdrawn: {tone: 'neutral', icon: FileX},
};

export function JobCard({job}: {job: DeliverableJob}): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const {formatBytes, formatDateTime, formatNumber} = useFormatters();
  const {describeFilters} = useFilterDescriptions(job.projectId);
  const timeZone = useTimeZone(job.projectId);
  const linkState = getLinkState(job, useNow());
  const actions = useJobActions(job, linkState, timeZone);
  const {format, recordCount, files} = job;
  const status = job.withdrawnAt ? 'withdrawn' : job.status;
  const title = `${t(`deliverables.format.${format}.name`)} · ${t(`deliverables.format.${format}.content`)}`;
  const details = [
    formatDateTime(job.createdAt, timeZone),
    job.createdByName,
    files.length > 0 && formatBytes(files.reduce((total, file) => total + file.sizeBytes, 0)),
  ];

  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <Row gap="md" align="flex-start">
        <IconTile {...FORMAT_APPEARANCE[format]} size={48} />
        <Stack fill gap="xs">
          <AppText role="heading" variant="cardTitle">
            {title}
          </AppText>
          <Row wrap>
            <Badge label={t(`deliverables.status.${status}`)} {...STATUS_BADGES[status]} />
            <AppText variant="bodyStrong">
              {t('records.count', {count: recordCount, value: formatNumber(recordCount)})}
            </AppText>
          </Row>
        </Stack>
        <Stack style={styles.menu}>
          <JobMenu title={title} fileName={job.name} linkState={linkState} actions={actions} />
        </Stack>
      </Row>
      <Stack gap="xxs">
        <AppText variant="bodyStrong" numberOfLines={3}>
          {isSameFilters(job.queryFilters, DEFAULT_DELIVERABLE_FILTERS)
            ? t('deliverables.defaultFilters')
            : describeFilters(job.queryFilters)}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={1} ellipsizeMode="middle">
          {job.name}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {details.filter(Boolean).join(' · ')}
        </AppText>
      </Stack>
      <JobState job={job} linkState={linkState} timeZone={timeZone} actions={actions} />
      {files.map((file, index) => (
        <FileActions
          key={file.key}
          file={file}
          format={format}
          volumeLabel={
            files.length > 1
              ? t('deliverables.volume', {number: index + 1, total: files.length})
              : undefined
          }
          hasLink={linkState === 'active'}
        />
      ))}
    </Card>
  );
}

const useStyles = createStylesHook(({spacing}) => ({
  card: {gap: spacing.md},
  menu: {margin: -spacing.sm},
}));
