import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {listPhotos} from '../../domain/recordPhotos';
import {useFormatters} from '../../i18n';
import {selectUser, useAppSelector} from '../../redux';
import {createStylesHook} from '../../theme';
import type {ProjectRecord} from '../../types/entities';
import {PhotoImage} from '../photos/PhotoImage';
import {AppText, Card, CheckMark, Icon, Row, Stack} from '../ui';
import {describeRecord} from './describeRecord';
import {isRejected, RecordBadges, RecordSyncLabel} from './RecordBadges';
import {useTemplateFields} from './useTemplateFields';

interface RecordCardProps {
  record: ProjectRecord;
  timeZone: string;
  /** Must keep its identity, so that an update of one record re-renders only its card. */
  onPress: (record: ProjectRecord) => void;
  /** When defined, the card is a checkbox. */
  isSelected?: boolean;
}

const THUMBNAIL_SIZE = 72;

export const RecordCard = memo(function RecordCardContent({
  record,
  timeZone,
  onPress,
  isSelected,
}: RecordCardProps): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const {formatDate, formatDateTime} = useFormatters();
  const isOwn = useAppSelector(state => selectUser(state)?.id === record.authorId);
  const isSelectable = isSelected !== undefined;
  const comment = isOwn && record.status === 'returned' ? record.returnComment : undefined;
  const byline = isOwn
    ? formatDateTime(record.createdAt, timeZone)
    : `${formatDate(record.createdAt, timeZone)} · ${record.authorName}`;
  // Another author's record can only have come from the server.
  const hasSyncLabel =
    !isSelectable && (isOwn || record.syncState !== 'synced' || isRejected(record));
  const syncText = t(
    isRejected(record) ? 'sync.state.rejected' : `common.syncState.${record.syncState}`,
  );

  return (
    <Card
      role={isSelectable ? 'checkbox' : 'button'}
      aria-checked={isSelectable ? isSelected : undefined}
      aria-label={[describeRecord(t, record), byline, syncText, comment].filter(Boolean).join(', ')}
      selected={isSelected}
      onPress={() => onPress(record)}
      style={[styles.card, comment !== undefined && styles.returnedCard]}
    >
      <Row gap="md" align="flex-start">
        <Thumbnail record={record} isSelected={isSelected} />
        <Stack fill gap="xs">
          <Row align="flex-start">
            <AppText variant="cardTitle" numberOfLines={4} style={styles.fill}>
              {record.title}
            </AppText>
            {record.recordNumber !== undefined && (
              <AppText variant="captionStrong" color="textSecondary" style={styles.number}>
                {t('records.number', {number: record.recordNumber})}
              </AppText>
            )}
          </Row>
          <Row wrap gap="xs">
            <RecordBadges record={record} />
          </Row>
          <Row wrap justify="space-between" gap="xs">
            <AppText
              variant="caption"
              color="textSecondary"
              numberOfLines={2}
              style={styles.byline}
            >
              {byline}
            </AppText>
            {hasSyncLabel && <RecordSyncLabel record={record} />}
          </Row>
        </Stack>
      </Row>
      {comment !== undefined && (
        <View style={styles.comment}>
          <AppText variant="bodyStrong" tone="danger" numberOfLines={3}>
            {comment}
          </AppText>
        </View>
      )}
    </Card>
  );
});

function Thumbnail({
  record,
  isSelected,
}: Pick<RecordCardProps, 'record' | 'isSelected'>): ReactElement {
  const styles = useStyles();
  const photos = listPhotos(useTemplateFields(record), record.photos);
  const photo = photos.find(({localUri, remoteKey}) => localUri ?? remoteKey) ?? photos[0];
  return (
    <View style={styles.thumbnail}>
      {photo ? (
        <PhotoImage isCompact photo={photo} style={styles.image} />
      ) : (
        <Icon icon={ClipboardList} size={26} tone="neutral" />
      )}
      {isSelected !== undefined && (
        <View style={styles.checkMark}>
          <CheckMark checked={isSelected} />
        </View>
      )}
      {photos.length > 1 && (
        <View style={styles.photoCount}>
          <AppText variant="captionStrong" color="onMedia" maxFontSizeMultiplier={1.3}>
            {photos.length}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({colors, radii, spacing, tones}) => ({
  card: {gap: spacing.sm, padding: 10, paddingRight: spacing.md},
  returnedCard: {borderColor: tones.danger.border},
  fill: {flex: 1},
  byline: {flexGrow: 1, flexShrink: 1, flexBasis: 110},
  number: {marginTop: 3},
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.input,
    backgroundColor: tones.neutral.background,
  },
  image: {width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE},
  checkMark: {
    position: 'absolute',
    top: spacing.xs,
    left: spacing.xs,
    borderRadius: 7,
    backgroundColor: colors.surface,
  },
  photoCount: {
    position: 'absolute',
    right: spacing.xs,
    bottom: spacing.xs,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.mediaScrim,
  },
  comment: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: tones.danger.background,
  },
}));
