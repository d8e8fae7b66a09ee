import { LIFETIME_OPTIONS_SEC } from '@call-link/core/links/lifetime.ts';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Choice, ChoiceGrid } from '../../ui/choice.tsx';
import { formatDuration, formatShortDuration } from '../../ui/format-time.ts';
import { Group } from '../../ui/group.tsx';
import { TextFieldRow } from '../../ui/text-field.tsx';
import { LIFETIME_UNITS, type LifetimeInput, type LifetimeUnit } from '../link-form.ts';

const COLUMN_COUNT = 3;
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
      <ChoiceGrid role="radiogroup" label="Expires in">
        {LIFETIME_OPTIONS_SEC.map((lifetimeSec) => (
          <Choice
            key={lifetimeSec}
            role="radio"
            label={formatDuration(lifetimeSec)}
            shortLabel={formatShortDuration(lifetimeSec)}
            columnCount={COLUMN_COUNT}
            isSelected={value.kind === 'option' && value.lifetimeSec === lifetimeSec}
            onPress={() => onChange({ kind: 'option', lifetimeSec })}
          />
        ))}
        <Choice
          role="radio"
          label="Other"
          columnCount={COLUMN_COUNT}
          isSelected={value.kind === 'custom'}
          onPress={() => onChange(value.kind === 'custom' ? value : INITIAL_CUSTOM_LIFETIME)}
        />
      </ChoiceGrid>
      {value.kind === 'custom' && (
        <View>
          <TextFieldRow
            label="Duration"
            value={value.amountText}
            onChangeText={(amountText) => onChange({ ...value, amountText })}
            inputMode="decimal"
            autoFocus
            selectTextOnFocus
          />
          <ChoiceGrid role="radiogroup" label="Unit">
            {LIFETIME_UNITS.map((unit) => (
              <Choice
                key={unit}
                role="radio"
                label={UNIT_LABELS[unit]}
                columnCount={COLUMN_COUNT}
                isSelected={value.unit === unit}
                onPress={() => onChange({ ...value, unit })}
              />
            ))}
          </ChoiceGrid>
        </View>
      )}
    </Group>
  );
}
