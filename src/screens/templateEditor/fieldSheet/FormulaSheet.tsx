import isDeepEqual from 'fast-deep-equal';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  AppText,
  CheckboxRow,
  Divider,
  Field as LabeledControl,
  NumberField,
  Segments,
  Stack,
  Stepper,
} from '../../../components/ui';
import {describeFormula} from '../../../domain/formulaText';
import {MAX_FORMULA_DECIMALS, MAX_FORMULA_OPERAND_COUNT} from '../../../domain/limits';
import {formatOptionalNumber, parseOptionalNumber} from '../../../domain/templates/fieldForm';
import {applyConversionFactor, getConversionFactor} from '../../../domain/templates/units';
import {useFormatters} from '../../../i18n';
import {createStylesHook} from '../../../theme';
import type {Field, Formula} from '../../../types/api';
import {RuleSheet} from './RuleSheet';
import {UnitNotice} from './UnitNotice';
import {translateNumberError} from './translateNumberError';

interface FormulaSheetProps {
  field: Field;
  /** The earlier fields that the formula may use. */
  operands: readonly Field[];
  onChange: (formula: Formula | undefined) => void;
  onClose: () => void;
}

interface FormulaForm {
  operator: Formula['operator'];
  selectedKeys: string[];
  constantText: string;
  decimals: number;
}

const OPERATORS = ['product', 'sum'] as const;
const DEFAULT_DECIMALS = 2;

function toFormulaForm(field: Field, operands: readonly Field[]): FormulaForm {
  const {
    operator = 'product',
    fieldKeys = [],
    constant,
    decimals = DEFAULT_DECIMALS,
  } = field.formula ?? {};
  // A conversion factor is not shown as typed, so that it follows the chosen fields.
  const isConversionFactor = constant === getConversionFactor(field, operands);
  const constantText = isConversionFactor ? '' : formatOptionalNumber(constant);
  return {operator, selectedKeys: fieldKeys, constantText, decimals};
}

export function FormulaSheet({
  field,
  operands,
  onChange,
  onClose,
}: FormulaSheetProps): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const {locale} = useFormatters();
  const [initialForm] = useState(() => toFormulaForm(field, operands));
  const [form, setForm] = useState(initialForm);
  const update = (changes: Partial<FormulaForm>) => setForm({...form, ...changes});
  const {operator, selectedKeys, constantText, decimals} = form;
  const [areErrorsShown, setAreErrorsShown] = useState(false);

  const {number: constant, violation} = parseOptionalNumber(constantText, locale);
  const fieldKeys = selectedKeys.filter(key => operands.some(operand => operand.key === key));
  const typedFormula = {operator, fieldKeys, decimals, ...(constant !== undefined && {constant})};
  const editedField = applyConversionFactor({...field, formula: typedFormula}, operands);
  const {formula = typedFormula} = editedField;

  function getOperandsError() {
    if (fieldKeys.length > MAX_FORMULA_OPERAND_COUNT) {
      return t('templates.formula.tooManyOperands', {limit: MAX_FORMULA_OPERAND_COUNT});
    }
    return fieldKeys.length === 0 ? t('templates.formula.operandsRequired') : undefined;
  }

  function submitFormula(nextFormula: Formula | undefined) {
    onChange(nextFormula);
    onClose();
  }

  function applyFormula() {
    setAreErrorsShown(true);
    if (!violation && !getOperandsError()) {
      submitFormula(formula);
    }
  }

  return (
    <RuleSheet
      rule="formula"
      field={field}
      hasCandidates={operands.length > 0}
      isDirty={!isDeepEqual(form, initialForm)}
      onApply={applyFormula}
      onRemove={() => submitFormula(undefined)}
      onClose={onClose}
    >
      <Stack gap="xs" style={styles.expression}>
        <AppText variant="label" color="accent">
          {[t('templates.formula.result'), field.unit].filter(Boolean).join(' · ')}
        </AppText>
        <AppText variant="sectionTitle" color={fieldKeys.length > 0 ? 'heading' : 'textSecondary'}>
          {fieldKeys.length > 0
            ? describeFormula(formula, operands)
            : t('templates.formula.placeholder')}
        </AppText>
      </Stack>
      <Segments
        label={t('templates.formula.operator')}
        options={OPERATORS.map(value => ({
          value,
          label: t(`templates.formula.operators.${value}`),
        }))}
        value={operator}
        onSelect={value => update({operator: value})}
      />
      <LabeledControl
        label={t('templates.formula.operands')}
        error={areErrorsShown ? getOperandsError() : undefined}
      >
        <View>
          {operands.map(({key, label, unit}) => (
            <View key={key}>
              <CheckboxRow
                title={unit ? `${label} (${unit})` : label}
                checked={fieldKeys.includes(key)}
                onChange={isChecked =>
                  update({
                    selectedKeys: isChecked
                      ? [...fieldKeys, key]
                      : fieldKeys.filter(other => other !== key),
                  })
                }
              />
              <Divider />
            </View>
          ))}
        </View>
      </LabeledControl>
      <UnitNotice field={editedField} fields={operands} />
      <NumberField
        label={t(`templates.formula.constant.${operator}`)}
        placeholder={t('templates.field.optional')}
        allowNegative
        value={constantText}
        error={areErrorsShown && violation ? translateNumberError(t, violation) : undefined}
        onChangeText={text => update({constantText: text})}
      />
      <Stepper
        label={t('templates.formula.decimals')}
        value={decimals}
        min={0}
        max={MAX_FORMULA_DECIMALS}
        onChange={value => update({decimals: value})}
      />
    </RuleSheet>
  );
}

const useStyles = createStylesHook(({colors, radii, spacing}) => ({
  expression: {padding: spacing.lg, borderRadius: radii.button, backgroundColor: colors.accentTint},
}));
