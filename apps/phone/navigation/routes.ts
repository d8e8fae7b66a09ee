/** The app's screens and their parameters. */
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** The screens that show or edit one link. */
export type LinkRouteName =
  'LinkDetail' | 'Share' | 'Sign' | 'Expiry' | 'QuietHours' | 'PrivateNote';

export type RouteParams = Record<LinkRouteName, { linkId: string }> & {
  AgeGate: undefined;
  Permissions: undefined;
  Links: undefined;
  Create: undefined;
  CallRecord: { callId: string };
  Call: { callId: string };
  Report: { callId: string; linkName: string };
  Nearby: undefined;
  Settings: undefined;
  FocusGuide: undefined;
  Nickname: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;

/* eslint-disable @typescript-eslint/no-namespace, @typescript-eslint/no-empty-object-type --
   This declaration is how React Navigation types `useNavigation`. */
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParams {}
  }
}
