import {useRef, useState, type RefObject} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';
import {listChangedProperties} from '../../../domain/templates/fieldChanges';
import {
  buildField,
  toFieldForm,
  validateFieldForm,
  type FieldForm,
} from '../../../domain/templates/fieldForm';
import {applyConversionFactor} from '../../../domain/templates/units';
import {useFormatters} from '../../../i18n';
import type {Field, Formula} from '../../../types/api';
import {translateNumberError} from './translateNumberError';

const TEXT_INPUTS = ['label', 'unit', 'min', 'max'] as const;

export interface FieldFormState {
  form: FieldForm;
  /** The field that saving would store. */
  editedField: Field;
  update: (changes: Partial<FieldForm>) => void;
  setFormula: (formula: Formula | undefined) => void;
  errors: Partial<Record<keyof Field, string>>;
  inputRefs: Record<(typeof TEXT_INPUTS)[number], RefObject<TextInput | null>>;
  isDirty: boolean;
  /** Shows the errors, and focuses the first invalid text input. Returns true when there is none. */
  validate: () => boolean;
}

export function useFieldForm(
  field: Field,
  earlierFields: readonly Field[],
  isNew: boolean,
): FieldFormState {
  const {t} = useTranslation();
  const {locale} = useFormatters();
  const [form, setForm] = useState(() => toFieldForm(field));
  const violations = validateFieldForm(form, earlierFields, locale);
  const isValid = Object.keys(violations).length === 0;
  // A stored field that is already invalid opens with its errors.
  const [areErrorsShown, setAreErrorsShown] = useState(!isNew && !isValid);
  const inputRefs = {
    label: useRef<TextInput>(null),
    unit: useRef<TextInput>(null),
    min: useRef<TextInput>(null),
    max: useRef<TextInput>(null),
  };
  // The field as it was when its formula was set, which tells a conversion factor from a constant.
  const [formulaOrigin, setFormulaOrigin] = useState(field);
  const editedField = applyConversionFactor(buildField(form, locale), earlierFields, [
    ...earlierFields,
    formulaOrigin,
  ]);

  const errors = Object.entries(areErrorsShown ? violations : {}).map(([property, violation]) => [
    property,
    violation.code === 'invalid' && form.type === 'photo'
      ? t('templates.field.wholeNumber')
      : translateNumberError(t, violation),
  ]);

  return {
    form,
    editedField,
    update: changes => setForm(current => ({...current, ...changes})),
    setFormula(formula) {
      setForm(current => ({...current, formula}));
      setFormulaOrigin({...editedField, formula});
    },
    errors: Object.fromEntries(errors),
    inputRefs,
    isDirty: listChangedProperties(field, editedField).length > 0,
    validate() {
      setAreErrorsShown(true);
      const invalidInput = TEXT_INPUTS.find(name => violations[name]);
      if (invalidInput) {
        inputRefs[invalidInput].current?.focus();
      }
      return isValid;
    },
  };
}
