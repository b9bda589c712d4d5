import Lock from 'lucide-react-native/icons/lock';
import {useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Banner,
  Button,
  ButtonRow,
  Sheet,
  SwitchRow,
  TextField,
  useToast,
} from '../../../components/ui';
import {useGuardedClose} from '../../../components/useDiscardGuard';
import {useTextField, useValidatedForm} from '../../../components/useValidatedForm';
import {buildCatalogItem, validateCatalogItem} from '../../../domain/catalogs/catalogItemForm';
import {saveCatalog, useAppDispatch} from '../../../redux';
import type {CatalogItem} from '../../../types/api';
import type {CatalogWithItems} from '../../../types/entities';

interface CatalogItemSheetProps {
  catalog: CatalogWithItems;
  /** Absent for a new item. */
  item?: CatalogItem;
  onClose: () => void;
}

/** Mount it to show it. */
export function CatalogItemSheet({catalog, item, onClose}: CatalogItemSheetProps): ReactElement {
  const {id, projectId, name, items} = catalog;
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const wasActive = item?.active ?? true;
  const [active, setActive] = useState(wasActive);
  const isAddingAnother = useRef(false);

  const form = useValidatedForm({
    defaultValues: {label: item?.label ?? '', code: item?.code ?? ''},
    validate: values => validateCatalogItem(values, item ? [] : items),
    messages: {
      'label.duplicate': t('catalogs.item.labelTaken'),
      'code.duplicate': t('catalogs.item.codeTaken'),
    },
    onSubmit: async values => {
      const {code, label} = buildCatalogItem(values);
      const saved = {code: item?.code ?? code, label, active};
      await dispatch(saveCatalog(id, {projectId, name, items: [saved]}));
      if (!item) {
        showToast({title: t('catalogs.item.added', {label})});
      }
      if (isAddingAnother.current) {
        form.restart('label');
      } else {
        onClose();
      }
    },
  });
  const labelField = useTextField(form.control, 'label');
  const codeField = useTextField(form.control, 'code');
  const requestClose = useGuardedClose(form.isDirty || active !== wasActive, onClose);

  function submitItem(addsAnother: boolean) {
    isAddingAnother.current = addsAnother;
    form.submit();
  }

  return (
    <Sheet
      visible
      title={t(item ? 'catalogs.item.editTitle' : 'catalogs.item.newTitle')}
      subtitle={name}
      onClose={requestClose}
      footer={
        <ButtonRow>
          {!item && (
            <Button
              variant="secondary"
              label={t('catalogs.item.addAnother')}
              onPress={() => submitItem(true)}
            />
          )}
          <Button label={t('common.save')} onPress={() => submitItem(false)} />
        </ButtonRow>
      }
    >
      <TextField
        {...labelField}
        {...(!item && form.getNextKeyProps('code'))}
        label={t('catalogs.item.label')}
        required
        autoFocus={!item}
      />
      <TextField
        {...codeField}
        label={t('catalogs.item.code')}
        icon={item && Lock}
        readOnly={item !== undefined}
        placeholder={t('catalogs.item.codePlaceholder')}
        hint={t(item ? 'catalogs.item.codeLocked' : 'catalogs.item.codeHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {item && (
        <SwitchRow
          title={t('catalogs.item.active')}
          subtitle={t('catalogs.item.activeHint')}
          checked={active}
          onChange={setActive}
        />
      )}
      {form.formError !== undefined && <Banner tone="danger" message={form.formError} />}
    </Sheet>
  );
}
