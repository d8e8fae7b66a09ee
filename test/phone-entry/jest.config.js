import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

const require = createRequire(import.meta.url);

/** Packages that ship only ES modules, TypeScript or Flow. */
const UNCOMPILED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@livekit',
  'lucide-react-native',
  'uuid',
  '@noble',
  '@scure',
];

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const babelOptions = {
    // Each launch evaluates the app anew, so the screens load only in tests that render them.
    presets: [['babel-preset-expo', { lazyImports: ['./app.tsx'] }]],
    caller: { name: 'metro', bundler: 'metro', engine: 'hermes', platform },
  };
  return {
    preset: `jest-expo/${platform}`,
    rootDir: fileURLToPath(new URL('.', import.meta.url)),
    transform: {
      ...preset.transform,
      '\\.[jt]sx?$': ['babel-jest', babelOptions],
      '\\.mjs$': ['babel-jest', babelOptions],
    },
    // Metro takes this package's `react-native` field, which Jest does not read.
    moduleNameMapper: {
      '^@livekit/react-native-webrtc$': '@livekit/react-native-webrtc/src/index.ts',
    },
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`],
  };
}

export default {
  projects: ['ios', 'android'].map(createProject),
  // On two cores, the default would be one worker.
  maxWorkers: 2,
  testTimeout: 120_000,
};
