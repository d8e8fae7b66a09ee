import type { ComponentType } from 'react';

export interface TimePickerProps {
  accessibilityLabel: string;
  /** `HH:mm`. */
  value: string;
  onChange: (value: string) => void;
}

/** The system's time picker, as a compact control that shows its value. */
export type TimePicker = ComponentType<TimePickerProps>;
