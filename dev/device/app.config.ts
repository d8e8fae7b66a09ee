/** The development build: the app's own configuration, but a debug build may leave out the pins. */
// Expo compiles only this file. tsx compiles the TypeScript modules that it imports.
import 'tsx/cjs';
import { readBuildSettings } from '@call-link/phone/config/build-settings.ts';
import { createExpoConfig } from '@call-link/phone/config/expo-config.ts';

// Expo sets this for `expo export` and for the bundle of a release build.
const isRelease = process.env.NODE_ENV === 'production';
const settings = readBuildSettings(process.env, { isPinningRequired: isRelease });

export default createExpoConfig(settings, '../../apps/phone/assets');
