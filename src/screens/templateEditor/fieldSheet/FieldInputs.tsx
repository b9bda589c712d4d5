// The inputs of the field sheet that only some field types have.
import Plus from 'lucide-react-native/icons/plus';
import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {describeItemSample} from '../../../components/editors/describeCatalog';
import {
  Button,
  Chip,
  ChipRow,
  Field as LabeledControl,
  NumberField,
  OptionSheet,
  Row,
  SelectField,
  Stack,
  TextField,
} from '../../../components/ui';
import {DEFAULT_MAX_PHOTO_COUNT} from '../../../domain/limits';
import {SUGGESTED_UNITS} from '../../../domain/templates/units';
import {selectCatalogs, useAppSelector} from '../../../redux';
import type {FieldFormState} from './useFieldForm';

interface FieldInputProps {
  fieldForm: FieldFormState;
}

export function CatalogInput({
  projectId,
  fieldForm: {form, update, errors},
  onCreate,
}: FieldInputProps & {projectId: string; onCreate: () => void}): ReactElement {
  const {t} = useTranslation();
  const catalogs = useAppSelector(state => selectCatalogs(state, projectId));
  const [isPicking, setIsPicking] = useState(false);
  const options = useMemo(
    () =>
      catalogs.map(catalog => ({
        value: catalog.id,
        label: catalog.name,
        description: describeItemSample(t, catalog),
      })),
    [catalogs, t],
  );
  const selected = catalogs.find(({id}) => id === form.catalogId);
  const isEmpty = selected?.items.every(item => !item.active);
  const fieldProps = {
    label: t('templates.field.catalogId'),
    required: true,
    error: errors.catalogId,
  };
  const createButton = (
    <Button variant="tinted" icon={Plus} label={t('catalogs.create')} onPress={onCreate} />
  );

  if (catalogs.length === 0) {
    return <LabeledControl {...fieldProps}>{createButton}</LabeledControl>;
  }
  return (
    <Stack gap="sm">
      <SelectField
        {...fieldProps}
        value={selected?.name}
        placeholder={t('templates.field.chooseCatalog')}
        hint={selected && describeItemSample(t, selected)}
        warning={isEmpty ? t('templates.field.emptyCatalog') : undefined}
        onPress={() => setIsPicking(true)}
      />
      {createButton}
      <OptionSheet
        visible={isPicking}
        title={t('templates.field.chooseCatalog')}
        options={options}
        value={form.catalogId}
        onSelect={catalogId => update({catalogId})}
        onClose={() => setIsPicking(false)}
      />
    </Stack>
  );
}

export function UnitInput({fieldForm}: FieldInputProps): ReactElement {
  const {form, update, errors, inputRefs} = fieldForm;
  const {t} = useTranslation();
  return (
    <Stack gap="xxs">
      <TextField
        ref={inputRefs.unit}
        label={t('templates.field.unit')}
        placeholder={t('templates.field.unitPlaceholder')}
        autoCapitalize="none"
        autoCorrect={false}
        value={form.unit}
        error={errors.unit}
        onChangeText={unit => update({unit})}
      />
      <ChipRow>
        {SUGGESTED_UNITS.map(unit => (
          <Chip
            key={unit}
            label={unit}
            selected={unit === form.unit}
            onPress={() => update({unit: unit === form.unit ? '' : unit})}
          />
        ))}
      </ChipRow>
    </Stack>
  );
}

export function BoundInputs({fieldForm}: FieldInputProps): ReactElement {
  const {form, update, errors, inputRefs} = fieldForm;
  const {t} = useTranslation();
  const isPhoto = form.type === 'photo';
  const defaultPhotoCounts = {min: form.required ? 1 : 0, max: DEFAULT_MAX_PHOTO_COUNT};
  return (
    <Row gap="md" align="flex-start">
      {(['min', 'max'] as const).map(bound => (
        <Stack key={bound} fill>
          <NumberField
            ref={inputRefs[bound]}
            label={t(isPhoto ? `templates.field.${bound}Photos` : `templates.field.${bound}`)}
            placeholder={isPhoto ? String(defaultPhotoCounts[bound]) : t('templates.field.noLimit')}
            inputMode={isPhoto ? 'numeric' : 'decimal'}
            allowNegative={!isPhoto}
            value={form[bound]}
            error={errors[bound]}
            onChangeText={text => update({[bound]: text})}
          />
        </Stack>
      ))}
    </Row>
  );
}
