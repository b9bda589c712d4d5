import CloudOff from 'lucide-react-native/icons/cloud-off';
import History from 'lucide-react-native/icons/history';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import SearchX from 'lucide-react-native/icons/search-x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {STATUS_APPEARANCE} from '../../../components/StatusChip';
import {
  AppText,
  Button,
  Icon,
  Row,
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
  const headline = t('records.map.located', {
    count: locatedRecords.length,
    value: formatNumber(locatedRecords.length),
  });
  useChangeAnnouncement(headline);
  const isOnline = useAppSelector(selectIsOnline);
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
    <Stack gap="sm" style={styles.summary}>
      {locatedRecords.length > 0 && (
        <>
          <AppText variant="cardTitle">{headline}</AppText>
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
                  {t(`common.recordStatus.${status}`)}
                </AppText>
              </Stack>
            ))}
          </Row>
        </>
      )}
      {list.matches.length === 0 && renderNote(SearchX, t('records.empty.noMatchTitle'))}
      {unlocatedCount > 0 &&
        renderNote(MapPinOff, t('records.map.unlocated', {count: unlocatedCount}))}
      {list.isPartial && renderNote(History, t('records.map.olderHidden'))}
      {list.olderPages.hasMore && (
        <Button
          variant="tinted"
          label={t('records.map.loadOlder')}
          loading={list.olderPages.isLoading}
          onPress={list.olderPages.loadMore}
        />
      )}
      {!isOnline && renderNote(CloudOff, t('records.map.offline'))}
    </Stack>
  );
}

const useStyles = createStylesHook(({spacing}) => ({
  summary: {paddingHorizontal: spacing.lg, paddingVertical: spacing.md},
  note: {flex: 1},
}));
