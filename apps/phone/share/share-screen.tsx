import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import TimerOff from 'lucide-react-native/icons/timer-off';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type Svg from 'react-native-svg';
import { Countdown } from '../links/countdown.tsx';
import { useLinkStatus } from '../links/link-hooks.ts';
import { createLinkScreen, type LinkProps } from '../links/link-screen.tsx';
import { StatusChip } from '../links/status-chip.tsx';
import { ActionTile, ActionTileRow } from '../ui/action-tile.tsx';
import { AppText } from '../ui/app-text.tsx';
import { Button } from '../ui/button.tsx';
import { EmptyState } from '../ui/empty-state.tsx';
import { Screen } from '../ui/screen.tsx';
import { useServices } from '../ui/services-context.ts';
import { RADIUS, SPACING } from '../ui/theme.ts';
import { showErrorToast, showSuccessToast } from '../ui/toast.tsx';
import { useAction } from '../ui/use-action.ts';
import { exportPngBase64, QrCode } from './qr-code.tsx';
import { formatShareMessage } from './share-texts.ts';

function ShareOptions({ link }: LinkProps): ReactNode {
  const { sharing } = useServices().platform;
  const navigation = useNavigation();
  const status = useLinkStatus(link.id);
  const svgRef = useRef<Svg>(null);

  const shareAction = useAction(() => sharing.shareText(formatShareMessage(link)));
  const copyAction = useAction(async () => {
    await sharing.copyText(link.url);
    showSuccessToast('Link copied');
  });
  const saveAction = useAction(async () => {
    if (!svgRef.current) return;
    const result = await sharing.saveImage(await exportPngBase64(svgRef.current));
    if (result === 'saved') showSuccessToast('QR code saved to your photos');
    else showErrorToast('To save the QR code, allow adding photos in your phone’s settings.');
  });

  if (status === 'expired') {
    return (
      <EmptyState
        icon={TimerOff}
        tone="neutral"
        title="This link has expired"
        message="Nobody can call it any more. Create a new link to share."
      />
    );
  }

  return (
    <Screen footer={<Button label="Share link" icon={Share} onPress={shareAction.run} />}>
      <View style={styles.preview}>
        <View style={styles.heading}>
          <AppText role="heading" variant="title" isCentered>
            {link.name}
          </AppText>
          <View style={styles.status}>
            <StatusChip status={status} />
            <AppText variant="callout" color="secondaryText">
              Expires in <Countdown expiresAt={link.expiresAt} variant="label" />
            </AppText>
          </View>
        </View>
        <View style={styles.codeArea}>
          <View style={styles.code}>
            <QrCode testID="link-qr" url={link.url} svgRef={svgRef} />
          </View>
        </View>
        <AppText testID="link-url" variant="footnote" color="secondaryText" isCentered selectable>
          {link.url}
        </AppText>
      </View>
      <ActionTileRow>
        <ActionTile label="Copy" icon={Copy} onPress={copyAction.run} />
        <ActionTile label="Save image" icon={Download} onPress={saveAction.run} />
        <ActionTile
          label="Print sign"
          icon={Printer}
          onPress={() => navigation.navigate('Sign', { linkId: link.id })}
        />
      </ActionTileRow>
    </Screen>
  );
}

export const ShareScreen = createLinkScreen(ShareOptions);

const styles = StyleSheet.create({
  preview: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.lg },
  heading: { alignSelf: 'stretch', gap: SPACING.sm },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  // The code takes the height that the actions leave. At its largest it fits the narrowest phone.
  codeArea: {
    flexGrow: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    minHeight: 180,
    maxHeight: 288,
  },
  code: {
    position: 'absolute',
    height: '100%',
    aspectRatio: 1,
    borderRadius: RADIUS.group,
    overflow: 'hidden',
  },
});
