import { LIFETIME_OPTIONS_SEC } from '@call-link/core/links/lifetime.ts';
import type { ReactNode } from 'react';
import { Choice, ChoiceGrid } from '../../ui/choice.tsx';
import { formatShortDuration } from '../../ui/format-time.ts';
import { Group } from '../../ui/group.tsx';
import { TextFieldRow } from '../../ui/text-field.tsx';
import { LIFETIME_UNITS, type LifetimeInput, type LifetimeUnit } from '../link-form.ts';

const INITIAL_CUSTOM_LIFETIME: LifetimeInput = {
  kind: 'custom',
  amountText: '45',
  unit: 'minutes',
};
const UNIT_LABELS: Record<LifetimeUnit, string> = {
  minutes: 'Minutes',
  hours: 'Hours',
  days: 'Days',
};

interface LifetimeFieldProps {
  value: LifetimeInput;
  onChange: (value: LifetimeInput) => void;
  hint: string;
  error: string | undefined;
}

/** Chooses how long a link lasts: one of the fixed options, or a typed amount. */
export function LifetimeField({ value, onChange, hint, error }: LifetimeFieldProps): ReactNode {
  return (
    <Group title="Expires in" footer={hint} error={error}>
      <ChoiceGrid label="Expires in">
        {LIFETIME_OPTIONS_SEC.map((lifetimeSec) => (
          <Choice
            key={lifetimeSec}
            label={formatShortDuration(lifetimeSec)}
            isSelected={value.kind === 'option' && value.lifetimeSec === lifetimeSec}
            onPress={() => onChange({ kind: 'option', lifetimeSec })}
          />
        ))}
        <Choice
          label="Other"
          isSelected={value.kind === 'custom'}
          onPress={() => onChange(value.kind === 'custom' ? value : INITIAL_CUSTOM_LIFETIME)}
        />
      </ChoiceGrid>
      {value.kind === 'custom' && (
        <ChoiceGrid label="Unit">
          {LIFETIME_UNITS.map((unit) => (
            <Choice
              key={unit}
              label={UNIT_LABELS[unit]}
              isSelected={value.unit === unit}
              onPress={() => onChange({ ...value, unit })}
            />
          ))}
        </ChoiceGrid>
      )}
      {value.kind === 'custom' && (
        <TextFieldRow
          label="Duration"
          value={value.amountText}
          onChangeText={(amountText) => onChange({ ...value, amountText })}
          inputMode="decimal"
          autoFocus
          selectTextOnFocus
        />
      )}
    </Group>
  );
}
