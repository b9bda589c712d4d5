import {
  useController,
  useForm,
  type Control,
  type DefaultValues,
  type FieldErrors,
  type Path,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {translateError, translateFieldError} from '../i18n';
import {toAppError} from '../redux';
import type {FieldError} from '../types/api';
import type {TextFieldProps} from './ui';

type TextValues = Record<string, string>;

interface ValidatedFormOptions<Values extends TextValues> {
  defaultValues: Values & DefaultValues<Values>;
  validate: (values: Values) => FieldError[];
  /** A rejection is shown beside its fields, or as `formError` when it names none. */
  onSubmit: (values: Values) => Promise<unknown>;
  /** Specific wording, keyed by "<field>.<code>". A problem code listed here goes to that field. */
  messages?: Record<string, string>;
}

export interface FormSubmission {
  /** Focuses the first invalid field, or runs `onSubmit`. */
  submit: () => void;
  isSubmitting: boolean;
  isDirty: boolean;
  formError?: string;
}

export interface ValidatedForm<Values extends TextValues> extends FormSubmission {
  control: Control<Values>;
  /** Returns the props that make the keyboard's return key focus the field `name`. */
  getNextKeyProps: (name: Path<Values>) => Partial<TextFieldProps>;
  /** Returns to the default values, and focuses the field `name`. */
  restart: (name: Path<Values>) => void;
}

/** A form of text values that shows the app's and the server's field errors in the same way. */
export function useValidatedForm<Values extends TextValues>({
  defaultValues,
  validate,
  onSubmit,
  messages = {},
}: ValidatedFormOptions<Values>): ValidatedForm<Values> {
  const {t} = useTranslation();
  const getMessage = (error: FieldError) =>
    messages[`${error.field}.${error.code}`] ?? translateFieldError(t, error);

  const {control, reset, setFocus, setError, handleSubmit, formState} = useForm<Values>({
    defaultValues,
    resolver: values => {
      const entries = validate(values).map(error => [
        error.field,
        {type: error.code, message: getMessage(error)},
      ]);
      return entries.length === 0
        ? {values, errors: {}}
        : {values: {}, errors: Object.fromEntries(entries) as FieldErrors<Values>};
    },
  });

  function showRejection(cause: unknown): void {
    const error = toAppError(cause);
    const invalidFields = Object.keys(defaultValues).flatMap(name => {
      const fieldError = error.fieldErrors.find(({field}) => field === name);
      const message = fieldError ? getMessage(fieldError) : messages[`${name}.${error.code}`];
      return message ? [{name: name as Path<Values>, message}] : [];
    });
    invalidFields.forEach(({name, message}, index) =>
      setError(name, {message}, {shouldFocus: index === 0}),
    );
    if (invalidFields.length === 0) {
      setError('root', {message: translateError(t, error)});
    }
  }

  const {isSubmitting, isDirty, errors} = formState;
  const submit = () => {
    if (!isSubmitting) {
      void handleSubmit(values => onSubmit(values).catch(showRejection))();
    }
  };

  return {
    control,
    getNextKeyProps: name => ({
      enterKeyHint: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => setFocus(name),
    }),
    submit,
    restart: name => {
      setFocus(name);
      reset(undefined, {keepFieldsRef: true});
    },
    isSubmitting,
    isDirty,
    formError: errors.root?.message,
  };
}

type TextFieldBinding = Pick<TextFieldProps, 'ref' | 'value' | 'onChangeText' | 'error'>;

/** Returns the props that bind a `TextField` to one value of a form. */
export function useTextField<Values extends TextValues>(
  control: Control<Values>,
  name: Path<Values>,
): TextFieldBinding {
  const {field, fieldState} = useController({control, name});
  return {
    ref: field.ref,
    value: field.value,
    onChangeText: field.onChange,
    error: fieldState.error?.message,
  };
}
