/**
 * The iOS 27 SDK requires scenes, and Expo then starts JavaScript only when a scene connects. A VoIP
 * push launches the app without one, so this plugin starts JavaScript in the app delegate.
 */
import { withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

const END_OF_LAUNCH = '    return super.application(application, didFinishLaunchingWithOptions:';

// A scene reuses this host. In a debug build, the development client has to create it instead.
const START_JAVASCRIPT = `#if !DEBUG
    factory.rootViewFactory.initializeReactHost(
      launchOptions: launchOptions,
      bundleConfiguration: factory.bundleConfiguration,
      devMenuConfiguration: RCTDevMenuConfiguration.default())
#endif

`;

export const withBackgroundLaunch: ConfigPlugin = (config) =>
  withAppDelegate(config, (appDelegateConfig) => {
    const { modResults } = appDelegateConfig;
    if (!modResults.contents.includes(END_OF_LAUNCH)) {
      throw new Error(`AppDelegate.swift has no line that starts with "${END_OF_LAUNCH.trim()}"`);
    }
    if (!modResults.contents.includes(START_JAVASCRIPT)) {
      modResults.contents = modResults.contents.replace(
        END_OF_LAUNCH,
        START_JAVASCRIPT + END_OF_LAUNCH,
      );
    }
    return appDelegateConfig;
  });
