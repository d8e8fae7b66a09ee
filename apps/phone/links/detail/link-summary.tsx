import { useNavigation } from '@react-navigation/native';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionTile, ActionTileRow } from '../../ui/action-tile.tsx';
import { AppText } from '../../ui/app-text.tsx';
import { formatDateTime } from '../../ui/format-time.ts';
import { useIsOffline } from '../../ui/offline-banner.tsx';
import { useServices } from '../../ui/services-context.ts';
import { SPACING } from '../../ui/theme.ts';
import { useAction } from '../../ui/use-action.ts';
import { Countdown } from '../countdown.tsx';
import { useLinkDeletion, useLinkStatus } from '../link-hooks.ts';
import type { LinkProps } from '../link-screen.tsx';
import { StatusChip } from '../status-chip.tsx';

/** The top of Link detail: name, status, countdown and the three most used actions. */
export function LinkSummary({ link }: LinkProps): ReactNode {
  const { links } = useServices();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const status = useLinkStatus(link.id);
  const requestDeletion = useLinkDeletion(link);
  const pauseAction = useAction(() => links.setPaused(link.id, !link.paused));
  const isExpired = status === 'expired';

  return (
    <View style={styles.summary}>
      <View style={styles.texts}>
        <StatusChip status={status} />
        <AppText role="heading" variant="title" isCentered style={styles.name}>
          {link.name}
        </AppText>
        {!isExpired && <Countdown expiresAt={link.expiresAt} variant="display" />}
        <AppText variant="callout" color="secondaryText" isCentered>
          {isExpired ? 'Stopped working' : 'Expires'} {formatDateTime(link.expiresAt)}
        </AppText>
      </View>
      <ActionTileRow>
        {!isExpired && (
          <>
            <ActionTile
              label="Share"
              icon={Share}
              onPress={() => navigation.navigate('Share', { linkId: link.id })}
            />
            <ActionTile
              label={link.paused ? 'Resume' : 'Pause'}
              icon={link.paused ? Play : Pause}
              isDisabled={isOffline || pauseAction.isPending}
              onPress={pauseAction.run}
            />
          </>
        )}
        <ActionTile label="Delete" icon={Trash} tone="danger" onPress={requestDeletion} />
      </ActionTileRow>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.xl },
  texts: { alignItems: 'center' },
  name: { marginTop: SPACING.sm },
});
