import {useNavigation} from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import History from 'lucide-react-native/icons/history';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';
import {createFieldKey} from '../../../components/editors/fieldTypes';
import {NameSheet} from '../../../components/editors/NameSheet';
import {VersionHistorySheet} from '../../../components/editors/VersionHistorySheet';
import {ActionSheet, IconButton, useToast} from '../../../components/ui';
import {createUniqueName} from '../../../domain/names';
import {copyFields} from '../../../domain/templates/fieldKeys';
import {toDraftProperties} from '../../../domain/templates/templateDraft';
import {
  saveTemplate,
  selectTemplates,
  updateTemplate,
  useAppDispatch,
  useAppSelector,
} from '../../../redux';
import type {Template} from '../../../types/api';
import type {ScreenProps} from '../../../types/navigation';
import {useDiscardDraft, useSaveSettings} from '../useTemplateActions';
import type {DraftState} from '../useTemplateDraft';

interface TemplateMenuProps {
  template: Template;
  draftState: DraftState;
}

export function TemplateMenu({template, draftState}: TemplateMenuProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation<ScreenProps<'TemplateEditor'>['navigation']>();
  const showToast = useToast();
  const saveSettings = useSaveSettings(template.id);
  const discardDraft = useDiscardDraft(template, draftState);
  const templates = useAppSelector(state => selectTemplates(state, template.projectId));
  const [openSheet, setOpenSheet] = useState<'menu' | 'rename' | 'duplicate' | 'history' | null>(
    null,
  );
  const closeSheet = () => setOpenSheet(null);
  const names = templates.map(({name}) => name);
  const isPublished = template.currentVersion > 0;

  async function duplicateTemplate(name: string) {
    const templateId = createUuid();
    const draft = toDraftProperties({fields: copyFields(draftState.fields, createFieldKey)});
    await dispatch(saveTemplate(templateId, {...template, ...draft, name, archived: false}));
    navigation.setParams({templateId});
    showToast({
      title: t('templates.menu.duplicated'),
      message: t('templates.menu.duplicatedMessage'),
    });
  }

  async function archiveTemplate() {
    if (await saveSettings({archived: true})) {
      navigation.goBack();
      showToast({
        icon: Archive,
        tone: 'neutral',
        title: t('templates.menu.archiveDone'),
        action: {label: t('common.undo'), onPress: () => saveSettings({archived: false})},
      });
    }
  }

  const nameSheetProps = {
    label: t('templates.name'),
    duplicateMessage: t('templates.nameTaken'),
    onClose: closeSheet,
  };
  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('templates.menu.open')}
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet
        visible={openSheet === 'menu'}
        title={template.name}
        onClose={closeSheet}
        actions={[
          {icon: Pencil, label: t('templates.menu.rename'), onPress: () => setOpenSheet('rename')},
          {
            icon: Copy,
            label: t('templates.menu.duplicate'),
            onPress: () => setOpenSheet('duplicate'),
          },
          isPublished && {
            icon: History,
            label: t('templates.menu.history'),
            onPress: () => setOpenSheet('history'),
          },
          template.archived
            ? {
                icon: ArchiveRestore,
                label: t('templates.menu.restore'),
                onPress: () => saveSettings({archived: false}),
              }
            : {
                icon: Archive,
                label: t('templates.menu.archive'),
                description: t('templates.menu.archiveDescription'),
                onPress: archiveTemplate,
              },
          isPublished &&
            draftState.draft && {
              icon: RotateCcw,
              label: t('templates.menu.discardDraft'),
              destructive: true,
              onPress: discardDraft,
            },
        ]}
      />
      {openSheet === 'rename' && (
        <NameSheet
          {...nameSheetProps}
          title={t('templates.menu.rename')}
          submitLabel={t('common.save')}
          initialName={template.name}
          otherNames={names.filter(name => name !== template.name)}
          onSubmit={name => dispatch(updateTemplate(template.id, {name}))}
        />
      )}
      {openSheet === 'duplicate' && (
        <NameSheet
          {...nameSheetProps}
          title={t('templates.menu.duplicate')}
          submitLabel={t('templates.createAction')}
          initialName={createUniqueName(template.name, names)}
          otherNames={names}
          onSubmit={duplicateTemplate}
        />
      )}
      {openSheet === 'history' && <VersionHistorySheet template={template} onClose={closeSheet} />}
    </>
  );
}
