import {formatPosition} from '../../domain/coordinates';
import {formatQuantity} from '../../domain/decimal';
import {useFormatters} from '../../i18n';
import type {Field, FieldValue} from '../../types/api';

type FieldValueFormatter = (field: Field, value: FieldValue | undefined) => string | undefined;

/** Returns a function that gives the display text of a value, or undefined for an empty one. */
export function useFieldValueFormatter(): FieldValueFormatter {
  const {formatCalendarDate} = useFormatters();
  return (field, {text, number, date, time, choices, position} = {}) => {
    if (number !== undefined) {
      return `${formatQuantity(number, field.formula?.decimals)} ${field.unit ?? ''}`.trim();
    }
    if (date !== undefined) {
      return formatCalendarDate(date);
    }
    if (position) {
      return formatPosition(position);
    }
    return text || time || choices?.map(choice => choice.label).join(', ') || undefined;
  };
}
