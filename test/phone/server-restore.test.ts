/** The server's database was restored from a backup that is older than one of the phone's links. */
import { hashSlug } from '@call-link/core/crypto/link-identity.ts';
import { expect, test } from 'vitest';
import {
  advanceTime,
  connectCall,
  createPhoneWithLink,
  getDeviceId,
  getStatus,
  listLinks,
  matchTime,
  MINUTE_MS,
  readServerRows,
  rejectOperation,
  requestRing,
  server,
  setUpServer,
} from './suite.ts';

setUpServer();

/** Removes all that the server has stored since before the phone registered. */
async function restoreBackup(phone, link) {
  const { database } = server;
  await database.deleteFrom('links').where('id', '=', link.id).execute();
  await database.deleteFrom('devices').where('id', '=', getDeviceId(phone)).execute();
  await database
    .deleteFrom('used_slug_hashes')
    .where('slug_hash', '=', hashSlug(link.slug))
    .execute();
}

async function createLostLink() {
  const { phone, link } = await createPhoneWithLink();
  await restoreBackup(phone, link);
  return { phone, link };
}

test('after a sync, a call to the same address connects', async () => {
  const { phone, link } = await createLostLink();
  await phone.services.syncNow();
  const { callerCall } = await connectCall(phone, link);
  expect(callerCall.getState().status).toBe('connected');
});

test('the link keeps its expiry', async () => {
  const { phone, link } = await createLostLink();
  await advanceTime(phone, 10 * MINUTE_MS);
  expect(await readServerRows('links', 'id', link.id)).toMatchObject([
    { expires_at: matchTime(link.expiresAt) },
  ]);
});

test('a paused link stays paused', async () => {
  const { phone, link } = await createPhoneWithLink();
  await phone.services.links.setPaused(link.id, true);
  await restoreBackup(phone, link);
  await phone.services.syncNow();
  expect(await requestRing(link)).toMatchObject({ reason: 'unavailable' });
});

test('an edit before the sync succeeds', async () => {
  const { phone, link } = await createLostLink();
  await phone.services.links.setPaused(link.id, true);
  expect(getStatus(phone, link)).toBe('paused');
});

test('a failed registration is retried with no other trigger', async () => {
  const { phone, link } = await createLostLink();
  phone.interceptOnce('http links/create', rejectOperation);
  await phone.services.syncNow();
  expect(getStatus(phone, link)).toBe('active');
  await expect.poll(() => readServerRows('links', 'id', link.id)).toHaveLength(1);
});

test('a link with less than the minimum lifetime left expires', async () => {
  const { phone, link } = await createLostLink();
  await advanceTime(phone, 20 * MINUTE_MS);
  expect(getStatus(phone, link)).toBe('expired');
});

test('a link that the owner deletes during its registration stays deleted', async () => {
  const { phone, link } = await createLostLink();
  phone.interceptOnce('http links/create', async (proceed) => {
    await phone.services.links.deleteLink(link.id);
    return proceed();
  });
  await phone.services.syncNow();
  expect(listLinks(phone)).toEqual([]);
  await expect.poll(() => readServerRows('links', 'id', link.id)).toEqual([]);
});
