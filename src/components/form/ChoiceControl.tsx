import type {TFunction} from 'i18next';
import History from 'lucide-react-native/icons/history';
import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {listChoiceOptions, sortRecentFirst, type ChoiceOption} from '../../domain/form/choices';
import {getInputName} from '../../domain/form/formErrors';
import {setValue} from '../../domain/form/formState';
import {selectCatalog, selectRecentChoices, useAppSelector} from '../../redux';
import type {CatalogChoice, CatalogItem, Field as TemplateField} from '../../types/api';
import {
  Chip,
  Field,
  MultiOptionSheet,
  OptionSheet,
  Row,
  Segments,
  SelectField,
  Stack,
  type Option,
} from '../ui';
import {useFormEnvironment, useFormSelector} from './FormContext';
import {useInputError} from './useInputError';

const MAX_SEGMENT_COUNT = 4;
const MAX_SHORTCUT_COUNT = 3;
const NO_CHOICES: CatalogChoice[] = [];
const NO_ITEMS: CatalogItem[] = [];

function toSheetOption(t: TFunction, {code, label, isActive, isRecent}: ChoiceOption): Option {
  const codeText = code === label ? undefined : code;
  return {
    value: code,
    label,
    description: isActive ? codeText : t('form.inactiveChoice'),
    icon: isRecent ? History : undefined,
  };
}

/** A list or multi-list field: segments for a short catalog, else a searchable sheet. */
export function ChoiceControl({field}: {field: TemplateField}): ReactElement {
  const {t} = useTranslation();
  const {store} = useFormEnvironment();
  const {key, catalogId = ''} = field;
  const items = useAppSelector(state => selectCatalog(state, catalogId)?.items ?? NO_ITEMS);
  const recentCodes = useAppSelector(state => selectRecentChoices(state, catalogId));
  const selected = useFormSelector(state => state.form.values[key]?.choices ?? NO_CHOICES);
  const error = useInputError(getInputName(key), field.type);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const choiceOptions = useMemo(
    () => listChoiceOptions(items, selected, recentCodes),
    [items, selected, recentCodes],
  );
  const sortedChoices = useMemo(
    () => sortRecentFirst(choiceOptions, recentCodes),
    [choiceOptions, recentCodes],
  );
  const sheetOptions = useMemo(
    () => sortedChoices.map(choice => toSheetOption(t, choice)),
    [sortedChoices, t],
  );

  const isMultiple = field.type === 'multiList';
  const selectedCodes = selected.map(choice => choice.code);
  const fieldProps = {label: field.label, required: field.required, error};

  function selectCodes(codes: readonly string[]) {
    const choices = choiceOptions
      .filter(option => codes.includes(option.code))
      .map(({code, label}) => ({code, label}));
    store.update(state => setValue(state, key, choices.length > 0 ? {choices} : undefined));
  }

  function toggleCode(code: string) {
    if (!selectedCodes.includes(code)) {
      selectCodes(isMultiple ? [...selectedCodes, code] : [code]);
    } else if (isMultiple || !field.required) {
      selectCodes(selectedCodes.filter(selectedCode => selectedCode !== code));
    }
  }

  const activeCount = choiceOptions.filter(option => option.isActive).length;
  if (activeCount > 0 && activeCount <= MAX_SEGMENT_COUNT) {
    return (
      <Field {...fieldProps} hint={isMultiple ? t('form.multipleChoices') : undefined}>
        <Segments
          label={field.label}
          options={choiceOptions.map(({code, label}) => ({value: code, label}))}
          value={isMultiple ? selectedCodes : selectedCodes[0]}
          invalid={error !== undefined}
          onSelect={toggleCode}
        />
      </Field>
    );
  }

  const shortcuts = sortedChoices.slice(0, MAX_SHORTCUT_COUNT).filter(choice => choice.isRecent);
  const sheetProps = {
    visible: isSheetOpen,
    title: field.label,
    options: sheetOptions,
    onClose: () => setIsSheetOpen(false),
  };
  return (
    <Stack gap="xs">
      <SelectField
        {...fieldProps}
        value={selected.map(choice => choice.label).join(', ')}
        onPress={() => setIsSheetOpen(true)}
      />
      {selected.length === 0 && shortcuts.length > 0 && (
        <Row wrap>
          {shortcuts.map(({code, label}) => (
            <Chip key={code} icon={History} label={label} onPress={() => selectCodes([code])} />
          ))}
        </Row>
      )}
      {isMultiple ? (
        <MultiOptionSheet {...sheetProps} values={selectedCodes} onChange={selectCodes} />
      ) : (
        <OptionSheet
          {...sheetProps}
          value={selectedCodes[0]}
          onSelect={code => selectCodes([code])}
          onClear={() => selectCodes([])}
        />
      )}
    </Stack>
  );
}
