import Calculator from 'lucide-react-native/icons/calculator';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatQuantity} from '../../domain/decimal';
import {getInputName} from '../../domain/form/formErrors';
import {describeFormula} from '../../domain/formulaText';
import {createStylesHook} from '../../theme';
import type {Field as TemplateField, Formula} from '../../types/api';
import {AppText, Field, Icon, Row, useInputBoxStyles} from '../ui';
import {useFormSelector} from './FormContext';
import {useInputError} from './useInputError';

interface CalculatedControlProps {
  field: TemplateField;
  formula: Formula;
}

export function CalculatedControl({field, formula}: CalculatedControlProps): ReactElement {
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
