import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import Pencil from 'lucide-react-native/icons/pencil';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {RecordBadges, RecordSyncLabel} from '../../components/records/RecordBadges';
import {useTemplateFields} from '../../components/records/useTemplateFields';
import {
  AppText,
  Avatar,
  Button,
  Footer,
  Row,
  Screen,
  ScrollContent,
  Stack,
  TopBar,
} from '../../components/ui';
import {useTimeZone} from '../../components/useTimeZone';
import {evaluateFields} from '../../domain/fieldValues';
import {canEditRecord, canReviewRecord, canSupervise} from '../../domain/permissions';
import {useFormatters} from '../../i18n';
import {selectProject, selectTemplate, selectUser, useAppSelector} from '../../redux';
import type {ProjectRecord} from '../../types/entities';
import type {ScreenProps} from '../../types/navigation';
import {ExclusionMenu} from './components/ExclusionMenu';
import {HistoryCard} from './components/HistoryCard';
import {LocationCard} from './components/LocationCard';
import {PhotosCard} from './components/PhotosCard';
import {RecordBanners} from './components/RecordBanners';
import {ReviewButtons} from './components/ReviewButtons';
import {SignatureCard} from './components/SignatureCard';
import {ValuesCard} from './components/ValuesCard';
import {useOpenNextRecord} from './useOpenNextRecord';

interface RecordDetailProps extends ScreenProps<'RecordDetail'> {
  record: ProjectRecord;
}

export function RecordDetail({record, navigation, route}: RecordDetailProps): ReactElement {
  const {projectId, id: recordId, recordNumber} = record;
  const {t} = useTranslation();
  const timeZone = useTimeZone(projectId);
  const userId = useAppSelector(state => selectUser(state)?.id ?? '');
  const project = useAppSelector(state => selectProject(state, projectId));
  const templateName = useAppSelector(state => selectTemplate(state, record.templateId)?.name);
  const allFields = useTemplateFields(record);
  const openNextRecord = useOpenNextRecord({navigation, route});

  const {hiddenKeys} = evaluateFields(allFields, record.values);
  const fields = allFields.filter(field => !hiddenKeys.has(field.key));
  const sectionProps = {record, fields, timeZone};
  const role = project && !project.isRemoved ? project.role : undefined;

  function renderActions(): ReactElement | false {
    if (record.syncState === 'conflict') {
      return (
        <Button
          size="large"
          icon={GitCompareArrows}
          label={t('review.conflict.action')}
          onPress={() => navigation.navigate('RecordConflict', {projectId, recordId})}
        />
      );
    }
    if (canEditRecord(userId, record)) {
      return (
        <Button
          size="large"
          icon={Pencil}
          label={t('common.edit')}
          onPress={() => navigation.navigate('RecordForm', {projectId, recordId})}
        />
      );
    }
    // Without its fields the content is not on the screen, so it cannot be reviewed.
    return (
      role !== undefined &&
      canReviewRecord(role, record) &&
      allFields.length > 0 && (
        <ReviewButtons
          record={record}
          fields={fields}
          isInitiallyLocked={route.params.isNextInReview === true}
          onReviewed={toastTitle => openNextRecord(record, toastTitle)}
        />
      )
    );
  }

  const actions = renderActions();
  const version = t('records.templateVersion', {version: record.templateVersion});
  return (
    <Screen footer={actions && <Footer>{actions}</Footer>}>
      <TopBar
        title={
          recordNumber === undefined
            ? t('review.record')
            : t('records.number', {number: recordNumber})
        }
        subtitle={templateName ? `${templateName} · ${version}` : version}
        onBack={navigation.goBack}
        actions={
          role !== undefined &&
          canSupervise(role) &&
          record.status !== 'draft' && <ExclusionMenu record={record} />
        }
      />
      <ScrollContent>
        <RecordHeading record={record} timeZone={timeZone} />
        <RecordBanners {...sectionProps} />
        <PhotosCard {...sectionProps} />
        <ValuesCard {...sectionProps} />
        <LocationCard {...sectionProps} />
        {fields
          .filter(field => field.type === 'signature')
          .map(field => (
            <SignatureCard key={field.key} record={record} field={field} />
          ))}
        <HistoryCard record={record} fields={allFields} timeZone={timeZone} />
      </ScrollContent>
    </Screen>
  );
}

/** About two lines. A longer title takes smaller type, so that the photos stay in view. */
const MAX_PAGE_TITLE_LENGTH = 48;

interface RecordHeadingProps {
  record: ProjectRecord;
  timeZone: string;
}

function RecordHeading({record, timeZone}: RecordHeadingProps): ReactElement {
  const {formatDateTime} = useFormatters();
  return (
    <Stack gap="md">
      <Stack gap="sm">
        <AppText
          role="heading"
          variant={record.title.length > MAX_PAGE_TITLE_LENGTH ? 'barTitle' : 'pageTitle'}
        >
          {record.title}
        </AppText>
        <Row wrap>
          <RecordBadges record={record} />
        </Row>
      </Stack>
      <Row wrap justify="space-between">
        <Row gap="md" style={styles.author}>
          <Avatar name={record.authorName} size={36} />
          <Stack style={styles.author}>
            <AppText variant="label">{record.authorName}</AppText>
            <AppText color="textSecondary">{formatDateTime(record.createdAt, timeZone)}</AppText>
          </Stack>
        </Row>
        <RecordSyncLabel record={record} />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  author: {flexShrink: 1},
});
