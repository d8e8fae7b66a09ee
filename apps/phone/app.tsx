/** The root component. The services start without it, because a ring on a killed app has no screen. */
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ActivityIndicator, StatusBar, StyleSheet, useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { CallFailureSheetHost } from './calls/call-failure-sheet.tsx';
import { Navigator } from './navigation/navigator.tsx';
import type { Startup } from './startup.ts';
import { Button } from './ui/button.tsx';
import { ConfirmationProvider } from './ui/confirmation.tsx';
import { EmptyState } from './ui/empty-state.tsx';
import { Screen } from './ui/screen.tsx';
import { ServicesContext } from './ui/services-context.ts';
import { ToastHost } from './ui/toast.tsx';
import { useColors } from './ui/use-colors.ts';

export function App({ startup }: { startup: Startup }): ReactNode {
  const state = useStore(startup.store);
  const colors = useColors();
  const isDark = useColorScheme() === 'dark';

  return (
    <SafeAreaProvider style={{ backgroundColor: colors.background }}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {state.status === 'loading' && (
        <ActivityIndicator
          aria-label="Loading"
          color={colors.secondaryText}
          style={styles.spinner}
        />
      )}
      {state.status === 'failed' && <StartFailure onRetry={startup.retryStart} />}
      {state.status === 'ready' && (
        <ServicesContext value={state.services}>
          <CallFailureSheetHost>
            <ConfirmationProvider>
              <Navigator />
            </ConfirmationProvider>
          </CallFailureSheetHost>
        </ServicesContext>
      )}
      <ToastHost />
    </SafeAreaProvider>
  );
}

function StartFailure({ onRetry }: { onRetry: () => void }): ReactNode {
  return (
    <Screen footer={<Button label="Try again" onPress={onRetry} />}>
      <EmptyState
        icon={TriangleAlert}
        tone="warning"
        title="Your links could not be opened"
        message="Nothing was deleted. Try again, and restart your phone if this keeps happening."
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ spinner: { flex: 1 } });
