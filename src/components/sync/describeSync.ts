import type {TFunction} from 'i18next';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Wifi from 'lucide-react-native/icons/wifi';
import type {Tone} from '../../theme';
import type {ErrorCode, SyncSummary} from '../../types/entities';
import type {IconComponent} from '../ui';

interface SyncDescription {
  tone: Tone;
  icon: IconComponent;
  title: string;
  reason?: string;
}

/** Returns "2 records, 5 photos", or an empty string when nothing is pending. */
export function formatPendingWork(t: TFunction, summary: SyncSummary): string {
  const counts = [
    ['sync.records', summary.pendingRecordCount],
    ['sync.photos', summary.pendingPhotoCount],
    ['sync.changes', summary.pendingItemCount - summary.pendingRecordCount],
  ] as const;
  return counts
    .filter(([, count]) => count > 0)
    .map(([key, count]) => t(key, {count}))
    .join(', ');
}

/** Sync retries a transport failure by itself, so that text asks nothing of the user. */
export function describeSyncError(t: TFunction, code: ErrorCode): string {
  return code === 'offline' || code === 'timeout'
    ? t('sync.reason.unreachable')
    : t(`errors.${code}`);
}

/** Reduces the sync state to the one thing that the user most needs to know. */
export function describeSync(
  t: TFunction,
  summary: SyncSummary,
  isRemoved: boolean,
): SyncDescription {
  const items = formatPendingWork(t, summary);
  const pendingTitle = items && t('sync.pending', {items});
  const error = summary.errorCode && describeSyncError(t, summary.errorCode);
  const attentionCount = summary.conflictCount + summary.rejectedCount;

  if (isRemoved) {
    const title = pendingTitle || t('sync.failed');
    return {tone: 'danger', icon: CloudAlert, title, reason: t('sync.reason.removed')};
  }
  if (attentionCount > 0) {
    const reason = summary.rejectedCount > 0 ? error : t('sync.reason.conflict');
    const title = t('sync.attention', {count: attentionCount});
    return {tone: 'danger', icon: CloudAlert, title, reason};
  }
  if (!summary.isOnline) {
    return pendingTitle
      ? {tone: 'warning', icon: CloudOff, title: pendingTitle, reason: t('sync.reason.offline')}
      : {tone: 'neutral', icon: CloudOff, title: t('sync.offline')};
  }
  if (summary.isWaitingForWifi) {
    const wifi = t('sync.reason.wifi');
    return pendingTitle
      ? {tone: 'warning', icon: Wifi, title: pendingTitle, reason: wifi}
      : {tone: 'neutral', icon: Wifi, title: wifi};
  }
  if (pendingTitle && summary.isSyncing) {
    return {tone: 'info', icon: CloudUpload, title: pendingTitle, reason: t('sync.reason.sending')};
  }
  if (pendingTitle || error) {
    const icon = error ? CloudAlert : CloudUpload;
    return {tone: 'warning', icon, title: pendingTitle || t('sync.failed'), reason: error};
  }
  return summary.lastSyncAt === undefined
    ? {tone: 'info', icon: RefreshCw, title: t('sync.checking')}
    : {tone: 'success', icon: CloudCheck, title: t('sync.upToDate')};
}
