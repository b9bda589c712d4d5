import {useNavigation} from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import EyeOff from 'lucide-react-native/icons/eye-off';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Route from 'lucide-react-native/icons/route';
import Trash2 from 'lucide-react-native/icons/trash-2';
import User from 'lucide-react-native/icons/user';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {KilometerBadge} from '../../../components/KilometerBadge';
import {describeSyncError} from '../../../components/sync/describeSync';
import {
  AppText,
  Badge,
  Button,
  ButtonRow,
  Card,
  IconButton,
  IconTile,
  ProgressBar,
  Row,
  Stack,
  useConfirm,
  useErrorToast,
  type IconComponent,
} from '../../../components/ui';
import {useFormatters} from '../../../i18n';
import {
  discardSyncItem,
  retrySyncItem,
  selectUploadProgress,
  useAppDispatch,
  useAppSelector,
} from '../../../redux';
import {createStylesHook, type Tone} from '../../../theme';
import type {SyncItem, SyncItemKind, SyncItemState} from '../../../types/entities';

const KIND_ICONS: Record<SyncItemKind, IconComponent> = {
  project: Route,
  membership: User,
  catalog: ListChecks,
  template: LayoutTemplate,
  record: ClipboardList,
  recordDeletion: Trash2,
  review: ClipboardCheck,
  exclusion: EyeOff,
  savedQuery: ChartColumn,
};

const STATE_TONES: Record<SyncItemState, Tone> = {
  waiting: 'neutral',
  blocked: 'neutral',
  retrying: 'warning',
  rejected: 'danger',
  conflict: 'danger',
};

export function SyncItemCard({item}: {item: SyncItem}): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const reason = useItemReason(item);
  const tone = STATE_TONES[item.state];
  const kindLabel = t(`sync.kind.${item.kind}`);
  // An item has no title once its record has left the device.
  const titledItem = {...item, title: item.title || kindLabel};
  return (
    <Card style={styles.card}>
      <Row gap="md" align="flex-start">
        <IconTile icon={KIND_ICONS[item.kind]} tone={tone === 'neutral' ? 'info' : tone} />
        <Stack fill gap="xs">
          <AppText variant="cardTitle" numberOfLines={2}>
            {titledItem.title}
          </AppText>
          <Row wrap>
            <Badge tone={tone} label={t(`sync.state.${item.state}`)} />
            {item.km !== undefined && <KilometerBadge km={item.km} />}
            <AppText variant="caption" color="textSecondary">
              {kindLabel}
            </AppText>
          </Row>
        </Stack>
        <Stack style={styles.discard}>
          <DiscardButton item={titledItem} />
        </Stack>
      </Row>
      {reason !== undefined && (
        <AppText tone={tone === 'danger' ? tone : undefined}>{reason}</AppText>
      )}
      {item.pendingPhotoCount > 0 && <PhotoProgress item={item} />}
      {tone !== 'neutral' && <RecoveryActions item={titledItem} />}
    </Card>
  );
}

function useItemReason({kind, state, error, nextAttemptAt}: SyncItem): string | undefined {
  const {t} = useTranslation();
  const {formatTime} = useFormatters();
  if (kind === 'review' && error?.code === 'conflict') {
    return t('sync.staleReview');
  }
  if (state === 'conflict') {
    return t('sync.reason.conflict');
  }
  if (state === 'blocked') {
    return t('sync.blocked');
  }
  const nextAttempt = nextAttemptAt ? t('sync.nextAttempt', {time: formatTime(nextAttemptAt)}) : '';
  return error && `${describeSyncError(t, error.code)} ${nextAttempt}`.trim();
}

function PhotoProgress({item}: {item: SyncItem}): ReactElement {
  const {t} = useTranslation();
  const uploadProgress = useAppSelector(state => selectUploadProgress(state, item.id));
  const sentCount = item.photoCount - item.pendingPhotoCount;
  const label = t('sync.photoProgress', {sentCount, totalCount: item.photoCount});
  return (
    <Stack gap="xs">
      <AppText variant="captionStrong" color="textSecondary">
        {label}
      </AppText>
      <ProgressBar label={label} progress={uploadProgress ?? sentCount / item.photoCount} />
    </Stack>
  );
}

function DiscardButton({item: {id, title, kind}}: {item: SyncItem}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const showError = useErrorToast();

  async function discardItem(): Promise<void> {
    const hint = kind === 'record' ? t('sync.discardRecordHint') : '';
    const isConfirmed = await confirm({
      icon: Trash2,
      title: t('sync.discardTitle'),
      message: `${t('sync.discardMessage', {title})} ${hint}`.trim(),
      confirmLabel: t('common.discard'),
      destructive: true,
    });
    if (isConfirmed) {
      await dispatch(discardSyncItem(id)).catch(showError);
    }
  }

  const label = t('sync.itemAction', {action: t('common.discard'), title});
  return <IconButton variant="plain" icon={Trash2} label={label} onPress={discardItem} />;
}

function RecoveryActions({item}: {item: SyncItem}): ReactElement {
  const {id, projectId, title, kind, state} = item;
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showError = useErrorToast();
  const getLabels = (action: string) => ({
    label: action,
    'aria-label': t('sync.itemAction', {action, title}),
  });
  const openRecord = () =>
    navigation.navigate(state === 'conflict' ? 'RecordConflict' : 'RecordDetail', {
      projectId,
      recordId: id,
    });

  if (state === 'conflict') {
    return <Button variant="tinted" {...getLabels(t('sync.resolve'))} onPress={openRecord} />;
  }
  return (
    <ButtonRow>
      {(kind === 'record' || kind === 'review') && (
        <Button variant="secondary" {...getLabels(t('sync.openRecord'))} onPress={openRecord} />
      )}
      <Button
        variant="tinted"
        {...getLabels(t('common.retry'))}
        onPress={() => dispatch(retrySyncItem(id)).catch(showError)}
      />
    </ButtonRow>
  );
}

const useStyles = createStylesHook(({spacing}) => ({
  card: {gap: spacing.md},
  discard: {marginHorizontal: -spacing.md},
}));
