/** The notices that JavaScript hands to the system, because no push presents them. */
import { setImmediate as waitForNextTask } from 'node:timers/promises';
import { createExpiryNotice, createMissedNotice } from '@call-link/core/protocol/push.ts';
import { createFcmNotice } from '@call-link/server/push/payloads.ts';
import { afterEach, beforeEach, describe, expect, it, jest } from '@jest/globals';
import { createPhone, OS, type Phone } from './support/phone.ts';

const LINK = { linkId: 'link', linkName: 'Front door', isQuietHours: false };
const MISSED_CALL = createMissedNotice({ ...LINK, callId: 'call', missedAt: 0, note: null });
const REMINDER = createExpiryNotice({ ...LINK, type: 'reminder', expiresAt: 60_000, sentAt: 0 });

let phone: Phone;

beforeEach(async () => {
  phone = await createPhone();
  phone.startRuntime();
});

afterEach(() => phone.killApp());

describe("the development build's scheduler", () => {
  async function replaceSchedule(notice, dueAt = 1_000) {
    const { localNoticeScheduler } = jest.requireActual(
      '@call-link/dev-device/local-notice-scheduler.ts',
    );
    await localNoticeScheduler.replaceSchedule([{ notice, dueAt }]);
    return phone.notifications.state.scheduled;
  }

  it('schedules a notice for its due time', async () => {
    expect(await replaceSchedule(REMINDER, 5_000)).toMatchObject([
      {
        content: { title: 'Front door', body: REMINDER.body, data: REMINDER.data, sound: true },
        trigger: { type: 'date', date: 5_000, channelId: 'notices' },
      },
    ]);
  });

  it('cancels the previous schedule', async () => {
    await replaceSchedule(REMINDER, 1_000);
    expect(await replaceSchedule(REMINDER, 2_000)).toMatchObject([{ trigger: { date: 2_000 } }]);
  });

  it('keeps a notice in quiet hours silent', async () => {
    expect(await replaceSchedule({ ...REMINDER, isSilent: true })).toMatchObject([
      {
        content: { sound: false, interruptionLevel: 'passive' },
        trigger: { channelId: 'silent-notices' },
      },
    ]);
  });

  it.each([
    ['reminder', 'reminder'],
    ['expiring', undefined],
  ])('gives a notice of type %s the category %s', async (type, expectedCategory) => {
    const [{ content }] = await replaceSchedule({ ...REMINDER, data: { ...REMINDER.data, type } });
    expect(content.categoryIdentifier).toBe(expectedCategory);
  });
});

if (OS === 'android') {
  describe('while the app or its full-screen ring is on screen', () => {
    beforeEach(() => {
      jest.requireActual('@call-link/phone/native/notices/notifications.ts').createNotifications();
    });

    async function pushNotice(notice) {
      phone.notifications.receiveDataMessageInForeground(createFcmNotice(notice, 0).data);
      await waitForNextTask();
      return phone.notifications.state.scheduled;
    }

    it('presents a pushed notice, under the id by which a later one replaces it', async () => {
      expect(await pushNotice(MISSED_CALL)).toEqual([
        {
          identifier: 'call',
          content: { title: 'Front door', body: 'Missed call', data: MISSED_CALL.data },
          trigger: { channelId: 'notices' },
        },
      ]);
    });

    it('keeps a pushed notice in quiet hours silent', async () => {
      const [{ trigger }] = await pushNotice({ ...MISSED_CALL, isSilent: true });
      expect(trigger).toEqual({ channelId: 'silent-notices' });
    });

    it("keeps the category of a pushed reminder's action", async () => {
      const [{ content }] = await pushNotice(REMINDER);
      expect(content.categoryIdentifier).toBe('reminder');
    });

    it('does not present a local notice a second time', async () => {
      phone.notifications.presentNotice(MISSED_CALL);
      await waitForNextTask();
      expect(phone.notifications.state.scheduled).toEqual([]);
    });
  });
}
