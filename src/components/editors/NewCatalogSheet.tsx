import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';
import {parseLabelLines, validateLabelLines} from '../../domain/catalogs/catalogItemForm';
import {formatQuantity} from '../../domain/decimal';
import {
  MAX_CATALOG_CODE_LENGTH,
  MAX_CATALOG_ITEM_COUNT,
  MAX_LABEL_LENGTH,
} from '../../domain/limits';
import {validateName} from '../../domain/names';
import {saveCatalog, selectCatalogs, useAppDispatch, useAppSelector} from '../../redux';
import {FormSheet} from '../FormSheet';
import {TextField} from '../ui';
import {useTextField, useValidatedForm} from '../useValidatedForm';

interface NewCatalogSheetProps {
  projectId: string;
  initialName?: string;
  onCreated: (catalogId: string) => void;
  onClose: () => void;
}

/** Creates a catalog with its first items. Mount it to show it. */
export function NewCatalogSheet({
  projectId,
  initialName = '',
  onCreated,
  onClose,
}: NewCatalogSheetProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const catalogs = useAppSelector(state => selectCatalogs(state, projectId));
  const [catalogId] = useState(() => createUuid());
  const otherNames = catalogs.filter(({id}) => id !== catalogId).map(({name}) => name);
  const form = useValidatedForm({
    defaultValues: {name: initialName, labels: ''},
    validate: ({name, labels}) => [
      ...validateName(name, otherNames),
      ...validateLabelLines(labels),
    ],
    messages: {
      'name.duplicate': t('catalogs.nameTaken'),
      'labels.invalid': t('catalogs.labels.hasColumns'),
      'labels.too_long': t('catalogs.labels.tooLong', {limit: MAX_LABEL_LENGTH}),
      'labels.duplicate': t('catalogs.labels.sameStart', {limit: MAX_CATALOG_CODE_LENGTH}),
      'labels.above_maximum': t('catalogs.limit', {limit: formatQuantity(MAX_CATALOG_ITEM_COUNT)}),
    },
    onSubmit: async ({name, labels}) => {
      const items = parseLabelLines(labels);
      await dispatch(saveCatalog(catalogId, {projectId, name: name.trim(), items}));
      onClose();
      onCreated(catalogId);
    },
  });
  const nameField = useTextField(form.control, 'name');
  const labelsField = useTextField(form.control, 'labels');

  return (
    <FormSheet
      title={t('catalogs.create')}
      form={form}
      submitLabel={t('catalogs.createAction')}
      onClose={onClose}
    >
      <TextField
        {...nameField}
        {...form.getNextKeyProps('labels')}
        label={t('catalogs.name')}
        required
        autoFocus={initialName === ''}
      />
      <TextField
        {...labelsField}
        label={t('catalogs.labels.label')}
        placeholder={t('catalogs.labels.placeholder')}
        hint={t('catalogs.labels.hint')}
        autoFocus={initialName !== ''}
        multiline
      />
    </FormSheet>
  );
}
