import Asterisk from 'lucide-react-native/icons/asterisk';
import Calculator from 'lucide-react-native/icons/calculator';
import Eye from 'lucide-react-native/icons/eye';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {describeCondition} from '../../../components/editors/describeField';
import {FIELD_TYPE_ICONS} from '../../../components/editors/fieldTypes';
import {NewCatalogSheet} from '../../../components/editors/NewCatalogSheet';
import {
  Banner,
  Button,
  Divider,
  FieldMessage,
  ListRow,
  SelectField,
  Sheet,
  SwitchRow,
  TextField,
} from '../../../components/ui';
import {useGuardedClose} from '../../../components/useDiscardGuard';
import {
  getConditionSources,
  getFormulaOperands,
  holdsChoices,
} from '../../../domain/fieldReferences';
import {describeFormula} from '../../../domain/formulaText';
import {changeFieldType, hasBounds} from '../../../domain/templates/fieldForm';
import {hasSameValueType} from '../../../domain/templates/fieldKeys';
import {selectCatalogsById, useAppSelector} from '../../../redux';
import type {Field} from '../../../types/api';
import {FieldTypeSheet} from '../components/FieldTypePicker';
import {ConditionSheet} from './ConditionSheet';
import {BoundInputs, CatalogInput, UnitInput} from './FieldInputs';
import {FormulaSheet} from './FormulaSheet';
import {UnitNotice} from './UnitNotice';
import {useFieldForm} from './useFieldForm';

interface FieldSheetProps {
  projectId: string;
  /** A field that is not among `fields` is new, and goes last. */
  field: Field;
  fields: readonly Field[];
  /** The same field in the current version. */
  publishedField?: Field;
  onSave: (field: Field) => Promise<boolean>;
  onClose: () => void;
}

/** Mount it to show it. */
export function FieldSheet({
  projectId,
  field,
  fields,
  publishedField,
  onSave,
  onClose,
}: FieldSheetProps): ReactElement {
  const {t} = useTranslation();
  const catalogsById = useAppSelector(selectCatalogsById);
  const [index] = useState(() => fields.findIndex(({key}) => key === field.key));
  const isNew = index < 0;
  const earlierFields = isNew ? fields : fields.slice(0, index);
  const fieldForm = useFieldForm(field, earlierFields, isNew);
  const {form, update, errors, editedField} = fieldForm;
  const requestClose = useGuardedClose(fieldForm.isDirty, onClose);
  const [openSheet, setOpenSheet] = useState<'type' | 'catalog' | 'condition' | 'formula' | null>(
    null,
  );
  const closeSheet = () => setOpenSheet(null);
  const context = {t, fields, catalogsById};

  async function saveField() {
    if (fieldForm.validate() && (await onSave(editedField))) {
      onClose();
    }
  }

  return (
    <>
      <Sheet
        visible
        title={t(isNew ? 'templates.field.newTitle' : 'templates.field.editTitle')}
        onClose={requestClose}
        footer={<Button size="large" label={t('templates.field.save')} onPress={saveField} />}
      >
        <TextField
          ref={fieldForm.inputRefs.label}
          label={t('templates.field.label')}
          required
          autoFocus={isNew}
          enterKeyHint="done"
          value={form.label}
          error={errors.label}
          onChangeText={label => update({label})}
        />
        <SelectField
          label={t('templates.field.type')}
          icon={FIELD_TYPE_ICONS[form.type]}
          value={t(`templates.types.${form.type}.name`)}
          onPress={() => setOpenSheet('type')}
        />
        {form.type === 'number' && <UnitInput fieldForm={fieldForm} />}
        {holdsChoices(editedField) && (
          <CatalogInput
            projectId={projectId}
            fieldForm={fieldForm}
            onCreate={() => setOpenSheet('catalog')}
          />
        )}
        {publishedField && !hasSameValueType(publishedField, editedField) && (
          <Banner tone="warning" message={t('templates.field.retyped')} />
        )}
        {hasBounds(form.type) && <BoundInputs fieldForm={fieldForm} />}
        <View>
          <Divider />
          <SwitchRow
            icon={Asterisk}
            title={t('templates.field.required')}
            subtitle={t('templates.field.requiredHint')}
            checked={form.required}
            onChange={required => update({required})}
          />
          <Divider />
          <ListRow
            icon={Eye}
            title={t('templates.field.condition')}
            subtitle={
              form.condition
                ? describeCondition(form.condition, context)
                : t('templates.condition.always')
            }
            onPress={() => setOpenSheet('condition')}
          />
          {errors.condition !== undefined && <FieldMessage message={errors.condition} />}
          {form.type === 'number' && (
            <>
              <Divider />
              <ListRow
                icon={Calculator}
                title={t('templates.field.formula')}
                subtitle={
                  editedField.formula
                    ? describeFormula(editedField.formula, fields)
                    : t('templates.formula.none')
                }
                onPress={() => setOpenSheet('formula')}
              />
              {errors.formula !== undefined && <FieldMessage message={errors.formula} />}
              <UnitNotice field={editedField} fields={fields} />
            </>
          )}
        </View>
      </Sheet>

      <FieldTypeSheet
        visible={openSheet === 'type'}
        title={t('templates.field.type')}
        value={form.type}
        onSelect={type => {
          update(changeFieldType(form, type));
          closeSheet();
        }}
        onClose={closeSheet}
      />
      {openSheet === 'catalog' && (
        <NewCatalogSheet
          projectId={projectId}
          initialName={form.label.trim()}
          onCreated={catalogId => update({catalogId})}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'condition' && (
        <ConditionSheet
          field={editedField}
          sources={getConditionSources(earlierFields, earlierFields.length)}
          onChange={condition => update({condition})}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'formula' && (
        <FormulaSheet
          field={editedField}
          operands={getFormulaOperands(earlierFields, earlierFields.length)}
          onChange={fieldForm.setFormula}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
