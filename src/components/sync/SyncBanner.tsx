import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {useFormatters} from '../../i18n';
import {
  selectProject,
  selectSyncSummary,
  syncOverCellular,
  useAppDispatch,
  useAppSelector,
} from '../../redux';
import {createStylesHook} from '../../theme';
import {AppText, Button, Card, Divider, Icon, IconTile, Stack, Touchable} from '../ui';
import {useNow} from '../useNow';
import {describeSync} from './describeSync';

interface SyncBannerProps {
  /** Omit it to cover every project. */
  projectId?: string;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function SyncBanner({projectId, onPress, style}: SyncBannerProps): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const {formatRelativeTime} = useFormatters();
  const dispatch = useAppDispatch();
  const now = useNow();
  const summary = useAppSelector(state => selectSyncSummary(state, projectId));
  const isRemoved = useAppSelector(
    state => projectId !== undefined && selectProject(state, projectId)?.isRemoved === true,
  );

  const {tone, icon, title, reason} = describeSync(t, summary, isRemoved);
  const lastSync =
    summary.lastSyncAt === undefined
      ? t('sync.neverSynced')
      : t('sync.lastSync', {time: formatRelativeTime(summary.lastSyncAt, now)});

  const content = (
    <>
      <IconTile icon={icon} tone={tone} size={36} />
      <Stack fill>
        <AppText variant="label" color="heading" tone={tone === 'danger' ? tone : undefined}>
          {title}
        </AppText>
        {reason !== undefined && <AppText variant="caption">{reason}</AppText>}
        <AppText variant="caption" color="textSecondary">
          {lastSync}
        </AppText>
      </Stack>
    </>
  );

  return (
    <Card style={[styles.card, style]}>
      {onPress ? (
        <Touchable
          aria-label={t('sync.open', {title, detail: [reason, lastSync].join(' ').trim()})}
          onPress={onPress}
          style={styles.row}
        >
          {content}
          <Icon icon={ChevronRight} size={18} color="textSecondary" />
        </Touchable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      {summary.isWaitingForWifi && (
        <>
          <Divider />
          <Button
            variant="text"
            label={t('sync.useMobileData')}
            onPress={() => dispatch(syncOverCellular())}
          />
        </>
      )}
    </Card>
  );
}

const useStyles = createStylesHook(({spacing}) => ({
  card: {gap: 0, padding: spacing.xs},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
}));
