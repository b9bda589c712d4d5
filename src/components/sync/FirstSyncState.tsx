import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {selectSyncSummary, syncNow, useAppDispatch, useAppSelector} from '../../redux';
import {EmptyState, SkeletonList} from '../ui';

/** Replaces the content of a project whose first download has not finished. */
export function FirstSyncState({projectId}: {projectId: string}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {isOnline, errorCode} = useAppSelector(state => selectSyncSummary(state, projectId));
  if (!isOnline) {
    return (
      <EmptyState
        icon={CloudOff}
        tone="neutral"
        title={t('records.empty.offlineTitle')}
        message={t('records.empty.offlineMessage')}
      />
    );
  }
  if (errorCode) {
    return (
      <EmptyState
        icon={CircleAlert}
        tone="danger"
        title={t('records.empty.failedTitle')}
        message={t(`errors.${errorCode}`)}
        action={{label: t('common.retry'), onPress: () => dispatch(syncNow())}}
      />
    );
  }
  return <SkeletonList />;
}
