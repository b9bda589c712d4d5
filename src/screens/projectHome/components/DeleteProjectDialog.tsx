import {useNavigation} from '@react-navigation/native';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, Dialog, TextField, useToast} from '../../../components/ui';
import {useTextField, useValidatedForm} from '../../../components/useValidatedForm';
import {splitSearchWords} from '../../../domain/searchText';
import {deleteProject, useAppDispatch} from '../../../redux';
import type {Project} from '../../../types/api';

interface DeleteProjectDialogProps {
  project: Project;
  onClose: () => void;
}

/** Ignores case, accents and punctuation, which a keyboard can alter or hide. */
function toComparableName(name: string): string {
  return splitSearchWords(name.replace(/[-–—'’"“”.,:;·]/g, ' ')).join(' ');
}

export function DeleteProjectDialog({project, onClose}: DeleteProjectDialogProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const form = useValidatedForm({
    defaultValues: {name: ''},
    validate: ({name}) =>
      name !== '' && toComparableName(name) === toComparableName(project.name)
        ? []
        : [{field: 'name', code: 'invalid'}],
    messages: {'name.invalid': t('projects.deletion.mismatch', {name: project.name})},
    onSubmit: async () => {
      await dispatch(deleteProject(project.id));
      navigation.navigate('ProjectList', undefined, {pop: true});
      showToast({title: t('projects.deletion.done')});
    },
  });
  const nameField = useTextField(form.control, 'name');

  return (
    <Dialog
      visible
      destructive
      icon={Trash2}
      title={t('projects.deletion.title')}
      message={t('projects.deletion.message')}
      confirmLabel={t('common.delete')}
      loading={form.isSubmitting}
      onConfirm={form.submit}
      onCancel={onClose}
    >
      <TextField
        {...nameField}
        label={t('projects.deletion.confirmation')}
        hint={project.name}
        autoCorrect={false}
      />
      {form.formError !== undefined && <Banner tone="danger" message={form.formError} />}
    </Dialog>
  );
}
