/** Every Expo command evaluates this file, so none can build this app without https and two pins. */
// Expo compiles only this file. tsx compiles the TypeScript modules that it imports.
import 'tsx/cjs';
import type { ConfigContext, ExpoConfig } from 'expo/config';
import { loadVariables, readBuildSettings } from './config/build-settings.ts';
import { createExpoConfig } from './config/expo-config.ts';

export default function createConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const settings = readBuildSettings(loadVariables(projectRoot), { isPinningRequired: true });
  return createExpoConfig(settings, './assets');
}
