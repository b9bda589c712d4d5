import DateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {lightFormat} from 'date-fns/lightFormat';
import {useEffect, useEffectEvent, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import type {DateTimePickerProps} from '../components';
import {PickerSheet} from '../PickerSheet';

type Mode = DateTimePickerProps['mode'];

/** Noon, and a day in January, avoid the hour that a daylight saving change skips. */
function parseWallClock(mode: Mode, value: string): Date {
  return new Date(mode === 'date' ? `${value}T12:00:00` : `2026-01-15T${value}:00`);
}

function formatWallClock(mode: Mode, date: Date): string {
  return lightFormat(date, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm');
}

export function NativeDateTimePicker(props: DateTimePickerProps): ReactElement {
  return Platform.OS === 'android' ? <AndroidPicker {...props} /> : <IosPicker {...props} />;
}

/** Uses the imperative API, since the library's component reopens its dialog on re-renders. */
function AndroidPicker({mode, value, onConfirm, onCancel}: DateTimePickerProps): null {
  const confirmDate = useEffectEvent((date: Date) => onConfirm(formatWallClock(mode, date)));
  const cancelPicker = useEffectEvent(onCancel);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: parseWallClock(mode, value),
      is24Hour: true,
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => cancelPicker(),
      // Otherwise a dialog that fails to open leaves this component mounted, and the field stuck.
      onError: () => cancelPicker(),
    });
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode, value]);

  return null;
}

function IosPicker({mode, value, onConfirm, onCancel}: DateTimePickerProps): ReactElement {
  const {i18n} = useTranslation();
  const [date, setDate] = useState(() => parseWallClock(mode, value));
  return (
    <PickerSheet onConfirm={() => onConfirm(formatWallClock(mode, date))} onCancel={onCancel}>
      <DateTimePicker
        mode={mode}
        display="spinner"
        locale={i18n.language}
        value={date}
        onValueChange={(_event, newDate) => setDate(newDate)}
      />
    </PickerSheet>
  );
}
