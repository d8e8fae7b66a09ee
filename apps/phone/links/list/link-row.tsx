import Hourglass from 'lucide-react-native/icons/hourglass';
import PhoneMissed from 'lucide-react-native/icons/phone-missed';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { MissedCounts } from '../../history/record-repository.ts';
import { AppText } from '../../ui/app-text.tsx';
import { Chip } from '../../ui/chip.tsx';
import { IconBadge } from '../../ui/icon-badge.tsx';
import { useServices } from '../../ui/services-context.ts';
import { SPACING } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { useFontScale } from '../../ui/use-font-scale.ts';
import { Countdown } from '../countdown.tsx';
import { useIsReminderDue, useLinkDeletion, useLinkStatus } from '../link-hooks.ts';
import type { LinkProps } from '../link-screen.tsx';
import { PRESET_ICONS } from '../preset-icons.ts';
import { StatusChip } from '../status-chip.tsx';
import { SwipeToDelete } from './swipe-to-delete.tsx';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];
/** With less room than this for the name, the countdown moves to a line of its own. */
const MIN_NAME_WIDTH = 100;

export const LinkRow = memo(function LinkRow({ link }: LinkProps): ReactNode {
  const { history } = useServices();
  const navigation = useNavigation();
  const fontScale = useFontScale();
  const status = useLinkStatus(link.id);
  const isReminderDue = useIsReminderDue(link);
  const requestDeletion = useLinkDeletion(link);
  const missedCounts = useStore(history.store, (state) => state.missedCountsByLinkId.get(link.id));
  const isExpired = status === 'expired';

  return (
    <SwipeToDelete onDelete={requestDeletion}>
      <Touchable
        testID="link-row"
        label={null}
        feedback="fill"
        onPress={() => navigation.navigate('LinkDetail', { linkId: link.id })}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => {
          if (nativeEvent.actionName === 'delete') requestDeletion();
        }}
        style={styles.row}
      >
        <IconBadge
          icon={PRESET_ICONS[link.preset]}
          tone={isExpired ? 'neutral' : 'accent'}
          size="medium"
        />
        <View style={styles.texts}>
          <View style={styles.titleLine}>
            <AppText
              variant="headline"
              color={isExpired ? 'secondaryText' : 'text'}
              numberOfLines={2}
              style={[styles.name, { flexBasis: MIN_NAME_WIDTH * fontScale }]}
            >
              {link.name}
            </AppText>
            {!isExpired && <Countdown expiresAt={link.expiresAt} color="secondaryText" />}
          </View>
          {link.privateNote !== '' && (
            <AppText variant="callout" color="secondaryText" numberOfLines={1}>
              {link.privateNote}
            </AppText>
          )}
          <View style={styles.chips}>
            <StatusChip status={status} />
            {missedCounts && <MissedChip {...missedCounts} />}
            {isReminderDue && <Chip label="Ends soon" icon={Hourglass} tone="warning" />}
          </View>
        </View>
      </Touchable>
    </SwipeToDelete>
  );
});

function MissedChip({ totalCount, unseenCount }: MissedCounts): ReactNode {
  const isNew = unseenCount > 0;
  return (
    <Chip
      label={`${totalCount} missed`}
      icon={PhoneMissed}
      tone={isNew ? 'danger' : 'neutral'}
      isNew={isNew}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1 },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  name: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, marginTop: SPACING.xs },
});
