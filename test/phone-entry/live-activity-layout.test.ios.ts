/** Renders the Live Activity as the widget extension does: from a string, in expo-widgets' runtime. */
import { beforeAll, describe, expect, it, jest } from '@jest/globals';

const PROPS = {
  linkId: 'link',
  linkName: '**Front** door',
  expiresAt: Date.now() + 30 * 60_000,
  safetyCode: null,
  accentColors: { light: '#000000', dark: '#FFFFFF' },
};

beforeAll(() => {
  // The substitutions with which expo-widgets' Metro configuration bundles its runtime.
  const stubs = {
    expo: 'expo-stub',
    'expo-modules-core': 'expo-modules-core-stub',
    react: 'react-stub',
    'react/jsx-runtime': 'jsx-runtime-stub',
    'react/jsx-dev-runtime': 'jsx-runtime-stub',
    'react-native': 'react-native-stub',
  };
  jest.resetModules();
  for (const [name, stub] of Object.entries(stubs)) {
    jest.doMock(name, () => jest.requireActual(`expo-widgets/bundle/${stub}.ts`));
  }
  jest.doMock('react-native/Libraries/Components/TextInput/TextInputState', () => ({}));
  jest.requireActual('expo-widgets/bundle/index.ts');
  const layoutModule = jest.requireActual(
    '@call-link/phone/native/live-activity/countdown-layout.tsx',
  );
  globalThis.__expoWidgetLayout = globalThis.eval(`(${layoutModule.renderCountdown})`);
});

function renderLayout(props, environment = {}) {
  return globalThis.__expoWidgetRender(
    { ...PROPS, ...props },
    { colorScheme: 'light', ...environment },
  );
}

/** Returns each text of `node` in order, and the end time of each timer. */
function listTexts(node) {
  if (!node) return [];
  if (node.type === 'TextView') return [node.props.text ?? node.props.timerInterval.upper];
  return [node.props.children].flat().flatMap(listTexts);
}

describe('the Lock Screen', () => {
  it("shows the link's name as typed, and a countdown to its expiry", () => {
    expect(listTexts(renderLayout({}).banner)).toEqual([PROPS.linkName, PROPS.expiresAt]);
  });

  it('adds the safety code during a call', () => {
    const { banner } = renderLayout({ safetyCode: '🐶🍕🚀🌵🎸' });
    expect(listTexts(banner).slice(2)).toEqual(['Safety code', '🐶🍕🚀🌵🎸']);
  });

  it('shows "Expired" once the system marks the activity stale', () => {
    expect(listTexts(renderLayout({}, { isStale: true }).banner)).toEqual([
      PROPS.linkName,
      'Expired',
    ]);
  });
});

describe('the Dynamic Island', () => {
  it('shows the countdown when compact', () => {
    expect(listTexts(renderLayout({}).compactTrailing)).toEqual([PROPS.expiresAt]);
  });

  it('shows the name, the countdown and the safety code when expanded', () => {
    const layout = renderLayout({ safetyCode: '🐶🍕🚀🌵🎸' });
    const regions = [layout.expandedCenter, layout.expandedTrailing, layout.expandedBottom];
    expect(regions.flatMap(listTexts)).toEqual([
      PROPS.linkName,
      PROPS.expiresAt,
      'Safety code',
      '🐶🍕🚀🌵🎸',
    ]);
  });
});
