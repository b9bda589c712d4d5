import Globe from 'lucide-react-native/icons/globe';
import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {OptionSheet, SelectField} from '../../../components/ui';
import {usePlatform} from '../../../platform';
import {createTimeZoneOptions, getTimeZoneLabel} from '../timeZoneOptions';

interface TimeZoneFieldProps {
  value: string;
  onChange: (timeZone: string) => void;
}

export function TimeZoneField({value, onChange}: TimeZoneFieldProps): ReactElement {
  const {t, i18n} = useTranslation();
  const {locale} = usePlatform();
  const [isOpen, setIsOpen] = useState(false);
  const options = useMemo(
    () => (isOpen ? createTimeZoneOptions([value, locale.getTimeZone()], i18n.language) : []),
    [isOpen, locale, value, i18n.language],
  );
  return (
    <>
      <SelectField
        label={t('projects.form.timeZone')}
        hint={t('projects.form.timeZoneHint')}
        icon={Globe}
        value={getTimeZoneLabel(value, i18n.language)}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        visible={isOpen}
        title={t('projects.form.timeZone')}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
