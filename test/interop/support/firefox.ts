/** Stock Firefox over WebDriver BiDi. Playwright drives only a patched build of its own. */
import puppeteer from 'puppeteer-core';
import which from 'which';

const EXECUTABLE_NAMES = ['firefox-esr', 'firefox'];

/** Puppeteer switches off updates, telemetry and Safe Browsing. No other service resolves a name. */
const OFFLINE_PREFERENCES = {
  'network.dns.disabled': true,
  'network.dns.native_https_query': false,
  'network.trr.mode': 5,
  'network.proxy.type': 0,
  'network.captive-portal-service.enabled': false,
  'network.connectivity-service.enabled': false,
  'app.normandy.enabled': false,
  'browser.region.network.url': '',
  'dom.push.connection.enabled': false,
  // Obfuscation announces each address over multicast DNS.
  'media.peerconnection.ice.obfuscate_host_addresses': false,
};

const MEDIA_PREFERENCES = {
  'media.navigator.streams.fake': true,
  'media.navigator.permission.disabled': true,
  'media.autoplay.default': 0,
  'media.peerconnection.ice.loopback': true,
};

function findFirefox() {
  const path =
    process.env.FIREFOX_PATH ||
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!path) throw new Error('Firefox is not on PATH. Install it, or set FIREFOX_PATH.');
  return path;
}

/** Its microphone carries a tone of `toneHz`. */
export function launchFirefox(toneHz: number) {
  return puppeteer.launch({
    browser: 'firefox',
    executablePath: findFirefox(),
    extraPrefsFirefox: {
      ...OFFLINE_PREFERENCES,
      ...MEDIA_PREFERENCES,
      'media.navigator.audio.fake_frequency': toneHz,
    },
    // With the first, Firefox aborts instead of connecting to a non-local address.
    env: { ...process.env, MOZ_DISABLE_NONLOCAL_CONNECTIONS: '1', MOZ_CRASHREPORTER_DISABLE: '1' },
  });
}
