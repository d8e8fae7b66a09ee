import type { TimePickerProps } from '@call-link/phone/links/time-picker.ts';
import type { ReactNode } from 'react';

export function TimePicker({ accessibilityLabel, value, onChange }: TimePickerProps): ReactNode {
  return (
    <input
      type="time"
      className="time-picker"
      aria-label={accessibilityLabel}
      value={value}
      onChange={({ target }) => {
        // The browser's field can be empty, which a phone's picker cannot.
        if (target.value) onChange(target.value);
      }}
    />
  );
}
