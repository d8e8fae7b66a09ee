import { PRESET_DEFAULTS, PRESETS, type Preset } from '@call-link/core/links/presets.ts';
import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../ui/app-text.tsx';
import { formatDuration, formatShortDuration } from '../../ui/format-time.ts';
import { Card } from '../../ui/group.tsx';
import { useIsOffline } from '../../ui/offline-banner.tsx';
import { useServices } from '../../ui/services-context.ts';
import { RADIUS, SPACING } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { useAction } from '../../ui/use-action.ts';
import { useColors } from '../../ui/use-colors.ts';
import { useFontScale } from '../../ui/use-font-scale.ts';
import { PRESET_ICONS } from '../preset-icons.ts';

const READY_PRESETS = PRESETS.filter((preset) => preset !== 'custom');
const SHORTCUT_BASE_WIDTH = 64;

/** One shortcut for each ready preset. A tap creates the link and opens Share. */
export function PresetShortcuts(): ReactNode {
  const { device, links } = useServices();
  const navigation = useNavigation();
  const isLocked = useStore(device.store, (state) => !state.isAgeConfirmed);
  const isOffline = useIsOffline();
  const [lastPreset, setLastPreset] = useState<Preset | null>(null);

  const createAction = useAction(async (preset: Preset) => {
    // The second tap of a double tap can arrive after the link exists, while Share slides in.
    if (!navigation.isFocused()) return;
    setLastPreset(preset);
    const link = await links.createFromPreset(preset);
    if (navigation.isFocused()) navigation.navigate('Share', { linkId: link.id });
  });

  return (
    <Card style={styles.grid}>
      {READY_PRESETS.map((preset) => (
        <Shortcut
          key={preset}
          preset={preset}
          isLocked={isLocked}
          isDisabled={isOffline}
          isPending={createAction.isPending && preset === lastPreset}
          onPress={() => (isLocked ? navigation.navigate('Create') : createAction.run(preset))}
        />
      ))}
    </Card>
  );
}

interface ShortcutProps {
  preset: Preset;
  isLocked: boolean;
  isDisabled: boolean;
  isPending: boolean;
  onPress: () => void;
}

function Shortcut({ preset, isLocked, isDisabled, isPending, onPress }: ShortcutProps): ReactNode {
  const colors = useColors();
  const flexBasis = SHORTCUT_BASE_WIDTH * useFontScale();
  const { name, lifetimeSec } = PRESET_DEFAULTS[preset];
  const Icon = isLocked ? Lock : PRESET_ICONS[preset];
  return (
    <View style={[styles.shortcut, { flexBasis }]}>
      <Touchable
        label={name}
        accessibilityHint={
          isLocked ? 'Locked' : `Creates a link for ${formatDuration(lifetimeSec)}`
        }
        aria-busy={isPending}
        hitSlop={{ bottom: SPACING.xl }}
        isDisabled={isDisabled}
        onPress={onPress}
        style={styles.button}
      >
        <View
          aria-hidden
          style={[
            styles.icon,
            { backgroundColor: isLocked ? colors.neutralSolid : colors.accentSolid },
          ]}
        >
          {isPending ? (
            <ActivityIndicator color={colors.onSolid} />
          ) : (
            <Icon size={26} strokeWidth={1.8} color={colors.onSolid} />
          )}
        </View>
        <AppText variant="caption" isCentered>
          {name}
        </AppText>
      </Touchable>
      <AppText aria-hidden variant="footnote" color="secondaryText" isCentered>
        {formatShortDuration(lifetimeSec)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 0, paddingHorizontal: SPACING.xs },
  shortcut: { flexGrow: 1 },
  button: { alignItems: 'center', gap: SPACING.sm },
  icon: {
    width: 54,
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.capsule,
  },
});
