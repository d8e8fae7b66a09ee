import { describe, expect, test } from 'vitest';
import {
  connectCall,
  createLink,
  createPhoneWithLink,
  createPhoneWithMissedCall,
  delayResponse,
  getDeviceId,
  getStatus,
  listLinks,
  listRequestRoutes,
  readServerRows,
  rejectOperation,
  rejectRecordInsert,
  requestRing,
  setUpServer,
  waitForCallStatus,
  waitUntilDeletedOnServer,
} from './suite.ts';

setUpServer();

describe('delete', () => {
  test('the address stops working', async () => {
    const { phone, link } = await createPhoneWithLink();
    await phone.services.links.deleteLink(link.id);
    expect(getStatus(phone, link)).toBe('deleted');
    await waitUntilDeletedOnServer('links', link.id);
    await expect(requestRing(link)).rejects.toThrow('link-inactive');
  });

  test('nothing of the link or its history stays in the database file', async () => {
    const values = { name: 'Marker name', privateNote: 'Marker note' };
    const { phone, link, callId } = await createPhoneWithMissedCall(values);
    await phone.services.links.deleteLink(link.id);
    phone.killApp();

    const fileBytes = phone.storage.readFileBytes();
    const markers = [link.name, link.privateNote, link.slug, callId];
    expect(markers.filter((marker) => fileBytes.includes(marker))).toEqual([]);
  });

  test('offline, the link is erased at once and the delay is shown until it is sent', async () => {
    const { phone, link } = await createPhoneWithLink();
    const { links, outbox } = phone.services;
    phone.network.setOnline(false);
    await links.deleteLink(link.id);
    expect(listLinks(phone)).toEqual([]);
    await expect.poll(outbox.store.getState).toEqual({ hasDelayedDeletions: true });

    phone.network.setOnline(true);
    await expect.poll(outbox.store.getState).toEqual({ hasDelayedDeletions: false });
    expect(await readServerRows('links', 'id', link.id)).toEqual([]);
  });

  test('a failed create is not shown as a delayed deletion', async () => {
    const { phone } = await createPhoneWithLink();
    phone.network.setOnline(false);
    await expect(createLink(phone)).rejects.toThrow('network-error');
    await phone.services.syncNow();
    expect(phone.services.outbox.store.getState()).toEqual({ hasDelayedDeletions: false });
  });

  test('an offline delete survives a restart and is the first request', async () => {
    const { phone, link } = await createPhoneWithLink();
    phone.network.setOnline(false);
    await phone.services.links.deleteLink(link.id);
    phone.killApp();
    phone.network.setOnline(true);
    phone.operations = [];

    await (await phone.launchApp()).syncNow();
    expect(listRequestRoutes(phone).slice(0, 2)).toEqual(['links/delete', 'device/sync']);
  });

  test('a failed request is retried with no other trigger', async () => {
    const { phone, link } = await createPhoneWithLink();
    phone.interceptOnce('http links/delete', rejectOperation);
    await phone.services.links.deleteLink(link.id);
    await waitUntilDeletedOnServer('links', link.id);
  });

  test('a delete that the server keeps refusing does not block a create', async () => {
    const { phone, link } = await createPhoneWithLink();
    phone.setInterceptor('http links/delete', () => ({
      status: 500,
      body: '',
      getHeader: () => null,
    }));
    await phone.services.links.deleteLink(link.id);
    await expect(createLink(phone, { name: 'Gate' })).resolves.toMatchObject({ name: 'Gate' });
  });

  test('an edit in flight does not bring the link back', async () => {
    const { phone, link } = await createPhoneWithLink();
    const response = delayResponse(phone, 'http links/update');
    const edit = phone.services.links.setPaused(link.id, true);
    await response.processed;
    await phone.services.links.deleteLink(link.id);
    response.release();
    await edit;
    expect(listLinks(phone)).toEqual([]);
  });

  test("the link's call ends without waiting for the server", async () => {
    const { phone, link } = await createPhoneWithLink();
    await connectCall(phone, link);
    phone.setInterceptor('http links/delete', rejectOperation);
    await phone.services.links.deleteLink(link.id);
    expect(phone.microphone.isOpen).toBe(false);
    expect(phone.callUi.getLastCall().endReason).toBe('local-hang-up');
  });

  test("another link's call continues", async () => {
    const { phone, link } = await createPhoneWithLink();
    const otherLink = await createLink(phone);
    const { ownerCall } = await connectCall(phone, link);
    await phone.services.links.deleteLink(otherLink.id);
    expect(ownerCall.getState().status).toBe('connected');
  });
});

describe('Report & block', () => {
  test('ends the call before it touches storage', async () => {
    const { phone, link } = await createPhoneWithLink();
    const { callerCall } = await connectCall(phone, link);
    void phone.services.calls.reportAndBlock(callerCall.callId, 'threat');
    expect(phone.microphone.isOpen).toBe(false);
    await waitForCallStatus(callerCall, 'ended');
  });

  test("in a call, deletes the link and reports the caller's fingerprint", async () => {
    const { phone, link } = await createPhoneWithLink();
    const { callerCall } = await connectCall(phone, link);
    const [{ caller_fingerprint }] = await readServerRows('calls', 'id', callerCall.callId);
    await phone.services.calls.reportAndBlock(callerCall.callId, 'threat');

    await waitUntilDeletedOnServer('links', link.id);
    expect(listLinks(phone)).toEqual([]);
    expect(await readServerRows('blocks', 'link_id', link.id)).toMatchObject([
      { reason: 'threat', caller_fingerprint },
    ]);
  });

  test('of a call whose record could not be stored still deletes the link', async () => {
    const { phone, link } = await createPhoneWithLink();
    phone.setInterceptor('sqlite.execute', rejectRecordInsert);
    const { callerCall, ownerCall } = await connectCall(phone, link);
    ownerCall.hangUp();
    await phone.services.calls.reportAndBlock(callerCall.callId, 'threat');
    expect(listLinks(phone)).toEqual([]);
  });

  test('from a record, works offline and across a restart', async () => {
    const { phone, link, callId } = await createPhoneWithMissedCall();
    const [{ caller_fingerprint }] = await readServerRows('calls', 'id', callId);
    phone.network.setOnline(false);
    await phone.services.calls.reportAndBlock(callId, 'spam');
    await phone.launchApp();
    phone.network.setOnline(true);

    await waitUntilDeletedOnServer('links', link.id);
    expect(await readServerRows('blocks', 'link_id', link.id)).toMatchObject([
      { reason: 'spam', caller_fingerprint },
    ]);
  });

  test('an offline report is still delivered after "Delete all data"', async () => {
    const { phone, link, callId } = await createPhoneWithMissedCall();
    const deviceId = getDeviceId(phone);
    phone.network.setOnline(false);
    await phone.services.calls.reportAndBlock(callId, 'harassment');
    await phone.services.deleteAllData();
    phone.network.setOnline(true);

    await waitUntilDeletedOnServer('devices', deviceId);
    expect(await readServerRows('blocks', 'link_id', link.id)).toHaveLength(1);
  });
});
