import Calculator from 'lucide-react-native/icons/calculator';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {LabeledValue, ValueGrid} from '../../../components/records/LabeledValue';
import {useFieldValueFormatter} from '../../../components/records/useFieldValueFormatter';
import {Card, SectionHeader} from '../../../components/ui';
import type {FieldType} from '../../../types/api';
import type {SectionProps} from '../sectionProps';

/** These have their own cards. */
const OMITTED_TYPES: FieldType[] = ['coordinates', 'photo', 'signature'];

export function ValuesCard({record, fields}: SectionProps): ReactElement | null {
  const {t} = useTranslation();
  const formatValue = useFieldValueFormatter();
  const valueFields = fields.filter(field => !OMITTED_TYPES.includes(field.type));
  if (valueFields.length === 0) {
    return null;
  }
  return (
    <Card>
      <SectionHeader title={t('form.details')} />
      <ValueGrid>
        {valueFields.map(field => (
          <LabeledValue
            key={field.key}
            label={field.label}
            value={formatValue(field, record.values[field.key])}
            note={
              field.formula &&
              record.values[field.key] && {icon: Calculator, text: t('review.calculated')}
            }
          />
        ))}
      </ValueGrid>
    </Card>
  );
}
