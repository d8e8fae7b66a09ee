/** The development build: the app's own configuration, but a debug build may leave out the pins. */
// Expo compiles only this file. tsx compiles the TypeScript modules that it imports.
import 'tsx/cjs';
import { loadVariables, readBuildSettings } from '@call-link/phone/config/build-settings.ts';
import { createExpoConfig } from '@call-link/phone/config/expo-config.ts';
import type { ConfigContext, ExpoConfig } from 'expo/config';

export default function createConfig({ projectRoot }: ConfigContext): ExpoConfig {
  // Expo sets this before it bundles a release, and then calls this function again.
  const isRelease = process.env.NODE_ENV === 'production';
  const settings = readBuildSettings(loadVariables(projectRoot), { isPinningRequired: isRelease });
  return createExpoConfig(settings, '../../apps/phone/assets');
}
