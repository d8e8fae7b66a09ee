import Printer from 'lucide-react-native/icons/printer';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createLinkScreen, type LinkProps } from '../links/link-screen.tsx';
import { AppText } from '../ui/app-text.tsx';
import { Button } from '../ui/button.tsx';
import { Screen } from '../ui/screen.tsx';
import { useServices } from '../ui/services-context.ts';
import { PRINT_COLORS, SPACING } from '../ui/theme.ts';
import { useAction } from '../ui/use-action.ts';
import { QrCode } from './qr-code.tsx';
import { formatSignExpiry, SIGN_HEADLINE, SIGN_INSTRUCTIONS } from './share-texts.ts';
import { renderSignHtml } from './sign-html.ts';

/** A preview of the page that `renderSignHtml` prints. */
function SignPreview({ link }: LinkProps): ReactNode {
  const { sharing } = useServices().platform;
  const printAction = useAction(() => sharing.printHtml(renderSignHtml(link)));
  return (
    <Screen footer={<Button label="Print" icon={Printer} onPress={printAction.run} />}>
      <View style={styles.paper}>
        <AppText role="heading" variant="largeTitle" isCentered style={styles.ink}>
          {SIGN_HEADLINE}
        </AppText>
        <AppText variant="headline" isCentered style={styles.ink}>
          {link.name}
        </AppText>
        <View style={styles.code}>
          <QrCode url={link.url} />
        </View>
        <AppText variant="callout" isCentered style={styles.ink}>
          {SIGN_INSTRUCTIONS}
        </AppText>
        <AppText variant="footnote" isCentered style={styles.secondaryInk}>
          {formatSignExpiry(link)}
        </AppText>
      </View>
      <AppText variant="footnote" color="secondaryText" isCentered>
        Prints on one A4 or Letter page.
      </AppText>
    </Screen>
  );
}

export const SignScreen = createLinkScreen(SignPreview);

const styles = StyleSheet.create({
  paper: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xxl,
    borderRadius: SPACING.sm,
    backgroundColor: PRINT_COLORS.paper,
  },
  code: { alignSelf: 'center', width: '85%' },
  ink: { color: PRINT_COLORS.ink },
  secondaryInk: { color: PRINT_COLORS.secondaryInk },
});
