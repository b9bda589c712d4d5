import {useState, type CSSProperties, type ReactElement} from 'react';
import type {DateTimePickerProps} from '../../../src/platform';
import {PickerSheet} from '../../../src/platform/PickerSheet';

const INPUT_STYLE: CSSProperties = {
  margin: '40px auto',
  border: 'none',
  background: 'none',
  font: '28px Lato-Bold',
};

/** The sheet that iOS shows, with the browser's input instead of the native wheels. */
export function BrowserDateTimePicker({
  mode,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const [draft, setDraft] = useState(value);
  return (
    <PickerSheet onConfirm={() => onConfirm(draft || value)} onCancel={onCancel}>
      <input
        type={mode}
        aria-label={mode}
        data-testid="date-time-picker"
        value={draft}
        onChange={event => setDraft(event.target.value)}
        style={INPUT_STYLE}
      />
    </PickerSheet>
  );
}
