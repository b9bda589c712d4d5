import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Share2 from 'lucide-react-native/icons/share-2';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  Button,
  ProgressBar,
  Row,
  Stack,
  useErrorToast,
  useToast,
  type IconComponent,
} from '../../../components/ui';
import {MIME_TYPES} from '../../../domain/deliverables';
import {useFormatters} from '../../../i18n';
import {usePlatform} from '../../../platform';
import {
  createFileLink,
  downloadDeliverableFile,
  selectIsOnline,
  useAppDispatch,
  useAppSelector,
} from '../../../redux';
import {createStylesHook} from '../../../theme';
import type {DeliverableFile, DeliverableFormat} from '../../../types/api';

interface FileActionsProps {
  file: DeliverableFile;
  format: DeliverableFormat;
  /** Absent when the file is the only one of its job. */
  volumeLabel?: string;
  /** Without a working link, the file can only be downloaded and shared. */
  hasLink: boolean;
}

type FileAction = 'open' | 'share' | 'copyLink';

const ACTION_ICONS: Record<FileAction, IconComponent> = {
  open: ExternalLink,
  share: Share2,
  copyLink: Copy,
};

export function FileActions({file, format, volumeLabel, hasLink}: FileActionsProps): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const {formatBytes} = useFormatters();
  const {sharing, clipboard} = usePlatform();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const showError = useErrorToast();
  const isOnline = useAppSelector(selectIsOnline);
  const [runningAction, setRunningAction] = useState<FileAction>();
  const [downloadProgress, setDownloadProgress] = useState(0);
  const availableActions: FileAction[] = hasLink ? ['open', 'share', 'copyLink'] : ['share'];

  const handlers: Record<FileAction, () => Promise<void>> = {
    async open() {
      const {url} = await dispatch(createFileLink(file.key));
      await sharing.openUrl(url);
    },
    async share() {
      setDownloadProgress(0);
      const path = await dispatch(downloadDeliverableFile(file, setDownloadProgress));
      await sharing.shareFiles([{path, mimeType: MIME_TYPES[format]}]);
    },
    async copyLink() {
      const {url} = await dispatch(createFileLink(file.key));
      await clipboard.setText(url);
      showToast({title: t('deliverables.link.copied'), message: t('deliverables.link.audience')});
    },
  };

  async function runAction(action: FileAction) {
    setRunningAction(action);
    await handlers[action]().catch(showError);
    setRunningAction(undefined);
  }

  return (
    <Stack style={styles.file}>
      {volumeLabel !== undefined && (
        <Row wrap justify="space-between" style={styles.volume}>
          <AppText variant="label">{volumeLabel}</AppText>
          <AppText color="textSecondary">{formatBytes(file.sizeBytes)}</AppText>
        </Row>
      )}
      <Row wrap gap="xxs" style={styles.buttons}>
        {availableActions.map(action => {
          const label = t(`deliverables.file.${action}`);
          return (
            <Button
              key={action}
              variant="text"
              icon={ACTION_ICONS[action]}
              label={label}
              aria-label={volumeLabel ? `${label}: ${volumeLabel}` : label}
              loading={runningAction === action}
              disabled={!isOnline || (runningAction ?? action) !== action}
              onPress={() => runAction(action)}
              style={hasLink ? styles.button : styles.onlyButton}
            />
          );
        })}
      </Row>
      {runningAction === 'share' && (
        <ProgressBar progress={downloadProgress} label={t('deliverables.file.downloading')} />
      )}
    </Stack>
  );
}

const useStyles = createStylesHook(({colors, spacing}) => ({
  file: {
    marginBottom: -spacing.sm,
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  volume: {paddingTop: spacing.sm},
  buttons: {marginHorizontal: -spacing.sm},
  button: {
    flexGrow: 1,
    minWidth: '32%',
    flexDirection: 'column',
    gap: spacing.xxs,
    paddingHorizontal: spacing.xxs,
  },
  onlyButton: {flexGrow: 1},
}));
