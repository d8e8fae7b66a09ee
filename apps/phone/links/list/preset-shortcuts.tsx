import { PRESET_DEFAULTS, PRESETS, type Preset } from '@call-link/core/links/presets.ts';
import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../ui/app-text.tsx';
import { formatDuration, formatShortDuration } from '../../ui/format-time.ts';
import { useIsOffline } from '../../ui/offline-banner.tsx';
import { useServices } from '../../ui/services-context.ts';
import { RADIUS, SPACING } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { useAction } from '../../ui/use-action.ts';
import { useColors } from '../../ui/use-colors.ts';
import { useFontScale } from '../../ui/use-font-scale.ts';
import { PRESET_ICONS } from '../preset-icons.ts';

const READY_PRESETS = PRESETS.filter((preset) => preset !== 'custom');
/** Above this text size, a label no longer fits a tile of half the screen's width. */
const MAX_TWO_COLUMN_FONT_SCALE = 1.2;

/** One tile for each ready preset. A tap creates the link and opens Share. */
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
    <View style={styles.grid}>
      {READY_PRESETS.map((preset) => (
        <ShortcutTile
          key={preset}
          preset={preset}
          isLocked={isLocked}
          isDisabled={isOffline}
          isPending={createAction.isPending && preset === lastPreset}
          onPress={() => (isLocked ? navigation.navigate('Create') : createAction.run(preset))}
        />
      ))}
    </View>
  );
}

interface ShortcutTileProps {
  preset: Preset;
  isLocked: boolean;
  isDisabled: boolean;
  isPending: boolean;
  onPress: () => void;
}

function ShortcutTile({
  preset,
  isLocked,
  isDisabled,
  isPending,
  onPress,
}: ShortcutTileProps): ReactNode {
  const colors = useColors();
  const flexBasis = useFontScale() > MAX_TWO_COLUMN_FONT_SCALE ? '100%' : '40%';
  const { name, lifetimeSec } = PRESET_DEFAULTS[preset];
  const Icon = isLocked ? Lock : PRESET_ICONS[preset];
  return (
    <Touchable
      label={name}
      accessibilityHint={isLocked ? 'Locked' : `Creates a link for ${formatDuration(lifetimeSec)}`}
      aria-busy={isPending}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[styles.tile, { flexBasis, backgroundColor: colors.surface }]}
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
          <Icon size={20} color={colors.onSolid} />
        )}
      </View>
      <View style={styles.texts}>
        <AppText variant="label">{name}</AppText>
        <AppText variant="footnote" color="secondaryText">
          {formatShortDuration(lifetimeSec)}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 64,
    paddingLeft: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.group,
  },
  icon: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  texts: { flex: 1 },
});
