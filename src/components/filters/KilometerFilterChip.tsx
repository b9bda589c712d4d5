import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatOptionalKm} from '../../domain/kilometerRangeInput';
import {
  parseKilometerFilter,
  validateKilometerFilter,
  type KilometerFilter,
} from '../../domain/queries/queryFilters';
import {selectProject, useAppSelector} from '../../redux';
import {AppText, Button, ButtonRow, FilterChip, NumberField, Row, Sheet, Stack} from '../ui';
import {useGuardedClose} from '../useDiscardGuard';
import {useTextField, useValidatedForm} from '../useValidatedForm';
import type {FilterChipProps} from './FilterChips';
import {useFilterDescriptions} from './useFilterDescriptions';

export function KilometerFilterChip(props: FilterChipProps): ReactElement {
  const {t} = useTranslation();
  const {describeKilometerFilter} = useFilterDescriptions(props.projectId);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <FilterChip
        label={t('filters.km.label')}
        value={describeKilometerFilter(props.filters)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <KilometerFilterSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function KilometerFilterSheet({
  projectId,
  filters,
  onChange,
  onClose,
}: FilterChipProps & {onClose: () => void}): ReactElement {
  const {t} = useTranslation();
  const project = useAppSelector(state => selectProject(state, projectId));

  function applyAndClose({kmFrom, kmTo}: KilometerFilter) {
    onChange({...filters, kmFrom, kmTo});
    onClose();
  }

  const form = useValidatedForm({
    defaultValues: {kmFrom: formatOptionalKm(filters.kmFrom), kmTo: formatOptionalKm(filters.kmTo)},
    validate: validateKilometerFilter,
    messages: {
      'kmFrom.invalid': t('projects.form.kmInvalid'),
      'kmTo.invalid': t('projects.form.kmInvalid'),
      'kmTo.min_above_max': t('projects.form.kmOrder'),
    },
    onSubmit: async text => applyAndClose(parseKilometerFilter(text)),
  });
  const fromField = useTextField(form.control, 'kmFrom');
  const toField = useTextField(form.control, 'kmTo');
  const requestClose = useGuardedClose(form.isDirty, onClose);

  const footer = (
    <ButtonRow>
      <Button variant="secondary" label={t('common.clear')} onPress={() => applyAndClose({})} />
      <Button label={t('common.apply')} onPress={form.submit} />
    </ButtonRow>
  );

  return (
    <Sheet visible title={t('filters.km.label')} footer={footer} onClose={requestClose}>
      <Row gap="md" align="flex-start">
        <Stack fill>
          <NumberField
            {...fromField}
            label={t('projects.form.kmStart')}
            placeholder={project?.kmStart?.toFixed(3)}
          />
        </Stack>
        <Stack fill>
          <NumberField
            {...toField}
            label={t('projects.form.kmEnd')}
            placeholder={project?.kmEnd?.toFixed(3)}
            onSubmitEditing={form.submit}
          />
        </Stack>
      </Row>
      <AppText color="textSecondary">{t('filters.km.caption')}</AppText>
    </Sheet>
  );
}
