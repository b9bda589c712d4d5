import isDeepEqual from 'fast-deep-equal';
import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FIELD_TYPE_ICONS} from '../../../components/editors/fieldTypes';
import {
  AppText,
  Field as LabeledControl,
  NumberField,
  OptionSheet,
  Segments,
  SelectField,
} from '../../../components/ui';
import {getConditionOperators} from '../../../domain/fieldReferences';
import {formatOptionalNumber, parseOptionalNumber} from '../../../domain/templates/fieldForm';
import {useFormatters} from '../../../i18n';
import {selectCatalog, useAppSelector} from '../../../redux';
import type {Condition, Field} from '../../../types/api';
import {RuleSheet} from './RuleSheet';
import {translateNumberError} from './translateNumberError';

interface ConditionSheetProps {
  field: Field;
  /** The earlier fields that the condition may test. */
  sources: readonly Field[];
  onChange: (condition: Condition | undefined) => void;
  onClose: () => void;
}

export function ConditionSheet({
  field,
  sources,
  onChange,
  onClose,
}: ConditionSheetProps): ReactElement {
  const {t} = useTranslation();
  const {locale} = useFormatters();
  const {condition} = field;
  const [initialForm] = useState({
    fieldKey: condition?.fieldKey ?? (sources.length === 1 ? sources[0]?.key : undefined),
    operator: condition?.operator ?? 'is',
    code: condition?.code,
    numberText: formatOptionalNumber(condition?.number),
  });
  const [form, setForm] = useState(initialForm);
  const [openPicker, setOpenPicker] = useState<'source' | 'code' | null>(null);
  const [areErrorsShown, setAreErrorsShown] = useState(false);
  const source = sources.find(({key}) => key === form.fieldKey);
  const items = useAppSelector(state => selectCatalog(state, source?.catalogId ?? '')?.items);
  const itemOptions = useMemo(
    () => (items ?? []).filter(item => item.active).map(({code, label}) => ({value: code, label})),
    [items],
  );
  const {number, violation} = parseOptionalNumber(form.numberText, locale);
  const hasOperand = (source?.type === 'number' ? number : form.code) !== undefined;
  const isOperandFlagged = areErrorsShown && !hasOperand;

  function submitCondition(nextCondition: Condition | undefined) {
    onChange(nextCondition);
    onClose();
  }

  function applyCondition() {
    setAreErrorsShown(true);
    if (source && hasOperand) {
      const operand = source.type === 'number' ? {number} : {code: form.code};
      submitCondition({fieldKey: source.key, operator: form.operator, ...operand});
    }
  }

  function selectSource(fieldKey: string) {
    if (fieldKey !== form.fieldKey) {
      setForm({fieldKey, operator: 'is', code: undefined, numberText: ''});
      setAreErrorsShown(false);
    }
  }

  return (
    <>
      <RuleSheet
        rule="condition"
        field={field}
        hasCandidates={sources.length > 0}
        isDirty={!isDeepEqual(form, initialForm)}
        onApply={applyCondition}
        onRemove={() => submitCondition(undefined)}
        onClose={onClose}
      >
        <SelectField
          label={t('templates.condition.source')}
          icon={source && FIELD_TYPE_ICONS[source.type]}
          value={source?.label}
          placeholder={t('templates.condition.chooseSource')}
          error={areErrorsShown && !source ? t('templates.condition.sourceRequired') : undefined}
          onPress={() => setOpenPicker('source')}
        />
        {source && (
          <LabeledControl label={t('templates.condition.operator')}>
            <Segments
              label={t('templates.condition.operator')}
              options={getConditionOperators(source).map(value => ({
                value,
                label: t(`templates.condition.operators.${value}`),
              }))}
              value={form.operator}
              onSelect={operator => setForm({...form, operator})}
            />
          </LabeledControl>
        )}
        {source?.type === 'number' && (
          <NumberField
            label={t('templates.condition.value')}
            suffix={source.unit}
            allowNegative
            value={form.numberText}
            error={
              isOperandFlagged
                ? translateNumberError(t, violation ?? {code: 'required'})
                : undefined
            }
            onChangeText={numberText => setForm({...form, numberText})}
          />
        )}
        {source && source.type !== 'number' && (
          <SelectField
            label={t('templates.condition.value')}
            value={items?.find(({code}) => code === form.code)?.label}
            error={isOperandFlagged ? t('form.required.list') : undefined}
            onPress={() => setOpenPicker('code')}
          />
        )}
        <AppText color="textSecondary">{t('templates.condition.note')}</AppText>
      </RuleSheet>
      <OptionSheet
        visible={openPicker === 'source'}
        title={t('templates.condition.chooseSource')}
        options={sources.map(({key, label, type}) => ({
          value: key,
          label,
          icon: FIELD_TYPE_ICONS[type],
        }))}
        value={form.fieldKey}
        onSelect={selectSource}
        onClose={() => setOpenPicker(null)}
      />
      <OptionSheet
        visible={openPicker === 'code'}
        title={source?.label ?? ''}
        options={itemOptions}
        value={form.code}
        onSelect={code => setForm({...form, code})}
        onClose={() => setOpenPicker(null)}
      />
    </>
  );
}
