import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {resolveDateRange} from '../../domain/dateFilter';
import {toWallClock} from '../../domain/timeZone';
import {useFormatters} from '../../i18n';
import {usePlatform} from '../../platform';
import type {DateFilter, DatePreset} from '../../types/api';
import {Button, ButtonRow, Divider, RadioRow, Segments, SelectField, Sheet, Stack} from '../ui';

interface DateFilterSheetProps {
  filter: DateFilter | undefined;
  timeZone: string;
  hasBasisChoice: boolean;
  onChange: (filter: DateFilter | undefined) => void;
  onClose: () => void;
}

type RangeEnd = 'from' | 'to';

const PRESETS: DatePreset[] = ['today', 'last7Days', 'last30Days', 'thisMonth', 'lastMonth'];
const BASES: DateFilter['basis'][] = ['created', 'approved'];
const RANGE_ENDS: RangeEnd[] = ['from', 'to'];

/** Every choice applies at once. A preset closes the sheet; a date makes the range a fixed one. */
export function DateFilterSheet({
  filter,
  timeZone,
  hasBasisChoice,
  onChange,
  onClose,
}: DateFilterSheetProps): ReactElement {
  const {t} = useTranslation();
  const {formatCalendarDate} = useFormatters();
  const {DateTimePicker, clock} = usePlatform();
  const [editedEnd, setEditedEnd] = useState<RangeEnd>();
  const basis = filter?.basis ?? 'created';
  const range = filter ? resolveDateRange(filter, clock.now(), timeZone) : {};

  function changeBasis(nextBasis: DateFilter['basis']) {
    // Without a range, the approval date still selects the records that have one.
    const isUnrestricted = nextBasis === 'created' && !range.from && !range.to;
    onChange(isUnrestricted ? undefined : {...filter, basis: nextBasis});
  }

  function changeDate(end: RangeEnd, date: string) {
    const from = end === 'from' ? date : range.from;
    const to = end === 'to' ? date : range.to;
    const isReversed = from !== undefined && to !== undefined && from > to;
    setEditedEnd(undefined);
    onChange(isReversed ? {basis, from: date, to: date} : {basis, from, to});
  }

  function applyAndClose(nextFilter: DateFilter | undefined) {
    onChange(nextFilter);
    onClose();
  }

  const footer = (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('common.clear')}
        onPress={() => applyAndClose(undefined)}
      />
      <Button label={t('common.done')} onPress={onClose} />
    </ButtonRow>
  );

  return (
    <Sheet visible title={t('filters.date.label')} footer={footer} onClose={onClose}>
      {hasBasisChoice && (
        <Segments
          label={t('filters.date.basis.label')}
          options={BASES.map(value => ({value, label: t(`filters.date.basis.${value}`)}))}
          value={basis}
          onSelect={changeBasis}
        />
      )}
      <Stack>
        {PRESETS.map(preset => (
          <Stack key={preset}>
            <RadioRow
              title={t(`filters.date.preset.${preset}`)}
              checked={filter?.preset === preset}
              onChange={() => applyAndClose({basis, preset})}
            />
            <Divider />
          </Stack>
        ))}
      </Stack>
      <ButtonRow>
        {RANGE_ENDS.map(end => (
          <SelectField
            key={end}
            label={t(`filters.date.${end}`)}
            placeholder={t('filters.date.any')}
            value={range[end] && formatCalendarDate(range[end])}
            onPress={() => setEditedEnd(end)}
          />
        ))}
      </ButtonRow>
      {editedEnd && (
        <DateTimePicker
          mode="date"
          value={range[editedEnd] ?? toWallClock(clock.now(), timeZone).date}
          onConfirm={date => changeDate(editedEnd, date)}
          onCancel={() => setEditedEnd(undefined)}
        />
      )}
    </Sheet>
  );
}
