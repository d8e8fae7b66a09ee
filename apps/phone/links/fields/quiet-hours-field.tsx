import type { QuietHours } from '@call-link/core/links/quiet-hours.ts';
import type { ReactNode } from 'react';
import { Group } from '../../ui/group.tsx';
import { ActionRow, Row, SwitchRow } from '../../ui/row.tsx';
import { useServices } from '../../ui/services-context.ts';
import { TextFieldRow } from '../../ui/text-field.tsx';
import { suggestCities } from '../timezone-search.ts';
import { DayPicker } from './day-picker.tsx';

const HINT = 'Calls don’t ring during quiet hours.';
const OVERNIGHT_HINT = `${HINT} They start on the chosen days and end the next day.`;

interface QuietHoursFieldProps {
  value: QuietHours;
  onChange: (value: QuietHours) => void;
  error: string | undefined;
}

export function QuietHoursField({ value, onChange, error }: QuietHoursFieldProps): ReactNode {
  const { platform } = useServices();
  const { TimePicker } = platform;
  const phoneTimezone = platform.getTimezone();
  const isOvernight = value.enabled && value.end < value.start;
  // A field with an error stays visible after the switch is turned off, so that it can be corrected.
  const isExpanded = value.enabled || error !== undefined;
  const suggestions = isExpanded ? suggestCities(value.timezone) : [];

  return (
    <Group footer={isOvernight ? OVERNIGHT_HINT : HINT} error={error}>
      <SwitchRow
        label="Quiet hours"
        isOn={value.enabled}
        onChange={(enabled) => onChange({ ...value, enabled })}
      />
      {isExpanded && [
        <Row key="start" label="Start">
          <TimePicker
            accessibilityLabel="Start"
            value={value.start}
            onChange={(start) => onChange({ ...value, start })}
          />
        </Row>,
        <Row key="end" label="End">
          <TimePicker
            accessibilityLabel="End"
            value={value.end}
            onChange={(end) => onChange({ ...value, end })}
          />
        </Row>,
        <DayPicker
          key="days"
          days={value.days}
          onChange={(days) => onChange({ ...value, days })}
        />,
        <TextFieldRow
          key="timezone"
          label="Time zone"
          value={value.timezone}
          onChangeText={(timezone) => onChange({ ...value, timezone })}
          autoCapitalize="none"
          autoCorrect={false}
          placeholder="City"
          enterKeyHint="done"
          selectTextOnFocus={value.timezone === phoneTimezone}
        />,
        ...suggestions.map(({ label, timezone }) => (
          <ActionRow
            key={timezone}
            label={label}
            onPress={() => onChange({ ...value, timezone })}
          />
        )),
      ]}
      {isExpanded && suggestions.length === 0 && value.timezone !== phoneTimezone && (
        <ActionRow
          label="Use this phone’s zone"
          detail={phoneTimezone}
          onPress={() => onChange({ ...value, timezone: phoneTimezone })}
        />
      )}
    </Group>
  );
}
