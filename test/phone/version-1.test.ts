/** What version 1 of the app stored must open in every later release, with the same addresses. */
import { readFileSync } from 'node:fs';
import { deriveLinkIdentity, deriveSlug } from '@call-link/core/crypto/link-identity.ts';
import { expect, onTestFinished, test } from 'vitest';
import { createTestPhone } from '../support/phone/test-phone.ts';
import secrets from './fixtures/version-1-secrets.json';

const DELIVERY_LINK_ID = '906728bc-4e09-4e4e-875e-a609657cd772';
const SIGN_LINK_ID = 'eb5459ac-27b4-451d-a247-df2b4556b9d6';
const SIGN_SLUG = 'gjxlbFrPOdktZ5Ki1dV1o5';

async function launchFromFixture() {
  const phone = createTestPhone({ url: 'https://example.test' });
  onTestFinished(phone.killApp);
  phone.setInterceptor('*', (proceed, { name }) =>
    name.startsWith('http ') ? { status: 200, body: '{}', getHeader: () => null } : proceed(),
  );
  phone.storage.runScript(readFileSync(new URL('fixtures/version-1.sql', import.meta.url), 'utf8'));
  for (const [name, value] of Object.entries(secrets)) phone.storage.secrets.set(name, value);
  await (await phone.launchApp()).syncNow();
  return phone;
}

test('the device is past onboarding, with its nickname', async () => {
  const { services } = await launchFromFixture();
  expect(services.device.store.getState()).toMatchObject({
    onboardingStep: 'done',
    isAgeConfirmed: true,
    nickname: 'Swift Otter 42',
  });
});

test('a link keeps its address and its settings', async () => {
  const { services } = await launchFromFixture();
  expect(services.links.store.getState().linksById.get(SIGN_LINK_ID)).toMatchObject({
    url: `https://example.test/c/${SIGN_SLUG}`,
    name: 'Blue car 🚗',
    preset: 'qrSign',
    expiresAt: 1802028682590,
    paused: true,
    quietHours: { enabled: true, start: '22:00', end: '08:00', timezone: 'Europe/Berlin' },
    liveActivity: false,
    privateNote: 'On the windscreen',
  });
});

test('the stored secret still derives the printed slug', async () => {
  const { storage } = await launchFromFixture();
  const secret = Buffer.from(storage.secrets.get('device-secret'), 'base64');
  expect(deriveSlug(deriveLinkIdentity(secret, SIGN_LINK_ID).publicKey)).toBe(SIGN_SLUG);
});

test('requests are signed with the registered key', async () => {
  const phone = await launchFromFixture();
  const [request] = phone.listOperations('http device/register')[0].parameters;
  expect(request.headers.authorization).toContain('kWUPcvtujlH9i5tFfKRUeP170oEsJj5m4Tm+vRZjiLs=');
});

test('the history is intact', async () => {
  const { services } = await launchFromFixture();
  const pager = services.history.createPager(DELIVERY_LINK_ID);
  await pager.loadMore();
  expect(pager.store.getState().records).toMatchObject([
    { outcome: 'answered', durationSec: 3, safetyCode: '🔒🎩🌻🎈🌽' },
    { outcome: 'missed', note: 'at-door' },
  ]);
});

test('the queued report is sent', async () => {
  const phone = await launchFromFixture();
  const [request] = phone.listOperations('http links/delete')[0].parameters;
  expect(JSON.parse(request.body).report.reason).toBe('spam');
});
