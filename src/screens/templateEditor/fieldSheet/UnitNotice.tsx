import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/ui';
import {formatDecimal} from '../../../domain/decimal';
import {addsDifferentUnits, getConversionFactor} from '../../../domain/templates/units';
import type {Field} from '../../../types/api';

interface UnitNoticeProps {
  field: Field;
  fields: readonly Field[];
}

/** Says how the formula of `field` treats operands in other units. */
export function UnitNotice({field, fields}: UnitNoticeProps): ReactElement | null {
  const {t} = useTranslation();
  if (addsDifferentUnits(field, fields)) {
    return <Banner tone="warning" message={t('templates.formula.mixedUnits')} />;
  }
  const factor = getConversionFactor(field, fields);
  if (factor === undefined || factor === 1) {
    return null;
  }
  const values = {unit: field.unit, factor: formatDecimal(factor)};
  return field.formula?.constant === factor ? (
    <Banner message={t('templates.formula.converted', values)} />
  ) : (
    <Banner tone="warning" message={t('templates.formula.notConverted', values)} />
  );
}
