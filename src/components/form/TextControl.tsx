import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {getInputName} from '../../domain/form/formErrors';
import {setValue, showInputError} from '../../domain/form/formState';
import {MAX_TEXT_LENGTH} from '../../domain/limits';
import {countCodePoints} from '../../domain/text';
import type {Field} from '../../types/api';
import {TextField} from '../ui';
import {useFormEnvironment, useFormSelector} from './FormContext';
import {useInputError} from './useInputError';

const COUNTER_THRESHOLD = MAX_TEXT_LENGTH * 0.9;

/** Has no `maxLength`, which would cut pasted text without notice; validation reports the excess. */
export function TextControl({field}: {field: Field}): ReactElement {
  const {t} = useTranslation();
  const {store} = useFormEnvironment();
  const inputName = getInputName(field.key);
  const text = useFormSelector(state => state.form.values[field.key]?.text ?? '');
  const error = useInputError(inputName, 'text');
  const length = countCodePoints(text);
  const lengths = {length, max: MAX_TEXT_LENGTH};

  return (
    <TextField
      multiline
      label={field.label}
      required={field.required}
      hint={length > COUNTER_THRESHOLD ? t('form.textLength', lengths) : undefined}
      error={error && length > MAX_TEXT_LENGTH ? t('form.textTooLong', lengths) : error}
      value={text}
      onChangeText={value =>
        store.update(state => setValue(state, field.key, value ? {text: value} : undefined))
      }
      onBlur={() => store.update(state => showInputError(state, inputName))}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: {minHeight: 68},
});
