import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import FileX from 'lucide-react-native/icons/file-x';
import ImageOff from 'lucide-react-native/icons/image-off';
import Link2 from 'lucide-react-native/icons/link-2';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Button, ProgressBar, Row, Stack, type IconComponent} from '../../../components/ui';
import type {LinkState} from '../../../domain/deliverables';
import {translateError, useFormatters} from '../../../i18n';
import {selectIsOnline, useAppSelector} from '../../../redux';
import type {Tone} from '../../../theme';
import type {DeliverableJob, DeliverableNote} from '../../../types/api';
import type {JobActions} from '../useJobActions';
import {Note} from './Note';

interface JobStateProps {
  job: DeliverableJob;
  linkState: LinkState | undefined;
  timeZone: string;
  actions: JobActions;
}

const NOTE_ICONS: Record<DeliverableNote['code'], IconComponent> = {
  records_without_coordinates: MapPinOff,
  missing_photos: ImageOff,
  records_deleted: FileX,
};

const LINK_APPEARANCE: Record<LinkState, {tone: Tone; icon: IconComponent}> = {
  active: {tone: 'neutral', icon: Link2},
  expired: {tone: 'warning', icon: Link2Off},
  revoked: {tone: 'danger', icon: Link2Off},
};

/** The progress of a job, its error, or the notes and link of its files. */
export function JobState({job, linkState, timeZone, actions}: JobStateProps): ReactElement {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const isOnline = useAppSelector(selectIsOnline);
  const buttonProps = {variant: 'tinted', loading: actions.isBusy, disabled: !isOnline} as const;
  const regenerateButton = (
    <Button
      {...buttonProps}
      icon={RotateCw}
      label={t('deliverables.regenerate')}
      onPress={actions.regenerateJob}
    />
  );

  if (job.status === 'queued' || job.status === 'running') {
    return (
      <Row gap="md">
        <Stack fill>
          <ProgressBar progress={job.progress} label={t(`deliverables.status.${job.status}`)} />
        </Stack>
        <AppText variant="label">{Math.round(job.progress * 100)}%</AppText>
      </Row>
    );
  }
  if (job.status === 'failed') {
    return (
      <>
        <Note tone="danger" icon={FileX} text={translateError(t, {code: job.error})} />
        {job.error === 'records_changed' ? (
          regenerateButton
        ) : (
          <Button
            {...buttonProps}
            icon={RotateCw}
            label={t('common.retry')}
            onPress={actions.retryJob}
          />
        )}
      </>
    );
  }
  if (!linkState) {
    return (
      <>
        <Note icon={FileX} text={t('deliverables.withdrawn')} />
        {regenerateButton}
      </>
    );
  }

  const linkDate = formatDate(job.linkRevokedAt ?? job.linkExpiresAt, timeZone);
  return (
    <>
      <Stack gap="xs">
        {job.notes.map(({code, count}) => (
          <Note
            key={code}
            icon={NOTE_ICONS[code]}
            text={t(`deliverables.notes.${code}`, {count})}
          />
        ))}
        <Note
          {...LINK_APPEARANCE[linkState]}
          text={t(`deliverables.link.${linkState}`, {date: linkDate})}
        />
      </Stack>
      {linkState === 'expired' && (
        <Button
          {...buttonProps}
          icon={CalendarPlus}
          label={t('deliverables.link.extend')}
          onPress={actions.extendLink}
        />
      )}
    </>
  );
}
