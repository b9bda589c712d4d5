import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';
import {EditorUnavailable} from '../../components/editors/EditorUnavailable';
import {
  Banner,
  Button,
  Card,
  Footer,
  NumberField,
  Row,
  Screen,
  ScrollContent,
  SectionHeader,
  Stack,
  TextField,
  TopBar,
  useToast,
} from '../../components/ui';
import {useCanManageProject} from '../../components/useCanManageProject';
import {useDiscardGuard} from '../../components/useDiscardGuard';
import {useTextField, useValidatedForm} from '../../components/useValidatedForm';
import {pickEdits} from '../../domain/edits';
import {toProjectFormValues, toProjectInput, validateProjectForm} from '../../domain/projectForm';
import {usePlatform} from '../../platform';
import {saveProject, selectProject, useAppDispatch, useAppSelector} from '../../redux';
import type {ScreenProps} from '../../types/navigation';
import {TimeZoneField} from './components/TimeZoneField';

export function ProjectFormScreen({route}: ScreenProps<'ProjectForm'>): ReactElement {
  const {t} = useTranslation();
  const isNew = route.params === undefined;
  const [projectId] = useState(() => route.params?.projectId ?? createUuid());
  const canManage = useCanManageProject(projectId);
  return isNew || canManage ? (
    <ProjectForm projectId={projectId} isNew={isNew} />
  ) : (
    <EditorUnavailable message={t('projects.form.unavailable')} />
  );
}

function ProjectForm({projectId, isNew}: {projectId: string; isNew: boolean}): ReactElement {
  const {t} = useTranslation();
  const {locale} = usePlatform();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const project = useAppSelector(state => selectProject(state, projectId));
  const storedValues = toProjectFormValues(
    project ?? {name: '', contractNumber: '', timeZone: locale.getTimeZone()},
  );
  const [initialValues] = useState(storedValues);

  const form = useValidatedForm({
    defaultValues: initialValues,
    validate: validateProjectForm,
    messages: {
      'kmStart.invalid': t('projects.form.kmInvalid'),
      'kmEnd.invalid': t('projects.form.kmInvalid'),
      'kmEnd.min_above_max': t('projects.form.kmOrder'),
    },
    onSubmit: async values => {
      const edits = pickEdits(initialValues, values);
      await dispatch(saveProject(projectId, toProjectInput({...storedValues, ...edits})));
      showToast({title: t(isNew ? 'projects.form.created' : 'projects.form.saved')});
      leaveAfterSave();
    },
  });
  const leaveAfterSave = useDiscardGuard(form.isDirty);
  const nameField = useTextField(form.control, 'name');
  const contractNumberField = useTextField(form.control, 'contractNumber');
  const roadNameField = useTextField(form.control, 'roadName');
  const kmStartField = useTextField(form.control, 'kmStart');
  const kmEndField = useTextField(form.control, 'kmEnd');
  const timeZoneField = useTextField(form.control, 'timeZone');

  return (
    <Screen
      footer={
        <Footer>
          {form.formError !== undefined && <Banner tone="danger" message={form.formError} />}
          <Button
            size="large"
            label={t(isNew ? 'projects.form.create' : 'common.save')}
            loading={form.isSubmitting}
            onPress={form.submit}
          />
        </Footer>
      }
    >
      <TopBar
        title={t(isNew ? 'projects.create' : 'projects.form.editTitle')}
        onClose={navigation.goBack}
      />
      <ScrollContent>
        <Card>
          <SectionHeader title={t('projects.form.contractSection')} />
          <TextField
            {...nameField}
            {...form.getNextKeyProps('contractNumber')}
            required
            label={t('projects.form.name')}
          />
          <TextField
            {...contractNumberField}
            {...form.getNextKeyProps('roadName')}
            required
            label={t('projects.form.contractNumber')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </Card>
        <Card>
          <SectionHeader
            title={t('projects.form.roadSection')}
            caption={t('projects.form.roadCaption')}
          />
          <TextField
            {...roadNameField}
            {...form.getNextKeyProps('kmStart')}
            label={t('projects.form.roadName')}
            autoCapitalize="words"
          />
          <Row gap="md" align="flex-start">
            <Stack fill>
              <NumberField
                {...kmStartField}
                label={t('projects.form.kmStart')}
                placeholder={t('form.km.placeholder', {km: '12.000'})}
              />
            </Stack>
            <Stack fill>
              <NumberField
                {...kmEndField}
                label={t('projects.form.kmEnd')}
                placeholder={t('form.km.placeholder', {km: '48.500'})}
              />
            </Stack>
          </Row>
          <TimeZoneField value={timeZoneField.value} onChange={timeZoneField.onChangeText} />
        </Card>
      </ScrollContent>
    </Screen>
  );
}
