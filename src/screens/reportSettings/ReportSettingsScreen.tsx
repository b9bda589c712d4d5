import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EditorUnavailable} from '../../components/editors/EditorUnavailable';
import {
  Banner,
  Button,
  Card,
  Field,
  Footer,
  Screen,
  ScrollContent,
  SectionHeader,
  Segments,
  TopBar,
  useToast,
} from '../../components/ui';
import {useCanManageProject} from '../../components/useCanManageProject';
import {useDiscardGuard} from '../../components/useDiscardGuard';
import {useValidatedForm} from '../../components/useValidatedForm';
import {pickEdits} from '../../domain/edits';
import {
  isSameReportOptions,
  toReportOptions,
  toReportSettings,
  toReportTexts,
  validateReportSettings,
} from '../../domain/reportSettingsForm';
import {LANGUAGE_OPTIONS} from '../../i18n';
import {saveReportSettings, selectProject, useAppDispatch, useAppSelector} from '../../redux';
import type {Project} from '../../types/api';
import type {ScreenProps} from '../../types/navigation';
import {PagePreview} from './components/PagePreview';
import {PartyCard} from './components/PartyCard';
import {SignOffCard} from './components/SignOffCard';

const PAPER_SIZES = ['letter', 'a4'] as const;

export function ReportSettingsScreen({
  navigation,
  route,
}: ScreenProps<'ReportSettings'>): ReactElement {
  const {projectId} = route.params;
  const {t} = useTranslation();
  const project = useAppSelector(state => selectProject(state, projectId));
  const canManage = useCanManageProject(projectId);
  return project && canManage ? (
    <ReportSettingsForm project={project} onClose={navigation.goBack} />
  ) : (
    <EditorUnavailable message={t('reportSettings.unavailable')} />
  );
}

interface ReportSettingsFormProps {
  project: Project;
  onClose: () => void;
}

function ReportSettingsForm({project, onClose}: ReportSettingsFormProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [initialSettings] = useState(project.reportSettings);
  const initialOptions = toReportOptions(initialSettings);
  const [options, setOptions] = useState(initialOptions);

  const form = useValidatedForm({
    defaultValues: toReportTexts(initialSettings),
    validate: texts => validateReportSettings(toReportSettings(texts, options)),
    onSubmit: async texts => {
      const edits = pickEdits(initialSettings, toReportSettings(texts, options));
      await dispatch(saveReportSettings(project.id, {...project.reportSettings, ...edits}));
      showToast({title: t('reportSettings.saved'), message: t('reportSettings.savedMessage')});
      leaveAfterSave();
    },
  });
  const leaveAfterSave = useDiscardGuard(
    form.isDirty || !isSameReportOptions(options, initialOptions),
  );

  return (
    <Screen
      footer={
        <Footer>
          {form.formError !== undefined && <Banner tone="danger" message={form.formError} />}
          <Button
            size="large"
            label={t('common.save')}
            loading={form.isSubmitting}
            onPress={form.submit}
          />
        </Footer>
      }
    >
      <TopBar title={t('reportSettings.title')} subtitle={project.name} onClose={onClose} />
      <ScrollContent>
        <PagePreview project={project} control={form.control} options={options} />
        <PartyCard project={project} party="contractor" control={form.control} />
        <PartyCard project={project} party="client" control={form.control} />
        <Card>
          <SectionHeader title={t('reportSettings.format')} />
          <Field label={t('reportSettings.paperSize')}>
            <Segments
              label={t('reportSettings.paperSize')}
              options={PAPER_SIZES.map(value => ({
                value,
                label: t(`reportSettings.paperSizes.${value}`),
              }))}
              value={options.paperSize}
              onSelect={paperSize => setOptions({...options, paperSize})}
            />
          </Field>
          <Field label={t('reportSettings.language')} hint={t('reportSettings.languageHint')}>
            <Segments
              label={t('reportSettings.language')}
              options={LANGUAGE_OPTIONS}
              value={options.language}
              onSelect={language => setOptions({...options, language})}
            />
          </Field>
        </Card>
        <SignOffCard
          form={form}
          hasSignOff={options.hasSignOff}
          onChange={hasSignOff => setOptions({...options, hasSignOff})}
        />
      </ScrollContent>
    </Screen>
  );
}
