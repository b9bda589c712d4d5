import Cloud from 'lucide-react-native/icons/cloud';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {LabeledValue, ValueGrid} from '../../components/records/LabeledValue';
import {useFieldValueFormatter} from '../../components/records/useFieldValueFormatter';
import {useTemplateFields} from '../../components/records/useTemplateFields';
import {StatusChip} from '../../components/StatusChip';
import {AppText, Badge, Card, Icon, Row, SectionHeader, Stack} from '../../components/ui';
import {useTimeZone} from '../../components/useTimeZone';
import {formatKilometerRange} from '../../domain/kilometerPoint';
import {isFieldDifferent} from '../../domain/recordDifferences';
import {useFormatters} from '../../i18n';
import {createStylesHook} from '../../theme';
import type {Field} from '../../types/api';
import type {ProjectRecord, RecordConflict} from '../../types/entities';
import {ComparedPhotos} from './ComparedPhotos';

type CopyName = 'mine' | 'server';

interface ComparedRow {
  key: string;
  label: string;
  isDifferent: boolean;
  getText: (record: ProjectRecord) => string | undefined;
  /** Set for a photo or signature field. */
  photoField?: Field;
}

const COPY_NAMES: CopyName[] = ['mine', 'server'];
const COPY_ICONS = {mine: Smartphone, server: Cloud};

function useComparedRows({mine, server}: RecordConflict): ComparedRow[] {
  const {t} = useTranslation();
  const formatValue = useFieldValueFormatter();
  const fields = useTemplateFields(mine);
  const kmRow: ComparedRow = {
    key: 'km',
    label: t('form.km.km'),
    isDifferent: mine.km !== server.km || mine.kmEnd !== server.kmEnd,
    getText: ({km, kmEnd}) =>
      km === undefined
        ? undefined
        : t('common.kilometerPoint', {value: formatKilometerRange(km, kmEnd)}),
  };
  const fieldRows = fields.map((field): ComparedRow => {
    const hasPhotos = field.type === 'photo' || field.type === 'signature';
    const describePhotos = ({photos}: ProjectRecord) => {
      const count = photos.filter(photo => photo.fieldKey === field.key).length;
      const text = field.type === 'photo' ? t('records.photoCount', {count}) : t('review.signed');
      return count > 0 ? text : undefined;
    };
    return {
      key: `values.${field.key}`,
      label: field.label,
      isDifferent: isFieldDifferent(field, mine, server),
      getText: hasPhotos ? describePhotos : record => formatValue(field, record.values[field.key]),
      photoField: hasPhotos ? field : undefined,
    };
  });
  return [kmRow, ...fieldRows];
}

/** The copy on this device on the left and the server's on the right, differences first. */
export function CopyComparison({conflict}: {conflict: RecordConflict}): ReactElement {
  const {t} = useTranslation();
  const timeZone = useTimeZone(conflict.mine.projectId);
  const rows = useComparedRows(conflict);
  const differentRows = rows.filter(row => row.isDifferent);
  const identicalRows = rows.filter(row => !row.isDifferent && row.getText(conflict.mine));

  return (
    <>
      <Row align="stretch">
        {COPY_NAMES.map(name => (
          <CopyHeader key={name} name={name} record={conflict[name]} timeZone={timeZone} />
        ))}
      </Row>
      <Card>
        <SectionHeader
          title={t('review.conflict.differences', {count: differentRows.length})}
          caption={differentRows.length === 0 ? t('review.conflict.noDifferences') : undefined}
        />
        {differentRows.map(({key, label, getText, photoField}) => (
          <Stack key={key} gap="sm">
            <AppText role="heading" variant="bodyStrong" color="textSecondary">
              {label}
            </AppText>
            <Row align="stretch">
              {COPY_NAMES.map(name => (
                <CopyCell key={name} name={name} label={label} text={getText(conflict[name])}>
                  {photoField && (
                    <ComparedPhotos
                      field={photoField}
                      record={conflict[name]}
                      otherRecord={conflict[name === 'mine' ? 'server' : 'mine']}
                      timeZone={timeZone}
                    />
                  )}
                </CopyCell>
              ))}
            </Row>
          </Stack>
        ))}
      </Card>
      {identicalRows.length > 0 && (
        <Card>
          <SectionHeader title={t('review.conflict.identical')} />
          <ValueGrid>
            {identicalRows.map(({key, label, getText}) => (
              <LabeledValue key={key} label={label} value={getText(conflict.mine)} />
            ))}
          </ValueGrid>
        </Card>
      )}
    </>
  );
}

interface CopyHeaderProps {
  name: CopyName;
  record: ProjectRecord;
  timeZone: string;
}

function CopyHeader({name, record, timeZone}: CopyHeaderProps): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  return (
    <Card style={[styles.header, name === 'mine' && styles.mine]}>
      <Row>
        <Icon icon={COPY_ICONS[name]} color={name === 'mine' ? 'accent' : 'heading'} />
        <AppText variant="cardTitle" style={styles.shrink}>
          {t(`review.conflict.${name}`)}
        </AppText>
      </Row>
      <AppText variant="caption" color="textSecondary">
        {name === 'mine'
          ? t('review.conflict.mineCaption')
          : formatDateTime(record.updatedAt, timeZone)}
      </AppText>
      <Row>
        {name === 'mine' ? (
          <Badge tone="warning" label={t('review.conflict.notSent')} />
        ) : (
          <StatusChip status={record.status} />
        )}
      </Row>
    </Card>
  );
}

interface CopyCellProps {
  name: CopyName;
  label: string;
  text: string | undefined;
  children: ReactNode;
}

function CopyCell({name, label, text, children}: CopyCellProps): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const copyName = t(`review.conflict.${name}`);
  const displayText = text ?? t('review.noValue');
  return (
    <Stack fill gap="sm" style={[styles.cell, name === 'mine' && styles.mine]}>
      <Stack accessible role="group" aria-label={`${label}, ${copyName}: ${displayText}`} gap="xxs">
        <AppText variant="captionStrong" color={name === 'mine' ? 'accent' : 'textSecondary'}>
          {copyName}
        </AppText>
        <AppText variant={text ? 'value' : 'bodyLarge'} color={text ? 'heading' : 'textSecondary'}>
          {displayText}
        </AppText>
      </Stack>
      {children}
    </Stack>
  );
}

const useStyles = createStylesHook(({colors, radii, spacing, tones}) => ({
  header: {flex: 1, gap: spacing.xs, padding: spacing.md},
  shrink: {flexShrink: 1},
  cell: {
    padding: 10,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: tones.neutral.border,
    backgroundColor: tones.neutral.background,
  },
  mine: {borderColor: colors.accentBorder, backgroundColor: colors.accentTint},
}));
