import { PRESET_DEFAULTS, PRESETS, type Preset } from '@call-link/core/links/presets.ts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../ui/app-text.tsx';
import { RADIUS, SPACING } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { useColors } from '../../ui/use-colors.ts';
import { useFontScale } from '../../ui/use-font-scale.ts';
import { PRESET_ICONS } from '../preset-icons.ts';

const OPTION_BASE_WIDTH = 56;

const PRESET_PURPOSES: Record<Preset, string> = {
  delivery: 'For a courier or driver who is on the way.',
  meetup: 'For someone you are meeting for the first time.',
  business: 'For short jobs and customers.',
  qrSign: 'For a car, a door or a listing. Quiet at night.',
  custom: 'For anything else, for as long as you choose.',
};

interface PresetPickerProps {
  value: Preset;
  onChange: (preset: Preset) => void;
}

export function PresetPicker({ value, onChange }: PresetPickerProps): ReactNode {
  const colors = useColors();
  const flexBasis = OPTION_BASE_WIDTH * useFontScale();
  return (
    <View style={styles.picker}>
      <View role="radiogroup" aria-label="Preset" style={styles.options}>
        {PRESETS.map((preset) => {
          const Icon = PRESET_ICONS[preset];
          const isSelected = preset === value;
          return (
            <Touchable
              key={preset}
              role="radio"
              aria-checked={isSelected}
              label={PRESET_DEFAULTS[preset].name}
              onPress={() => onChange(preset)}
              style={[styles.option, { flexBasis }]}
            >
              <View
                style={[
                  styles.icon,
                  { backgroundColor: isSelected ? colors.accentSolid : colors.surface },
                ]}
              >
                <Icon size={24} color={isSelected ? colors.onSolid : colors.secondaryText} />
              </View>
              <AppText variant="caption" color={isSelected ? 'accent' : 'secondaryText'} isCentered>
                {PRESET_DEFAULTS[preset].name}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      <AppText variant="footnote" color="secondaryText" isCentered>
        {PRESET_PURPOSES[value]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.sm },
  options: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md },
  option: { flexGrow: 1, alignItems: 'center', gap: SPACING.xs },
  icon: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.capsule,
  },
});
