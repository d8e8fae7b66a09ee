import Lock from 'lucide-react-native/icons/lock';
import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import QrCode from 'lucide-react-native/icons/qr-code';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { AppText } from '../ui/app-text.tsx';
import { Button } from '../ui/button.tsx';
import { EmptyState } from '../ui/empty-state.tsx';
import { Screen } from '../ui/screen.tsx';
import { useServices } from '../ui/services-context.ts';
import { useAction } from '../ui/use-action.ts';
import { FeatureList, type Feature } from './feature-list.tsx';

const FEATURES: Feature[] = [
  {
    icon: QrCode,
    title: 'Share a link or QR code',
    description: 'They call from a browser, and your phone rings.',
  },
  {
    icon: Timer,
    title: 'It ends by itself',
    description: 'A link lasts from 15 minutes to 30 days. Delete it at any time.',
  },
  {
    icon: Lock,
    title: 'Private on both ends',
    description: 'Calls are end-to-end encrypted and never recorded.',
  },
];

/** The first screen of a fresh install. Declining leaves only Nearby Talk usable. */
export function AgeGateScreen(): ReactNode {
  const { device } = useServices();
  const confirmAction = useAction(device.confirmAge);
  const declineAction = useAction(device.declineAge);
  return (
    <Screen
      footer={
        <>
          <AppText variant="footnote" color="secondaryText" isCentered>
            You must be 18 or older to create links.
          </AppText>
          <Button label="I am 18 or older" onPress={confirmAction.run} />
          <Button label="I am under 18" variant="plain" size="small" onPress={declineAction.run} />
        </>
      }
    >
      <EmptyState
        icon={PhoneIncoming}
        title="Calls without a phone number"
        titleVariant="largeTitle"
        message="No account and no sign-up."
      >
        <FeatureList features={FEATURES} />
      </EmptyState>
    </Screen>
  );
}
