/** The app's one stack of screens. The onboarding step decides which screens exist. */
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigation,
  type Theme,
} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import { CallScreen } from '../calls/call-screen.tsx';
import { ReportScreen } from '../calls/report-screen.tsx';
import { CallRecordScreen } from '../history/call-record-screen.tsx';
import { CreateScreen } from '../links/create/create-screen.tsx';
import { ExpiryScreen } from '../links/detail/expiry-screen.tsx';
import { LinkDetailScreen } from '../links/detail/link-detail-screen.tsx';
import { PrivateNoteScreen } from '../links/detail/private-note-screen.tsx';
import { QuietHoursScreen } from '../links/detail/quiet-hours-screen.tsx';
import { LinksScreen } from '../links/list/links-screen.tsx';
import { NearbyScreen } from '../nearby/nearby-screen.tsx';
import { AgeGateScreen } from '../onboarding/age-gate-screen.tsx';
import { PermissionsScreen } from '../onboarding/permissions-screen.tsx';
import { FocusGuideScreen } from '../settings/focus-guide-screen.tsx';
import { NicknameScreen } from '../settings/nickname-screen.tsx';
import { SettingsScreen } from '../settings/settings-screen.tsx';
import { ShareScreen } from '../share/share-screen.tsx';
import { SignScreen } from '../share/sign-screen.tsx';
import { IconButton } from '../ui/icon-button.tsx';
import { useServices } from '../ui/services-context.ts';
import { DARK_COLORS, LIGHT_COLORS, TEXT_STYLES, type Colors } from '../ui/theme.ts';
import type { RouteParams } from './routes.ts';
import { SystemEventRouter } from './system-event-router.tsx';

const Stack = createNativeStackNavigator<RouteParams>();

function createNavigationTheme(baseTheme: Theme, colors: Colors): Theme {
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      primary: colors.accent,
      background: colors.background,
      card: colors.background,
      text: colors.text,
    },
  };
}

const LIGHT_THEME = createNavigationTheme(DefaultTheme, LIGHT_COLORS);
const DARK_THEME = createNavigationTheme(DarkTheme, DARK_COLORS);

function BackButton(): ReactNode {
  const navigation = useNavigation();
  return <IconButton label="Back" icon={ChevronLeft} onPress={() => navigation.goBack()} />;
}

const DEFAULT_OPTIONS: NativeStackNavigationOptions = {
  headerShadowVisible: false,
  headerTitleAlign: 'center',
  headerTitleStyle: TEXT_STYLES.headline,
  headerBackVisible: false,
  headerLeft: () => <BackButton />,
};
const NO_HEADER: NativeStackNavigationOptions = { headerShown: false };
const CALL_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  gestureEnabled: false,
  animation: 'fade',
};

export function Navigator(): ReactNode {
  const { device } = useServices();
  const onboardingStep = useStore(device.store, (state) => state.onboardingStep);
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  const [isReady, setIsReady] = useState(false);

  return (
    <NavigationContainer theme={theme} onReady={() => setIsReady(true)}>
      <Stack.Navigator screenOptions={DEFAULT_OPTIONS}>
        {onboardingStep === 'age-gate' && (
          <Stack.Screen name="AgeGate" component={AgeGateScreen} options={NO_HEADER} />
        )}
        {onboardingStep === 'permissions' && (
          <Stack.Screen name="Permissions" component={PermissionsScreen} options={NO_HEADER} />
        )}
        {onboardingStep === 'done' && (
          <>
            <Stack.Screen name="Links" component={LinksScreen} options={NO_HEADER} />
            <Stack.Screen name="Create" component={CreateScreen} options={{ title: 'New link' }} />
            <Stack.Screen name="Share" component={ShareScreen} />
            <Stack.Screen name="Sign" component={SignScreen} />
            <Stack.Screen
              name="LinkDetail"
              component={LinkDetailScreen}
              options={{ title: 'Link' }}
            />
            <Stack.Screen
              name="Expiry"
              component={ExpiryScreen}
              options={{ title: 'Change expiry' }}
            />
            <Stack.Screen
              name="QuietHours"
              component={QuietHoursScreen}
              options={{ title: 'Quiet hours' }}
            />
            <Stack.Screen
              name="PrivateNote"
              component={PrivateNoteScreen}
              options={{ title: 'Private note' }}
            />
            <Stack.Screen
              name="CallRecord"
              component={CallRecordScreen}
              options={{ title: 'Call details' }}
            />
            <Stack.Screen
              name="Call"
              component={CallScreen}
              getId={({ params }) => params.callId}
              options={CALL_OPTIONS}
            />
            <Stack.Screen name="Report" component={ReportScreen} />
            <Stack.Screen
              name="Nearby"
              component={NearbyScreen}
              options={{ title: 'Nearby Talk' }}
            />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen
              name="FocusGuide"
              component={FocusGuideScreen}
              options={{ title: 'Let calls ring' }}
            />
            <Stack.Screen name="Nickname" component={NicknameScreen} />
          </>
        )}
      </Stack.Navigator>
      {isReady && onboardingStep === 'done' && <SystemEventRouter />}
    </NavigationContainer>
  );
}
