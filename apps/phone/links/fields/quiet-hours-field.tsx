import type { QuietHours } from '@call-link/core/links/quiet-hours.ts';
import type { ReactNode } from 'react';
import { Choice, ChoiceGrid } from '../../ui/choice.tsx';
import { Group } from '../../ui/group.tsx';
import { ActionRow, Row, SwitchRow } from '../../ui/row.tsx';
import { useServices } from '../../ui/services-context.ts';
import { TextFieldRow } from '../../ui/text-field.tsx';
import { WEEKDAYS } from '../format-quiet-hours.ts';

const HINT = 'Your phone stays silent, and callers see “Not available right now”.';
const OVERNIGHT_HINT = `${HINT} Quiet hours start on the chosen days and end the next day.`;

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

  function toggleDay(day: number): void {
    const otherDays = value.days.filter((selectedDay) => selectedDay !== day);
    onChange({ ...value, days: value.days.includes(day) ? otherDays : [...otherDays, day] });
  }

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
            disabled={false}
          />
        </Row>,
        <Row key="end" label="End">
          <TimePicker
            accessibilityLabel="End"
            value={value.end}
            onChange={(end) => onChange({ ...value, end })}
            disabled={false}
          />
        </Row>,
        <ChoiceGrid key="days" role="group" label="Days">
          {WEEKDAYS.map(({ day, name, shortName }) => (
            <Choice
              key={day}
              role="checkbox"
              label={name}
              shortLabel={shortName}
              columnCount={4}
              isSelected={value.days.includes(day)}
              onPress={() => toggleDay(day)}
            />
          ))}
        </ChoiceGrid>,
        <TextFieldRow
          key="timezone"
          label="Time zone"
          value={value.timezone}
          onChangeText={(timezone) => onChange({ ...value, timezone })}
          autoCapitalize="none"
          autoCorrect={false}
        />,
      ]}
      {isExpanded && value.timezone !== phoneTimezone && (
        <ActionRow
          label="Use this phone’s zone"
          detail={phoneTimezone}
          onPress={() => onChange({ ...value, timezone: phoneTimezone })}
        />
      )}
    </Group>
  );
}
