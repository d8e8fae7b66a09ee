/** Every Expo command evaluates this file, so none can build this app without https and two pins. */
// Expo compiles only this file. tsx compiles the TypeScript modules that it imports.
import 'tsx/cjs';
import { readBuildSettings } from './config/build-settings.ts';
import { createExpoConfig } from './config/expo-config.ts';

const settings = readBuildSettings(process.env, { isPinningRequired: true });

export default createExpoConfig(settings, './assets');
