import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import type {Axis} from '../../domain/coordinates';
import {getInputError} from '../../domain/form/formState';
import {findAxisError} from '../../domain/form/textInputs';
import {formatKilometerPoint} from '../../domain/kilometerPoint';
import {translateFieldError} from '../../i18n';
import type {FieldError, FieldType} from '../../types/api';
import {useFormSelector} from './FormContext';

type InputType = FieldType | 'km';

function describeError(t: TFunction, error: FieldError, type: InputType): string {
  const {code, limit = 0} = error;
  if (code === 'required' && type !== 'text' && type !== 'number' && type !== 'photo') {
    return t(`form.required.${type}`);
  }
  if (code === 'invalid' && (type === 'number' || type === 'km')) {
    return t(`form.invalid.${type}`);
  }
  if (code === 'below_minimum' && type === 'km') {
    return t('form.km.endBeforeStart', {km: formatKilometerPoint(limit)});
  }
  return translateFieldError(t, error);
}

/** Returns the error of an input as a sentence that says what to do. */
export function useInputError(inputName: string, type: InputType): string | undefined {
  const {t} = useTranslation();
  return useFormSelector(state => {
    const error = getInputError(state, inputName);
    return error && describeError(t, error, type);
  });
}

/** Returns the error of the latitude or longitude input of a coordinates field. */
export function useAxisError(fieldKey: string, axis: Axis): string | undefined {
  const {t} = useTranslation();
  const code = useFormSelector(state => findAxisError(state, fieldKey, axis));
  if (code === 'required' || code === 'invalid') {
    return t(`form.${code}.${axis}`);
  }
  return code && translateFieldError(t, {code});
}
