/** The system's time picker: an inline control on iOS, a button that opens a dialog on Android. */
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { getCalendars } from 'expo-localization';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { TimePickerProps } from '../links/time-picker.ts';
import { AppText } from '../ui/app-text.tsx';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../ui/theme.ts';
import { Touchable } from '../ui/touchable.tsx';
import { useColors } from '../ui/use-colors.ts';

/** The pickers take a date. A fixed one has no daylight saving change that would skip an hour. */
function parseTime(time: string): Date {
  const [hours, minutes] = time.split(':').map(Number);
  return new Date(2026, 0, 15, hours, minutes);
}

function formatTime(date: Date): string {
  return [date.getHours(), date.getMinutes()]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

export function IosTimePicker({
  accessibilityLabel,
  value,
  onChange,
}: TimePickerProps): ReactElement {
  return (
    <DateTimePicker
      accessibilityLabel={accessibilityLabel}
      mode="time"
      display="compact"
      value={parseTime(value)}
      onValueChange={(_event, date) => onChange(formatTime(date))}
    />
  );
}

export function AndroidTimePicker({
  accessibilityLabel,
  value,
  onChange,
}: TimePickerProps): ReactElement {
  const colors = useColors();
  const is24Hour = getCalendars()[0].uses24hourClock ?? true;
  const timeText = parseTime(value).toLocaleTimeString(undefined, {
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: is24Hour ? 'h23' : 'h12',
  });

  function openDialog(): void {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: parseTime(value),
      is24Hour,
      onValueChange: (_event, date) => onChange(formatTime(date)),
    });
  }

  return (
    <Touchable
      label={`${accessibilityLabel}, ${timeText}`}
      onPress={openDialog}
      style={[styles.button, { backgroundColor: colors.fill }]}
    >
      <AppText>{timeText}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
  },
});
