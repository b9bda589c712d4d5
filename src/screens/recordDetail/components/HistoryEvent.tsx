import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useFieldValueFormatter} from '../../../components/records/useFieldValueFormatter';
import {STATUS_APPEARANCE} from '../../../components/StatusChip';
import {AppText, Icon, IconTile, Row, Stack} from '../../../components/ui';
import {formatKilometerPoint} from '../../../domain/kilometerPoint';
import {useFormatters} from '../../../i18n';
import {createStylesHook} from '../../../theme';
import type {Field, FieldValue, RecordEvent, ValueChange} from '../../../types/api';

interface HistoryEventProps {
  event: RecordEvent;
  fields: Field[];
  timeZone: string;
  isLast: boolean;
}

const EVENT_APPEARANCE = {
  ...STATUS_APPEARANCE,
  created: STATUS_APPEARANCE.draft,
  excluded: {tone: 'neutral', icon: EyeOff},
  included: {tone: 'info', icon: Eye},
} as const;

export function HistoryEvent({event, fields, timeZone, isLast}: HistoryEventProps): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  const {type, actorName, occurredAt, comment, changes} = event;
  return (
    <Row role="listitem" gap="md" align="stretch">
      <Stack align="center">
        <IconTile size={32} {...EVENT_APPEARANCE[type]} />
        {!isLast && <View style={styles.connector} />}
      </Stack>
      <Stack fill gap="sm" style={!isLast && styles.spaced}>
        <Stack accessible>
          <AppText variant="label" color="heading">
            {t(`review.history.event.${changes ? 'resubmitted' : type}`)}
          </AppText>
          <AppText color="textSecondary">
            {`${actorName || t('review.deletedUser')} · ${formatDateTime(occurredAt, timeZone)}`}
          </AppText>
        </Stack>
        {Boolean(comment) && (
          <View style={styles.box}>
            <AppText>{comment}</AppText>
          </View>
        )}
        {changes && (
          <Stack gap="sm" style={styles.box}>
            {changes.map(change => (
              <ChangeRow key={change.field} change={change} fields={fields} />
            ))}
            {changes.length === 0 && <AppText>{t('review.history.noChanges')}</AppText>}
          </Stack>
        )}
      </Stack>
    </Row>
  );
}

function ChangeRow({change, fields}: {change: ValueChange; fields: Field[]}): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const formatValue = useFieldValueFormatter();
  const field = fields.find(({key}) => key === change.field);
  const label = field?.label ?? t(change.field === 'kmEnd' ? 'form.km.kmEnd' : 'form.km.km');

  function describeValue(value: FieldValue | undefined): string {
    const number = value?.number;
    if (field?.type === 'photo') {
      return t('records.photoCount', {count: number ?? 0});
    }
    if (field?.type === 'signature') {
      return t(number ? 'review.signed' : 'review.notSigned');
    }
    const kmText = number === undefined ? undefined : formatKilometerPoint(number);
    return (field ? formatValue(field, value) : kmText) ?? t('review.noValue');
  }

  const before = describeValue(change.before);
  const afterText = describeValue(change.after);
  // Replacing a photo or signature leaves the count as it was.
  const after = afterText === before ? t('review.history.replaced', {value: afterText}) : afterText;
  return (
    <Stack accessible role="group" aria-label={t('review.history.change', {label, before, after})}>
      <AppText variant="captionStrong" color="textSecondary">
        {label}
      </AppText>
      <Row wrap gap="xs">
        <AppText color="textSecondary" style={styles.value}>
          {before}
        </AppText>
        <Icon icon={ArrowRight} size={14} color="textSecondary" />
        <AppText variant="label" style={styles.value}>
          {after}
        </AppText>
      </Row>
    </Stack>
  );
}

const useStyles = createStylesHook(({colors, radii, spacing, tones}) => ({
  connector: {flex: 1, width: 2, marginVertical: spacing.xs, backgroundColor: colors.divider},
  spaced: {paddingBottom: spacing.lg},
  box: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: tones.neutral.background,
  },
  value: {flexShrink: 1},
}));
