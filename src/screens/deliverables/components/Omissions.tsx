import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ImageOff from 'lucide-react-native/icons/image-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {STATUS_APPEARANCE} from '../../../components/StatusChip';
import {Stack} from '../../../components/ui';
import {selectMembers, selectSyncSummary, selectUser, useAppSelector} from '../../../redux';
import type {DeliverableFormat, DeliverablePreview} from '../../../types/api';
import {Note} from './Note';

interface OmissionsProps {
  projectId: string;
  format: DeliverableFormat;
  preview: DeliverablePreview;
}

/** The work that the deliverable will lack. */
export function Omissions({projectId, format, preview}: OmissionsProps): ReactElement | null {
  const {t} = useTranslation();
  const userId = useAppSelector(state => selectUser(state)?.id);
  const {pendingItemCount} = useAppSelector(state => selectSyncSummary(state, projectId));
  const teamPendingCount = useAppSelector(state => selectMembers(state, projectId))
    .filter(member => member.status === 'active' && member.userId !== userId)
    .reduce((total, {pendingCount = 0}) => total + pendingCount, 0);
  const {submitted, returned} = STATUS_APPEARANCE;
  const skippedCount = format === 'kml' ? preview.withoutCoordinatesCount : 0;

  const omissions = (
    [
      {key: 'submitted', icon: submitted.icon, count: preview.omittedSubmittedCount},
      {key: 'returned', icon: returned.icon, count: preview.omittedReturnedCount},
      {key: 'missingPhotos', icon: ImageOff, count: preview.missingPhotoCount},
      {key: 'withoutCoordinates', icon: MapPinOff, count: skippedCount},
      {key: 'teamPending', icon: CloudUpload, count: teamPendingCount},
      {key: 'ownPending', icon: CloudUpload, count: pendingItemCount},
    ] as const
  ).filter(({count}) => count > 0);

  return omissions.length === 0 ? null : (
    <Stack gap="sm">
      {omissions.map(({key, icon, count}) => (
        <Note key={key} icon={icon} text={t(`deliverables.preview.${key}`, {count})} />
      ))}
    </Stack>
  );
}
