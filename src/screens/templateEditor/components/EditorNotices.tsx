import Archive from 'lucide-react-native/icons/archive';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/ui';
import type {Template} from '../../../types/api';
import {useDiscardDraft, useSaveSettings} from '../useTemplateActions';
import type {DraftState} from '../useTemplateDraft';

interface EditorNoticesProps {
  template: Template;
  draftState: DraftState;
}

export function EditorNotices({template, draftState}: EditorNoticesProps): ReactElement {
  const {t} = useTranslation();
  const saveSettings = useSaveSettings(template.id);
  const discardDraft = useDiscardDraft(template, draftState);
  const version = template.currentVersion;
  return (
    <>
      {template.archived && (
        <Banner
          tone="neutral"
          icon={Archive}
          message={t('templates.archivedMessage')}
          action={{
            label: t('templates.menu.restore'),
            onPress: () => saveSettings({archived: false}),
          }}
        />
      )}
      {draftState.hasOtherDraft && (
        <Banner
          tone="warning"
          title={t('templates.otherDraft.title')}
          message={t('templates.otherDraft.message')}
          action={{label: t('templates.otherDraft.action'), onPress: draftState.showOtherDraft}}
        />
      )}
      {draftState.isOutdated && (
        <Banner
          tone="warning"
          title={t('templates.outdated.title', {version})}
          message={t('templates.outdated.message')}
          action={{label: t('templates.outdated.action', {version}), onPress: discardDraft}}
        />
      )}
    </>
  );
}
