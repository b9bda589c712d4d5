import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';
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
import {useDiscardGuard} from '../../components/useDiscardGuard';
import {useTextField, useValidatedForm} from '../../components/useValidatedForm';
import {toProjectFormValues, toProjectInput, validateProjectForm} from '../../domain/projectForm';
import {usePlatform} from '../../platform';
import {
  saveProject,
  selectLanguage,
  selectProject,
  useAppDispatch,
  useAppSelector,
} from '../../redux';
import type {ScreenProps} from '../../types/navigation';
import {TimeZoneField} from './components/TimeZoneField';

export function ProjectFormScreen({navigation, route}: ScreenProps<'ProjectForm'>): ReactElement {
  const {t} = useTranslation();
  const {locale} = usePlatform();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const isNew = route.params === undefined;
  const [projectId] = useState(() => route.params?.projectId ?? createUuid());
  const project = useAppSelector(state => selectProject(state, projectId));
  const language = useAppSelector(selectLanguage);

  const form = useValidatedForm({
    defaultValues: toProjectFormValues(
      project ?? {name: '', contractNumber: '', timeZone: locale.getTimeZone()},
    ),
    validate: validateProjectForm,
    messages: {
      'kmStart.invalid': t('projects.form.kmInvalid'),
      'kmEnd.invalid': t('projects.form.kmInvalid'),
      'kmEnd.min_above_max': t('projects.form.kmOrder'),
    },
    onSubmit: async values => {
      await dispatch(saveProject(projectId, {...toProjectInput(values), language}));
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
                placeholder="0.000"
              />
            </Stack>
            <Stack fill>
              <NumberField {...kmEndField} label={t('projects.form.kmEnd')} placeholder="0.000" />
            </Stack>
          </Row>
          <TimeZoneField value={timeZoneField.value} onChange={timeZoneField.onChangeText} />
        </Card>
      </ScrollContent>
    </Screen>
  );
}
