import { createSqliteFile } from '@call-link/dev-phone/stand-ins/sqlite-file.ts';
import { createNearbyMedium } from '@call-link/dev/server/nearby-medium.ts';
import { MAX_STORED_SESSIONS, saveNearbySession } from '@call-link/phone/nearby/session-store.ts';
import { createDatabase } from '@call-link/phone/storage/database.ts';
import { migrateDatabase } from '@call-link/phone/storage/migrations.ts';
import { describe, expect, test, vi } from 'vitest';
import {
  advanceTime,
  installVirtualTime,
  openPhone,
  openPhonePair,
  startRinging,
  startTalking,
  waitForVoice,
  waitUntil,
} from './support/scenario.ts';

installVirtualTime();

test('both phones show the same five emoji', async () => {
  const { alice, bob } = await openPhonePair();
  await startTalking(alice, bob);

  const { safetyCode } = alice.getCall().getState();
  expect([...safetyCode!]).toHaveLength(5);
  expect(bob.getCall().getState().safetyCode).toBe(safetyCode);
});

test('a second talk has a new safety code', async () => {
  const { alice, bob } = await openPhonePair();
  await startTalking(alice, bob);
  const { safetyCode } = alice.getCall().getState();
  alice.getCall().hangUp();
  await waitUntil(() => bob.getStatus() === 'idle');

  await startTalking(alice, bob);
  expect(alice.getCall().getState().safetyCode).not.toBe(safetyCode);
});

test('voice packets have one size, whether or not anyone speaks', async () => {
  const packetSizes = new Set<number>();
  const medium = createNearbyMedium({
    transmit: (packet, deliver) => {
      packetSizes.add(packet.length);
      queueMicrotask(deliver);
    },
  });
  const { alice, bob } = await openPhonePair(medium);
  await startTalking(alice, bob);
  alice.getCall().setMuted(true);

  packetSizes.clear();
  await advanceTime(1_000);
  expect([...packetSizes]).toEqual([147]);
});

test('a talk connects and ends although two packets in seven are lost', async () => {
  let packetCount = 0;
  const medium = createNearbyMedium({
    transmit: (_packet, deliver) => {
      if (packetCount++ % 7 >= 2) queueMicrotask(deliver);
    },
  });
  const { alice, bob } = await openPhonePair(medium);
  await startTalking(alice, bob);

  packetCount = 0;
  alice.getCall().hangUp();
  await advanceTime(500);
  expect(bob.getState().notice?.title).toBe('Talk ended');
});

test('closing the screen hangs up', async () => {
  const { alice, bob } = await openPhonePair();
  await startTalking(alice, bob);

  alice.service.close();
  await advanceTime(100);
  expect(bob.getState()).toMatchObject({ talk: null, notice: { title: 'Talk ended' } });
});

test('no timer outlives a talk by more than a few seconds', async () => {
  const { alice, bob, bobRadio } = await openPhonePair();
  await startTalking(alice, bob);
  bobRadio.setInRange(false);

  alice.getCall().hangUp();
  bob.getCall().hangUp();
  await advanceTime(8_000);
  expect(vi.getTimerCount()).toBe(0);
});

test('a microphone that does not open ends the talk on both phones', async () => {
  const { alice, bob } = await openPhonePair();
  vi.spyOn(bob.audio, 'open').mockRejectedValue(new Error('The microphone is in use'));
  await startRinging(alice, bob);

  bob.getCall().accept();
  await advanceTime(500);
  expect(bob.getState().notice?.title).toBe('Microphone unavailable');
  expect(alice.getState().notice?.title).toBe('Could not connect');
});

test('a microphone that delivers nothing for 10 seconds ends the talk on both phones', async () => {
  const { alice, bob } = await openPhonePair();
  vi.spyOn(bob.audio, 'open').mockResolvedValue({ play: () => {}, close: () => {} });
  await startRinging(alice, bob);

  bob.getCall().accept();
  await advanceTime(10_500);
  expect(bob.getState().notice?.title).toBe('Microphone unavailable');
  expect(alice.getStatus()).toBe('idle');
});

test('a microphone that opens after the hang-up is closed', async () => {
  const { alice, bob } = await openPhonePair();
  await startRinging(alice, bob);

  bob.getCall().accept();
  expect(bob.audio.isOpen).toBe(true);
  bob.getCall().hangUp();
  await advanceTime(0);
  expect(bob.audio.isOpen).toBe(false);
});

describe('stored sessions', () => {
  async function openDatabase() {
    const file = createSqliteFile({
      read: async () => ({ snapshot: null, journal: [] }),
      append: async () => {},
      reset: async () => {},
    });
    const database = createDatabase(await file.open(''));
    await migrateDatabase(database);
    return database;
  }

  async function openPhonesWithDatabase() {
    const database = await openDatabase();
    const medium = createNearbyMedium();
    const radio = medium.createRadio();
    const alice = openPhone('Alice', { radios: [radio], database });
    const bob = openPhone('Bob', { radios: [medium.createRadio()] });
    return { alice, bob, radio, listRows: () => database.execute('SELECT * FROM nearby_sessions') };
  }

  test('a talk is stored with its peer, start and safety code', async () => {
    const { alice, bob, listRows } = await openPhonesWithDatabase();
    await startTalking(alice, bob);

    const { connectedAt, safetyCode } = alice.getCall().getState();
    expect(await listRows()).toEqual([
      {
        peer_id: bob.getState().localPeer!.id,
        peer_nickname: 'Bob',
        started_at: connectedAt,
        safety_code: safetyCode,
      },
    ]);
  });

  test('a reconnect stores no second session', async () => {
    const { alice, bob, radio, listRows } = await openPhonesWithDatabase();
    await startTalking(alice, bob);

    radio.setInRange(false);
    await waitUntil(() => alice.getStatus() === 'reconnecting');
    radio.setInRange(true);
    await waitForVoice(alice, bob);
    expect(await listRows()).toHaveLength(1);
  });

  test('a declined invitation is not stored', async () => {
    const { alice, bob, listRows } = await openPhonesWithDatabase();
    await startRinging(bob, alice);

    alice.getCall().hangUp();
    await advanceTime(100);
    expect(await listRows()).toEqual([]);
  });

  test('only the newest sessions are kept', async () => {
    const database = await openDatabase();
    for (let startedAt = 0; startedAt <= MAX_STORED_SESSIONS; startedAt += 1) {
      await saveNearbySession(database, {
        peerId: 'id',
        peerNickname: 'Bob',
        startedAt,
        safetyCode: '',
      });
    }

    const rows = await database.execute('SELECT started_at FROM nearby_sessions');
    expect(rows).toHaveLength(MAX_STORED_SESSIONS);
    expect(rows).not.toContainEqual({ started_at: 0 });
  });
});
