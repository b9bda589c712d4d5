import {memo, useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getInputName} from '../../domain/form/formErrors';
import {buildFormSections, type FormSection} from '../../domain/form/formSections';
import type {Field} from '../../types/api';
import {Card, Divider, SectionHeader, Stack} from '../ui';
import {CalculatedControl} from './CalculatedControl';
import {ChoiceControl} from './ChoiceControl';
import {CoordinatesControl} from './CoordinatesControl';
import {DateTimeControl} from './DateTimeControl';
import {useFormSelector} from './FormContext';
import {InputAnchor} from './InputAnchor';
import {KilometerControl} from './KilometerControl';
import {NumberControl} from './NumberControl';
import {PhotoControl} from './PhotoControl';
import {SignatureControl} from './SignatureControl';
import {TextControl} from './TextControl';

/** The cards of the form in the enclosing `FormProvider`. */
export const FormFields = memo(function FormFieldsContent(): ReactElement {
  const fields = useFormSelector(state => state.fields);
  const sections = useMemo(() => buildFormSections(fields), [fields]);
  const firstDetails = sections.find(section => section.kind === 'details');
  return (
    <Stack gap="lg">
      {sections.map(section => (
        <Section key={section.key} section={section} isFirstDetails={section === firstDetails} />
      ))}
    </Stack>
  );
});

function useIsHidden(fields: readonly Field[]): boolean {
  return useFormSelector(
    ({evaluation}) => fields.length > 0 && fields.every(({key}) => evaluation.hiddenKeys.has(key)),
  );
}

function getSectionFields(section: FormSection): Field[] {
  if (section.kind === 'kilometerPoint') {
    return [];
  }
  return section.kind === 'details' ? section.fields : [section.field];
}

interface SectionProps {
  section: FormSection;
  isFirstDetails: boolean;
}

function Section({section, isFirstDetails}: SectionProps): ReactElement | null {
  const {t} = useTranslation();
  if (useIsHidden(getSectionFields(section))) {
    return null;
  }
  switch (section.kind) {
    case 'kilometerPoint':
      return (
        <Card>
          <KilometerControl />
        </Card>
      );
    case 'coordinates':
      return (
        <CoordinatesControl field={section.field}>
          {section.hasKilometerPoint && (
            <>
              <Divider />
              <KilometerControl />
            </>
          )}
        </CoordinatesControl>
      );
    case 'photo':
      return <PhotoControl field={section.field} />;
    case 'signature':
      return <SignatureControl field={section.field} />;
    case 'details':
      return (
        <Card>
          <SectionHeader title={t(isFirstDetails ? 'form.details' : 'form.moreDetails')} />
          {section.fields.map(field => (
            <DetailField key={field.key} field={field} />
          ))}
        </Card>
      );
  }
}

function DetailField({field}: {field: Field}): ReactElement | null {
  return useIsHidden([field]) ? null : (
    <InputAnchor name={getInputName(field.key)}>{renderControl(field)}</InputAnchor>
  );
}

function renderControl(field: Field): ReactElement {
  switch (field.type) {
    case 'number':
      return field.formula ? (
        <CalculatedControl field={field} formula={field.formula} />
      ) : (
        <NumberControl field={field} />
      );
    case 'date':
    case 'time':
      return <DateTimeControl field={field} mode={field.type} />;
    case 'list':
    case 'multiList':
      return <ChoiceControl field={field} />;
    default:
      return <TextControl field={field} />;
  }
}
