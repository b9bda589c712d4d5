import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet} from 'react-native';
import {getInputName} from '../../domain/form/formErrors';
import {setValue} from '../../domain/form/formState';
import {toWallClock} from '../../domain/timeZone';
import {useFormatters} from '../../i18n';
import {usePlatform} from '../../platform';
import type {Field as TemplateField} from '../../types/api';
import {AppText, Button, Field, Icon, IconButton, Row, Touchable, useInputBoxStyles} from '../ui';
import {useFormEnvironment, useFormSelector} from './FormContext';
import {useInputError} from './useInputError';
import {useProjectTimeZone} from './useProjectTimeZone';

interface DateTimeControlProps {
  field: TemplateField;
  mode: 'date' | 'time';
}

export function DateTimeControl({field, mode}: DateTimeControlProps): ReactElement {
  const boxStyles = useInputBoxStyles();
  const {t} = useTranslation();
  const {formatCalendarDate} = useFormatters();
  const {DateTimePicker, clock} = usePlatform();
  const {store} = useFormEnvironment();
  const timeZone = useProjectTimeZone();
  const value = useFormSelector(state => state.form.values[field.key]?.[mode]);
  const error = useInputError(getInputName(field.key), mode);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const getCurrentValue = () => toWallClock(clock.now(), timeZone)[mode];
  const changeValue = (nextValue?: string) => {
    setIsPickerOpen(false);
    store.update(state => setValue(state, field.key, nextValue ? {[mode]: nextValue} : undefined));
  };
  const openPicker = () => {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  };
  const valueText = value && mode === 'date' ? formatCalendarDate(value) : value;
  const text = valueText ?? t('common.select');

  return (
    <Field label={field.label} required={field.required} error={error}>
      <Row>
        <Row style={[boxStyles.box, styles.box, error !== undefined && boxStyles.invalid]}>
          <Touchable
            aria-label={`${field.label}: ${text}`}
            onPress={openPicker}
            style={styles.target}
          >
            <Row>
              <Icon icon={mode === 'date' ? Calendar : Clock} color="textSecondary" />
              <AppText
                variant="bodyLarge"
                color={value ? 'text' : 'placeholder'}
                style={styles.text}
              >
                {text}
              </AppText>
            </Row>
          </Touchable>
          {value !== undefined && !field.required && (
            <IconButton
              variant="plain"
              icon={X}
              label={`${t('common.clear')}: ${field.label}`}
              onPress={() => changeValue()}
            />
          )}
        </Row>
        <Button
          variant="tinted"
          label={t(`form.current.${mode}`)}
          aria-label={`${t(`form.current.${mode}`)}: ${field.label}`}
          onPress={() => changeValue(getCurrentValue())}
          style={styles.shortcut}
        />
      </Row>
      {isPickerOpen && (
        <DateTimePicker
          mode={mode}
          value={value ?? getCurrentValue()}
          onConfirm={changeValue}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {flex: 1, paddingRight: 0},
  target: {flex: 1, alignSelf: 'stretch', justifyContent: 'center'},
  text: {flexShrink: 1},
  shortcut: {minWidth: 84, alignSelf: 'stretch'},
});
