import {useNavigation} from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import Rows3 from 'lucide-react-native/icons/rows-3';
import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EditorUnavailable} from '../../components/editors/EditorUnavailable';
import {createFieldKey} from '../../components/editors/fieldTypes';
import {FormPreview} from '../../components/form/FormPreview';
import {
  Banner,
  Button,
  ButtonRow,
  Footer,
  Screen,
  ScrollContent,
  SegmentedTabs,
  TopBar,
  useToast,
} from '../../components/ui';
import {useCanManageProject} from '../../components/useCanManageProject';
import {useDiscardGuard} from '../../components/useDiscardGuard';
import {createField, getFieldViolations} from '../../domain/templates/fieldForm';
import {validateTemplateFields} from '../../domain/templateValidation';
import {selectTemplate, useAppSelector} from '../../redux';
import type {Field, FieldType, Template} from '../../types/api';
import type {ScreenProps} from '../../types/navigation';
import {EditorNotices} from './components/EditorNotices';
import {EditorStatus} from './components/EditorStatus';
import {FieldList} from './components/FieldList';
import {FieldTypeSheet} from './components/FieldTypePicker';
import {PdfSettings} from './components/PdfSettings';
import {PublishSheet} from './components/PublishSheet';
import {TemplateMenu} from './components/TemplateMenu';
import {FieldSheet} from './fieldSheet/FieldSheet';
import {useFieldActions} from './useFieldActions';
import {useTemplateDraft} from './useTemplateDraft';

const VIEWS = [
  {value: 'fields', icon: Rows3},
  {value: 'preview', icon: Eye},
  {value: 'pdf', icon: FileText},
] as const;

export function TemplateEditorScreen({route}: ScreenProps<'TemplateEditor'>): ReactElement {
  const {projectId, templateId} = route.params;
  const canManage = useCanManageProject(projectId);
  const template = useAppSelector(state => selectTemplate(state, templateId));
  return canManage && template ? (
    <TemplateEditor key={templateId} template={template} />
  ) : (
    <EditorUnavailable />
  );
}

function TemplateEditor({template}: {template: Template}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const draftState = useTemplateDraft(template);
  const {fields, draft, currentVersion} = draftState;
  const actions = useFieldActions(draftState);
  const goBackAfterSave = useDiscardGuard(draftState.isUnsaved);
  const [view, setView] = useState<(typeof VIEWS)[number]['value']>('fields');
  const [openSheet, setOpenSheet] = useState<'type' | 'publish' | null>(null);
  const [editedField, setEditedField] = useState<Field | null>(null);
  const [hasTriedPublishing, setHasTriedPublishing] = useState(false);
  const errors = useMemo(() => validateTemplateFields(fields), [fields]);
  const closeSheet = () => setOpenSheet(null);

  function startNewField(type: FieldType) {
    closeSheet();
    setEditedField(createField(createFieldKey(), type, fields.length));
  }

  function startPublishing() {
    setHasTriedPublishing(true);
    if (errors.length > 0) {
      const invalidField = fields.find(
        ({key}) => Object.keys(getFieldViolations(errors, key)).length > 0,
      );
      setView('fields');
      setEditedField(invalidField ?? null);
    } else if (draft) {
      setOpenSheet('publish');
    } else {
      const version = template.currentVersion;
      showToast({tone: 'info', title: t('templates.publish.unchanged', {version})});
    }
  }

  return (
    <Screen
      footer={
        <Footer>
          <ButtonRow>
            <Button
              variant="tinted"
              size="large"
              icon={Plus}
              label={t('templates.fields.add')}
              onPress={() => actions.checkCapacity() && setOpenSheet('type')}
            />
            <Button
              variant={draft ? 'primary' : 'secondary'}
              size="large"
              label={t('templates.publish.action')}
              onPress={startPublishing}
            />
          </ButtonRow>
        </Footer>
      }
    >
      <TopBar
        title={template.name}
        subtitle={<EditorStatus template={template} draftState={draftState} />}
        onBack={navigation.goBack}
        actions={<TemplateMenu template={template} draftState={draftState} />}
      />
      <SegmentedTabs
        label={t('templates.views.label')}
        tabs={VIEWS.map(tab => ({...tab, label: t(`templates.views.${tab.value}`)}))}
        value={view}
        onSelect={setView}
      />
      {view === 'fields' && (
        <FieldList
          fields={fields}
          errors={hasTriedPublishing || fields.length > 0 ? errors : []}
          actions={actions}
          header={<EditorNotices template={template} draftState={draftState} />}
          onEdit={setEditedField}
          onAdd={startNewField}
        />
      )}
      {view === 'preview' && (
        <ScrollContent>
          <Banner icon={Eye} message={t('templates.previewNote')} />
          <FormPreview projectId={template.projectId} fields={fields} />
        </ScrollContent>
      )}
      {view === 'pdf' && <PdfSettings template={template} />}

      <FieldTypeSheet
        visible={openSheet === 'type'}
        title={t('templates.fields.add')}
        onSelect={startNewField}
        onClose={closeSheet}
      />
      {editedField && (
        <FieldSheet
          projectId={template.projectId}
          field={editedField}
          fields={fields}
          publishedField={currentVersion?.fields.find(({key}) => key === editedField.key)}
          onSave={actions.save}
          onClose={() => setEditedField(null)}
        />
      )}
      {openSheet === 'publish' && (
        <PublishSheet
          template={template}
          draftState={draftState}
          onPublished={goBackAfterSave}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
