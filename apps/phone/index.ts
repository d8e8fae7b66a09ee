/** The production entry. It runs on every start, also when a push wakes the app with no screen. */
import './native/install-globals.ts';
import { registerRootComponent } from 'expo';
import { withCrashBoundary } from './native/monitoring/crash-boundary.tsx';
import { startCrashlytics } from './native/monitoring/crashlytics.ts';
import { createNativePlatform } from './native/native-platform.ts';
import { startApp } from './start-app.tsx';

const App = startApp(createNativePlatform({ crashReporter: startCrashlytics() }));
registerRootComponent(withCrashBoundary(App));
