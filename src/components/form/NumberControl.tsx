import type {TFunction} from 'i18next';
import Calculator from 'lucide-react-native/icons/calculator';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatDecimal, formatQuantity} from '../../domain/decimal';
import {getInputName} from '../../domain/form/formErrors';
import {showInputError} from '../../domain/form/formState';
import {getNumberText, setNumberText} from '../../domain/form/textInputs';
import {describeFormula} from '../../domain/formulaText';
import {createStylesHook} from '../../theme';
import type {Field as TemplateField, Formula} from '../../types/api';
import {AppText, Field, Icon, NumberField, Row, useInputBoxStyles} from '../ui';
import {useFormEnvironment, useFormSelector} from './FormContext';
import {useInputError} from './useInputError';

function describeRange(t: TFunction, {min, max}: TemplateField): string | undefined {
  if (min === undefined) {
    return max === undefined ? undefined : t('form.range.max', {max: formatDecimal(max)});
  }
  if (max === undefined) {
    return min === 0 ? undefined : t('form.range.min', {min: formatDecimal(min)});
  }
  return t('form.range.between', {min: formatDecimal(min), max: formatDecimal(max)});
}

export function NumberControl({field}: {field: TemplateField}): ReactElement {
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

export function CalculatedControl({
  field,
  formula,
}: {
  field: TemplateField;
  formula: Formula;
}): ReactElement {
  const styles = useStyles();
  const boxStyles = useInputBoxStyles();
  const {t} = useTranslation();
  const number = useFormSelector(state => state.evaluation.values[field.key]?.number);
  const expression = useFormSelector(state => describeFormula(formula, state.fields));
  const error = useInputError(getInputName(field.key), 'number');
  const isEmpty = number === undefined;
  const text = isEmpty ? t('form.notCalculated') : formatQuantity(number, formula.decimals);
  const unit = field.unit ?? '';

  return (
    <Field
      label={field.label}
      required={field.required}
      hint={expression}
      error={error && isEmpty ? t('form.missingOperands', {expression}) : error}
    >
      <Row
        accessible
        role="group"
        aria-label={`${field.label}: ${text} ${isEmpty ? '' : unit}`.trim()}
        style={[boxStyles.box, styles.box, error !== undefined && boxStyles.invalid]}
      >
        <Icon icon={Calculator} color="accent" />
        <AppText
          variant={isEmpty ? 'bodyLarge' : 'sectionTitle'}
          color={isEmpty ? 'textSecondary' : 'heading'}
          style={styles.value}
        >
          {text}
        </AppText>
        <AppText variant="value" color="textSecondary">
          {unit}
        </AppText>
      </Row>
    </Field>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  box: {borderColor: colors.accentTint, backgroundColor: colors.accentTint},
  value: {flex: 1},
}));
