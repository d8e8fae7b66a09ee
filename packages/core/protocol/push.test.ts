import { describe, expect, it } from 'vitest';
import { createExpiryNotice, createMissedNotice } from './push.ts';

const link = { linkId: 'link-id', linkName: 'Front door', isQuietHours: false };

describe('createMissedNotice', () => {
  const call = { ...link, callId: 'call-id', missedAt: 0, note: null };

  it('carries only the type, the link and the time as data', () => {
    expect(createMissedNotice(call).data).toEqual({
      type: 'missed',
      linkId: 'link-id',
      at: '1970-01-01T00:00:00.000Z',
    });
  });

  it('quotes the note', () => {
    expect(createMissedNotice({ ...call, note: 'left-parcel' }).body).toContain(
      'I left the parcel',
    );
  });

  it('is silent in quiet hours', () => {
    expect(createMissedNotice({ ...call, isQuietHours: true }).isSilent).toBe(true);
  });
});

describe('createExpiryNotice', () => {
  it.each([
    [599_000, '10 minutes'],
    [86_399_000, '1 day'],
    [259_190_000, '3 days'],
    [7_200_000, '2 hours'],
  ])('words %i ms as %s', (remainingMs, expected) => {
    const notice = createExpiryNotice({
      ...link,
      type: 'expiring',
      sentAt: 0,
      expiresAt: remainingMs,
    });
    expect(notice.body).toBe(`This link expires in ${expected}.`);
  });
});
