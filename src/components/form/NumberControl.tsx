import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getInputName} from '../../domain/form/formErrors';
import {showInputError} from '../../domain/form/formState';
import {getNumberText, setNumberText} from '../../domain/form/textInputs';
import type {Field} from '../../types/api';
import {NumberField} from '../ui';
import {useFormEnvironment, useFormSelector} from './FormContext';
import {useInputError} from './useInputError';

function describeRange(t: TFunction, {min, max}: Field): string | undefined {
  if (min === undefined) {
    return max === undefined ? undefined : t('form.range.max', {max});
  }
  if (max === undefined) {
    return min === 0 ? undefined : t('form.range.min', {min});
  }
  return t('form.range.between', {min, max});
}

export function NumberControl({field}: {field: Field}): ReactElement {
  const {t} = useTranslation();
  const {store} = useFormEnvironment();
  const inputName = getInputName(field.key);
  const text = useFormSelector(state => getNumberText(state, field.key));
  const error = useInputError(inputName, 'number');
  return (
    <NumberField
      label={field.label}
      required={field.required}
      suffix={field.unit}
      placeholder={describeRange(t, field)}
      error={error}
      allowNegative={field.min === undefined || field.min < 0}
      returnKeyType="done"
      value={text}
      onChangeText={value => store.update(state => setNumberText(state, field.key, value))}
      onBlur={() => store.update(state => showInputError(state, inputName))}
    />
  );
}
