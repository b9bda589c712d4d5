import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FieldChangeList} from '../../../components/editors/FieldChangeList';
import {createFieldKey} from '../../../components/editors/fieldTypes';
import {AppText, Banner, Button, Sheet, useErrorToast, useToast} from '../../../components/ui';
import {assignVersionKeys} from '../../../domain/templates/fieldKeys';
import {
  publishTemplate,
  selectIsOnline,
  selectTemplateVersions,
  useAppDispatch,
  useAppSelector,
} from '../../../redux';
import type {Template} from '../../../types/api';
import type {DraftState} from '../useTemplateDraft';

interface PublishSheetProps {
  template: Template;
  draftState: DraftState;
  onPublished: () => void;
  onClose: () => void;
}

/** Lists what the next version changes, and publishes it. Mount it to show it. */
export function PublishSheet({
  template,
  draftState,
  onPublished,
  onClose,
}: PublishSheetProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const showError = useErrorToast();
  const isOnline = useAppSelector(selectIsOnline);
  const versions = useAppSelector(state => selectTemplateVersions(state, template.projectId));
  // Holds the sheet's content still while the new version becomes the current one.
  const [publishedState, setPublishedState] = useState<DraftState | null>(null);
  const {fields, currentVersion, isOutdated, hasOtherDraft} = publishedState ?? draftState;
  const version = (currentVersion?.version ?? 0) + 1;

  async function publishVersion() {
    setPublishedState(draftState);
    const earlierVersions = versions.filter(({templateId}) => templateId === template.id);
    try {
      await dispatch(
        publishTemplate({
          templateId: template.id,
          // The user has just compared the draft with this version, even if it started earlier.
          baseVersionId: template.currentVersionId,
          fields: assignVersionKeys(fields, earlierVersions, createFieldKey),
        }),
      );
      showToast({
        title: t('templates.publish.done', {version}),
        message: template.archived
          ? t('templates.archivedMessage')
          : t(isOnline ? 'templates.publish.ready' : 'templates.publish.queued'),
      });
      onPublished();
    } catch (error) {
      setPublishedState(null);
      showError(error);
    }
  }

  const title = t('templates.publish.title', {version});
  return (
    <Sheet
      visible
      title={title}
      onClose={onClose}
      footer={
        <Button
          size="large"
          label={title}
          loading={publishedState !== null}
          onPress={publishVersion}
        />
      }
    >
      <AppText color="textSecondary" align="center">
        {t(currentVersion ? 'templates.publish.next' : 'templates.publish.first')}
      </AppText>
      {hasOtherDraft && (
        <Banner
          tone="warning"
          title={t('templates.otherDraft.title')}
          message={t('templates.otherDraft.message')}
        />
      )}
      {isOutdated && (
        <Banner
          tone="warning"
          title={t('templates.outdated.title', {version: version - 1})}
          message={t('templates.outdated.message')}
        />
      )}
      <FieldChangeList previousFields={currentVersion?.fields ?? []} fields={fields} />
    </Sheet>
  );
}
