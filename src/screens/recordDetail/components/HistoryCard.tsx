import CloudOff from 'lucide-react-native/icons/cloud-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Banner, Card, Row, SectionHeader, Skeleton, Stack} from '../../../components/ui';
import {translateError} from '../../../i18n';
import {selectIsOnline, useAppSelector} from '../../../redux';
import type {SectionProps} from '../sectionProps';
import {useRecordHistory} from '../useRecordHistory';
import {HistoryEvent} from './HistoryEvent';

export function HistoryCard(props: SectionProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Card>
      <SectionHeader title={t('review.history.title')} />
      <HistoryContent {...props} />
    </Card>
  );
}

function HistoryContent({record, fields, timeZone}: SectionProps): ReactElement {
  const {t} = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const {events, error, retry} = useRecordHistory(record);

  if (record.sequence === 0) {
    return <AppText color="textSecondary">{t('review.history.notSent')}</AppText>;
  }
  if (error && isOnline) {
    return (
      <Banner
        tone="warning"
        title={t('review.history.failed')}
        message={translateError(t, error)}
        action={{label: t('common.retry'), onPress: retry}}
      />
    );
  }
  if (events) {
    return (
      <Stack role="list">
        {events.map((event, index) => (
          <HistoryEvent
            key={index}
            event={event}
            fields={fields}
            timeZone={timeZone}
            isLast={index === events.length - 1}
          />
        ))}
      </Stack>
    );
  }
  if (!isOnline) {
    return <Banner tone="neutral" icon={CloudOff} message={t('review.history.offline')} />;
  }
  return (
    <Stack accessible role="progressbar" aria-label={t('common.loading')} gap="lg">
      {[0, 1].map(index => (
        <Row key={index} gap="md">
          <Skeleton width={32} height={32} borderRadius={10} />
          <Stack fill gap="sm">
            <Skeleton width="35%" />
            <Skeleton width="70%" />
          </Stack>
        </Row>
      ))}
    </Stack>
  );
}
