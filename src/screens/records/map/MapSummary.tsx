import CloudOff from 'lucide-react-native/icons/cloud-off';
import History from 'lucide-react-native/icons/history';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {STATUS_APPEARANCE} from '../../../components/StatusChip';
import {
  AppText,
  Button,
  FieldMessage,
  Icon,
  Row,
  ScrollContent,
  Stack,
  useChangeAnnouncement,
  type IconComponent,
} from '../../../components/ui';
import {countByStatus, RECORD_STATUSES} from '../../../domain/recordList';
import {useFormatters} from '../../../i18n';
import {selectIsOnline, useAppSelector} from '../../../redux';
import {createStylesHook} from '../../../theme';
import type {RecordList} from '../useRecordList';
import type {LocatedRecord} from './recordClusters';

interface MapSummaryProps {
  list: RecordList;
  locatedRecords: LocatedRecord[];
}

/** The legend of the map, and what the map leaves out. */
export function MapSummary({list, locatedRecords}: MapSummaryProps): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  const headline =
    list.matches.length === 0
      ? t('records.empty.noMatchTitle')
      : t('records.map.located', {
          count: locatedRecords.length,
          value: formatNumber(locatedRecords.length),
        });
  useChangeAnnouncement(headline);
  const isOnline = useAppSelector(selectIsOnline);
  const {olderPages} = list;
  const counts = countByStatus(locatedRecords);
  const unlocatedCount = list.matches.length - locatedRecords.length;
  const renderNote = (icon: IconComponent, text: string) => (
    <Row>
      <Icon icon={icon} size={16} color="textSecondary" />
      <AppText color="textSecondary" style={styles.note}>
        {text}
      </AppText>
    </Row>
  );

  return (
    <ScrollContent style={styles.summary} contentContainerStyle={styles.content}>
      <Row wrap justify="space-between">
        <AppText variant="cardTitle">{headline}</AppText>
        {olderPages.hasMore && (
          <Button
            variant="text"
            icon={History}
            label={t('records.map.loadOlder')}
            loading={olderPages.isLoading}
            onPress={olderPages.loadMore}
            style={styles.loadButton}
          />
        )}
      </Row>
      {olderPages.error && <FieldMessage message={t('records.older.failed')} />}
      {locatedRecords.length > 0 && (
        <Row wrap justify="space-between">
          {RECORD_STATUSES.map(status => (
            <Stack key={status} accessible>
              <Row gap="xs">
                <Icon size={15} {...STATUS_APPEARANCE[status]} />
                <AppText variant="cardTitle" tone={STATUS_APPEARANCE[status].tone}>
                  {formatNumber(counts[status])}
                </AppText>
              </Row>
              <AppText variant="captionStrong" color="textSecondary">
                {t(`records.statusGroup.${status}`, {count: counts[status]})}
              </AppText>
            </Stack>
          ))}
        </Row>
      )}
      {unlocatedCount > 0 &&
        renderNote(MapPinOff, t('records.map.unlocated', {count: unlocatedCount}))}
      {list.isPartial && !olderPages.hasMore && renderNote(History, t('records.map.olderHidden'))}
      {!isOnline && renderNote(CloudOff, t('records.map.offline'))}
    </ScrollContent>
  );
}

const useStyles = createStylesHook(({spacing}) => ({
  // Large text and notes scroll, so that the map keeps the larger part of the card.
  summary: {flexGrow: 0, maxHeight: '45%'},
  content: {gap: spacing.sm, paddingTop: spacing.md, paddingBottom: spacing.md},
  loadButton: {marginVertical: -spacing.md, marginHorizontal: -spacing.sm},
  note: {flex: 1},
}));
